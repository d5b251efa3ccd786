import { View } from "react-native";

/** A calendar's colour. */
export function ColorDot({ color, size = 10 }: { color: string; size?: number }) {
  return (
    <View
      testID="color-dot"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }}
    />
  );
}
