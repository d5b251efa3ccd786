import { createContext, use } from "react";

import type { Font } from "../device/fonts";
import type { Format } from "../i18n/format";
import type { Language } from "../i18n/languages";
import type { Translate } from "../i18n/translate";
import type { Palette } from "../theme";

/** How the app looks and speaks at present. */
export type Look = {
  palette: Palette;
  font: Font;
  textScale: number;
  language: Language;
  t: Translate;
  format: Format;
};

export const LookContext = createContext<Look | null>(null);

export function useLook(): Look {
  const look = use(LookContext);
  if (!look) throw new Error("useLook needs a LookProvider above it");
  return look;
}
