import * as v from "valibot";

import { stampOf, type Day } from "../dates";
import { StampSchema } from "../records/schema";
import type { Task } from "../records/task";
import { perPage, type TaskPages } from "../records/task-pages";
import { listOn } from "./lists";
import { reminderInstant, type Reminder } from "./reminder";

export type Survey = ReturnType<typeof createSurvey>;

/** What the tasks should be on one day in one zone. It reads each page once. */
export function createSurvey(today: Day, zone: string) {
  const instants = new WeakMap<Task, number | null>();

  const readPage = perPage((page) => {
    const reminders: Reminder[] = [];
    const outdated: Task[] = [];
    for (const task of page) {
      const at = instantOf(task);
      if (at !== null) reminders.push({ task, at });
      if (upToDate(task, task.notificationId !== null) !== task) outdated.push(task);
    }
    return reminders.length + outdated.length > 0 ? { reminders, outdated } : null;
  });

  /** The reminders of the open tasks, and the tasks that `upToDate` would change in any case. */
  function read(pages: TaskPages) {
    const reminders: Reminder[] = [];
    const outdated: Task[] = [];
    for (const page of Object.values(pages)) {
      const found = readPage(page);
      if (!found) continue;
      reminders.push(...found.reminders);
      outdated.push(...found.outdated);
    }
    return { reminders, outdated };
  }

  /** The task with the fields that are derived put right. Nobody edited it, so `updatedAt` stays. */
  function upToDate(task: Task, isScheduled: boolean): Task {
    const at = instantOf(task);
    const list = listOn(task, today);
    const reminderAt = at === null ? null : storable(stampOf(at));
    const notificationId = at !== null && isScheduled ? task.id : null;
    return list === task.list &&
      reminderAt === task.reminderAt &&
      notificationId === task.notificationId
      ? task
      : { ...task, list, reminderAt, notificationId };
  }

  function instantOf(task: Task): number | null {
    if (task.done || task.reminderOffsetMin === null) return null;
    if (!instants.has(task)) instants.set(task, reminderInstant(task, zone));
    return instants.get(task) ?? null;
  }

  return { today, zone, read, upToDate };
}

// At the ends of the calendar a reminder can fall in a year that would not load again.
function storable(stamp: string): string | null {
  return v.is(StampSchema, stamp) ? stamp : null;
}
