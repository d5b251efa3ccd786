import type { Day } from "../dates";
import type { Entry } from "../records/entry";
import type { DayContent, ImportUndo, Version } from "../records/version";
import { ok, type Result } from "../result";
import type { Data } from "../store/data";
import type { Services, WriteError } from "../store/store";
import type { ImportPlan } from "./plan";
import { byDate, byId, putRecords, recordsOf, withDistinctIds, type Records } from "./records";
import { isSame } from "./replace";
import { updateWhole, type BackupServices } from "./update-whole";

export type Preferences = ImportUndo["before"];

/**
 * Puts back all that an import changed, except what has been changed again since. It gives the days
 * that keep their later writing; their words from before the import stay among the earlier versions.
 */
export function undoImport(
  services: BackupServices,
  setId: string,
): Promise<Result<Day[], WriteError>> {
  return updateWhole(services, (next, saved, intent) => {
    const set = saved.versions[setId];
    if (!set?.undo) return [];
    const { undo } = set;
    const { records, keptDays, versions } = reverted(
      recordsOf(saved),
      set.versions,
      undo,
      services.newId,
    );
    intent.cause = "restore";
    putRecords(next, saved, records);
    revertPreferences(next, saved, undo);
    endUndo(next, saved, setId, versions);
    return keptDays;
  });
}

/** The import stays for good, and the tasks that it displaced are erased. Its versions stay too. */
export function keepImport({ store }: Services, setId: string) {
  return store.update((next, saved) => {
    endUndo(next, saved, setId, saved.versions[setId]?.versions ?? []);
    return ok(undefined);
  });
}

function endUndo(next: Data, saved: Data, setId: string, versions: Version[]): void {
  const set = saved.versions[setId];
  if (set && versions.length > 0) next.versions[setId] = { ...set, versions, undo: undefined };
  else delete next.versions[setId];
}

/** What it takes to undo a plan, or nothing if the plan changes nothing. */
export function undoOf(
  saved: Data,
  { local, result }: ImportPlan,
  after: Preferences,
): ImportUndo | undefined {
  const [was, is] = [indexed(local), indexed(result)];
  const undo = {
    entries: changes(was.entries, is.entries, is.entryMark),
    drafts: changes(was.drafts, is.drafts, is.draftMark),
    tasks: changes(was.tasks, is.tasks, is.taskMark),
    displacedTasks: local.tasks.filter((task) => is.tasks.get(task.id) !== task),
    before: { settings: saved.settings, calendarPrefs: saved.calendarPrefs },
    after: { settings: after.settings, calendarPrefs: after.calendarPrefs },
    settledRescues: saved.device.settledRescues,
  };
  const count = undo.entries.length + undo.drafts.length + undo.tasks.length;
  return count > 0 || !isSame(undo.before, undo.after) ? undo : undefined;
}

function indexed(records: Records) {
  const [entries, tasks] = [byDate(records.entries), byId(records.tasks)];
  const drafts = new Map(Object.entries(records.drafts));
  const entryMark = (date: Day) => entries.get(date)?.updatedAt ?? "";
  return {
    entries,
    drafts,
    tasks,
    entryMark,
    // With its entry's, since a draft must not come back over a later save.
    draftMark: (date: Day) => `${entryMark(date)}/${drafts.get(date)?.updatedAt ?? ""}`,
    taskMark: (id: string) => tasks.get(id)?.updatedAt ?? "",
  };
}

function changes(
  before: Map<string, unknown>,
  after: Map<string, unknown>,
  markOf: (key: string) => string,
): [string, string][] {
  return [...new Set([...before.keys(), ...after.keys()])]
    .filter((key) => before.get(key) !== after.get(key))
    .map((key) => [key, markOf(key)]);
}

function reverted(
  present: Records,
  versions: readonly Version[],
  undo: ImportUndo,
  newId: () => string,
) {
  const now = indexed(present);
  const dates = unchangedKeys(undo.entries, now.entryMark);
  const draftDates = unchangedKeys(undo.drafts, now.draftMark);
  const taskIds = unchangedKeys(undo.tasks, now.taskMark);

  const staying = present.entries.filter(({ date }) => !dates.has(date));
  const drafts = Object.entries(present.drafts).filter(([date]) => !draftDates.has(date));
  const returning: Entry[] = [];
  const left: Version[] = [];
  for (const version of versions) {
    const { date, entry, draft, isFromFile } = version;
    const rest: DayContent = {};
    if (entry && !isFromFile && dates.has(date)) returning.push(entry);
    else if (entry) rest.entry = entry;
    if (draft && !isFromFile && draftDates.has(date)) drafts.push([date, draft]);
    else if (draft) rest.draft = draft;
    if (rest.entry || rest.draft) left.push({ date, isFromFile, ...rest });
  }

  const taken = byId(staying);
  const records: Records = {
    entries: staying.concat(withDistinctIds(returning, ({ id }) => taken.has(id), newId)),
    drafts: Object.fromEntries(drafts),
    tasks: present.tasks
      .filter(({ id }) => !taskIds.has(id))
      .concat(undo.displacedTasks.filter(({ id }) => taskIds.has(id))),
  };
  const keptDays = [
    ...undo.entries.filter(([date]) => !dates.has(date)),
    ...undo.drafts.filter(([date]) => !draftDates.has(date)),
  ].map(([date]) => date);
  return { records, versions: left, keptDays: [...new Set(keptDays)].sort().reverse() };
}

function unchangedKeys(marks: readonly [string, string][], markOf: (key: string) => string) {
  return new Set(marks.filter(([key, mark]) => markOf(key) === mark).map(([key]) => key));
}

function revertPreferences(next: Data, saved: Data, { before, after, settledRescues }: ImportUndo) {
  Object.assign(next.settings, unchangedOf(before.settings, after.settings, saved.settings));
  if (
    isSame(saved.calendarPrefs, after.calendarPrefs) &&
    !isSame(before.calendarPrefs, after.calendarPrefs)
  ) {
    next.calendarPrefs = before.calendarPrefs;
  }
  // The records that made damage good are going again.
  if (!isSame(saved.device.settledRescues, settledRescues))
    next.device.settledRescues = settledRescues;
}

/** The earlier values of the fields that are still as the import left them. */
function unchangedOf<Value extends object>(
  before: Value,
  after: Value,
  present: Value,
): Partial<Value> {
  const fields: Partial<Value> = {};
  for (const name in before) if (present[name] === after[name]) fields[name] = before[name];
  return fields;
}
