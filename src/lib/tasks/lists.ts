import { monthOf, type Day } from "../dates";
import { TASK_LISTS, type Task, type TaskList } from "../records/task";
import { perPage, type TaskPages } from "../records/task-pages";

/** Sorts after every date and time. */
const LAST = "~";

const openOf = perPage((page) => page.filter((task) => !task.done));
const doneOf = perPage((page) => ({
  today: page.filter((task) => task.done && task.list === "today"),
  month: page.filter((task) => task.done && task.list === "month"),
  future: page.filter((task) => task.done && task.list === "future"),
}));

/** The open tasks that are, or by rollover would be, in a list on that day, in display order. */
export function openTasksOn(pages: TaskPages, day: Day, list: TaskList = "today"): Task[] {
  const undated = list === "today" ? day : LAST;
  return Object.values(pages)
    .flatMap(openOf)
    .filter((task) => listOn(task, day) === list)
    .sort(
      (one, other) =>
        compare(one.dueDate ?? undated, other.dueDate ?? undated) ||
        compare(one.time ?? LAST, other.time ?? LAST) ||
        one.order - other.order,
    );
}

/** The last one ticked comes first. */
export function doneTasksIn(pages: TaskPages, list: TaskList): Task[] {
  return Object.values(pages)
    .flatMap((page) => doneOf(page)[list])
    .sort((one, other) => compare(other.doneAt ?? "", one.doneAt ?? ""));
}

export function countDoneIn(pages: TaskPages, list: TaskList): number {
  return Object.values(pages).reduce((sum, page) => sum + doneOf(page)[list].length, 0);
}

export function isOverdue(task: Task, today: Day): boolean {
  return !task.done && task.dueDate !== null && task.dueDate < today;
}

/** The list that a due date belongs in. */
export function listFor(dueDate: Day, today: Day): TaskList {
  if (dueDate <= today) return "today";
  return monthOf(dueDate) === monthOf(today) ? "month" : "future";
}

/** Rollover: an open task moves nearer as its date comes, and never back. */
export function listOn(task: Pick<Task, "list" | "dueDate" | "done">, today: Day): TaskList {
  if (task.done || task.dueDate === null) return task.list;
  const due = listFor(task.dueDate, today);
  return TASK_LISTS.indexOf(due) < TASK_LISTS.indexOf(task.list) ? due : task.list;
}

function compare(one: string, other: string): number {
  return one < other ? -1 : one > other ? 1 : 0;
}
