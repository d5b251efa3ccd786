import { Platform } from "react-native";

/** Props for every FlashList. */
export const LONG_LIST = {
  // Left on, it would hold the old first row in place and hide a new one above it.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: "handled",
  // A recycled row keeps its old place in the document, so the Tab key would skip about.
  maxItemsInRecyclePool: Platform.OS === "web" ? 0 : undefined,
} as const;
