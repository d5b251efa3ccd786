import type { Day } from "../dates";
import type { Format } from "../i18n/format";
import type { Translate } from "../i18n/translate";
import { spokenSticker } from "../stickers/label";
import type { Entry } from "./entry";

/** "Monday 3 May, Rain sticker, mood 4 of 5". */
export function spokenDay(t: Translate, format: Format, date: Day, entry?: Entry): string {
  const marks: string[] = [];
  if (entry?.stickerId) marks.push(spokenSticker(t, entry.stickerId));
  if (entry?.mood) marks.push(t("diary.spokenMood", { step: entry.mood }));
  if (entry && marks.length === 0) marks.push(t("diary.written"));
  return [format.day(date, "long"), ...marks].join(t("common.comma"));
}
