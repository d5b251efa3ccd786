import type { Day } from "../dates";
import { writtenMonths, type Months } from "../records/months";
import { isSticker } from "./catalogue";

const STARTERS = ["happy", "calm", "tired", "sun", "rain", "tea"];
const MONTHS_CONSIDERED = 12;
const LATEST_OFFERED = 2;

/** The stickers of the latest months, latest first, once for each use. */
function usedStickers(months: Months, except?: Day): string[] {
  return writtenMonths(months)
    .slice(-MONTHS_CONSIDERED)
    .flatMap((month) => months[month] ?? [])
    .flatMap(({ date, stickerId }) =>
      stickerId && date !== except && isSticker(stickerId) ? [stickerId] : [],
    )
    .reverse();
}

export function recentStickers(months: Months): string[] {
  return [...new Set(usedStickers(months))];
}

/**
 * What to offer for a day: the last two used, the most used, then a set for a new diary. The day's
 * own sticker is not counted, so placing one does not reorder the offer.
 */
export function favouriteStickers(months: Months, date: Day): string[] {
  const uses = new Map<string, number>();
  for (const id of usedStickers(months, date)) uses.set(id, (uses.get(id) ?? 0) + 1);
  const latest = [...uses.keys()].slice(0, LATEST_OFFERED);
  const mostUsed = [...uses].sort((one, other) => other[1] - one[1]).map(([id]) => id);
  return [...new Set([...latest, ...mostUsed, ...STARTERS])];
}
