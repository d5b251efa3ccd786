import { splitGraphemes } from "unicode-segmenter/grapheme";

import { previewOf, searchedTextsOf, type WrittenDay } from "../diary/timeline";
import { excerpt } from "../text";
import { markerFor, type Mark } from "./marks";
import type { Term } from "./pattern";

/** A line of a result, as stretches of the diarist's own text that do or do not match. */
export type Passage = { text: string; isMatch: boolean }[];

const MOST_PASSAGES = 3;
// In characters: before the match, in all, and at least after the match.
const LEAD = 32;
const LENGTH = 110;
const TAIL = 24;
// UTF-16 units enough for a lead of the longest emoji.
const LEAD_UNITS = 16 * LEAD;

/** Gives what a result shows: its line, then the passages or the sticker with the other terms. */
export function passagesFor(
  terms: readonly Term[],
): (day: WrittenDay, stickerName: string) => Passage[] {
  const mark = markerFor(terms);
  // The whole query as a phrase, or else a longer term, says most about why the day was found.
  const phrase: Term = { text: terms.map(({ text }) => text).join(" "), position: "anywhere" };
  const longestFirst = [...terms].sort((one, other) => other.text.length - one.text.length);
  const markers = (terms.length > 1 ? [phrase, ...longestFirst] : terms).map((term) =>
    markerFor([term]),
  );

  return (day, stickerName) => {
    const shown = day.summary.trim() === "" ? [] : [previewOf(day).line];
    const isShown = (marker: typeof mark) => shown.some((text) => marker(text).length > 0);
    const texts = searchedTextsOf(day);
    for (const marker of markers) {
      if (shown.length === MOST_PASSAGES) break;
      if (isShown(marker)) continue;
      for (const text of texts) {
        const [first] = marker(text);
        if (!first) continue;
        shown.push(around(text, first));
        break;
      }
    }
    if (shown.length === 0 && texts.length > 0) shown.push(previewOf(day).line);
    if (markers.some((marker) => marker(stickerName).length > 0 && !isShown(marker))) {
      shown.push(stickerName);
    }
    return shown.map((text) => inRuns(text, mark(text)));
  };
}

function around(text: string, { start, end }: Mark): string {
  const lead = [...splitGraphemes(text.slice(Math.max(0, start - LEAD_UNITS), start))].slice(-LEAD);
  const isCut = lead.join("").length < start;
  // Where there are spaces, whole words are shown.
  const space = isCut ? lead.findIndex((character) => character.trim() === "") : -1;
  const from = start - lead.slice(space < LEAD / 2 ? space + 1 : 0).join("").length;
  const length = Math.max(LENGTH, LEAD + end - start + TAIL);
  return (isCut ? "…" : "") + excerpt(text.slice(from).trim(), length);
}

function inRuns(text: string, marks: readonly Mark[]): Passage {
  const edges = [0, ...marks.flatMap(({ start, end }) => [start, end])];
  return edges.map((edge, at) => ({
    text: text.slice(edge, edges[at + 1]),
    isMatch: at % 2 === 1,
  }));
}
