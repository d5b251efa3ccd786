import type { Change } from "@/lib/diary/actions";
import { diary } from "@/lib/live/diary";
import { useI18n } from "@/lib/live/i18n";

import { toast } from "../ui/toast";
import { useToastFailure } from "../ui/use-toast-failure";

/** After a save or a delete that left the day empty, says so and offers Undo. */
export function useOfferRestore(): (change: Change) => void {
  const { t } = useI18n();
  const toastFailure = useToastFailure();
  return ({ before, after }) => {
    if (!before || after) return;
    toast(t("entry.deleted"), () => void diary.restore(before).then(toastFailure), {
      lasting: true,
    });
  };
}
