import type { TextInputProps } from "react-native";

const COMPOSING_KEY_CODE = 229;

/** react-native-web submits a multi-line field only by taking the focus from it. */
export function submitOnReturn(onSubmit?: () => void): TextInputProps {
  return {
    enterKeyHint: "done",
    onKeyPress(event) {
      const key: unknown = event.nativeEvent;
      if (!(key instanceof KeyboardEvent) || key.key !== "Enter") return;
      // Safari ends a composition before it reports the Return that confirmed it.
      if (key.isComposing || key.keyCode === COMPOSING_KEY_CODE) return;
      event.preventDefault();
      onSubmit?.();
    },
  };
}
