import type { Language } from "../i18n/languages";
import { de } from "./words/de";
import { en } from "./words/en";
import { es } from "./words/es";
import { fr } from "./words/fr";
import { ja } from "./words/ja";
import type { Vocabulary } from "./words/types";

/** Functions, so that a language's words are not built until it is read. */
export const VOCABULARIES: Record<Language, () => Vocabulary> = { en, es, de, fr, ja };

/** The terms of a list. */
export function splitTerms(list = ""): string[] {
  return list
    .trim()
    .split(/[,、]\s*/)
    .filter(Boolean);
}
