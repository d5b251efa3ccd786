import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/lib/live/theme";

const PITCH = 24;
const DOT = 2.5;

/** The paper that a short day leaves blank. It takes whatever height is left over. */
export function DotGrid() {
  const { palette } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  // As near to `PITCH` as lets a row of dots run from margin to margin.
  const pitch = (width - 2 * DOT) / Math.round(width / PITCH);
  const rows = Array.from(
    { length: Math.floor(height / PITCH - 0.5) },
    (_, row) => `M${DOT} ${(row + 1) * PITCH}H${width}`,
  );
  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={styles.blank}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {rows.length > 1 && (
        <Svg width={width} height={height} style={styles.dots}>
          <Path
            d={rows.join("")}
            stroke={palette.hairline}
            strokeWidth={DOT}
            strokeLinecap="round"
            strokeDasharray={[0.01, pitch]}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { flexGrow: 1, overflow: "hidden", marginVertical: -12 },
  dots: { position: "absolute" },
});
