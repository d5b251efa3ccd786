import type { Language } from "../i18n/languages";
import { DEAR, GAP, lexiconFor, NOT, STOP, WEIGHT, type Lexicon, type Term } from "./lexicon";
import { endsClause, tokenise } from "./tokens";
import { MOURNING } from "./tone";

const LONGEST_GAP = 3;
// Puts an English loanword after every term of the language's own.
const LOAN_PENALTY = 100_000;

export type Match = {
  term: Term;
  /** The places of its first and last tokens. */
  start: number;
  end: number;
  /** Whether it has its own "not", as "didn't get the job" does. */
  holdsNot: boolean;
};

export type Reading = { tokens: string[]; matches: Match[]; negatorReach: number };

/** A token that a term has taken, and the key under which it did. */
type Hit = { place: number; key: string };
type Candidate = Match & { hits: Hit[]; fit: number };

/**
 * The terms in a text, in order. Where two overlap the longer wins, so "died laughing" hides "died".
 * English is read in every language: a whole text in it, or single words among the language's own.
 */
export function findMatches(text: string, language: Language): Reading {
  const own = lexiconFor(language);
  const english = lexiconFor("en");
  const tokens = tokenise(`${text}.`, own.dictionary);
  const count = (holds: (token: string) => boolean) => tokens.filter(holds).length;
  const isEnglish =
    count((token) => english.common.has(token) && !own.dictionary.has(token)) >
    count((token) => own.common.has(token));
  const lexicon = isEnglish ? english : own;

  const candidates = candidatesIn(tokens, lexicon, lexicon.keysOf);
  if (lexicon !== english) candidates.push(...loanwordsIn(tokens, own, english));
  return { tokens, matches: withoutOverlaps(candidates), negatorReach: lexicon.negatorReach };
}

function loanwordsIn(tokens: string[], own: Lexicon, english: Lexicon): Candidate[] {
  const isOwn = (token: string) =>
    own.common.has(token) || own.keysOf(token).some((key) => own.terms.has(key));
  // Only whole words are borrowed: French "affaires" is no form of "affair".
  const keysOf = (token: string) =>
    isOwn(token) ? [] : english.keysOf(token).filter((key) => key === token || /^[@#$]/.test(key));
  return candidatesIn(tokens, english, keysOf)
    .filter(({ term }) => term.weight > WEIGHT.hint)
    .map((candidate) => ({ ...candidate, fit: candidate.fit - LOAN_PENALTY }));
}

function candidatesIn(tokens: string[], lexicon: Lexicon, keysOf: Lexicon["keysOf"]): Candidate[] {
  const keys = tokens.map(keysOf);

  function follow(slots: string[][], index: number, place: number): Hit[] | undefined {
    const slot = slots[index];
    if (!slot) return [];
    if (slot[0] === GAP) {
      for (let next = place; next <= place + LONGEST_GAP; next++) {
        const rest = follow(slots, index + 1, next);
        if (rest || endsClause(tokens[next] ?? ".")) return rest;
      }
      return undefined;
    }
    const key = keys[place]?.find((one) => slot.includes(one));
    const rest = key === undefined ? undefined : follow(slots, index + 1, place + 1);
    return key === undefined || !rest ? undefined : [{ place, key }, ...rest];
  }

  const candidates: Candidate[] = [];
  keys.forEach((tokenKeys, start) => {
    for (const term of new Set(tokenKeys.flatMap((key) => lexicon.terms.get(key) ?? []))) {
      const hits = follow(term.slots, 0, start)?.filter(({ key }) => key !== STOP);
      if (!hits) continue;
      const end = hits.at(-1)?.place ?? start;
      const holdsNot = hits.some(({ place }) => keys[place]?.includes(NOT));
      // More words first, then fewer words skipped, then the spelling closest to the written one.
      const distance = hits.reduce((sum, { place, key }) => sum + distanceOf(key, keys[place]), 0);
      const fit = hits.length * 1000 - (end - start) * 50 - distance;
      candidates.push({ term, start, end, holdsNot, hits, fit });
    }
  });
  return candidates;
}

function isWeighty(term: Term): boolean {
  const isLoss = term.role === "sticker" && MOURNING.includes(term.id);
  return term.weight > (isLoss ? WEIGHT.hint : WEIGHT.plain);
}

function distanceOf(key: string, keys: string[] = []): number {
  return key === DEAR || key === NOT ? 0 : keys.indexOf(key);
}

// Terms that fit the same words equally all count: "cancer" is both Hospital and Sad.
function withoutOverlaps(candidates: Candidate[]): Match[] {
  const owners = new Map<number, Candidate>();
  // Worth more than a few skipped words, so that "my job" cannot hide "lost my job".
  const rankOf = ({ fit, term, hits }: Candidate) =>
    hits.length > 1 && isWeighty(term) ? fit + 400 : fit;
  return candidates
    .sort((one, other) => rankOf(other) - rankOf(one))
    .filter((candidate) => {
      // "Lost my dog" is still about the dog.
      const places = candidate.hits.filter(({ key }) => key !== DEAR).map(({ place }) => place);
      const isFree = places.every((place) => {
        const { fit, start, end } = owners.get(place) ?? candidate;
        return fit === candidate.fit && start === candidate.start && end === candidate.end;
      });
      if (isFree) for (const place of places) owners.set(place, candidate);
      return isFree;
    })
    .sort((one, other) => one.start - other.start);
}
