import { fold } from "../fold";
import type { Entry } from "../records/entry";
import { nearSpellings } from "./near";
import type { WordIndex } from "./word-index";
import { termsOf, wordsOf } from "./words";

export type Found = {
  /** In the order in which they were given. */
  entries: readonly Entry[];
  /** The folded text to highlight. */
  terms: readonly string[];
  /** Nothing matched exactly, and these days hold near spellings. */
  isClose: boolean;
};

/** One part of a query: the spellings that it stands for, and whether a day has one of them. */
type Need = { spellings: string[]; isMetBy: (entry: Entry) => boolean };

/** The days whose text or sticker name has every part of the query, or else something near it. */
export function findDays(
  index: WordIndex,
  entries: readonly Entry[],
  query: string,
  nameOf: (stickerId: string) => string,
): Found {
  index.read(entries);
  const names = foldedNames(entries, nameOf);

  function anyOf(spellings: string[]): Need {
    const inText = index.containingAny(spellings);
    const stickers = new Set<string | null>();
    for (const [id, name] of names) {
      if (spellings.some((spelling) => name.includes(spelling))) stickers.add(id);
    }
    return { spellings, isMetBy: (entry) => inText.has(entry) || stickers.has(entry.stickerId) };
  }

  // A part that some day has is not misspelt, so it stays as typed.
  function loosen(exact: Need): Need[] {
    const words = exact.spellings.flatMap(wordsOf);
    if (words.length === 0 || entries.some(exact.isMetBy)) return [exact];
    const known = index.words().concat([...names.values()].flatMap(wordsOf));
    return words.map((word) => anyOf([word, ...nearSpellings(word, known)]));
  }

  function meeting(needs: Need[], isClose: boolean): Found {
    return {
      entries: needs.reduce((days, { isMetBy }) => days.filter(isMetBy), entries),
      terms: needs.flatMap(({ spellings }) => spellings),
      isClose,
    };
  }

  const needs = termsOf(query).map((term) => anyOf([term]));
  const exact = meeting(needs, false);
  if (exact.entries.length > 0) return exact;
  const close = meeting(needs.flatMap(loosen), true);
  return close.entries.length > 0 ? close : exact;
}

function foldedNames(entries: readonly Entry[], nameOf: (id: string) => string) {
  const names = new Map<string, string>();
  for (const id of new Set(entries.map((entry) => entry.stickerId))) {
    if (id !== null) names.set(id, fold(nameOf(id)));
  }
  return names;
}
