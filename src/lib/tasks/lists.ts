import { monthOf, type Day } from "../dates";
import { TASK_LISTS, type Task, type TaskList } from "../records/task";
import { perPage, type TaskPages } from "../records/task-pages";
import { firstDate, type TaskDates } from "./repeats";

/** Sorts after every date and time. */
const LAST = "~";

const openOf = perPage((page) =>
  page.filter((task) => !task.done).map((task) => ({ task, due: firstDate(task) })),
);
const doneOf = perPage((page) => ({
  today: page.filter((task) => task.done && task.list === "today"),
  month: page.filter((task) => task.done && task.list === "month"),
  future: page.filter((task) => task.done && task.list === "future"),
}));

/** The open tasks that are in a list on that day, in display order. */
export function openTasksOn(pages: TaskPages, day: Day, list: TaskList = "today"): Task[] {
  const undated = list === "today" ? day : LAST;
  return Object.values(pages)
    .flatMap(openOf)
    .filter(({ task, due }) => rolledOver(task.list, due, day) === list)
    .sort(
      (one, other) =>
        compare(one.due ?? undated, other.due ?? undated) ||
        compare(one.task.time ?? LAST, other.task.time ?? LAST) ||
        one.task.order - other.task.order,
    )
    .map(({ task }) => task);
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
  return !task.done && (firstDate(task) ?? today) < today;
}

/** The list that a due date belongs in. */
export function listFor(dueDate: Day, today: Day): TaskList {
  if (dueDate <= today) return "today";
  return monthOf(dueDate) === monthOf(today) ? "month" : "future";
}

/**
 * Rollover: an open task shows in a nearer list than its own as its date comes. That is never
 * stored, so a clock that was wrong leaves no trace.
 */
export function listOn(task: Pick<Task, "list" | "done"> & TaskDates, today: Day): TaskList {
  return task.done ? task.list : rolledOver(task.list, firstDate(task), today);
}

function rolledOver(list: TaskList, dueDate: Day | null, today: Day): TaskList {
  if (dueDate === null) return list;
  const due = listFor(dueDate, today);
  return TASK_LISTS.indexOf(due) < TASK_LISTS.indexOf(list) ? due : list;
}

function compare(one: string, other: string): number {
  return one < other ? -1 : one > other ? 1 : 0;
}
