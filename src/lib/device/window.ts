import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

import type { Language } from "../i18n/languages";
import type { Settings } from "../records/settings";
import type { Palette } from "../theme";

export type WindowTheme = { theme: Settings["theme"]; palette: Palette; language: Language };

/** Makes what the system draws, such as the keyboard and pickers, match the app. */
export function applyWindowTheme({ theme, palette }: WindowTheme): void {
  Appearance.setColorScheme(
    theme === "system" ? "unspecified" : theme === "dark" ? "dark" : "light",
  );
  void setBackgroundColorAsync(palette.page);
}

/** Asks before a browser tab closes, until the returned function is called. A phone cannot ask. */
export function guardClosing(_isRisky: () => boolean): () => void {
  return () => {};
}
