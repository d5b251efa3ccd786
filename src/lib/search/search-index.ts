import { searchedTextsOf, type WrittenDay } from "../diary/timeline";
import { decompose } from "../fold";
import { LETTERS, patternOf, toHiragana, type Term } from "./pattern";

// How well a day holds a term, from worst to best.
const ABSENT = 0;
const INSIDE_WORD = 1;
export const PRESENT = 2;

/** One of the values above for each document, by its number. */
export type Grades = Uint8Array;

type Document = { day: WrittenDay; number: number; text?: string; isIndexed: boolean };

const WORD = new RegExp(`[${LETTERS}'’]+`, "g");
// Scripts without spaces, symbols and emoji are indexed by the character.
const CHARACTER = /[\u0e00-\u0eff\u2100-\uffff][\u3099\u309a]?/g;
// A run of katakana is nearly always one word, so it can be misspelt like any other.
const KATAKANA_WORD = /[\u30a1-\u30fa\u30fc\u3099\u309a]{3,}/g;
// So many words hold a shorter term that it is quicker to scan the days.
const SHORTEST_LOOKUP = 2;
// No term holds it, so no match runs from one field into the next.
const FIELD_BREAK = "\0";

export type SearchIndex = ReturnType<typeof createSearchIndex>;

/**
 * Finds terms in the days that it follows. It scans those that it has not indexed yet, so an
 * answer never waits. Days are immutable: a save adds a document, and the old one is passed over.
 */
export function createSearchIndex(nameOf: (stickerId: string) => string) {
  const names = new Map<string, string>();
  const byWord = new Map<string, number[]>();
  const byCharacter = new Map<string, number[]>();
  let count = 0;
  let followed: readonly WrittenDay[] = [];
  let documents: Document[] = [];
  let byNumber: Map<number, Document> | undefined;
  let unindexed: Document[] = [];
  // The distinct words on the lines of one text, which a pattern can search in a single call.
  let vocabulary: string | undefined;

  function follow(days: readonly WrittenDay[]): void {
    if (days === followed) return;
    followed = days;
    const known = new Map(documents.map((document) => [document.day, document]));
    documents = days.map(
      (day) => known.get(day) ?? { day, number: count++, text: undefined, isIndexed: false },
    );
    unindexed = documents.filter((document) => !document.isIndexed);
    byNumber = undefined;
  }

  /** Nothing for a day that has since changed or gone. */
  function numbered(number: number): Document | undefined {
    byNumber ??= new Map(documents.map((document) => [document.number, document]));
    return byNumber.get(number);
  }

  function textOf(document: Document): string {
    if (document.text !== undefined) return document.text;
    const { stickerId } = document.day;
    const texts = searchedTextsOf(document.day);
    if (stickerId !== null) {
      if (!names.has(stickerId)) names.set(stickerId, nameOf(stickerId));
      texts.push(names.get(stickerId) ?? "");
    }
    return (document.text = decompose(texts.join(FIELD_BREAK)));
  }

  function add(document: Document): void {
    const text = textOf(document);
    const words = [text.toLowerCase().match(WORD), text.match(KATAKANA_WORD)];
    for (const word of new Set(words.flatMap((found) => found ?? []))) {
      post(byWord, word, document.number);
    }
    for (const character of new Set(toHiragana(text).match(CHARACTER))) {
      post(byCharacter, character, document.number);
    }
    document.isIndexed = true;
    vocabulary = undefined;
  }

  function wordsMatching(pattern: RegExp): string[] {
    vocabulary ??= `${[...byWord.keys()].join("\n")}\n`;
    const words = [];
    pattern.lastIndex = 0;
    while (pattern.test(vocabulary)) {
      const start = vocabulary.lastIndexOf("\n", pattern.lastIndex - 1) + 1;
      pattern.lastIndex = vocabulary.indexOf("\n", pattern.lastIndex);
      words.push(vocabulary.slice(start, pattern.lastIndex));
    }
    return words;
  }

  /** The indexed documents that may hold a term: those with its rarest character or longest word. */
  function candidatesFor(term: string, characters: string[] | null): Iterable<number> {
    if (characters) {
      return characters
        .map((character) => byCharacter.get(character) ?? [])
        .reduce((rarest, each) => (each.length < rarest.length ? each : rarest));
    }
    const [word = ""] = term.match(WORD)?.sort((one, other) => other.length - one.length) ?? [];
    if (word.length < SHORTEST_LOOKUP) return documents.map(({ number }) => number);
    const words = wordsMatching(patternOf({ text: word, position: "anywhere" }));
    return new Set(words.flatMap((each) => byWord.get(each) ?? []));
  }

  return {
    /** Turns to these days, and gives their documents in the same order. */
    documentsOf(days: readonly WrittenDay[]): readonly Document[] {
      follow(days);
      return documents;
    },

    unindexedCount(days: readonly WrittenDay[]): number {
      follow(days);
      return unindexed.length;
    },

    /** Indexes the days one at a time. It may be abandoned after any step. */
    *prepare(days: readonly WrittenDay[]): Generator<void> {
      follow(days);
      for (let next = unindexed.pop(); next; next = unindexed.pop()) {
        add(next);
        yield;
      }
    },

    /** The indexed words that match, of those that some day still has. */
    words(pattern: RegExp): string[] {
      return wordsMatching(pattern).filter((word) => byWord.get(word)?.some(numbered));
    },

    /** Grades every day for a term, but none better than the `earlier` terms of its query did. */
    grade(term: Term, earlier?: Grades): Grades {
      const grades = new Uint8Array(count);
      const gradeOf = graderFor(term);
      function award(numbers: readonly number[] = [], grade: number): void {
        numbers.forEach((number) => {
          grades[number] = earlier ? Math.min(grade, earlier[number] ?? ABSENT) : grade;
        });
      }
      function scan(document: Document): void {
        const best = earlier?.[document.number] ?? PRESENT;
        if (best !== ABSENT) grades[document.number] = Math.min(best, gradeOf(textOf(document)));
      }

      unindexed.forEach(scan);
      if (unindexed.length === documents.length) return grades;

      const letters = toHiragana(decompose(term.text));
      const characters = letters.match(CHARACTER);
      if (characters?.[0] === letters) {
        award(byCharacter.get(letters), PRESENT);
      } else if (letters.length >= SHORTEST_LOOKUP && letters.match(WORD)?.[0] === letters) {
        const words = wordsMatching(patternOf({ ...term, position: "anywhere" }))
          .map((word) => ({ word, grade: gradeOf(word) }))
          // The better grade is awarded last.
          .sort((one, other) => one.grade - other.grade);
        for (const { word, grade } of words) award(byWord.get(word), grade);
      } else {
        for (const number of candidatesFor(term.text, characters)) {
          const document = numbered(number);
          if (document?.isIndexed) scan(document);
        }
      }
      return grades;
    },
  };
}

function graderFor(term: Term): (text: string) => number {
  const anywhere = patternOf({ ...term, position: "anywhere" });
  const inPosition = patternOf(term);
  const hasEdges = anywhere.source !== inPosition.source;
  return (text) => {
    const at = text.search(anywhere);
    if (at < 0) return ABSENT;
    inPosition.lastIndex = at;
    return !hasEdges || inPosition.test(text) ? PRESENT : INSIDE_WORD;
  };
}

function post(postings: Map<string, number[]>, key: string, number: number): void {
  const numbers = postings.get(key);
  if (numbers) numbers.push(number);
  else postings.set(key, [number]);
}
