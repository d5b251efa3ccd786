import type { DiaryResult } from "@/lib/diary/actions";
import { diary } from "@/lib/live/diary";
import { useI18n } from "@/lib/live/i18n";
import { now } from "@/lib/live/now";

import { toast } from "../ui/toast";
import { useToastFailure } from "../ui/use-toast-failure";

/** Says what was done to a day, and offers to put the day back as it was. */
export function useOfferUndo(): (
  done: "deleted" | "discarded" | "restored",
  result: DiaryResult,
) => void {
  const { t, format } = useI18n();
  const toastFailure = useToastFailure();
  return (done, result) => {
    if (!result.ok) return toastFailure(result);
    const { date } = result.value;
    const lasting = done === "deleted";
    // It lasts long enough to be read on another day's page.
    const message =
      lasting && date !== now.get().date
        ? t("entry.deletedDay", { date: format.day(date, "dayMonth") })
        : t(`entry.${done}`);
    toast(message, () => diary.undo(result.value), { lasting });
  };
}
