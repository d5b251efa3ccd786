import type { CalendarPref } from "../settings";

/** A calendar shows unless it was hidden. */
export function isShown(prefs: readonly CalendarPref[], calendarId: string): boolean {
  return !prefs.some((pref) => pref.calendarId === calendarId && !pref.visible);
}

export function withChoice(prefs: readonly CalendarPref[], choice: CalendarPref): CalendarPref[] {
  return [...prefs.filter((pref) => pref.calendarId !== choice.calendarId), choice];
}
