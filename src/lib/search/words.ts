import { fold } from "../fold";

// Runs of an alphabet, or of katakana. The rest of Japanese has no word ends to find.
const WORD = /[a-z\u00df-\u1fff]{3,}|[\u30a1-\u30fa\u30fc]{3,}/g;

/** The folded parts of a query, each of which must match. */
export function termsOf(query: string): string[] {
  return [...new Set(fold(query).match(/\S+/g))];
}

/** The words of three letters or more in a folded text. */
export function wordsOf(folded: string): string[] {
  return folded.match(WORD) ?? [];
}
