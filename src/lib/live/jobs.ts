import { startBackupCare } from "./backup";
import { startCalendar } from "./calendar";
import { startDiary } from "./diary";
import { startReminders } from "./reminders";
import { startWidgets } from "./widgets";

/** Work that runs beside the screens while the diary is open. Each returns its own stop. */
export const JOBS = [startDiary, startReminders, startCalendar, startWidgets, startBackupCare];
