import type { Language } from "./languages";

/** Japanese has only `other`. */
export type Plural = { one?: string; other: string };

type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Plural;
};

/** One feature's strings in all five languages. A key that English lacks or has alone is a type error. */
export function defineStrings<English extends Record<string, string | Plural>>(
  strings: { en: English } & Record<Exclude<Language, "en">, Translation<NoInfer<English>>>,
) {
  return strings;
}
