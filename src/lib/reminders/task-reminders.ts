import { DAY_MS, type Day } from "../dates";
import type { Task } from "../records/task";
import { pageOf, perPage, type TaskPages } from "../records/task-pages";
import { hasReminder, reminderInstant, reminderWallTime } from "../tasks/reminder";
import { chainOf, datesOf } from "../tasks/repeats";
import type { Localization, Reminder } from "./notifier";
import { LATE_MS, SCHEDULE_LIMIT } from "./scheduler";

/** One date of an open task that has a reminder. */
type Occurrence = {
  task: Task;
  date: Day;
  /** Sorts like the instant, but needs no time zone, which is slow to ask. */
  wallTime: number;
  /** The same for two tasks of one repeat that would say the same at the same time. */
  key: string;
  reminder?: Reminder;
};

/** The reminders of the tasks in one zone and language. It works out each of them once. */
export function createTaskReminders(zone: string, { t, format }: Localization) {
  const byTask = new WeakMap<Task, Occurrence[]>();
  let last: { tasks: readonly Task[]; occurrences: Occurrence[] } = { tasks: [], occurrences: [] };

  /** Those that have just come due, and as many of the next as can be scheduled. Soonest first. */
  function nearest(tasks: readonly Task[], now: number): Reminder[] {
    // A merge can leave two tasks of one repeat open. The later one reminds of the dates of both.
    const found = new Map<string, Reminder>();
    let justDue = 0;
    for (const occurrence of inOrder(tasks)) {
      // No zone is a whole day from UTC.
      if (occurrence.wallTime < now - DAY_MS) continue;
      const reminder = (occurrence.reminder ??= reminderFor(occurrence));
      if (reminder.at <= now - LATE_MS) continue;
      if (reminder.at <= now) justDue += 1;
      found.set(occurrence.key, reminder);
      if (found.size === SCHEDULE_LIMIT + justDue) break;
    }
    return [...found.values()];
  }

  function inOrder(tasks: readonly Task[]): Occurrence[] {
    if (tasks.length !== last.tasks.length || tasks.some((task, n) => task !== last.tasks[n])) {
      const occurrences = tasks.flatMap((task) => {
        let own = byTask.get(task);
        if (!own) byTask.set(task, (own = occurrencesOf(task)));
        return own;
      });
      last = {
        tasks,
        occurrences: occurrences.sort((one, other) => one.wallTime - other.wallTime),
      };
    }
    return last.occurrences;
  }

  function reminderFor({ task, date }: Occurrence): Reminder {
    const when = [format.day(date, "short"), task.time && format.time(task.time)];
    return {
      id: date === task.dueDate ? task.id : `${date}/${task.id}`,
      at: reminderInstant(task, date, zone),
      subject: { kind: "task", taskId: task.id, page: pageOf(task) },
      title: task.title,
      body: t("tasks.due", { when: when.filter(Boolean).join(t("common.comma")) }),
    };
  }

  return nearest;
}

/** The few tasks that have a reminder, or still hold the stored fields of one. */
export function tasksWithReminders(pages: TaskPages): Task[] {
  return Object.values(pages).flatMap(remindedOn);
}

const remindedOn = perPage((page) =>
  page.filter(
    (task) => hasReminder(task) || task.reminderAt !== null || task.notificationId !== null,
  ),
);

function occurrencesOf(task: Task): Occurrence[] {
  if (!hasReminder(task)) return [];
  return datesOf(task).map((date) => {
    const wallTime = reminderWallTime(task, date);
    return { task, date, wallTime, key: `${wallTime} ${chainOf(task.id)} ${task.title}` };
  });
}
