import type { Day } from "@/lib/dates";
import { diary, writing } from "@/lib/live/diary";
import { useI18n } from "@/lib/live/i18n";
import { now } from "@/lib/live/now";
import { stickerName } from "@/lib/stickers/label";

import { toast } from "../ui/toast";
import { useToastFailure } from "../ui/use-toast-failure";

/**
 * Placing, replacing or peeling a day's sticker outside the editor: saved at once, with Undo.
 * `withLine` also saves what is typed in Today's line.
 */
export function usePlaceSticker({ withLine = false } = {}) {
  const { t, format } = useI18n();
  const toastFailure = useToastFailure();

  return async function place(date: Day, stickerId: string | null): Promise<void> {
    const choice = { stickerId };
    const result = await (withLine ? writing.chooseWithLine : diary.save)(date, choice);
    if (!result.ok) return toastFailure(result);
    const change = result.value;
    if (change.before.entry === change.after.entry) return;

    const placed = stickerId
      ? t("stickers.placed", { name: stickerName(t, stickerId) })
      : t("stickers.peeled");
    // Today's card now turns to the new day, and its empty line must not read as a loss.
    const hasTurned = withLine && date !== now.get().date;
    const message = hasTurned ? t("entry.savedTo", { date: format.day(date, "long") }) : placed;
    toast(message, () => writing.undoChoice(change, choice));
  };
}
