import type { Day } from "../dates";
import type { Task } from "../records/task";

const LINK = /^(.*)~([1-9]\d{0,7})$/s;
// Leaves room for the suffix within the longest id that can be stored.
const ROOT_LIMIT = 190;

/**
 * The tasks of a chain are `id`, `id~1`, `id~2` and so on. The id alone decides the next one, so
 * a second tick, here or on a device that is merged in later, cannot make a second successor.
 */
export function successorId(id: string): string {
  const [, root = id, place = 0] = LINK.exec(id) ?? [];
  return `${root.slice(-ROOT_LIMIT)}~${Number(place) + 1}`;
}

/** The dates that are left once a task is done, soonest first. */
export function datesAhead({ dueDate, repeatDates }: Task, today: Day): Day[] {
  return repeatDates.filter((date) => date > (dueDate ?? today) && date >= today).sort();
}
