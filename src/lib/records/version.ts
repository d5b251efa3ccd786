import * as v from "valibot";

import { DraftSchema, type Draft } from "./draft";
import { EntrySchema, type Entry } from "./entry";
import { textsOf } from "./fields";
import { DaySchema, StampSchema } from "./schema";
import { CalendarPrefSchema, SettingsSchema, SettledRescuesSchema } from "./settings";
import { TaskSchema } from "./task";

const CAUSES = ["save", "typing", "delete", "discard", "restore", "merge", "replace"] as const;

/** What a write took from a day: its entry, its draft or both. */
const VersionSchema = v.object({
  date: DaySchema,
  entry: v.optional(EntrySchema),
  draft: v.optional(DraftSchema),
  /** It lost a merge, and was never on this device. */
  isFromFile: v.optional(v.boolean()),
});

/** Each date or task id that an import changed, with a mark that any later edit alters. */
const MarksSchema = v.array(v.tuple([v.string(), v.string()]));

const PreferencesSchema = v.object({
  settings: SettingsSchema,
  calendarPrefs: v.array(CalendarPrefSchema),
});

/** What undoing an import needs besides its versions. It holds no entry's or draft's text. */
const ImportUndoSchema = v.object({
  entries: MarksSchema,
  drafts: MarksSchema,
  tasks: MarksSchema,
  displacedTasks: v.array(TaskSchema),
  before: PreferencesSchema,
  after: PreferencesSchema,
  settledRescues: v.optional(SettledRescuesSchema),
});

/** The versions that one write made. It is one stored document. */
export const VersionSetSchema = v.object({
  /** Higher is newer, whatever the clock said. */
  serial: v.number(),
  cause: v.picklist(CAUSES),
  at: StampSchema,
  /** The count of days of use when it was made. */
  dayOfUse: v.number(),
  isSeen: v.optional(v.boolean()),
  versions: v.array(VersionSchema),
  undo: v.optional(ImportUndoSchema),
});

export type VersionCause = (typeof CAUSES)[number];
export type Version = v.InferOutput<typeof VersionSchema>;
export type VersionSet = v.InferOutput<typeof VersionSetSchema>;
export type ImportUndo = v.InferOutput<typeof ImportUndoSchema>;
export type VersionSets = Record<string, VersionSet>;

/** All that a day holds. */
export type DayContent = { entry?: Entry; draft?: Draft };

export function isImport(cause: VersionCause): boolean {
  return cause === "merge" || cause === "replace";
}

/** Whether anything that the diarist wrote would go with the set. */
export function holdsWriting({ versions, undo }: VersionSet): boolean {
  return versions.length > 0 || (undo?.displacedTasks.length ?? 0) > 0;
}

export function textsOfDay({ entry, draft }: DayContent): string[] {
  return [entry, draft?.fields].flatMap((fields) => (fields ? textsOf(fields) : []));
}

/** The sets with their ids, oldest first. */
export function setsInOrder(sets: VersionSets): [string, VersionSet][] {
  return Object.entries(sets).sort(([, one], [, other]) => one.serial - other.serial);
}

/** Takes versions out of their sets. It reads `saved` and writes to `next`. */
export function dropVersions(
  next: VersionSets,
  saved: VersionSets,
  isDropped: (version: Version) => boolean,
): void {
  for (const [id, set] of Object.entries(saved)) {
    const versions = set.versions.filter((version) => !isDropped(version));
    if (versions.length === set.versions.length) continue;
    if (versions.length > 0 || set.undo) next[id] = { ...set, versions };
    else delete next[id];
  }
}
