import type { Language } from "@/lib/i18n/languages";

import { de } from "./words/de";
import { en } from "./words/en";
import { es } from "./words/es";
import { fr } from "./words/fr";
import { ja } from "./words/ja";
import type { Vocabulary } from "./words/types";

export const VOCABULARIES: Record<Language, Vocabulary> = { en, es, de, fr, ja };

export function splitWords(list = ""): string[] {
  return list.split(/[,、] */).filter(Boolean);
}
