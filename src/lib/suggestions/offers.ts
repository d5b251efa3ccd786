import type { Language } from "../i18n/languages";
import { emojiOf } from "../stickers/emoji";
import { MISGIVING, readCues, type Cue } from "./cues";
import { kindOfDay, type DayKind } from "./day-kind";
import { stickerMeantBy } from "./emoji-meaning";
import type { Habit } from "./habits";
import { WEIGHT } from "./lexicon";
import { suggest } from "./suggest";
import { CHEERFUL, GLOOMY, MOURNING } from "./tone";

export type Offers = {
  /** What the day's words call for, the best first. */
  suggested: string[];
  /** What may fill a row after them. */
  padding: string[];
};

export const LONGEST_ROW = 6;

const FOR_LOSS = ["sad", "grief", "remembrance", "lonely", "tired", "moon"];
const FOR_BAD_DAY = ["tired", "sad", "meh", "cloud", "tea", "moon"];
const NEUTRAL = ["calm", "tired", "rain", "tea", "meh", "cloud"];
const LOW_MOOD = 2;
// The line is the diarist's own summary, so it counts for more than the body.
const BODY_SHARE = 0.6;
// Of a very long text, the opening and the close say what kind of day it was.
const OPENING = 6000;
const CLOSE = 2000;

/** The stickers to offer for a day's cues. `favourites` pad them as far as tact allows. */
export function offersFor(cues: Cue[], habits: Habit[], favourites: string[]): Offers {
  const kind = kindOfDay(cues);
  const ids = suggest(cues, habits, kind);
  return {
    suggested: ids,
    padding: paddingFor(kind, favourites).filter((id) => !ids.includes(id)),
  };
}

export function paddingFor(kind: DayKind, favourites: string[]): string[] {
  if (kind === "loss") return FOR_LOSS;
  if (kind === "distress" || kind === "bad") return FOR_BAD_DAY;

  const unfit = kind === "good" ? GLOOMY : [...CHEERFUL, ...MOURNING];
  const fitting = favourites.filter((id) => {
    const meaning = emojiOf(id) ? stickerMeantBy(id) : id;
    // An emoji of unknown meaning may be a cheerful one.
    return meaning === undefined ? kind === "good" : !unfit.includes(meaning);
  });
  return [...new Set([...fitting, ...NEUTRAL])];
}

export function readLine(line: string, language: Language): Cue[] {
  return readCues(abridged(line), language);
}

export function readBody(body: string, language: Language): Cue[] {
  // Most long texts have a "not" somewhere.
  return readLine(body, language)
    .filter((cue) => cue !== MISGIVING)
    .map((cue) => ({ ...cue, share: cue.share * BODY_SHARE }));
}

/** A low mood suggests nothing by itself, but it keeps cheer out of the padding. */
export function readMood(mood?: number | null): Cue[] {
  return mood && mood <= LOW_MOOD ? [{ id: "sad", weight: WEIGHT.hint, share: 1, source: "" }] : [];
}

function abridged(text: string): string {
  if (text.length <= OPENING + CLOSE) return text;
  // Half a word could read as another: "fun" for "funeral".
  const opening = text.slice(0, OPENING).replace(/\w{1,30}$/, "");
  return `${opening}\n${text.slice(-CLOSE).replace(/^\w+/, "")}`;
}
