import { describe, expect, test } from "bun:test";

import { taskOf } from "../../../scripts/samples/tasks";
import { createFakeClock } from "../../../tests/fakes/services";
import { openTasks } from "../../../tests/fakes/tasks";
import { addDays } from "../dates";
import type { Task } from "../records/task";
import { groupByPage } from "../records/task-pages";
import { ok } from "../result";

const TODAY = "2027-01-27";
const AT_FOUR = "2027-01-27T16:00:00.000Z";

function reminded(id: string, fields: Partial<Task> = {}): Task {
  return taskOf({ id, dueDate: TODAY, time: "16:00", reminderOffsetMin: 0, ...fields });
}

describe("a reminder's time", () => {
  test.each([
    ["is the task's own at an offset of 0", "Europe/London", {}, AT_FOUR],
    ["is 09:00 without a time", "UTC", { dueDate: "2027-01-28", time: null }, "2027-01-28T09:00"],
    [
      "can fall on the day before",
      "UTC",
      { dueDate: "2027-01-28", time: "00:05", reminderOffsetMin: 10 },
      "2027-01-27T23:55",
    ],
    [
      "moves forward out of a daylight-saving gap",
      "America/New_York",
      { dueDate: "2027-03-14", time: "02:30" },
      "2027-03-14T07:30",
    ],
  ])("%s", async (_, zone, fields, at) => {
    const app = await openTasks([reminded("a", fields)], createFakeClock(undefined, zone));
    expect((await app.scheduled()).a).toStartWith(at);
    expect(app.find("a")).toMatchObject({
      notificationId: "a",
      reminderAt: (await app.scheduled()).a,
    });
  });

  test("is not scheduled once it has passed", async () => {
    const app = await openTasks([reminded("a", { time: "12:00" })]);
    expect(await app.scheduled()).toEqual({});
    expect(app.find("a")).toMatchObject({
      reminderAt: "2027-01-27T12:00:00.000Z",
      notificationId: null,
    });
  });

  test("at either end of the calendar leaves the task readable", async () => {
    const app = await openTasks(
      [
        reminded("first", { dueDate: "1000-01-01", reminderOffsetMin: 500_000 }),
        reminded("last", { dueDate: "9999-12-31", time: "23:59" }),
      ],
      createFakeClock(undefined, "Pacific/Honolulu"),
    );
    await app.restart();
    expect(app.all()).toHaveLength(2);
  });
});

test("a notification has the title and when it is due, never the notes", async () => {
  const app = await openTasks([reminded("a", { title: "<b>%{when}</b>", notes: "Secret" })]);
  expect(app.notifier.scheduled.get("a")).toMatchObject({ title: "<b>%{when}</b>" });
  expect(app.notifier.scheduled.get("a").body).toMatch(/^Due Wed,? 27 Jan, 16:00$/);
  expect(JSON.stringify([...app.notifier.scheduled])).not.toContain("Secret");
});

test("a new title reaches the notification, and new notes need no call", async () => {
  const app = await openTasks([reminded("a")]);
  app.notifier.calls.length = 0;
  for (const fields of [{ notes: "Green" }, { title: "Bins" }]) {
    await app.save("a", fields);
    await app.reminders.sync();
  }
  expect(app.notifier.calls).toEqual(["schedule a"]);
  expect(app.notifier.scheduled.get("a").title).toBe("Bins");
});

test("only the nearest 60 are scheduled, and the next follows when there is room", async () => {
  const app = await openTasks(
    Array.from({ length: 62 }, (_, n) => reminded(`t${n}`, { dueDate: addDays(TODAY, 61 - n) })),
  );
  const waiting = async () => {
    const scheduled = await app.scheduled();
    return app.all().filter(({ id, done }) => !done && !(id in scheduled));
  };
  expect(await waiting()).toMatchObject([{ id: "t0" }, { id: "t1" }]);
  app.storage.heal();
  await app.tasks.setDone("t61", true);
  expect(await waiting()).toMatchObject([{ id: "t0" }]);
  expect(app.storage.writes).toHaveLength(1);
});

test("of tasks that repeat, the nearest 60 dates are scheduled, whoever's they are", async () => {
  const every = (step) => Array.from({ length: 50 }, (_, n) => addDays(TODAY, step * (n + 1)));
  const app = await openTasks([
    reminded("daily", { repeatDates: every(1) }),
    reminded("weekly", { repeatDates: every(7), time: "18:00" }),
  ]);
  const ids = Object.keys(await app.scheduled());
  expect(ids.filter((id) => id.endsWith("daily"))).toHaveLength(51);
  expect(ids.filter((id) => id.endsWith("weekly")).sort()).toEqual([
    ...every(7)
      .slice(0, 8)
      .map((date) => `${date}/weekly`),
    "weekly",
  ]);
});

describe("no date reminds twice", () => {
  const first = reminded("a", { repeatDates: ["2027-01-28", "2027-01-29"] });
  const days = async (app) =>
    Object.values(await app.scheduled())
      .map((at) => at.slice(8, 10))
      .sort();

  test("after an un-tick that leaves an edited successor", async () => {
    const app = await openTasks([first]);
    await app.tasks.setDone("a", true);
    await app.save("a~1", { title: "Edited" });
    await app.tasks.setDone("a", false);
    expect(await days(app)).toEqual(["27", "28", "29"]);
  });

  test("when a merge leaves a task open beside its successor", async () => {
    const successor = reminded("a~1", { dueDate: "2027-01-28", repeatDates: ["2027-01-29"] });
    const app = await openTasks([first, successor]);
    expect(await days(app)).toEqual(["27", "28", "29"]);
  });
});

test("tasks that replace the store's are scheduled afresh, and then it rests", async () => {
  const app = await openTasks([reminded("old")]);
  const stale = { notificationId: "elsewhere", reminderAt: "2020-01-01T00:00:00.000Z" };
  const incoming = [reminded("open", stale), reminded("done", { ...stale, done: true })];
  await app.store.update((next) => ok((next.tasks = groupByPage(incoming))));
  expect(await app.scheduled()).toEqual({ open: AT_FOUR });
  expect(app.all()).toEqual([
    { ...incoming[0], notificationId: "open", reminderAt: AT_FOUR },
    { ...incoming[1], notificationId: null, reminderAt: null },
  ]);

  app.storage.heal();
  app.notifier.calls.length = 0;
  await app.reminders.sync();
  await app.reminders.sync();
  expect([app.storage.writes, app.notifier.calls]).toEqual([[], []]);
});

test("erasing everything cancels every reminder, but merely loading again does not", async () => {
  const app = await openTasks([reminded("a")]);
  app.storage.delayMs = 1;
  await app.store.open();
  await app.reminders.sync();
  expect(app.notifier.calls).not.toContain("cancel a");
  await app.store.erase();
  expect(await app.scheduled()).toEqual({});
});

test("a reminder that has just come due is left to arrive, unless its task is ticked", async () => {
  const app = await openTasks([reminded("a")]);
  app.clock.set("2027-01-27T16:05:00Z");
  await app.restart();
  expect(await app.scheduled()).toEqual({ a: AT_FOUR });
  await app.tasks.setDone("a", true);
  expect(await app.scheduled()).toEqual({});
});

describe("a page that failed to load", () => {
  const tasks = [reminded("lost", { order: 0 }), reminded("seen", { order: 50 })];

  test("keeps its reminders while the others follow their tasks", async () => {
    const app = await openTasks(tasks);
    app.storage.failsToRead = (key) => key.includes("tasks/0");
    await app.restart();
    await app.tasks.remove("seen");
    expect(await app.scheduled()).toEqual({ lost: AT_FOUR });
  });

  test("is not written to when a reminder moves", async () => {
    const app = await openTasks([reminded("a", { order: 0 })]);
    const [[key, text]] = app.storage.values;
    app.storage.values.set(key, text.replace("[", "[7,"));
    app.storage.heal();
    await app.restart();
    app.clock.set("2027-01-27T12:00:00Z", "Europe/Berlin");
    expect(await app.scheduled()).toEqual({ a: "2027-01-27T15:00:00.000Z" });
    expect(app.store.get().damage).toEqual({ "tasks/0": "corrupt" });
    expect(app.storage.writes).toEqual([]);
  });
});

describe("when the device fails", () => {
  test("to schedule, the old time is dropped, it is said, and it is tried again", async () => {
    const app = await openTasks([reminded("a")]);
    app.notifier.fails = (call) => call === "schedule a";
    await app.save("a", { time: "18:00" });
    expect(await app.scheduled()).toEqual({});
    expect([app.reminders.status.task.get(), app.find("a").notificationId]).toEqual([
      "failing",
      null,
    ]);
    app.notifier.fails = () => false;
    expect(await app.scheduled()).toEqual({ a: "2027-01-27T18:00:00.000Z" });
    expect(app.reminders.status.task.get()).toBe("granted");
  });

  test("to cancel, it is tried again", async () => {
    const app = await openTasks([reminded("a")]);
    app.notifier.fails = (call) => call === "cancel a";
    await app.tasks.remove("a");
    expect(await app.scheduled()).toEqual({ a: AT_FOUR });
    app.notifier.fails = () => false;
    expect(await app.scheduled()).toEqual({});
  });

  test("at every call, it is said, and the next pass starts over", async () => {
    const app = await openTasks([reminded("a")]);
    app.notifier.scheduled.clear();
    app.notifier.fails = () => true;
    await app.restart();
    expect(app.reminders.status.task.get()).toBe("failing");
    app.notifier.fails = () => false;
    expect(await app.scheduled()).toEqual({ a: AT_FOUR });
  });

  test("to write, reminders are scheduled all the same", async () => {
    const app = await openTasks([reminded("a")]);
    app.storage.failsToWrite = () => true;
    app.clock.set("2027-01-27T12:00:00Z", "Europe/Berlin");
    expect(await app.scheduled()).toEqual({ a: "2027-01-27T15:00:00.000Z" });
  });
});
