import { MINUTE_MS, instantAt } from "../dates";
import type { Task } from "../records/task";

const DEFAULT_TIME = "09:00";

/** An open task's reminder, past or to come. */
export type Reminder = { task: Task; at: number };

/** The instant of a reminder. It follows the wall clock, so it differs from zone to zone. */
export function reminderInstant(
  { dueDate, time, reminderOffsetMin }: Pick<Task, "dueDate" | "time" | "reminderOffsetMin">,
  zone: string,
): number | null {
  if (dueDate === null || reminderOffsetMin === null) return null;
  return instantAt(dueDate, time ?? DEFAULT_TIME, zone) - reminderOffsetMin * MINUTE_MS;
}
