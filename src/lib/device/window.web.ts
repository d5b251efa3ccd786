import { PALETTES } from "../theme";
import type { WindowTheme } from "./window";

export function applyWindowTheme({ palette, language }: WindowTheme): void {
  const root = document.documentElement;
  root.lang = language;
  root.style.colorScheme = palette === PALETTES.dark ? "dark" : "light";
  root.style.backgroundColor = palette.page;
  root.style.setProperty("--accent", palette.accent);
}

export function guardClosing(isRisky: () => boolean): () => void {
  const ask = (event: Event) => isRisky() && event.preventDefault();
  addEventListener("beforeunload", ask);
  return () => removeEventListener("beforeunload", ask);
}

// react-native-web lets Space press buttons only.
document.addEventListener("keydown", (event) => {
  const { key, target } = event;
  if (key !== " " || !(target instanceof HTMLDivElement)) return;
  if (!["radio", "checkbox", "switch", "tab"].includes(target.role ?? "")) return;
  event.preventDefault();
  target.click();
});
