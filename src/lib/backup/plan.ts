import type { Day } from "../dates";
import { hasWords, textsOf, type Fields } from "../records/fields";
import { textsOfDay, type Version } from "../records/version";
import { losesWords } from "../records/words";
import type { Data } from "../store/data";
import { mergeRecords } from "./merge";
import { byDate, byId, recordsOf, withDistinctIds, type Records } from "./records";
import { replaceRecords } from "./replace";

export type Mode = "merge" | "replace";

/** The records on the device, in the file, and after the import. */
export type ImportPlan = { local: Records; file: Records; result: Records };

export function planImport(
  data: Data,
  backup: Records,
  mode: Mode,
  newId: () => string,
): ImportPlan {
  const local = recordsOf(data);
  const own = byId(mode === "merge" ? local.entries : []);
  // Two diaries that another program numbered can share ids. A moved entry keeps its `createdAt` too.
  const entries = withDistinctIds(
    backup.entries,
    ({ id, createdAt }) => (own.get(id)?.createdAt ?? createdAt) !== createdAt,
    newId,
  );
  const file = { ...backup, entries };
  return { local, file, result: (mode === "merge" ? mergeRecords : replaceRecords)(local, file) };
}

/** What a choice would cost, to be shown before it is made. */
export type ImportCost = {
  /** The days whose words would become earlier versions, newest first. */
  localDays: Day[];
  fileDays: Day[];
  overwrittenTasks: number;
  removedTasks: number;
};

export function costOf({ local, file, result }: ImportPlan): ImportCost {
  const tasks = byId(result.tasks);
  const displaced = local.tasks.filter((task) => tasks.get(task.id) !== task);
  const removedTasks = displaced.filter(({ id }) => !tasks.has(id)).length;
  const daysOf = (side: Records) =>
    leftOut(side, result)
      .map(({ date }) => date)
      .sort()
      .reverse();
  return {
    localDays: daysOf(local),
    fileDays: daysOf(file),
    overwrittenTasks: displaced.length - removedTasks,
    removedTasks,
  };
}

/** The entries and drafts of one side that have words which the result lacks. */
export function leftOut(side: Records, result: Records): Version[] {
  const [entries, onDate, withId] = [
    byDate(side.entries),
    byDate(result.entries),
    byId(result.entries),
  ];

  return [...new Set([...entries.keys(), ...Object.keys(side.drafts)])].flatMap((date) => {
    const [entry, draft] = [entries.get(date), side.drafts[date]];
    const endsOn = (entry && withId.get(entry.id)?.date) ?? date;
    const kept = { entry: onDate.get(endsOn), draft: result.drafts[endsOn] };
    // Splitting a whole replaced diary into words would take seconds.
    const isLost = (fields: Partial<Fields>) =>
      kept.entry || kept.draft ? losesWords(textsOf(fields), textsOfDay(kept)) : hasWords(fields);
    const version: Version = { date };
    if (entry && entry !== kept.entry && isLost(entry)) version.entry = entry;
    if (draft && isLost(draft.fields)) version.draft = draft;
    return version.entry || version.draft ? [version] : [];
  });
}
