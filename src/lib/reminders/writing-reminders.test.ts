import { expect, test } from "bun:test";

import { entryOf } from "../../../scripts/samples/entries";
import { taskOf } from "../../../scripts/samples/tasks";
import { createFakeClock } from "../../../tests/fakes/services";
import { openTasks } from "../../../tests/fakes/tasks";
import { groupByMonth } from "../records/months";
import { ok } from "../result";
import { isOfferDue, setWritingTime } from "./writing-setting";

const TODAY = "2027-01-27";

async function remindedAt(time: string, clock = createFakeClock()) {
  const app = await openTasks([], clock);
  await setWritingTime(app.store, time);
  return app;
}

function write(app, ...dates: string[]) {
  const entries = dates.map((date) => entryOf(date, { summary: "Rain" }));
  return app.store.update((next) => ok((next.entries = groupByMonth(entries))));
}

test("a time in a daylight-saving gap moves forward, on that day alone", async () => {
  const app = await remindedAt("02:30", createFakeClock("2027-03-12T12:00Z", "America/New_York"));
  expect(await app.scheduled()).toMatchObject({
    "writing/2027-03-13": "2027-03-13T07:30:00.000Z",
    "writing/2027-03-14": "2027-03-14T07:30:00.000Z",
    "writing/2027-03-15": "2027-03-15T06:30:00.000Z",
  });
});

test("a time after midnight is silent when the evening before was written", async () => {
  const app = await remindedAt("00:30");
  expect(await app.scheduled()).toHaveProperty("writing/2027-01-28");
  await write(app, TODAY);
  expect(Object.keys(await app.scheduled())[0]).toBe("writing/2027-01-29");
});

test("one that may still be on its way is cancelled by writing", async () => {
  const app = await remindedAt("21:00");
  await app.reminders.sync();
  app.clock.set("2027-01-27T21:10:00Z");
  expect(await app.scheduled()).toHaveProperty("writing/2027-01-27");
  await write(app, TODAY);
  expect(await app.scheduled()).not.toHaveProperty("writing/2027-01-27");
});

test("today is silent while its month cannot be read, and the days ahead are not", async () => {
  const app = await remindedAt("21:00");
  await write(app, TODAY);
  app.storage.failsToRead = (key) => key.includes("entries");
  await app.restart();
  expect(Object.keys(await app.scheduled())).toHaveLength(14);
  expect(await app.scheduled()).not.toHaveProperty("writing/2027-01-27");
});

test("they outlast a launch that cannot read the setting, but for a day that is written", async () => {
  const app = await remindedAt("21:00");
  app.storage.failsToRead = (key) => key.includes("device");
  await app.restart();
  expect(Object.keys(await app.scheduled())).toHaveLength(15);
  await write(app, TODAY);
  expect(Object.keys(await app.scheduled())).toHaveLength(14);
});

test("a failure to schedule is said of its own kind alone", async () => {
  const app = await openTasks([taskOf({ dueDate: "2027-01-28", reminderOffsetMin: 0 })]);
  app.notifier.fails = (call) => call.includes("writing");
  await setWritingTime(app.store, "21:00");
  await app.reminders.sync();
  const { task, writing } = app.reminders.status;
  expect([task.get(), writing.get()]).toEqual(["granted", "failing"]);
});

test("the offer needs three written days, today among them, and a setting never touched", async () => {
  const app = await openTasks();
  const isDue = () => isOfferDue(app.store.get(), TODAY);
  await write(app, "2026-12-01", TODAY);
  expect(isDue()).toBe(false);
  await write(app, "2026-12-01", "2027-01-02", "2027-01-03");
  expect(isDue()).toBe(false);
  await write(app, "2026-12-01", "2027-01-02", TODAY);
  expect(isDue()).toBe(true);
  await setWritingTime(app.store, "21:00");
  await setWritingTime(app.store, undefined);
  expect(isDue()).toBe(false);
});
