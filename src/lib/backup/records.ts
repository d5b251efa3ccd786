import type { Day } from "../dates";
import { unsavedPart, type Draft } from "../records/draft";
import type { Entry } from "../records/entry";
import { allEntries, entryOn, groupByMonth } from "../records/months";
import type { Task } from "../records/task";
import { allTasks, groupByPage } from "../records/task-pages";
import type { Data } from "../store/data";

/** What the diarist has written, on a device or in a file. */
export type Records = { entries: Entry[]; drafts: Record<Day, Draft>; tasks: Task[] };

/** A draft that says no more than its entry is left out. */
export function recordsOf({ entries, drafts, tasks }: Data): Records {
  const unsaved = Object.entries(drafts).filter(([date, draft]) =>
    unsavedPart(entryOn(entries, date), draft),
  );
  return {
    entries: allEntries(entries),
    drafts: Object.fromEntries(unsaved),
    tasks: allTasks(tasks),
  };
}

/** Makes these the stored records. It reads `saved` and writes to `next`. */
export function putRecords(next: Data, saved: Data, { entries, drafts, tasks }: Records): void {
  putLists(next.entries, saved.entries, groupByMonth(entries));
  putLists(next.tasks, saved.tasks, groupByPage(tasks));
  for (const date in saved.drafts) if (!drafts[date]) delete next.drafts[date];
  for (const [date, draft] of Object.entries(drafts)) {
    if (draft !== saved.drafts[date]) next.drafts[date] = draft;
  }
}

export function isEmpty({ entries, drafts, tasks }: Records): boolean {
  return entries.length + Object.keys(drafts).length + tasks.length === 0;
}

export function byDate(entries: readonly Entry[]): Map<Day, Entry> {
  return new Map(entries.map((entry) => [entry.date, entry]));
}

export function byId<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** The entries, with a new id for each whose own is taken or has come before. */
export function withDistinctIds(
  entries: readonly Entry[],
  isTaken: (entry: Entry) => boolean,
  newId: () => string,
): Entry[] {
  const seen = new Set<string>();
  return entries.map((entry) => {
    if (seen.has(entry.id) || isTaken(entry)) return { ...entry, id: newId() };
    seen.add(entry.id);
    return entry;
  });
}

// Old and new must fit in storage side by side, so a month or page that is the same is left alone.
function putLists<Item>(
  next: Record<string, Item[]>,
  saved: Record<string, Item[]>,
  wanted: Record<string, Item[]>,
): void {
  for (const key in saved) if (!(key in wanted)) delete next[key];
  for (const [key, items] of Object.entries(wanted)) {
    const stored = new Set(saved[key]);
    if (stored.size !== items.length || !items.every((item) => stored.has(item))) next[key] = items;
  }
}
