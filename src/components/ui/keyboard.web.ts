// The library hears of no keyboard in a browser, where it would only load Reanimated for nothing.
export { Fragment as KeyboardProvider } from "react";
export { ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView } from "react-native";

export const KeyboardController = { setFocusTo() {} };

export function useKeyboardState<Part>(select: (keyboard: { isVisible: boolean }) => Part): Part {
  return select({ isVisible: false });
}
