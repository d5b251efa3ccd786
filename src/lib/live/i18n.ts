import { createContext, use } from "react";

import type { Format } from "../i18n/format";
import type { Language } from "../i18n/languages";
import type { Translate } from "../i18n/translate";

export type I18n = { language: Language; t: Translate; format: Format };

export const I18nContext = createContext<I18n | null>(null);

export function useI18n(): I18n {
  const i18n = use(I18nContext);
  if (!i18n) throw new Error("useI18n needs an AppearanceProvider above it");
  return i18n;
}
