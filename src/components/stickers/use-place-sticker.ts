import type { Day } from "@/lib/dates";
import { diary } from "@/lib/live/diary";
import { useI18n } from "@/lib/live/i18n";
import { stickerName } from "@/lib/stickers/label";

import { toast } from "../ui/toast";
import { useToastFailure } from "../ui/use-toast-failure";

/** Placing, replacing or peeling a day's sticker outside the editor: saved at once, with Undo. */
export function usePlaceSticker(): (date: Day, id: string | null) => Promise<void> {
  const { t } = useI18n();
  const toastFailure = useToastFailure();

  return async function place(date, id) {
    const result = await diary.save(date, { stickerId: id });
    if (!result.ok) return toastFailure(result);
    const change = result.value;
    if (change.before === change.after) return;
    toast(
      id ? t("stickers.placed", { name: stickerName(t, id) }) : t("stickers.peeled"),
      () => void diary.undoSticker(date, change).then(toastFailure),
    );
  };
}
