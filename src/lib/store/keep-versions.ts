import type { Day, Stamp } from "../dates";
import { unsavedPart, withDraft, type Draft } from "../records/draft";
import type { Entry } from "../records/entry";
import { changedFields, fieldsOf, hasFields, isBlank, textsOf } from "../records/fields";
import { entryOn } from "../records/months";
import {
  isImport,
  textsOfDay,
  type ImportUndo,
  type Version,
  type VersionCause,
  type VersionSet,
} from "../records/version";
import { losesWords } from "../records/words";
import { changedKeys, changedRecords, dayIn, type Data } from "./data";

/** What a recipe may say about its write. One that says nothing still loses no word. */
export type Intent = {
  cause: VersionCause;
  /** Drafts as their writer has edited them. Backspacing makes no version. */
  retyped: Map<Day, Draft | undefined>;
  /** Writing from outside the saved data, to keep unless its day already holds its words. */
  setAside: Version[];
  /** With no room for its versions, the write asks whether to go on. Otherwise it fails. */
  mayAsk: boolean;
  /** Stored with the versions, so that an import can be undone as a whole. */
  undo?: ImportUndo;
};

export function blankIntent(): Intent {
  return { cause: "save", retyped: new Map(), setAside: [], mayAsk: true };
}

/** Drops from the drafts of the changed days whatever their entries now hold. */
export function withoutSpentDrafts(saved: Data, next: Data): Data {
  let { drafts } = next;
  for (const [date, draft] of Object.entries(next.drafts)) {
    const entry = entryOn(next.entries, date);
    if (draft === saved.drafts[date] && entry === entryOn(saved.entries, date)) continue;
    const rest = unsavedPart(entry, draft);
    if (rest === draft) continue;
    const { [date]: _spent, ...others } = drafts;
    drafts = rest ? { ...others, [date]: rest } : others;
  }
  return { ...next, drafts };
}

/** What the change from `saved` to `next` takes away, a version for each day. */
export function displacedVersions(saved: Data, next: Data, intent: Intent): Version[] {
  const { out, into } = changedRecords(saved.entries, next.entries);
  const draftDates = changedKeys(saved.drafts, next.drafts);
  const successors = new Map(into.map((entry) => [entry.id, entry]));
  const movedDrafts = new Set(draftDates.map((date) => next.drafts[date]?.fields));
  // A plain edit keeps only lost words. Anything else must be undoable, a deleted sticker too.
  const isEdit = intent.cause === "save" || intent.cause === "typing";

  function isEntryDisplaced(entry: Entry): boolean {
    const successor = successors.get(entry.id) ?? entryOn(next.entries, entry.date);
    if (intent.cause === "restore") return !isBlank(changedFields(fieldsOf(successor), entry));
    if (!isEdit) return true;
    return losesWords(textsOf(entry), textsOf(fieldsOf(successor)));
  }

  function isDraftDisplaced(date: Day, { fields }: Draft): boolean {
    // Undoing an import must find every draft that it changed, also one whose words it saved.
    if (isImport(intent.cause)) return true;
    if (isBlank(fields) || movedDrafts.has(fields)) return false;
    const { entry, draft } = dayIn(next, date);
    const shown = withDraft(entry, draft);
    if (!hasFields(changedFields(shown, fields))) return false;
    return !isEdit || losesWords(textsOf(fields), textsOf(shown));
  }

  const byDate = new Map<Day, Version>();
  for (const entry of out.filter(isEntryDisplaced)) {
    byDate.set(entry.date, { date: entry.date, entry });
  }
  for (const date of new Set([...draftDates, ...intent.retyped.keys()])) {
    const draft = intent.retyped.has(date) ? intent.retyped.get(date) : saved.drafts[date];
    if (draft && isDraftDisplaced(date, draft))
      byDate.set(date, { ...byDate.get(date), date, draft });
  }
  const displaced = [...byDate.values()];
  return [...displaced, ...notHeld(intent.setAside, next, displaced)];
}

/** The set that is to hold these versions. */
export function versionSetOf(
  data: Data,
  versions: Version[],
  cause: VersionCause,
  at: Stamp,
): VersionSet {
  const serial = Object.values(data.versions).reduce((last, set) => Math.max(last, set.serial), 0);
  return { serial: serial + 1, cause, at, dayOfUse: data.device.daysOfUse?.count ?? 0, versions };
}

function notHeld(
  offered: readonly Version[],
  next: Data,
  displaced: readonly Version[],
): Version[] {
  if (offered.length === 0) return [];
  const earlier = new Map<Day, Version[]>(offered.map(({ date }) => [date, []]));
  for (const { versions } of [{ versions: displaced }, ...Object.values(next.versions)]) {
    for (const version of versions) earlier.get(version.date)?.push(version);
  }
  return offered.filter((version) => {
    const holders = [dayIn(next, version.date), ...(earlier.get(version.date) ?? [])];
    return holders.every((holder) => losesWords(textsOfDay(version), textsOfDay(holder)));
  });
}
