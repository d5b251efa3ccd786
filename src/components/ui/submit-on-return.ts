import type { TextInputProps } from "react-native";

/** Props that make Return submit a multi-line field. The keyboard goes away. */
export function submitOnReturn(onSubmit?: () => void): TextInputProps {
  return { submitBehavior: "blurAndSubmit", enterKeyHint: "done", onSubmitEditing: onSubmit };
}
