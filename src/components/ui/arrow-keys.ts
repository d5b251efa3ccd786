import type { ViewProps } from "react-native";

/** `focus` is for a group in which choosing also closes a sheet. */
export type ArrowAction = "choose" | "focus";

/** Props for a radio group, so that in a browser the arrow keys move through it. */
export function arrowKeys(_action: ArrowAction): ViewProps {
  return {};
}
