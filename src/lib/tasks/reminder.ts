import { MINUTE_MS, instantAt, type Day } from "../dates";
import type { Task } from "../records/task";

const DEFAULT_TIME = "09:00";

type Timing = Pick<Task, "time" | "reminderOffsetMin">;

/** A done task keeps its offset, so that un-ticking brings the reminder back. */
export function hasReminder({ done, reminderOffsetMin }: Task): boolean {
  return !done && reminderOffsetMin !== null;
}

/** When a task reminds of one of its dates. It follows the wall clock, so it differs by zone. */
export function reminderInstant({ time, reminderOffsetMin }: Timing, date: Day, zone: string) {
  return instantAt(date, time ?? DEFAULT_TIME, zone) - (reminderOffsetMin ?? 0) * MINUTE_MS;
}

/** The same moment as if the wall clock showed UTC, which is far quicker to work out. */
export function reminderWallTime({ time, reminderOffsetMin }: Timing, date: Day): number {
  return Date.parse(`${date}T${time ?? DEFAULT_TIME}:00Z`) - (reminderOffsetMin ?? 0) * MINUTE_MS;
}
