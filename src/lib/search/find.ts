import type { WrittenDay } from "../diary/timeline";
import { nearSpellings, SPELT_WORD } from "./near";
import type { Term } from "./pattern";
import { PRESENT, type Grades, type SearchIndex } from "./search-index";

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
  const documents = index.documentsOf(days);
  const terms = texts.map((text): Term => ({ text, position: "start" }));
  // A longer term rules out more days, which the others then need not be looked for in.
  const grades = [...terms]
    .sort((one, other) => other.text.length - one.text.length)
    .reduce<Grades | undefined>((earlier, term) => index.grade(term, earlier), undefined);

  const exact: WrittenDay[] = [];
  const inside: WrittenDay[] = [];
  documents
    .filter((document) => grades?.[document.number])
    .forEach(({ day, number }) => (grades?.[number] === PRESENT ? exact : inside).push(day));

  const wantsClose = exact.length <= RARE && texts.some((text) => text.length > 3);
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
  const documents = index.documentsOf(days);
  const holders = terms.map((term) => {
    const grades = index.grade(term);
    return {
      term,
      grades,
      count: documents.filter((each) => grades[each.number] === PRESENT).length,
    };
  });
  const fewest = Math.min(...holders.map(({ count }) => count));
  if (fewest > RARE) return NO_MATCHES;

  let found = documents;
  const marked = [...terms];
  for (const { term, grades, count } of holders) {
    // Only the rarest terms are loosened: one that more days have is spelt as it was meant.
    const others = (count === fewest ? respellings(index, term.text, count === 0 ? 2 : 1) : [])
      .filter((text) => terms.every((typed) => typed.text !== text))
      .map((text): Term => ({ text, position: "whole" }));
    const choices = [grades, ...others.map((other) => index.grade(other))];
    found = found.filter(({ number }) => choices.some((choice) => choice[number] === PRESENT));
    if (found.length === 0) return NO_MATCHES;
    marked.push(...others);
  }
  return { days: found.map(({ day }) => day).filter((day) => !exact.includes(day)), terms: marked };
}

/** The term with one of its words spelt otherwise. The rest of it stays, so no word is dropped. */
function respellings(index: SearchIndex, term: string, mostSlips: 1 | 2): string[] {
  return [...term.matchAll(SPELT_WORD)].flatMap(({ 0: word, index: at }) =>
    nearSpellings(index, word, mostSlips).map(
      (near) => term.slice(0, at) + near + term.slice(at + word.length),
    ),
  );
}
