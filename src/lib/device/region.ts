import { getCalendars, getLocales } from "expo-localization";

/** Tags such as `en-GB`, the most preferred first. */
export function preferredLocales(): readonly string[] {
  return getLocales().map((locale) => locale.languageTag);
}

/** 0 is Sunday; the library counts Sunday as 1. */
export function weekStart(): number {
  return (getCalendars()[0].firstWeekday ?? 2) - 1;
}
