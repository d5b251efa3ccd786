import { getCalendars } from "expo-localization";

import { isZone } from "../dates";
import type { Region } from "../i18n/format";
import { firstLanguage, type Language } from "../i18n/languages";
import type { Clock } from "../ports";
import { preferredLocales, weekStart } from "./region";

export const deviceClock: Clock = {
  now: () => Date.now(),
  // Hermes keeps the zone that it started in, so `Date` cannot be asked.
  zone() {
    const { timeZone } = getCalendars()[0];
    return timeZone && isZone(timeZone) ? timeZone : "system";
  },
};

export function deviceLanguage(): Language {
  return firstLanguage(preferredLocales().map((tag) => tag.split("-")[0] ?? null));
}

export function deviceRegion(): Region {
  const locales = preferredLocales();
  return {
    locales,
    weekStart: weekStart(),
    uses24Hours:
      getCalendars()[0].uses24hourClock ??
      !new Intl.DateTimeFormat(locales[0], { hour: "numeric" }).resolvedOptions().hour12,
  };
}
