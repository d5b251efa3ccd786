import type { Change } from "@/lib/diary/actions";
import { diary } from "@/lib/live/diary";
import { useLook } from "@/lib/live/look";

import { toast } from "../ui/toast";
import { useToastFailure } from "../ui/use-toast-failure";

/** After a save or a delete that left the day empty, says so and offers Undo. */
export function useOfferRestore(): (change: Change) => void {
  const { t } = useLook();
  const toastFailure = useToastFailure();
  return ({ before, after }) => {
    if (!before || after) return;
    toast(t("entry.deleted"), () => void diary.restore(before).then(toastFailure), {
      lasting: true,
    });
  };
}
