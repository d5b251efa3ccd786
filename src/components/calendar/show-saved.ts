import type { Edit } from "@/lib/calendar/edit";
import type { Calendar } from "@/lib/calendar/event";
import { isShown } from "@/lib/calendar/prefs";
import { chooseDay } from "@/lib/live/calendar";
import type { I18n } from "@/lib/live/i18n";
import { store } from "@/lib/live/services";

import { toast } from "../ui/toast";

/** Says where a saved event went, if that is not the list that the editor was opened from. */
export function showSaved(
  { before, after }: Edit,
  calendars: readonly Calendar[],
  { t, format }: I18n,
): void {
  const hasMoved = after.startDay !== before.startDay;
  if (hasMoved) chooseDay(after.startDay);
  if (!isShown(store.get().data.calendarPrefs, after.calendarId)) {
    const calendar = calendars.find(({ id }) => id === after.calendarId);
    toast(t("calendar.savedHidden", { calendar: calendar?.title || t("calendar.untitled") }));
  } else if (hasMoved) {
    toast(t("calendar.savedOn", { date: format.day(after.startDay, "long") }));
  }
}
