import { splitGraphemes } from "unicode-segmenter/grapheme";

import { fold } from "../fold";
import { headline, textsOf, type Entry } from "../records/entry";

/** A line of a result, as stretches of the diarist's own text that do or do not match. */
export type Passage = { text: string; isMatch: boolean }[];

const MOST_PASSAGES = 3;
const LEAD = 32;
const LENGTH = 110;
const SNAP = 12;

// Folding changes lengths, so a match is traced back block by block, then letter by letter.
// A block never ends before a mark that folds together with the letter in front of it.
const BLOCK = /[^]{1,160}[\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;

/** What a result shows: its line, the passages that hold the other terms, and a matching sticker. */
export function passagesOf(entry: Entry, terms: readonly string[], stickerName = ""): Passage[] {
  const passages = entry.summary.trim() === "" ? [] : [highlight(entry.summary, terms)];
  const texts = textsOf(entry).slice(1).map(inBlocks);

  // The whole phrase, or else a longer term, says most about why the day was found.
  const longestFirst = [...terms].sort((one, other) => other.length - one.length);
  for (const term of [terms.join(" "), ...longestFirst]) {
    if (passages.length === MOST_PASSAGES) break;
    if (passages.some((runs) => fold(runs.map((run) => run.text).join("")).includes(term)))
      continue;
    const text = texts.find(({ folded }) => folded.includes(term));
    if (text) passages.push(around(text, term, terms));
  }

  if (passages.length === 0 && headline(entry) !== "")
    passages.push(highlight(headline(entry), []));
  const sticker = highlight(stickerName, terms);
  return sticker.some((run) => run.isMatch) ? [...passages, sticker] : passages;
}

type Pieces = ReturnType<typeof withFolded>;

function inBlocks(text: string): Pieces {
  return withFolded(text.replace(/\s+/g, " ").match(BLOCK) ?? []);
}

/** Pieces of a text, their folded form, and where each piece ends in that. */
function withFolded(pieces: string[]) {
  let folded = "";
  const ends = pieces.map((piece) => (folded += fold(piece)).length);
  return { pieces, folded, ends };
}

function pieceAt({ ends }: Pieces, offset: number): number {
  return ends.findIndex((end) => end > offset);
}

function around(text: Pieces, term: string, terms: readonly string[]): Passage {
  const at = text.folded.indexOf(term);
  const first = Math.max(0, pieceAt(text, at) - 1);
  const last = pieceAt(text, at + term.length - 1) + 2;
  const near = withFolded([...splitGraphemes(text.pieces.slice(first, last).join(""))]);
  const letters = near.pieces;

  const match = Math.max(0, pieceAt(near, near.folded.indexOf(term)));
  let start = Math.max(0, match - LEAD);
  let end = Math.min(letters.length, Math.max(start + LENGTH, match + term.length + SNAP));
  // Where there are spaces, whole words are shown.
  if (start > 0) start += Math.max(0, letters.slice(start - 1, start + SNAP).indexOf(" "));
  if (end < letters.length) {
    const space = letters.lastIndexOf(" ", end);
    if (space >= end - SNAP) end = space;
  }

  const before = first > 0 || start > 0 ? "…" : "";
  const after = last < text.pieces.length || end < letters.length ? "…" : "";
  const shown = highlight(letters.slice(start, end).join(""), terms);
  return [{ text: before, isMatch: false }, ...shown, { text: after, isMatch: false }];
}

function highlight(text: string, terms: readonly string[]): Passage {
  const letters = withFolded([...splitGraphemes(text)]);
  const matches = letters.pieces.map(() => false);
  for (const term of terms) {
    let at = letters.folded.indexOf(term);
    while (at >= 0) {
      matches.fill(true, pieceAt(letters, at), pieceAt(letters, at + term.length - 1) + 1);
      at = letters.folded.indexOf(term, at + term.length);
    }
  }

  const passage: Passage = [];
  letters.pieces.forEach((letter, index) => {
    const isMatch = matches[index] === true;
    const run = passage.at(-1);
    if (run?.isMatch === isMatch) run.text += letter;
    else passage.push({ text: letter, isMatch });
  });
  return passage;
}
