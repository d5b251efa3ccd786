import type { Day } from "@/lib/dates";
import { useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { favouriteStickers } from "@/lib/stickers/favourites";
import { suggestStickers } from "@/lib/stickers/suggest";

type Writing = { date: Day; line: string; body: string };

/** `suggested` comes from the day's words, best first. `padding` may fill a row after them. */
export function useSuggestions({ date, line, body }: Writing): {
  suggested: string[];
  padding: string[];
} {
  const { language } = useI18n();
  const months = useData((data) => data.entries);
  const suggested = suggestStickers(`${line}\n${body.slice(0, 5000)}`, language);
  return {
    suggested,
    padding: favouriteStickers(months, date).filter((id) => !suggested.includes(id)),
  };
}
