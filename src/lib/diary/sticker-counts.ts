import type { Day } from "../dates";
import type { Entry } from "../records/entry";

const DAYS_FOR_AVERAGE = 5;

export type StickerCount = { id: string; count: number; latest: Day };

/** Each sticker on these days, most used first, and among equals the latest first. */
export function countStickers(entries: readonly Entry[]): StickerCount[] {
  const counts = new Map<string, StickerCount>();
  for (const { stickerId: id, date } of entries) {
    if (id === null) continue;
    const { count, latest } = counts.get(id) ?? { count: 0, latest: date };
    counts.set(id, { id, count: count + 1, latest: date > latest ? date : latest });
  }
  return [...counts.values()].sort(
    (one, other) => other.count - one.count || (other.latest > one.latest ? 1 : -1),
  );
}

/** The average mood of each sticker's days, once enough of them have a mood to mean something. */
export function averageMoods(entries: readonly Entry[]): Map<string, number> {
  const totals = new Map<string, { sum: number; days: number }>();
  for (const { stickerId: id, mood } of entries) {
    if (id === null || mood === null) continue;
    const { sum, days } = totals.get(id) ?? { sum: 0, days: 0 };
    totals.set(id, { sum: sum + mood, days: days + 1 });
  }
  return new Map(
    [...totals]
      .filter(([, { days }]) => days >= DAYS_FOR_AVERAGE)
      .map(([id, { sum, days }]) => [id, sum / days]),
  );
}
