import type { Task } from "../records/task";
import { pageOf } from "../records/task-pages";
import type { Notifier, Pending } from "./notifier";
import type { Reminder } from "./reminder";

/** iOS keeps 64 notifications. */
const SCHEDULE_LIMIT = 60;
/** Without exact alarms Android delivers up to an hour late. */
const LATE_MS = 3_600_000;

type Wish = {
  reminders: readonly Reminder[];
  now: number;
  /** Whether a notification belongs to a task that merely failed to load. */
  isOutOfSight: (pending: Pending) => boolean;
  bodyOf: (task: Task) => string;
};

/** Makes the system's scheduled notifications match a set of reminders, in as few calls as it can. */
export function createScheduler(notifier: Notifier) {
  /** By task id. `shown` is the task as this run of the app scheduled it. */
  let held = new Map<string, Pending & { shown?: Task }>();

  /** After this, `match` schedules everything anew: Android's list can outlive its alarms. */
  async function reload(): Promise<void> {
    held = new Map((await notifier.pending()).map((pending) => [pending.taskId, pending]));
  }

  /** Says whether every call succeeded. What failed is tried again the next time. */
  async function match({ reminders, now, isOutOfSight, bodyOf }: Wish): Promise<boolean> {
    const kept = new Set<string>();
    for (const pending of held.values()) {
      if (pending.at > now - LATE_MS && isOutOfSight(pending)) kept.add(pending.taskId);
    }
    const ahead: Reminder[] = [];
    for (const reminder of reminders) {
      const { task, at } = reminder;
      if (at > now) ahead.push(reminder);
      // One that has just come due may still be on its way.
      else if (at > now - LATE_MS && held.get(task.id)?.at === at) kept.add(task.id);
    }
    const wanted = ahead
      .sort((one, other) => one.at - other.at)
      .slice(0, Math.max(0, SCHEDULE_LIMIT - kept.size));
    for (const { task } of wanted) kept.add(task.id);

    const unwanted = [...held.keys()].filter((id) => !kept.has(id));
    const cancelled = await Promise.all(unwanted.map(cancel));
    const missing = wanted.filter((reminder) => !isHeld(reminder));
    const scheduled = await Promise.all(missing.map((one) => schedule(one, bodyOf(one.task))));
    return !cancelled.includes(false) && !scheduled.includes(false);
  }

  function isHeld({ task, at }: Reminder): boolean {
    const pending = held.get(task.id);
    if (pending?.at !== at || !pending.shown) return false;
    const { shown } = pending;
    return (
      shown === task ||
      (shown.title === task.title &&
        shown.dueDate === task.dueDate &&
        shown.time === task.time &&
        shown.order === task.order)
    );
  }

  async function schedule({ task, at }: Reminder, body: string): Promise<boolean> {
    const pending = { taskId: task.id, at, page: pageOf(task) };
    try {
      await notifier.schedule({ ...pending, title: task.title, body });
      held.set(task.id, { ...pending, shown: task });
      return true;
    } catch {
      // The one that it was to replace must not go off at the old time.
      if (held.has(task.id) && held.get(task.id)?.at !== at) await cancel(task.id);
      return false;
    }
  }

  async function cancel(taskId: string): Promise<boolean> {
    try {
      await notifier.cancel(taskId);
      held.delete(taskId);
      return true;
    } catch {
      return false;
    }
  }

  return { reload, match, holds: (taskId: string) => held.has(taskId) };
}
