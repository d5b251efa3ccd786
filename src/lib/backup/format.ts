import { stampOf, type Stamp } from "../dates";
import { SCHEMA_VERSION, type CalendarPref, type Settings } from "../records/settings";
import type { Data } from "../store/data";
import { recordsOf, type Records } from "./records";

export const APP_TAG = "diary-organizer";

/** The most bytes that one backup file may have. */
export const SIZE_LIMIT = 100_000_000;

export type Backup = Records & {
  app: typeof APP_TAG;
  schemaVersion: typeof SCHEMA_VERSION;
  exportedAt: Stamp;
  calendarPrefs: CalendarPref[];
  settings: Settings;
};

export function backupOf(data: Data, now: number): Backup {
  return {
    app: APP_TAG,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: stampOf(now),
    ...recordsOf(data),
    calendarPrefs: data.calendarPrefs,
    settings: data.settings,
  };
}
