import { MISGIVING, type Cue } from "./cues";
import { WEIGHT } from "./lexicon";
import { GLOOMY, isTrouble, MOURNING, toneOf } from "./tone";

/** What kind of day the words tell of. */
export type DayKind = "loss" | "distress" | "bad" | "unclear" | "good";

// When cheer and trouble are about even, the one that is told last decides.
const LAST_WORD = 1.2;
const LEAST_CHEER = 1;
const CLEAR_LEAD = 2.5;

export function kindOfDay(cues: Cue[]): DayKind {
  const cheer = cues.filter(({ id }) => toneOf(id) > 0);
  const troubles = cues.filter(({ id }) => isTrouble(id));
  const [good, bad] = [strengthOf(cheer), strengthOf(cues.filter(({ id }) => toneOf(id) < 0))];

  // A bare "dead" on a glad day is a figure of speech.
  const isLoss = ({ id, weight }: Cue) =>
    MOURNING.includes(id) && (weight > WEIGHT.hint || good < LEAST_CHEER);
  if (cues.some(isLoss)) return "loss";

  // A nice lunch does not make up for a dismissal, but passing makes up for the fear of failing.
  const gloom = strengthOf(troubles.filter(({ id }) => GLOOMY.includes(id)));
  const isRelieved = cheer.some(isDecisive) ? good >= gloom : good >= 2 * bad;
  if (troubles.some(isDecisive)) return isRelieved ? "unclear" : "distress";

  if (cues.includes(MISGIVING) && good < LEAST_CHEER) return "bad";

  // One hint, such as a missed bus, does not make a bad day.
  const isTroubled = troubles.length > 1 || troubles.some(({ weight }) => weight > WEIGHT.hint);
  const last = cues.findLast((cue) => cue.weight > WEIGHT.hint && Math.abs(toneOf(cue.id)) === 1);
  const endsWell = last !== undefined && toneOf(last.id) > 0;
  if (isTroubled && (endsWell ? bad > good * LAST_WORD : bad * LAST_WORD >= good)) return "bad";
  return good >= LEAST_CHEER && troubles.length === 0 ? "good" : "unclear";
}

/** Whether the words leave the feeling in doubt: cheer and gloom are close, or gloom is only hinted. */
export function isInDoubt(cues: Cue[]): boolean {
  const gloomy = cues.filter(({ id }) => GLOOMY.includes(id));
  if (gloomy.length === 0) return false;
  if (gloomy.every(({ weight, share }) => weight * share <= WEIGHT.hint)) return true;
  const [good, gloom] = [strengthOf(cues.filter(({ id }) => toneOf(id) > 0)), strengthOf(gloomy)];
  return good >= LEAST_CHEER && Math.max(good, gloom) <= CLEAR_LEAD * Math.min(good, gloom);
}

export function isDark(kind: DayKind): boolean {
  return kind !== "good" && kind !== "unclear";
}

function isDecisive({ weight }: Cue): boolean {
  return weight === WEIGHT.decisive;
}

function strengthOf(cues: Cue[]): number {
  return cues.reduce(
    (sum, { id, weight, share }) => sum + Math.abs(toneOf(id)) * weight * share,
    0,
  );
}
