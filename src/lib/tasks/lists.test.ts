import { expect, test } from "bun:test";

import { taskOf } from "../../../scripts/samples/tasks";
import { groupByPage, perPage } from "../records/task-pages";
import { countDoneIn, doneTasksIn, isOverdue, listOn, openTasksOn } from "./lists";

const TODAY = "2027-01-27";

test.each([
  ["future", "2027-02-01", "future"],
  ["future", "2028-01-27", "future"],
  ["future", "2027-01-31", "month"],
  ["future", TODAY, "today"],
  ["future", "2026-08-03", "today"],
  ["month", TODAY, "today"],
  ["today", "2027-06-01", "today"],
  ["future", null, "future"],
  ["month", null, "month"],
])("a task in %s that is due on %p is in %s", (list, dueDate, expected) => {
  expect(listOn(taskOf({ list, dueDate }), TODAY)).toBe(expected);
});

test("a stored task is due on the earliest of its dates, whichever field holds it", () => {
  const repeatDates = ["2027-02-08", "2027-02-01"];
  for (const dueDate of [null, "2027-02-20"]) {
    const task = taskOf({ list: "future", dueDate, repeatDates });
    expect(listOn(task, TODAY)).toBe("future");
    expect(openTasksOn(groupByPage([task]), "2027-02-01")).toEqual([task]);
    expect(isOverdue(task, "2027-02-02")).toBe(true);
  }
});

test("a done task neither rolls over nor becomes overdue", () => {
  const task = taskOf({ list: "future", dueDate: "2027-01-01", done: true });
  expect(listOn(task, TODAY)).toBe("future");
  expect(isOverdue(task, TODAY)).toBe(false);
  expect(isOverdue({ ...task, done: false }, TODAY)).toBe(true);
  expect(isOverdue({ ...task, done: false, dueDate: TODAY }, TODAY)).toBe(false);
});

test("Today runs from overdue tasks through timed ones to the rest, as they were made", () => {
  const pages = groupByPage([
    taskOf({ title: "undated" }),
    taskOf({ title: "all day", dueDate: TODAY }),
    taskOf({ title: "evening", dueDate: TODAY, time: "18:00", list: "future" }),
    taskOf({ title: "morning", time: "08:00" }),
    taskOf({ title: "overdue", dueDate: "2027-01-02" }),
    taskOf({ title: "done", done: true }),
    taskOf({ title: "tomorrow", dueDate: "2027-01-28", list: "month" }),
  ]);
  const titles = (day: string) => openTasksOn(pages, day).map(({ title }) => title);
  expect(titles(TODAY)).toEqual(["overdue", "morning", "evening", "undated", "all day"]);
  expect(titles("2027-01-28")).toContain("tomorrow");
});

test("undated tasks come last in the other lists", () => {
  const tasks = [taskOf({ list: "future" }), taskOf({ list: "future", dueDate: "2030-01-01" })];
  expect(openTasksOn(groupByPage(tasks), TODAY, "future")).toEqual([tasks[1], tasks[0]]);
});

test("a list's done tasks start with the last one ticked", () => {
  const tasks = [
    taskOf({ done: true, doneAt: "2027-01-01T10:00:00.000Z" }),
    taskOf({ done: true, doneAt: "2027-01-03T10:00:00.000Z" }),
    taskOf({ done: true, list: "month" }),
    taskOf({}),
  ];
  expect(doneTasksIn(groupByPage(tasks), "today")).toEqual([tasks[1], tasks[0]]);
  expect(countDoneIn(groupByPage(tasks), "today")).toBe(2);
});

test("a page is read once", () => {
  let reads = 0;
  const read = perPage(() => (reads++, null));
  const page = [taskOf({})];
  for (const each of [page, page, [...page]]) read(each);
  expect(reads).toBe(2);
});
