import * as v from "valibot";

import { stampOf } from "../dates";
import { StampSchema } from "../records/schema";
import type { Task } from "../records/task";
import { perPage, type TaskPages } from "../records/task-pages";
import { reminderInstant } from "../tasks/reminder";

/** Whether the reminder of a task's due date is scheduled, or only waits for a place. */
export type WillAlert = (task: Task, at: number) => boolean;

/** The stored `reminderAt` and `notificationId` of the tasks in one zone. Both are derived. */
export function createTaskFields(zone: string) {
  const dueReminders = new WeakMap<Task, { at: number; stamp: string | null }>();
  const tasksToCheck = perPage((page) =>
    page.filter(
      (task) => dueReminderOf(task) || task.reminderAt !== null || task.notificationId !== null,
    ),
  );

  /** The keys of the pages on which `corrected` would change a task. */
  function outdatedPages(pages: TaskPages, willAlert: WillAlert): string[] {
    const isOutdated = (task: Task) => corrected(task, willAlert) !== task;
    return Object.keys(pages).filter((key) => tasksToCheck(pages[key] ?? []).some(isOutdated));
  }

  /** Nobody edited the task, so `updatedAt` stays. */
  function corrected(task: Task, willAlert: WillAlert): Task {
    const reminder = dueReminderOf(task);
    const reminderAt = reminder?.stamp ?? null;
    const notificationId = reminder && willAlert(task, reminder.at) ? task.id : null;
    return reminderAt === task.reminderAt && notificationId === task.notificationId
      ? task
      : { ...task, reminderAt, notificationId };
  }

  function dueReminderOf(task: Task) {
    if (task.done || task.reminderOffsetMin === null || task.dueDate === null) return undefined;
    let reminder = dueReminders.get(task);
    if (!reminder) {
      const at = reminderInstant(task, task.dueDate, zone);
      // At the ends of the calendar a reminder can fall in a year that would not load again.
      reminder = { at, stamp: v.is(StampSchema, stampOf(at)) ? stampOf(at) : null };
      dueReminders.set(task, reminder);
    }
    return reminder;
  }

  return { outdatedPages, corrected };
}
