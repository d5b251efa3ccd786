import type { Ref } from "react";
import type { View } from "react-native";

/** Props for a page's outer view. A phone moves the focus between screens by itself. */
export function usePageFocus(_isFocused: boolean): { ref?: Ref<View>; tabIndex?: -1 } {
  return {};
}
