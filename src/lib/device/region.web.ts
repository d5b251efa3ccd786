// expo-localization would also work out each locale's way with numbers, which is slow.
export function preferredLocales(): readonly string[] {
  return navigator.languages;
}

// In a browser expo-localization always answers null. `Intl` counts Sunday as 7, and some browsers
// do not know the week at all.
export function weekStart(): number {
  const locale: Partial<Intl.Locale> = new Intl.Locale(navigator.language);
  return (locale.getWeekInfo?.().firstDay ?? 1) % 7;
}
