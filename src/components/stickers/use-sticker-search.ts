import { useI18n } from "@/lib/live/i18n";
import { searchStickers } from "@/lib/suggestions/search";

/** The stickers that a search in the picker finds, best first. */
export function useStickerSearch(query: string): string[] {
  return searchStickers(query, useI18n().language);
}
