import { monthOf, type Day } from "../dates";
import { draftLine, unsavedFields, withForm, withLine, type Draft } from "../records/draft";
import { changedFields, fieldsOf, type Fields } from "../records/entry";
import { entryOn } from "../records/months";
import { fail, ok, type Result } from "../result";
import { documentName } from "../store/documents";
import type { Store } from "../store/store";
import type { Diary, DiaryError, Outcome } from "./actions";
import type { Drafts } from "./drafts";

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

  function type(date: Day, draft: Draft | undefined): void {
    const isHidden = store.get().damage[documentName("entries", monthOf(date))] === "unreadable";
    drafts.change(date, () => (draft && isHidden ? { ...draft, blind: true } : draft));
  }

  function save(date: Day, changes: Partial<Fields>): Outcome {
    return diary.save(date, changes, { blind: drafts.on(date)?.blind });
  }

  function typeLine(date: Day, text: string): void {
    const line = text === fieldsOf(saved(date)).summary ? undefined : text;
    type(date, withLine(drafts.on(date), line));
  }

  async function saveLine(date: Day): Outcome {
    const summary = draftLine(drafts.on(date));
    const result = await save(date, summary === undefined ? {} : { summary });
    // Whatever was typed while the write ran stays a draft.
    if (result.ok && draftLine(drafts.on(date)) === summary) {
      drafts.change(date, (draft) => withLine(draft, undefined));
    }
    void drafts.flush();
    return result;
  }

  /** The editor starts with `values`, the saved entry under its draft, and reports to `onType`. */
  function openForm(date: Day): { values: Fields; onType: (values: Fields) => void } {
    const fields = fieldsOf(saved(date));
    const beneath = { ...fields, summary: drafts.on(date)?.line ?? fields.summary };
    return {
      values: { ...beneath, ...drafts.on(date)?.form },
      onType: (values) => type(date, withForm(drafts.on(date), changedFields(beneath, values))),
    };
  }

  function discardForm(date: Day): void {
    drafts.change(date, (draft) => withForm(draft, {}));
    void drafts.flush();
  }

  function saveForm(date: Day): Outcome {
    return spendDraft(date, save(date, unsaved(date)));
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
    const moved = await diary.save(from, {}, { to });
    if (!moved.ok) return moved;
    type(to, drafts.on(from));
    drafts.change(from, () => undefined);
    await drafts.flush();
    return ok(undefined);
  }

  return {
    hasUnsaved,
    typeLine,
    saveLine,
    openForm,
    discardForm,
    saveForm,
    deleteDay,
    isOccupied,
    moveDay,
  };
}
