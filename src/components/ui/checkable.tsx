import { Checkbox } from "expo-checkbox";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "@/lib/live/theme";

import { Touchable } from "./touchable";

export type CheckableProps = {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  style?: StyleProp<ViewStyle>;
  /** Shown after the box, and pressed with it. */
  children?: ReactNode;
};

/** A checkbox with a name, and a target as large as its style makes it. */
export function Checkable({ label, checked, onChange, style, children }: CheckableProps) {
  const { palette } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={style}
    >
      <View aria-hidden pointerEvents="none">
        <Checkbox
          value={checked}
          color={checked ? palette.accent : palette.muted}
          style={{ width: 22, height: 22, borderRadius: 6 }}
        />
      </View>
      {children}
    </Touchable>
  );
}
