import type { Day } from "../dates";
import { fail, ok, type Result } from "../result";
import type { Store } from "../store";
import type { Change, Diary, DiaryError } from "./actions";
import { draftLine, unsavedFields, withForm, withLine } from "./draft";
import type { Drafts } from "./drafts";
import { changedFields, fieldsOf, type Fields } from "./entry";
import { entryOn } from "./months";

type Outcome = Promise<Result<Change, DiaryError>>;

/** What Today's field and the editor do: typing goes to a draft, and saving empties the draft. */
export function createWriting(store: Store, diary: Diary, drafts: Drafts) {
  function saved(date: Day) {
    return entryOn(store.get().data.entries, date);
  }

  function unsaved(date: Day): Partial<Fields> {
    return unsavedFields(saved(date), drafts.on(date));
  }

  function hasUnsaved(date: Day): boolean {
    return Object.keys(unsaved(date)).length > 0;
  }

  function typeLine(date: Day, text: string): void {
    const line = text === fieldsOf(saved(date)).summary ? undefined : text;
    drafts.change(date, (draft) => withLine(draft, line));
  }

  async function saveLine(date: Day): Outcome {
    const summary = draftLine(drafts.on(date));
    const result = await diary.save(date, summary === undefined ? {} : { summary });
    // Whatever was typed while the write ran stays a draft.
    if (result.ok && draftLine(drafts.on(date)) === summary) {
      drafts.change(date, (draft) => withLine(draft, undefined));
    }
    void drafts.flush();
    return result;
  }

  /** What the editor starts with: the saved entry under its draft. */
  function formValues(date: Day): Fields {
    return { ...beneathForm(date), ...drafts.on(date)?.form };
  }

  function beneathForm(date: Day): Fields {
    const fields = fieldsOf(saved(date));
    return { ...fields, summary: drafts.on(date)?.line ?? fields.summary };
  }

  function typeForm(date: Day, values: Fields): void {
    drafts.change(date, (draft) => withForm(draft, changedFields(beneathForm(date), values)));
  }

  function discardForm(date: Day): void {
    drafts.change(date, (draft) => withForm(draft, {}));
    void drafts.flush();
  }

  function saveForm(date: Day): Outcome {
    return spendDraft(date, diary.save(date, unsaved(date)));
  }

  function deleteDay(date: Day): Outcome {
    return spendDraft(date, diary.remove(date));
  }

  async function spendDraft(date: Day, write: Outcome): Outcome {
    const spent = drafts.on(date);
    const result = await write;
    if (result.ok) drafts.change(date, (draft) => (draft === spent ? undefined : draft));
    void drafts.flush();
    return result;
  }

  function isOccupied(date: Day): boolean {
    return saved(date) !== undefined || hasUnsaved(date);
  }

  /** Takes a day's entry, if it has one, and its unsaved text to an empty day. */
  async function moveDay(from: Day, to: Day): Promise<Result<undefined, DiaryError>> {
    if (isOccupied(to)) return fail("occupied");
    const moved = await diary.save(from, {}, to);
    if (!moved.ok) return moved;
    drafts.change(to, () => withForm(undefined, unsavedFields(moved.value.after, drafts.on(from))));
    drafts.change(from, () => undefined);
    await drafts.flush();
    return ok(undefined);
  }

  return {
    hasUnsaved,
    typeLine,
    saveLine,
    formValues,
    typeForm,
    discardForm,
    saveForm,
    deleteDay,
    isOccupied,
    moveDay,
  };
}
