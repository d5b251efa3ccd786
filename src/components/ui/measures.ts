import { useWindowDimensions } from "react-native";

import { useTheme } from "@/lib/live/theme";
import { PAGE_WIDTH } from "@/lib/theme";

/** Known before layout, so that a drawing is made once and at its final size. */
export function usePageWidth(): number {
  return Math.min(useWindowDimensions().width, PAGE_WIDTH);
}

/** The app's text size times the system's. */
export function useTextZoom(): number {
  return useTheme().textScale * useWindowDimensions().fontScale;
}
