import type { WrittenDay } from "../diary/timeline";
import { daysGraded, INSIDE_WORD, PRESENT, type Grades } from "./grades";
import { nearSpellings, SHORTEST, SPELT_WORD } from "./near";
import type { Term } from "./pattern";
import type { SearchIndex } from "./search-index";

/** Days in the order in which they were given, and what to mark in them. */
export type Matches = { days: readonly WrittenDay[]; terms: readonly Term[] };

export type Found = {
  exact: Matches;
  /** The other days, that have a term only inside a longer word. */
  inside: Matches;
  /** The other days with near spellings. Unknown while they are wanted and the index is not ready. */
  close: Matches | undefined;
};

// A word on so few days may itself be a slip, so its near spellings are offered too.
const RARE = 3;
const NO_MATCHES: Matches = { days: [], terms: [] };

/**
 * The days whose text or sticker name has every one of the folded terms. Near spellings need the
 * whole index: with `mayIndex`, whatever it lacks is added on the spot.
 */
export function findDays(
  index: SearchIndex,
  days: readonly WrittenDay[],
  texts: readonly string[],
  mayIndex: boolean,
): Found {
  const terms = texts.map((text): Term => ({ text, position: "start" }));
  // A longer term rules out more days, which the others then need not be looked for in.
  const grades =
    [...terms]
      .sort((one, other) => other.text.length - one.text.length)
      .reduce<Grades | undefined>((earlier, term) => index.grade(days, term, earlier), undefined) ??
    new Uint8Array();
  const exact = daysGraded(days, grades, PRESENT);
  const inside = daysGraded(days, grades, INSIDE_WORD);

  const wantsClose = exact.length <= RARE && texts.some((text) => text.length >= SHORTEST);
  return {
    exact: { days: exact, terms },
    inside: { days: inside, terms: texts.map((text) => ({ text, position: "anywhere" })) },
    close: !wantsClose ? NO_MATCHES : mayIndex ? findClose(index, days, terms, exact) : undefined,
  };
}

function findClose(
  index: SearchIndex,
  days: readonly WrittenDay[],
  terms: readonly Term[],
  exact: readonly WrittenDay[],
): Matches {
  Array.from(index.prepare(days));
  const daysWith = (term: Term) => daysGraded(days, index.grade(days, term), PRESENT);
  const typed = terms.map((term) => ({ term, holders: daysWith(term) }));
  const fewest = Math.min(...typed.map(({ holders }) => holders.length));
  if (fewest > RARE) return NO_MATCHES;

  let found = days;
  const marked = [...terms];
  for (const { term, holders } of typed) {
    // Only the rarest terms are loosened: one that more days have is spelt as it was meant.
    const others = (
      holders.length > fewest ? [] : respellings(index, term.text, fewest > 0 ? 1 : 2)
    )
      .filter((text) => terms.every((each) => each.text !== text))
      .map((text): Term => ({ text, position: "whole" }));
    const having = new Set([...holders, ...others.flatMap(daysWith)]);
    found = found.filter((day) => having.has(day));
    if (found.length === 0) return NO_MATCHES;
    marked.push(...others);
  }
  return { days: found.filter((day) => !exact.includes(day)), terms: marked };
}

/** The term with one word spelt otherwise: in a phrase, the one that the diary does not have. */
function respellings(index: SearchIndex, term: string, mostSlips: 1 | 2): string[] {
  const words = [...term.matchAll(SPELT_WORD)];
  const [misspelt, another] = words.filter(
    ([text]) =>
      text.length >= SHORTEST &&
      (words.length === 1 || index.wordsWith({ text, position: "start" }).length === 0),
  );
  if (!misspelt || another) return [];
  const { 0: word, index: at } = misspelt;
  return nearSpellings(index, word, mostSlips).map(
    (near) => term.slice(0, at) + near + term.slice(at + word.length),
  );
}
