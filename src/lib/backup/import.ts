import { stampOf } from "../dates";
import type { Drafts } from "../diary/drafts";
import { allEntries, groupByMonth } from "../records/months";
import { allTasks, groupByPage } from "../records/task-pages";
import { fail, ok, type Result } from "../result";
import type { Data } from "../store/documents";
import type { Intent } from "../store/keep-versions";
import type { Services, State, WriteError } from "../store/store";
import { combineEntries, combineTasks, withDistinctIds, type Mode } from "./combine";
import type { Backup } from "./format";

/** Merges or replaces in one write, so a kill or a full disk leaves all the old data or all the new. */
export async function importBackup(
  services: Services & { drafts: Drafts },
  backup: Backup,
  mode: Mode,
): Promise<Result<undefined, WriteError>> {
  await services.store.reread();
  await services.drafts.leave();
  return updateWhole(services, (next, saved, intent) => {
    intent.cause = mode;
    putRecords(next, saved, previewImport(saved, backup, mode), services.newId);
    if (mode === "merge") return;
    // The diary is now what the file holds, so the file is its last export.
    const exported = Math.min(Date.parse(backup.exportedAt), services.clock.now());
    Object.assign(next.settings, backup.settings, { lastExportAt: stampOf(exported) });
    next.calendarPrefs = backup.calendarPrefs;
  });
}

export type Preview = ReturnType<typeof previewImport>;

/** What an import would keep, take, overwrite and remove. */
export function previewImport(data: Data, backup: Backup, mode: Mode) {
  return {
    entries: combineEntries(allEntries(data.entries), backup.entries, mode),
    tasks: combineTasks(allTasks(data.tasks), backup.tasks, mode),
  };
}

/** An update that must know the whole diary: what cannot be read could not be compared or removed. */
export async function updateWhole(
  { store }: Services,
  change: (next: Data, saved: Data, intent: Intent) => void,
): Promise<Result<undefined, WriteError>> {
  await store.reread();
  return store.update((next, saved, intent) => {
    if (hasUnreadable(store.get())) return fail("unreadable");
    change(next, saved, intent);
    return ok(undefined);
  });
}

export function hasUnreadable({ damage }: State): boolean {
  return Object.values(damage).includes("unreadable");
}

export function putRecords(next: Data, saved: Data, preview: Preview, newId: () => string): void {
  const { entries, tasks } = preview;
  putShelf(next.entries, saved.entries, groupByMonth(withDistinctIds(entries, newId)));
  putShelf(next.tasks, saved.tasks, groupByPage(tasks.kept.concat(tasks.taken)));
}

// Old and new must fit in storage side by side, so a month or page that is the same is left alone.
function putShelf<Item>(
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
