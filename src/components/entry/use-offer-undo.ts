import type { DiaryResult } from "@/lib/diary/actions";
import { diary } from "@/lib/live/diary";
import { useI18n } from "@/lib/live/i18n";

import { toast } from "../ui/toast";
import { useToastFailure } from "../ui/use-toast-failure";

/** Says what was done to a day, and offers to put the day back as it was. */
export function useOfferUndo(): (
  done: "deleted" | "discarded" | "restored",
  result: DiaryResult,
) => void {
  const { t } = useI18n();
  const toastFailure = useToastFailure();
  return (done, result) => {
    if (!result.ok) return toastFailure(result);
    toast(t(`entry.${done}`), () => diary.undo(result.value), {
      lasting: done === "deleted",
    });
  };
}
