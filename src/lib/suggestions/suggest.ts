import { emojiOf } from "../stickers/emoji";
import type { Cue } from "./cues";
import { isDark, isInDoubt, type DayKind } from "./day-kind";
import type { Habit } from "./habits";
import { WEIGHT } from "./lexicon";
import {
  CHEERFUL,
  FIT_FOR_DISTRESS,
  FIT_FOR_LOSS,
  GLOOMY,
  isTrouble,
  MOURNING,
  prominenceOf,
  themeOf,
  toneOf,
} from "./tone";

// What a further mention adds: of the sticker itself, of another on its theme, and all together.
const REPEAT = 0.6;
const RELATED = 0.5;
const MOST_SUPPORT = 3;
const EMPHASIS = { mourning: 10, gloom: 1.15, lesserGloom: 0.85 };
const LEAST_SCORE = 0.4;
const BACKDROP = 0.8;

/** The stickers that a day's cues call for, the best first, with nothing tactless among them. */
export function suggest(cues: Cue[], habits: Habit[], kind: DayKind): string[] {
  const isTroubled = cues.some(({ id }) => isTrouble(id));
  const taught = new Set(habits.map(({ word }) => word));
  const ranked = rank(
    cues.filter((cue) => {
      const tone = toneOf(cue.id);
      // For someone whose dog is called Biscuit, the word is not about baking.
      if (tone === 0) return !taught.has(cue.source);
      // A faint "nice" beside any trouble is too little to offer cheer on.
      if (tone > 0) return !isTroubled || cue.weight > WEIGHT.hint;
      // "A rough morning, but a lovely evening" is not a day for Sad.
      return !GLOOMY.includes(cue.id) || isDark(kind) || !isOutweighed(cue, cues);
    }),
    kind,
  );

  // The gentle sticker comes before a habit, and on the worst days before everything.
  const leaders = kind === "bad" ? ranked.slice(0, 1) : isDark(kind) ? ranked : [];
  const gentle = leaders.filter(isTrouble).slice(0, 1);
  // A wrong feeling would be tactless, and what the day was about cannot be.
  const topics = ranked.filter((id) => isTopic(id) && isFitting(id, kind));
  const safe = kind !== "loss" && isInDoubt(cues) ? topics.slice(0, 1) : [];
  const learned = habits.map(({ id }) => id);
  const order = gentle.length > 0 ? [safe, gentle, learned, ranked] : [learned, safe, ranked];
  const [first, ...rest] = [...new Set(order.flat())]
    .map((id) => [...(isFitting(id, kind) ? [id] : []), ...emojiFor(id, cues, kind)])
    .filter((group) => group.length > 0);
  // A typed emoji lies beside its drawing, and early enough to be seen in a short row.
  const isTyped = (group: string[]) =>
    cues.some(({ source }) => group.includes(source) && emojiOf(source));
  const groups = [first ?? [], ...rest.filter(isTyped), ...rest.filter((group) => !isTyped(group))];
  return [...new Set(groups.flat())];
}

/** A sticker scores its strongest mention, and some of all else that is said on its theme. */
function rank(cues: Cue[], kind: DayKind): string[] {
  const strongest = new Map<string, number>();
  const totals = new Map<string, number>();
  for (const { id, weight, share } of cues) {
    strongest.set(id, Math.max(strongest.get(id) ?? 0, weight * share));
    for (const key of [id, themeOf(id)]) totals.set(key, (totals.get(key) ?? 0) + weight * share);
  }
  return [...strongest]
    .map(([id, best]) => {
      const own = totals.get(id) ?? 0;
      const support = REPEAT * (own - best) + RELATED * ((totals.get(themeOf(id)) ?? 0) - own);
      return {
        id,
        score: (best + Math.min(support, MOST_SUPPORT)) * prominenceOf(id) * emphasisOf(id, kind),
      };
    })
    .filter(({ score }) => score >= LEAST_SCORE)
    .sort((one, other) => other.score - one.score)
    .map(({ id }) => id);
}

// On a bad day the feeling comes before what happened.
function emphasisOf(id: string, kind: DayKind): number {
  if (MOURNING.includes(id)) return kind === "loss" ? EMPHASIS.mourning : 0;
  if (isDark(kind)) return isTrouble(id) ? EMPHASIS.gloom : 1;
  return GLOOMY.includes(id) ? EMPHASIS.lesserGloom : 1;
}

// Not the taxi that one cried in.
function isTopic(id: string): boolean {
  return toneOf(id) === 0 && !CHEERFUL.includes(id) && prominenceOf(id) > BACKDROP;
}

function isFitting(id: string, kind: DayKind): boolean {
  if (kind === "loss") return FIT_FOR_LOSS.includes(id);
  if (kind === "distress") return FIT_FOR_DISTRESS.includes(id);
  return kind !== "bad" || !CHEERFUL.includes(id);
}

/** Whether gloom on a day that is not bad is too slight to offer, beside some cheer. */
function isOutweighed({ weight, share, source }: Cue, cues: Cue[]): boolean {
  const least = weight === WEIGHT.hint ? 0 : Math.min(2 * weight * share, WEIGHT.decisive);
  return (
    !emojiOf(source) && cues.some((cue) => toneOf(cue.id) > 0 && cue.weight * cue.share >= least)
  );
}

function emojiFor(id: string, cues: Cue[], kind: DayKind): string[] {
  if (isDark(kind) && CHEERFUL.includes(id)) return [];
  return cues.filter((cue) => cue.id === id && emojiOf(cue.source)).map(({ source }) => source);
}
