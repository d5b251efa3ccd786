import type { Day } from "../dates";
import { fieldsOf, hasText, isWithinLimits, pickFields, type Fields } from "../records/fields";
import { entryOn } from "../records/months";
import type { Result } from "../result";
import type { Services } from "../store/store";
import { LINE_LIMIT, splitOverflow } from "../text";
import type { DayChange, Diary, DiaryResult } from "./actions";
import type { Drafts } from "./drafts";
import { createWritingDay } from "./writing-day";

/** What one tap sets on a day, outside the editor. */
export type Choice = Pick<Fields, "stickerId"> | Pick<Fields, "mood">;

/** What Today's line and the editor do with a day's draft. */
export function createWriting({ store, clock }: Services, diary: Diary, drafts: Drafts) {
  const day = createWritingDay(clock, drafts);

  function typeLine(date: Day, summary: string): void {
    day.hold(date);
    drafts.type(date, { summary });
  }

  function saveLine(date: Day): Promise<DiaryResult> {
    return finishing(date, diary.save(date, unsavedLine(date)));
  }

  /** A tap on Today saves the typed line with it, if there is one and it fits. */
  function chooseWithLine(date: Day, choice: Choice): Promise<DiaryResult> {
    const line = unsavedLine(date);
    const isReady = hasText(line.summary ?? "") && isWithinLimits(line);
    return finishing(date, diary.save(date, isReady ? { ...line, ...choice } : choice));
  }

  /** Takes back the choice alone, whatever else has been saved with it or since. */
  function undoChoice(change: DayChange, choice: Choice): Promise<DiaryResult> {
    const { date, before, after } = change;
    const isGone = !after.entry && !entryOn(store.get().data.entries, date);
    if (isGone) return diary.undo(change);
    const earlier = fieldsOf(before.entry);
    return diary.save(
      date,
      pickFields(earlier, (name) => name in choice),
    );
  }

  function discardLine(date: Day): Promise<DiaryResult> {
    const rest = pickFields(drafts.unsaved(date), (name) => name !== "summary");
    return finishing(date, diary.discard(date, rest));
  }

  /** What the line has no room for becomes the body's last paragraph. */
  function moveOverflow(date: Day): void {
    const { summary, body } = drafts.shown(date);
    const { line, rest } = splitOverflow(summary, LINE_LIMIT);
    drafts.type(date, { summary: line, body: [body.trimEnd(), rest].filter(hasText).join("\n\n") });
  }

  function unsavedLine(date: Day): Partial<Fields> {
    return pickFields(drafts.unsaved(date), (name) => name === "summary");
  }

  async function finishing<Done extends Result<unknown, unknown>>(
    date: Day,
    action: Promise<Done>,
  ) {
    const result = await action;
    if (result.ok) day.release(date);
    return result;
  }

  return {
    day,
    typeLine,
    unsavedLine,
    saveLine,
    chooseWithLine,
    undoChoice,
    discardLine,
    moveOverflow,
    saveAll: (date: Day) => finishing(date, diary.save(date, drafts.unsaved(date))),
    discard: (date: Day, keep: Partial<Fields>) => finishing(date, diary.discard(date, keep)),
    remove: (date: Day) => finishing(date, diary.remove(date)),
    move: (from: Day, to: Day) => finishing(from, diary.move(from, to)),
  };
}
