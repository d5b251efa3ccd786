import { getCalendars } from "expo-localization";

/** 0 is Sunday; the library counts Sunday as 1. */
export function weekStart(): number {
  return (getCalendars()[0].firstWeekday ?? 2) - 1;
}
