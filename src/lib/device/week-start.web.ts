import { Info } from "luxon";

// In a browser expo-localization always answers null. Luxon counts Sunday as 7.
export function weekStart(): number {
  return Info.getStartOfWeek({ locale: navigator.language }) % 7;
}
