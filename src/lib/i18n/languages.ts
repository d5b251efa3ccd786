export const LANGUAGES = ["en", "es", "de", "fr", "ja"] as const;

export type Language = (typeof LANGUAGES)[number];

/** The first of the device's preferred languages that the app speaks, or else English. */
export function firstLanguage(preferred: readonly (string | null)[]): Language {
  return preferred.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? "en";
}
