import { View } from "react-native";

import type { SliderProps } from "./slider-props";
import { SliderTrack } from "./slider-track";

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** The platform's slider takes no name, so screen readers meet the view around it. */
export function Slider({ label, words, ...track }: SliderProps) {
  const { value, range, onChange } = track;
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={words}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(value + (nativeEvent.actionName === "increment" ? range.step : -range.step))
      }
    >
      <View aria-hidden>
        <SliderTrack {...track} />
      </View>
    </View>
  );
}
