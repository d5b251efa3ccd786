import { nextStamp, type Day, type Stamp } from "../dates";
import { draftWhere, layerDrafts, unsavedPart, type Draft } from "../records/draft";
import type { Entry } from "../records/entry";
import {
  changedFields,
  fieldsOf,
  hasFields,
  hasWords,
  isBlank,
  kindOf,
  pickFields,
} from "../records/fields";
import type { Task } from "../records/task";
import { byDate, byId, type Records } from "./records";

/** The newer of each record, and the local one on a tie. What stays is the same object. */
export function mergeRecords(local: Records, file: Records): Records {
  const entries = mergeEntries(local.entries, file.entries);
  return {
    entries,
    drafts: mergeDrafts(local, file, entries),
    tasks: mergeTasks(local.tasks, file.tasks),
  };
}

/** Each entry in turn claims its date and its id, so one that was moved ends on one date. */
function mergeEntries(local: readonly Entry[], file: readonly Entry[]): Entry[] {
  const all = newestFirst([...local, ...file]);
  const writtenIds = new Set(all.filter(hasWords).map(({ id }) => id));
  const own = new Set(local);
  const days = new Map<Day, Entry>();
  const placedIds = new Set<string>();

  function place(entry: Entry): void {
    if (placedIds.has(entry.id)) return;
    const holder = days.get(entry.date);
    if (!holder) {
      days.set(entry.date, entry);
      placedIds.add(entry.id);
    } else if (hasWords(holder) && !hasWords(entry)) {
      const isTie = entry.updatedAt === holder.updatedAt;
      const isNewer = isTie ? own.has(entry) : entry.updatedAt > holder.updatedAt;
      days.set(entry.date, withChoicesOf(entry, holder, isNewer));
    }
  }

  // An entry that has no words on either side comes last, so that it takes no day from one that has.
  all.filter(({ id }) => writtenIds.has(id)).forEach(place);
  all.filter(({ id }) => !writtenIds.has(id)).forEach(place);
  return [...days.values()];
}

/** The page with the sticker and scales of an entry that has no words. The newer decides a clash. */
export function withChoicesOf(wordless: Entry, page: Entry, isNewer: boolean): Entry {
  const choices = pickFields(
    changedFields(page, wordless),
    (name) => !isBlank({ [name]: wordless[name] }) && (isNewer || isBlank({ [name]: page[name] })),
  );
  if (!hasFields(choices)) return page;
  const joined = { ...page, ...choices };
  // Newer than the page as it was, but not than a later edit of it on another device.
  return { ...joined, kind: kindOf(joined), updatedAt: nextStamp(0, page.updatedAt) };
}

/** Both sides' drafts over the merged entries. A draft follows its entry, and undoes no later save. */
export function mergeDrafts(local: Records, file: Records, entries: readonly Entry[]) {
  const [onDate, withId] = [byDate(entries), byId(entries)];

  function stillUnsaved(side: Records) {
    const bases = byDate(side.entries);
    return Object.entries(side.drafts).flatMap(([from, typed]) => {
      const base = bases.get(from);
      const date = (base && withId.get(base.id)?.date) ?? from;
      const entry = onDate.get(date);
      const savedLater =
        entry && entry.updatedAt > typed.updatedAt ? changedFields(fieldsOf(base), entry) : {};
      const draft = unsavedPart(
        entry,
        draftWhere(typed, (name) => !(name in savedLater)),
      );
      return draft ? [{ date, draft, updatedAt: draft.updatedAt }] : [];
    });
  }

  const drafts: Record<Day, Draft> = {};
  for (const { date, draft } of newestFirst([local, file].flatMap(stillUnsaved))) {
    const later = drafts[date];
    const rest = draftWhere(draft, (name) => later?.fields[name] === undefined);
    drafts[date] = layerDrafts(rest, later) ?? draft;
  }
  return drafts;
}

function mergeTasks(local: readonly Task[], file: readonly Task[]): Task[] {
  const tasks = byId(local);
  for (const task of file) {
    if (task.updatedAt > (tasks.get(task.id)?.updatedAt ?? "")) tasks.set(task.id, task);
  }
  return [...tasks.values()];
}

// Checked stamps are all in UTC and of one length, so as text they compare as instants.
function newestFirst<Item extends { updatedAt: Stamp }>(items: Item[]): Item[] {
  return items.sort(({ updatedAt: one }, { updatedAt: other }) =>
    one < other ? 1 : one > other ? -1 : 0,
  );
}
