import { expect, test } from "bun:test";

import * as fc from "fast-check";

import { entryOf } from "../../../scripts/samples/entries";
import { taskOf } from "../../../scripts/samples/tasks";
import { openTasks } from "../../../tests/fakes/tasks";
import { addDays, todayOn } from "../dates";
import { entryOn, setDay } from "../records/months";
import type { Task } from "../records/task";
import { ok } from "../result";
import { setWritingTime } from "./writing-setting";

const START = "2027-01-27";
// None of these changes its offset in the weeks that a run covers, so plain sums can check them.
const OFFSETS = { "Europe/London": "Z", "Asia/Kolkata": "+05:30", "Pacific/Honolulu": "-10:00" };

const day = fc.integer({ min: -1, max: 12 }).map((days) => addDays(START, days));
const fields = fc.record({
  title: fc.constantFrom("Post the parcel", "Book the dentist"),
  list: fc.constantFrom("today", "month", "future"),
  dueDate: fc.option(day),
  time: fc.option(fc.constantFrom("00:00", "12:30", "23:59")),
  reminderOffsetMin: fc.option(fc.constantFrom(0, 10, 1440)),
  repeatDates: fc.uniqueArray(day, { maxLength: 2 }),
});
const step = fc.record({
  kind: fc.constantFrom(
    ...["create", "edit", "tick", "untick", "delete", "restart", "wait", "setClock"],
    ...["setWritingTime", "write"],
  ),
  pick: fc.nat(),
  fields,
  writingTime: fc.constantFrom(undefined, "08:00", "21:00"),
  minutes: fc.integer({ min: 1, max: 3000 }),
  zone: fc.constantFrom(...Object.keys(OFFSETS)),
  /** Otherwise the next step starts while the sync of this one is under way. */
  settles: fc.boolean(),
});

test("after any run of changes, exactly the right notifications are scheduled", async () => {
  const run = fc.asyncProperty(
    fc.constantFrom(0, 3, 59, 64),
    fc.array(step, { minLength: 5, maxLength: 30 }),
    async (count, steps) => {
      const app = await openTasks(
        Array.from({ length: count }, (_, order) =>
          taskOf({ order, dueDate: addDays(START, 2 + (order % 9)), reminderOffsetMin: order }),
        ),
      );
      for (const [index, each] of steps.entries()) {
        const { kind, pick, fields, writingTime, minutes, zone, settles } = each;
        const id = app.all().at(-1 - (pick % Math.min(8, app.all().length)))?.id ?? "none";
        if (kind === "create") await app.save(`new ${index}`, fields);
        if (kind === "edit") await app.save(id, fields);
        if (kind === "tick" || kind === "untick") await app.tasks.setDone(id, kind === "tick");
        if (kind === "delete") await app.tasks.remove(id);
        if (kind === "setWritingTime") await setWritingTime(app.store, writingTime);
        if (kind === "write") {
          const date = todayOn(app.clock);
          const entry = pick % 3 === 0 ? undefined : entryOf(date, { summary: "Rain" });
          await app.store.update((next, saved) =>
            ok(setDay(next.entries, saved.entries, date, entry)),
          );
        }
        if (kind === "restart") await app.restart();
        if (kind === "wait" || kind === "setClock") {
          await app.reminders.sync();
          app.clock.instant += (kind === "wait" ? minutes : minutes - 1500) * 60_000;
          if (kind === "setClock") app.clock.place = zone;
          app.notifier.deliver();
          await app.reminders.refresh();
        }
        if (settles || index === steps.length - 1) await expectRightNotifications(app);
      }
    },
  );
  await fc.assert(run, { seed: 4, numRuns: 150 });
}, 60_000);

async function expectRightNotifications(app: Awaited<ReturnType<typeof openTasks>>) {
  await app.reminders.sync();
  const now = app.clock.now();
  const instantOf = (date, time) => Date.parse(`${date}T${time}${OFFSETS[app.clock.zone()]}`);
  const reminderOn = (task: Task, date) =>
    task.done || task.reminderOffsetMin === null
      ? null
      : instantOf(date, task.time ?? "09:00") - task.reminderOffsetMin * 60_000;

  const { entries, device } = app.store.get().data;
  const today = todayOn(app.clock);
  const forWriting = Array.from({ length: device.writingReminderTime ? 15 : 0 }, (_, days) =>
    addDays(today, days),
  )
    .filter((date) => !entryOn(entries, date))
    .map((date) => instantOf(date, device.writingReminderTime))
    .filter((at) => at > now);
  // Two open tasks of one repeat that would say the same at the same time remind once.
  const forTasks = new Map(
    app.all().flatMap((task) =>
      [task.dueDate, ...task.repeatDates].map((date) => {
        const at = reminderOn(task, date);
        return [`${task.id.split("~")[0]} ${task.title} ${at}`, at];
      }),
    ),
  );
  const byTime = (one, other) => one - other;
  const right = [...forWriting, ...[...forTasks.values()].filter((at) => at > now).sort(byTime)];

  const held = [...app.notifier.scheduled.values()];
  expect(held.map(({ at }) => at).sort(byTime)).toEqual(right.slice(0, 60).sort(byTime));
  for (const { subject, title, at } of held.filter((one) => one.subject.kind === "task")) {
    const task = app.find(subject.taskId);
    expect(title).toBe(task.title);
    expect([task.dueDate, ...task.repeatDates].map((date) => reminderOn(task, date))).toContain(at);
  }
  expect(app.all().map((task) => [task.notificationId, task.reminderAt])).toEqual(
    app.all().map((task) => {
      const at = reminderOn(task, task.dueDate);
      return [at > now ? task.id : null, at && new Date(at).toISOString()];
    }),
  );
}
