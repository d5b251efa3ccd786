import type { CalendarPref } from "../records/settings";
import { writableOf, type Calendar } from "./event";

/** A calendar shows unless it was hidden. */
export function isShown(prefs: readonly CalendarPref[], calendarId: string): boolean {
  return !prefs.some((pref) => pref.calendarId === calendarId && !pref.visible);
}

export function withChoice(prefs: readonly CalendarPref[], choice: CalendarPref): CalendarPref[] {
  return [...prefs.filter((pref) => pref.calendarId !== choice.calendarId), choice];
}

/** Where a new event goes: a calendar that shows, and of those the system's own choice. */
export function defaultCalendar(calendars: readonly Calendar[], prefs: readonly CalendarPref[]) {
  const writable = writableOf(calendars);
  const shown = writable.filter(({ id }) => isShown(prefs, id));
  return shown.find(({ primary }) => primary) ?? shown[0] ?? writable[0];
}
