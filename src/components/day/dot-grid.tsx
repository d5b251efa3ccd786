import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/lib/live/theme";
import { PAGE_WIDTH } from "@/lib/theme";

const PITCH = 24;
const DOT = 2.5;

/** The paper that a short day leaves blank. It takes whatever height is left over. */
export function DotGrid() {
  const { palette } = useTheme();
  const { height } = useWindowDimensions();
  const rows = Array.from(
    { length: Math.ceil(height / PITCH) },
    (_, row) => `M${DOT / 2} ${(row + 1) * PITCH}H${PAGE_WIDTH}`,
  );
  return (
    <View aria-hidden pointerEvents="none" style={styles.blank}>
      <Svg width={PAGE_WIDTH} height={height} style={styles.dots}>
        <Path
          d={rows.join("")}
          stroke={palette.hairline}
          strokeWidth={DOT}
          strokeLinecap="round"
          strokeDasharray={[0.01, PITCH]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { flexGrow: 1, overflow: "hidden", marginVertical: -12 },
  dots: { position: "absolute" },
});
