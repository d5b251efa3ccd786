import { Checkbox } from "expo-checkbox";
import { View } from "react-native";

import { useTheme } from "@/lib/live/theme";

import type { CheckableProps } from "./checkable";
import { isStrayTap } from "./stray-tap";

// The library's own box is square and white in every theme, and takes no style.
const BOX =
  "label input[type=checkbox] + div { border-radius: 6px; background-color: transparent }";

/** In a browser expo-checkbox is a real input, but passes no name on to it. */
export function Checkable({ label, checked, onChange, style, children }: CheckableProps) {
  const { palette } = useTheme();
  return (
    <label
      ref={(element) => element?.querySelector("input")?.setAttribute("aria-label", label)}
      onClickCapture={(click) => {
        if (!isStrayTap(click, label)) return;
        click.preventDefault();
        click.stopPropagation();
      }}
      style={{ display: "contents", cursor: "pointer" }}
    >
      <style href="checkable" precedence="default">
        {BOX}
      </style>
      <View style={style}>
        <Checkbox
          value={checked}
          onValueChange={onChange}
          color={checked ? palette.accent : palette.muted}
          style={{ width: 22, height: 22 }}
        />
        {children}
      </View>
    </label>
  );
}
