import { stampOf, type Stamp } from "../dates";
import type { Entry } from "../records/entry";
import { allEntries } from "../records/months";
import { SCHEMA_VERSION, type CalendarPref, type Settings } from "../records/settings";
import type { Task } from "../records/task";
import { allTasks } from "../records/task-pages";
import type { Data } from "../store/documents";

export const APP_TAG = "diary-organizer";

/** The most bytes that one backup file may have. */
export const SIZE_LIMIT = 100_000_000;

export type Backup = {
  app: typeof APP_TAG;
  schemaVersion: typeof SCHEMA_VERSION;
  exportedAt: Stamp;
  entries: Entry[];
  tasks: Task[];
  calendarPrefs: CalendarPref[];
  settings: Settings;
};

export function backupOf(data: Data, now: number): Backup {
  return {
    app: APP_TAG,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: stampOf(now),
    entries: allEntries(data.entries),
    tasks: allTasks(data.tasks),
    calendarPrefs: data.calendarPrefs,
    settings: data.settings,
  };
}
