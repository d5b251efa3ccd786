import type { Day } from "../dates";
import type { Entry } from "../records/entry";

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
