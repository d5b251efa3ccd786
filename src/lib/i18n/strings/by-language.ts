import type { Language } from "../languages";
import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { ja } from "./ja";
import type { Strings } from "./types";

// Functions, so that only a language that is asked for is loaded.
const STRINGS = { en: () => en, es: () => es, de: () => de, fr: () => fr, ja: () => ja };

export function stringsIn(language: Language): Strings {
  return STRINGS[language]();
}
