import type { ReactNode } from "react";
import { View } from "react-native";

export type SliderFrameProps = {
  label: string;
  /** The value as it is spoken. */
  words: string;
  onStep: (direction: 1 | -1) => void;
  children: ReactNode;
};

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** The library's slider takes no name, so screen readers meet this in its place. */
export function SliderFrame({ label, words, onStep, children }: SliderFrameProps) {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={words}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === "increment" ? 1 : -1)
      }
    >
      <View aria-hidden>{children}</View>
    </View>
  );
}
