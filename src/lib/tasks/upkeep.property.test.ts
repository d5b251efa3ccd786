import { expect, test } from "bun:test";

import * as fc from "fast-check";

import { taskOf } from "../../../scripts/samples/tasks";
import { openTasks } from "../../../tests/fakes/tasks";
import { addDays } from "../dates";
import type { Task } from "../records/task";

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
  ),
  pick: fc.nat(),
  fields,
  minutes: fc.integer({ min: 1, max: 3000 }),
  zone: fc.constantFrom(...Object.keys(OFFSETS)),
  /** Otherwise the next step starts while the upkeep of this one is under way. */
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
      for (const [index, { kind, pick, fields, minutes, zone, settles }] of steps.entries()) {
        const id = app.all().at(-1 - (pick % Math.min(8, app.all().length)))?.id ?? "none";
        if (kind === "create") await app.save(`new ${index}`, fields);
        if (kind === "edit") await app.save(id, fields);
        if (kind === "tick" || kind === "untick") await app.tasks.setDone(id, kind === "tick");
        if (kind === "delete") await app.tasks.remove(id);
        if (kind === "restart") await app.restart();
        if (kind === "wait" || kind === "setClock") {
          await app.upkeep.sync();
          app.clock.instant += (kind === "wait" ? minutes : minutes - 1500) * 60_000;
          if (kind === "setClock") app.clock.place = zone;
          app.notifier.deliver();
          await app.upkeep.refresh();
        }
        if (settles || index === steps.length - 1) await expectRightNotifications(app);
      }
    },
  );
  await fc.assert(run, { seed: 4, numRuns: 150 });
}, 60_000);

async function expectRightNotifications(app: Awaited<ReturnType<typeof openTasks>>) {
  await app.upkeep.sync();
  const instantOf = (task: Task) =>
    task.done || task.reminderOffsetMin === null
      ? null
      : Date.parse(`${task.dueDate}T${task.time ?? "09:00"}${OFFSETS[app.clock.zone()]}`) -
        task.reminderOffsetMin * 60_000;
  const right = app
    .all()
    .map((task) => ({ id: task.id, title: task.title, at: instantOf(task) }))
    .filter(({ at }) => at !== null && at > app.clock.now())
    .sort((one, other) => one.at - other.at)
    .slice(0, 60);

  const held = [...app.notifier.scheduled].map(([id, { title, at }]) => ({ id, title, at }));
  const byId = (one, other) => (one.id < other.id ? -1 : 1);
  expect(held.sort(byId)).toEqual(right.sort(byId));
  expect(app.all().map((task) => [task.notificationId, task.reminderAt])).toEqual(
    app
      .all()
      .map((task) => [
        app.notifier.scheduled.has(task.id) ? task.id : null,
        instantOf(task) && new Date(instantOf(task)).toISOString(),
      ]),
  );
}
