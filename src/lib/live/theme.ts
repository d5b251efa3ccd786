import { createContext, use } from "react";

import type { Font } from "../device/fonts";
import type { Palette } from "../theme";

export type Theme = { palette: Palette; font: Font; textScale: number };

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error("useTheme needs an AppearanceProvider above it");
  return theme;
}
