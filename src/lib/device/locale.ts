import { getCalendars, getLocales } from "expo-localization";
import { IANAZone } from "luxon";

import type { Region } from "../i18n/format";
import { firstLanguage, type Language } from "../i18n/languages";
import type { Clock } from "../ports";
import { weekStart } from "./week-start";

export const deviceClock: Clock = {
  now: () => Date.now(),
  // Hermes keeps the zone that it started in, so `Date` cannot be asked.
  zone() {
    const { timeZone } = getCalendars()[0];
    return timeZone && IANAZone.create(timeZone).isValid ? timeZone : "system";
  },
};

export function deviceLanguage(): Language {
  return firstLanguage(getLocales().map((locale) => locale.languageCode));
}

export function deviceRegion(): Region {
  const locales = getLocales().map((locale) => locale.languageTag);
  return {
    locales,
    weekStart: weekStart(),
    uses24Hours:
      getCalendars()[0].uses24hourClock ??
      !new Intl.DateTimeFormat(locales[0], { hour: "numeric" }).resolvedOptions().hour12,
  };
}
