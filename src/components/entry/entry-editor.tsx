import { useEffect, useRef, useState } from "react";

import type { Day } from "@/lib/dates";
import type { DiaryError } from "@/lib/diary/actions";
import { KEPT_DAYS } from "@/lib/diary/versions";
import { drafts, useDrafts, useEntry, useWritingDay, writing } from "@/lib/live/diary";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";
import { isFuture } from "@/lib/records/draft";
import { changedFields, fieldsOf, hasFields } from "@/lib/records/fields";

import { Button } from "../ui/button";
import { confirm } from "../ui/dialog";
import { EditorPage } from "../ui/editor-page";
import { useLeaveGuard } from "../ui/leave-guard";
import type { Caret } from "./continue-entry";
import { EntryDate } from "./entry-date";
import { EntryForm } from "./entry-form";
import { useOfferUndo } from "./use-offer-undo";
import { useReportSave } from "./use-report-save";

export function EntryEditor({ date, caret }: { date: Day; caret?: Caret }) {
  const { t } = useI18n();
  const entry = useEntry(date);
  const today = useToday();
  const carried = useCarriedLine(date);
  const hasChanges = useDrafts(() =>
    hasFields(changedFields({ ...fieldsOf(entry), ...carried }, drafts.shown(date))),
  );
  const isTooEarly = useDrafts(() => !entry && isFuture(date, today, drafts.on(date)));
  const leave = useLeaveGuard(hasChanges, discard);
  const offerUndo = useOfferUndo();
  const reportSave = useReportSave();
  const [failure, setFailure] = useState<{ date: Day; error: DiaryError }>();

  // A slow write can end after the editor has turned to another day.
  const shownDate = useRef(date);
  useEffect(() => {
    shownDate.current = date;
    return () => void drafts.leave();
  }, [date]);

  async function save() {
    const result = await writing.saveAll(date);
    if (!result.ok) return setFailure({ date, error: result.error });
    reportSave(result.value);
    if (shownDate.current === date) leave();
  }

  async function discard() {
    offerUndo("discarded", await writing.discard(date, carried));
  }

  async function remove() {
    const isSure = await confirm({
      title: t("entry.deleteTitle"),
      message: t("entry.deleteMessage", { count: KEPT_DAYS }),
      action: t("common.delete"),
    });
    if (!isSure) return;
    const result = await writing.remove(date);
    if (!result.ok) return setFailure({ date, error: result.error });
    offerUndo("deleted", result);
    if (shownDate.current === date) leave();
  }

  const problem = failure?.date === date ? failure.error : isTooEarly ? "future" : undefined;
  return (
    <EditorPage
      title={t(entry ? "entry.title" : "entry.newTitle")}
      error={problem && t(`errors.${problem}`)}
      onSave={save}
    >
      <EntryDate date={date} onRefuse={(error) => setFailure({ date, error })} />
      <EntryForm key={date} date={date} caret={caret} onType={() => setFailure(undefined)} />
      {hasChanges && <Button kind="neutral" label={t("entry.discardDraft")} onPress={discard} />}
      {entry && <Button kind="danger" label={t("common.delete")} onPress={remove} />}
    </EditorPage>
  );
}

/** The unsaved line that Today showed as the editor opened. Discarding here leaves it there. */
function useCarriedLine(date: Day) {
  const writingDay = useWritingDay();
  const [carried] = useState(() => ({ date: writingDay, line: writing.unsavedLine(writingDay) }));
  return carried.date === date ? carried.line : {};
}
