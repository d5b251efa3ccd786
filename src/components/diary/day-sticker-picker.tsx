import type { Day } from "@/lib/dates";
import { useEntry } from "@/lib/live/diary";

import { StickerPicker } from "../stickers/sticker-picker";
import { usePlaceSticker } from "../stickers/use-place-sticker";

/** The picker for a day outside its editor, where a choice is saved at once. */
export function DayStickerPicker({ date, onClose }: { date: Day; onClose: () => void }) {
  const entry = useEntry(date);
  const place = usePlaceSticker();
  return (
    <StickerPicker
      date={date}
      line={entry?.summary}
      body={entry?.body}
      chosen={entry?.stickerId ?? null}
      onChoose={(id) => void place(date, id)}
      onClose={onClose}
    />
  );
}
