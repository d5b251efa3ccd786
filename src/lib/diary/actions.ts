import { nextStamp, stampOf, todayOn, type Day } from "../dates";
import { draftWhere, isFuture } from "../records/draft";
import { revise, type Entry } from "../records/entry";
import {
  changedFields,
  fieldsOf,
  hasFields,
  isBlank,
  isWithinLimits,
  pickFields,
  type Fields,
} from "../records/fields";
import { allEntries, setDay } from "../records/months";
import { dropVersions, type DayContent, type Version } from "../records/version";
import { fail, ok, type Result } from "../result";
import { dayIn, type Data } from "../store/data";
import type { Services, WriteError } from "../store/store";
import type { Drafts } from "./drafts";

export type DiaryError = WriteError | "future" | "tooLong" | "occupied";

/** A day before and after an action. */
export type DayChange = { date: Day; before: DayContent; after: DayContent };

export type DiaryResult = Result<DayChange, DiaryError>;

export type Diary = ReturnType<typeof createDiary>;

/** All that can be done to a day. The store keeps what any of these displaces. */
export function createDiary({ store, clock, newId }: Services, drafts: Drafts) {
  /** Saves the given fields and no others, in place of what the draft has for them. */
  function save(date: Day, changes: Partial<Fields>): Promise<DiaryResult> {
    const shown = drafts.shown(date);
    return drafts.update<DayChange, DiaryError>(date, (next, saved, intent) => {
      const before = dayIn(saved, date);
      if (!before.entry && isFuture(date, todayOn(clock), before.draft)) return fail("future");
      if (!isWithinLimits(changes)) return fail("tooLong");

      const entry = revise(before.entry, changes, { date, now: clock.now(), newId });
      // What was typed while this save waited its turn is the later choice.
      const later = changedFields(shown, before.draft?.fields ?? {});
      const draft = draftWhere(before.draft, (name) => !(name in changes) || name in later);
      // Peeling a day's only sticker is too slight a thing to list as a deletion.
      if (!entry && !isBlank({ ...before.entry, stickerId: null })) intent.cause = "delete";
      put(next, saved, date, { entry, draft });
      return ok({ date, before: { entry: before.entry }, after: { entry } });
    });
  }

  /** Deletes the entry and its draft. */
  function remove(date: Day): Promise<DiaryResult> {
    return drafts.update<DayChange, DiaryError>(date, (next, saved, intent) => {
      intent.cause = "delete";
      put(next, saved, date, {});
      return ok({ date, before: dayIn(saved, date), after: {} });
    });
  }

  /** Discards the draft, or replaces it with the fields to keep. */
  function discard(date: Day, keep: Partial<Fields> = {}): Promise<DiaryResult> {
    return drafts.update<DayChange, DiaryError>(date, (next, saved, intent) => {
      const { entry, draft: old } = dayIn(saved, date);
      const updatedAt = stampOf(clock.now());
      const draft = hasFields(keep) ? { updatedAt, ...old, fields: keep } : undefined;
      intent.cause = "discard";
      put(next, saved, date, { entry, draft });
      return ok({ date, before: { draft: old }, after: { draft } });
    });
  }

  /** Takes a day's entry and draft to an empty day. */
  async function move(from: Day, to: Day): Promise<Result<undefined, DiaryError>> {
    await drafts.leave();
    return drafts.update<undefined, DiaryError>(from, (next, saved) => {
      const { entry, draft } = dayIn(saved, from);
      if (isOccupied(to)) return fail("occupied");
      if (to > todayOn(clock)) return fail("future");
      const moved = revise(entry, {}, { date: to, now: clock.now(), newId });
      put(next, saved, from, {});
      put(next, next, to, { entry: moved, draft });
      return ok(undefined);
    });
  }

  /** Brings back an earlier version, and takes it off the list. */
  function restore({ date, ...version }: Version): Promise<DiaryResult> {
    return putBack(date, version, () => version.entry);
  }

  /** Puts back what an action changed. An emptied day keeps any field that only its new entry has. */
  function undo({ date, before, after }: DayChange): Promise<DiaryResult> {
    return putBack(date, before, (current) => {
      const old = before.entry;
      if (!old || !current || after.entry) return old;
      const gained = pickFields(current, (name) => isBlank({ [name]: old[name] }));
      return revise(old, gained, { date, now: clock.now(), newId });
    });
  }

  /** Sets the parts that `wanted` names, even to nothing. */
  function putBack(
    date: Day,
    wanted: DayContent,
    entryOver: (current: Entry | undefined) => Entry | undefined,
  ): Promise<DiaryResult> {
    return drafts.update<DayChange, DiaryError>(date, (next, saved, intent) => {
      const before = dayIn(saved, date);
      const entry =
        "entry" in wanted ? inPlaceOf(before.entry, entryOver(before.entry), saved) : before.entry;
      const restored = changedFields(fieldsOf(before.entry), fieldsOf(entry));
      const draft =
        "draft" in wanted ? wanted.draft : draftWhere(before.draft, (name) => !(name in restored));
      intent.cause = "restore";
      put(next, saved, date, { entry, draft });
      dropVersions(next.versions, saved.versions, (version) => holds(wanted, version));
      return ok({ date, before, after: { entry, draft } });
    });
  }

  /** An entry that comes back over another is the newer one in a later merge, and has its own id. */
  function inPlaceOf(current: Entry | undefined, entry: Entry | undefined, data: Data) {
    if (!entry || entry === current) return entry;
    const isTaken = allEntries(data.entries).some(
      (other) => other.id === entry.id && other !== current,
    );
    return {
      ...entry,
      id: isTaken ? newId() : entry.id,
      updatedAt: current ? nextStamp(clock.now(), current.updatedAt) : entry.updatedAt,
    };
  }

  function isOccupied(date: Day): boolean {
    return dayIn(store.get().data, date).entry !== undefined || hasFields(drafts.unsaved(date));
  }

  return { save, remove, discard, move, restore, undo, isOccupied };
}

function put(next: Data, saved: Data, date: Day, { entry, draft }: DayContent): void {
  const before = dayIn(saved, date);
  if (entry !== before.entry) setDay(next.entries, saved.entries, date, entry);
  if (!draft) delete next.drafts[date];
  else if (draft !== before.draft) next.drafts[date] = draft;
}

function holds({ entry, draft }: DayContent, version: Version): boolean {
  return (!version.entry || version.entry === entry) && (!version.draft || version.draft === draft);
}
