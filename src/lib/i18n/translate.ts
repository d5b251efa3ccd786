import { I18n, useMakePlural as pluralsFrom, type Dict } from "i18n-js";
import { de, en, es, fr, ja } from "make-plural";

import type { Language } from "./languages";
import { stringsIn } from "./strings/by-language";
import type { StringKey } from "./strings/types";

export type Translate = (key: StringKey, values?: Record<string, string | number>) => string;

const translators = new Map<Language, Translate>();

export function translatorFor(language: Language): Translate {
  const known = translators.get(language);
  if (known) return known;

  const i18n = new ReadyI18n({ [language]: stringsIn(language) }, { locale: language });
  i18n.pluralization.register(
    language,
    pluralsFrom({
      // Spanish and French have a third form for millions, which no string here needs.
      pluralizer: (count) => ({ en, es, de, fr, ja })[language](count) === "one" ? "one" : "other",
      includeZero: false,
    }),
  );
  // The library fills placeholders one after another, so it would expand those in a user's text.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_, name: string) => String(values[name]));

  const translate: Translate = (key, values) => i18n.t(key, values);
  translators.set(language, translate);
  return translate;
}

/** Takes its strings as they are. The library would merge them into a copy, key by key. */
class ReadyI18n extends I18n {
  override store(translations: Dict): void {
    this.translations = translations;
  }
}
