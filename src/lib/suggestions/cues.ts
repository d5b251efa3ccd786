import type { Language } from "../i18n/languages";
import { emojiStickersIn } from "../stickers/emoji";
import { stickerMeantBy } from "./emoji-meaning";
import { WEIGHT } from "./lexicon";
import { findMatches, type Match, type Reading } from "./matches";
import { endsClause, endsSentence } from "./tokens";
import { GLOOMY, MOURNING, toneOf } from "./tone";

/** A reason that a text gives for a sticker. */
export type Cue = {
  id: string;
  /** The term's own weight. */
  weight: number;
  /** What its place in the sentence leaves of that weight, from 0 to 1. */
  share: number;
  /** The word that it was read from, or the id of the emoji. */
  source: string;
};

type Place = { clause: number; sentence: number };
type Mention = Cue & Match & Place & { isDenied: boolean };

/** A "not" that denies something unknown. It suggests nothing, but it may be all that says "bad day". */
export const MISGIVING: Cue = { id: "sad", weight: WEIGHT.hint, share: 0, source: "" };

const ASIDE = 0.5;
// 😭 is also typed for joy, so a word outweighs an emoji.
const EMOJI_SHARE = 0.8;
const NEGATOR_REACH = { distress: 1, trouble: 2, other: 3 };
const EMOTICON = /:['-]?[()](?!\w)/g;

/** What a text says, with its negations, its "but" and its emoji taken into account. */
export function readCues(text: string, language: Language): Cue[] {
  const reading = findMatches(text, language);
  const { tokens, matches } = reading;
  const placeOf = placesIn(tokens, matches);
  const mentions = withoutEchoes(
    matches.flatMap((match): Mention[] => {
      if (match.term.role !== "sticker") return [];
      const { id, weight } = match.term;
      const source = tokens[match.start] ?? "";
      return [{ ...match, ...placeOf(match.start), id, weight, share: 1, source, isDenied: false }];
    }),
  );

  applyGrammar(mentions, reading, placeOf);

  const sarcasm = sarcasmIn(mentions, tokens);
  const cues = mentions.flatMap((mention) => {
    if (mention === sarcasm) return { ...mention, id: "angry", weight: WEIGHT.plain };
    return mention.isDenied ? opposite(mention) : mention;
  });
  const all = [...cues, ...emojiCues(text)];
  return hasLooseNot(matches, mentions) && !all.some(isCheer) ? [...all, MISGIVING] : all;
}

/** Marks the mentions that a "not" denies, and those that a "but" or an "although" sets aside. */
function applyGrammar(
  mentions: Mention[],
  { tokens, matches, negatorReach }: Reading,
  placeOf: (index: number) => Place,
): void {
  for (const { term, start, end } of matches) {
    if (term.role === "sticker" || term.role === "ignored" || term.role === "join") continue;
    const near = mentions.filter(({ clause }) => clause === placeOf(end).clause);
    // French puts its "not" around the verb: "je ne l'aime plus".
    const next = near.find(
      (one) => (one.end > end || one.start > start) && one.start - end <= reachInto(one) + 1,
    );
    if (term.role === "negator") {
      // "Thrilled to work on Sunday. Not."
      const isAfterthought = tokens[start] === "not" && isAlone({ start, end }, tokens);
      deny(
        isAfterthought ? mentions.findLast((one) => one.end < start && isGlad(one)) : next,
        mentions,
      );
    } else if (term.role === "negatorAfter") {
      // German "nicht" goes both ways, and what follows it comes first.
      if (next && negatesForward(matches, start)) continue;
      deny(
        near.findLast((one) => one.end < start && start - one.end <= negatorReach + 1),
        near,
      );
    } else if (term.role === "concession") {
      for (const one of near) if (one.start > end) one.share = ASIDE;
    } else {
      // A sentence that opens with "But" turns on the one before it.
      const { sentence } = placeOf(start - 1);
      for (const one of mentions) {
        if (one.sentence === sentence && one.end < start) one.share = ASIDE;
      }
    }
  }
}

/** The heaviest match of each word for each sticker, without the "awful" of "awful good". */
function withoutEchoes(mentions: Mention[]): Mention[] {
  const heaviest = new Map<string, Mention>();
  for (const one of mentions) {
    const key = `${one.start} ${one.id}`;
    if (one.weight > (heaviest.get(key)?.weight ?? 0)) heaviest.set(key, one);
  }
  return [...heaviest.values()].filter((one, index, all) => {
    const next = all[index + 1];
    const isBeforeGlad = next?.start === one.start + 1 && isGlad(next);
    return !(isBeforeGlad && one.id === "sad" && one.weight < WEIGHT.decisive);
  });
}

/** Numbers each token's sentence and clause. A stop belongs to what it ends. */
function placesIn(tokens: string[], matches: Match[]) {
  const joins = new Set(
    matches
      .filter(({ term }) => term.role === "join" || term.role === "contrast")
      .map(({ start }) => start),
  );
  let sentence = 0;
  let clause = 0;
  const places = tokens.map((token, index) => {
    const place = { sentence, clause };
    if (endsSentence(token)) sentence++;
    if (endsClause(token) || joins.has(index)) clause++;
    return place;
  });
  return (index: number) => places[index] ?? { sentence: -1, clause: -1 };
}

// "I never thought I'd be fired" denies nothing, and a wrong guess there is the costly one.
function reachInto({ id, weight }: Mention): number {
  if (toneOf(id) >= 0) return NEGATOR_REACH.other;
  return weight === WEIGHT.decisive ? NEGATOR_REACH.distress : NEGATOR_REACH.trouble;
}

function negatesForward(matches: Match[], start: number): boolean {
  return matches.some((match) => match.start === start && match.term.role === "negator");
}

// No "not" undoes a loss: "I can't accept that she died".
function deny(target: Mention | undefined, mentions: Mention[]): void {
  if (!target || target.holdsNot || MOURNING.includes(target.id)) return;
  for (const mention of mentions) if (mention.start === target.start) mention.isDenied = true;
}

/** "Not happy" is sad, "not sad" is only calm, "no sun" is cloudy and "no rain" is nothing. */
function opposite(cue: Cue): Cue[] {
  if (GLOOMY.includes(cue.id)) return [{ ...cue, id: "calm", weight: WEIGHT.hint }];
  if (cue.id === "sun") return [{ ...cue, id: "cloud" }];
  if (toneOf(cue.id) <= 0) return [];
  const weight = cue.id === "happy" ? WEIGHT.plain : Math.min(cue.weight, WEIGHT.plain);
  return [{ ...cue, id: cue.id === "calm" ? "anxious" : "sad", weight }];
}

/** "My birthday, and she didn't even pop in". */
function hasLooseNot(matches: Match[], mentions: Mention[]): boolean {
  return (
    matches.some(({ term, holdsNot }) => holdsNot && term.role.startsWith("negator")) &&
    !mentions.some(({ isDenied, holdsNot }) => isDenied || holdsNot)
  );
}

function isCheer({ id, weight }: Cue): boolean {
  return toneOf(id) > 0 && weight > WEIGHT.hint;
}

/** The one glad word of a text that is otherwise bad news: "Brilliant. The train was cancelled". */
function sarcasmIn(mentions: Mention[], tokens: string[]): Mention | undefined {
  const [glad, otherGlad] = mentions.filter(isGlad);
  if (!glad || otherGlad || glad.start !== glad.end) return undefined;
  if (mentions.some(({ share, isDenied }) => share < 1 || isDenied)) return undefined;

  const nuisance = mentions.find(({ id }) => id === "angry");
  // In "Lovely walk, awful traffic" the glad word has something of its own to be glad of.
  const hasReason = mentions.some(
    (one) => one !== glad && one.clause === glad.clause && one.start !== nuisance?.start,
  );
  const isOutcry = glad.start <= 1 && endsClause(tokens[glad.end + 1] ?? "");
  const isBadNews = nuisance ?? (isOutcry && mentions.some(({ id }) => id === "sad"));
  return isBadNews && !hasReason ? glad : undefined;
}

function isGlad({ id }: Cue): boolean {
  return id === "happy" || id === "excited";
}

function isAlone({ start, end }: Pick<Match, "start" | "end">, tokens: string[]): boolean {
  return endsClause(tokens[start - 1] ?? "") && endsClause(tokens[end + 1] ?? "");
}

/** An emoji speaks for the drawing that it means or, if there is none, for itself. */
function emojiCues(text: string): Cue[] {
  const meanings = [
    ...emojiStickersIn(text).map((source) => ({ id: stickerMeantBy(source) ?? source, source })),
    ...(text.match(EMOTICON) ?? []).map((source) => ({
      id: source.endsWith("(") ? "sad" : "happy",
      source,
    })),
  ];
  return meanings.map((meaning) => ({ ...meaning, weight: WEIGHT.plain, share: EMOJI_SHARE }));
}
