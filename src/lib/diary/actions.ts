import * as v from "valibot";

import { todayOn, type Day } from "../dates";
import {
  BLANK,
  changedFields,
  FieldsSchema,
  revise,
  textsOf,
  type Entry,
  type Fields,
} from "../records/entry";
import { entryOn, setDay } from "../records/months";
import { fail, ok, type Result } from "../result";
import type { Services, WriteError } from "../store/store";

export type DiaryError = WriteError | "future" | "tooLong" | "occupied";

/** A day before and after a save. Either side is missing when the day was or became empty. */
export type Change = { before: Entry | undefined; after: Entry | undefined };

type Options = {
  /** An empty day to move the entry to. */
  to?: Day;
  /** The writer could not see what the day held, so none of its text may be replaced. */
  blind?: boolean;
};

export type Outcome = Promise<Result<Change, DiaryError>>;

export type Diary = ReturnType<typeof createDiary>;

export function createDiary({ store, clock, newId }: Services) {
  /** Changes the given fields and no others. */
  function save(date: Day, typed: Partial<Fields>, { to = date, blind }: Options = {}): Outcome {
    return store.update<Change, DiaryError>((next, saved) => {
      const before = entryOn(saved.entries, date);
      const changes = blind && before ? keepingDisplaced(before, typed) : typed;
      if (before?.date !== to && to > todayOn(clock)) return fail("future");
      if (to !== date && entryOn(saved.entries, to)) return fail("occupied");
      if (!fits(changes)) return fail("tooLong");

      const after = revise(before, changes, { date: to, now: clock.now(), newId });
      if (after === before) return ok({ before, after });
      if (to !== date) setDay(next.entries, saved.entries, date, undefined);
      setDay(next.entries, to === date ? saved.entries : next.entries, to, after);
      return ok({ before, after });
    });
  }

  function remove(date: Day): Outcome {
    return save(date, BLANK);
  }

  /** Undo for a delete: the entry comes back exactly, under whatever its day has gained since. */
  function restore(entry: Entry): Outcome {
    return store.update<Change, DiaryError>((next, saved) => {
      const { date } = entry;
      const before = entryOn(saved.entries, date);
      const since = before && keepingDisplaced(entry, changedFields(BLANK, before));
      if (since && !fits(since)) return fail("occupied");
      const after = since ? revise(entry, since, { date, now: clock.now(), newId }) : entry;
      setDay(next.entries, saved.entries, date, after);
      return ok({ before, after });
    });
  }

  /** Undo for placing, replacing or peeling a sticker. Text saved since then stays. */
  function undoSticker(date: Day, { before, after }: Change): Outcome {
    if (before && !after) return restore(before);
    return save(date, { stickerId: before?.stickerId ?? null });
  }

  return { save, remove, restore, undoSticker };
}

function fits(changes: Partial<Fields>): boolean {
  return v.is(FieldsSchema, { ...BLANK, ...changes });
}

/** The changes, with whatever text they would replace added to the body. */
function keepingDisplaced(entry: Entry, changes: Partial<Fields>): Partial<Fields> {
  const next = { ...entry, ...changes };
  const kept = textsOf(next);
  const displaced = textsOf(entry).filter((old) => !kept.some((text) => text.includes(old)));
  return { ...changes, body: [next.body, ...displaced].join("\n\n") };
}
