import { monthOf, type Month } from "../dates";
import type { Entry } from "../records/entry";
import { allEntries, type Months } from "../records/months";

export type TimelineRow = Month | Entry;

/** The days that the timeline shows, latest first: all of them, or those with one sticker. */
export function latestFirst(months: Months, stickerId: string | null = null): Entry[] {
  const entries = allEntries(months).reverse();
  return stickerId === null ? entries : entries.filter((entry) => entry.stickerId === stickerId);
}

/** The entries in the same order, with each month named before its first. */
export function underMonths(entries: readonly Entry[]): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let month: Month | undefined;
  for (const entry of entries) {
    if (month === undefined || !entry.date.startsWith(month)) {
      month = monthOf(entry.date);
      rows.push(month);
    }
    rows.push(entry);
  }
  return rows;
}
