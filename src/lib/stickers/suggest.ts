import { fold } from "@/lib/fold";
import type { Language } from "@/lib/i18n/languages";

import { idsInText } from "./scan";
import { splitWords, VOCABULARIES } from "./vocabulary";

type SearchEntry = { id: string; name: string; words: string[] };

const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 0x60;

const searchEntries = new Map<Language, SearchEntry[]>();

/** The stickers that the words of a text call for, in order of appearance. */
export function suggestStickers(text: string, language: Language): string[] {
  return [...new Set(idsInText(text, language))];
}

/** The stickers with a name or word that starts with the query, best first. */
export function searchStickers(query: string, language: Language): string[] {
  const key = searchKey(query).trim().replace(/\s+/g, " ");
  if (key === "") return [];
  const found = [...new Set<Language>([language, "en"])].flatMap((source) =>
    entriesFor(source)
      .map((entry) => ({ id: entry.id, score: score(entry, key) }))
      .filter((match) => match.score > 0)
      .sort((a, b) => b.score - a.score)
      .map((match) => match.id),
  );
  return found.length > 0 ? [...new Set(found)] : suggestStickers(query, language);
}

function score({ name, words }: SearchEntry, key: string): number {
  if (name === key) return 5;
  if (name.startsWith(key)) return 4;
  if (words.includes(key)) return 3;
  if (name.includes(` ${key}`)) return 2;
  return words.some((word) => word.startsWith(key)) ? 1 : 0;
}

function entriesFor(language: Language): SearchEntry[] {
  const entries =
    searchEntries.get(language) ??
    Object.entries(VOCABULARIES[language].stickers).map(([id, [name, words, searchOnly]]) => ({
      id,
      name: searchKey(name),
      words: splitWords(searchKey(`${words},${searchOnly ?? ""}`)),
    }));
  searchEntries.set(language, entries);
  return entries;
}

// A Japanese keyboard shows hiragana until the word is converted, so both scripts match.
function searchKey(text: string): string {
  return fold(text).replace(KATAKANA, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
  );
}
