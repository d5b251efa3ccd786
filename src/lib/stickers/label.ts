import type { Translate } from "../i18n/translate";
import { findSticker, isSticker } from "./catalogue";
import { emojiOf } from "./emoji";

/** "Rain". An emoji is its own name, and a sticker from a newer release has a neutral one. */
export function stickerName(t: Translate, id: string): string {
  return emojiOf(id) ?? t(findSticker(id)?.labelKey ?? "stickers.unknown");
}

/** "Rain sticker". */
export function spokenSticker(t: Translate, id: string): string {
  return isSticker(id) ? t("stickers.spoken", { name: stickerName(t, id) }) : stickerName(t, id);
}
