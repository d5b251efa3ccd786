import type { Translate } from "../i18n/translate";
import { findSticker } from "./catalogue";

/** "Rain". A sticker from a newer release has a neutral name. */
export function stickerName(t: Translate, id: string): string {
  return t(findSticker(id) ? `stickerNames.${id}` : "stickers.unknown");
}

/** "Rain sticker". */
export function spokenSticker(t: Translate, id: string): string {
  return findSticker(id) ? t("stickers.spoken", { name: stickerName(t, id) }) : stickerName(t, id);
}
