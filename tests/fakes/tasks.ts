import { todayOn } from "@/lib/dates";
import type { Task } from "@/lib/records/task";
import { allTasks, findTask } from "@/lib/records/task-pages";
import { createReminderSync } from "@/lib/reminders/sync";
import { createTasks } from "@/lib/tasks/actions";
import { BLANK_TASK, fieldsOf, type TaskFields } from "@/lib/tasks/fields";

import { storedValues } from "../../scripts/samples/stored";
import { createFakeNotifier, ENGLISH } from "./notifier";
import { createFakeClock, openServices } from "./services";
import { createFakeStorage } from "./storage";

/** Tasks and reminders without screens, on a device that outlives a `restart`. */
export async function openTasks(seeded: readonly Task[] = [], clock = createFakeClock()) {
  const storage = createFakeStorage(await storedValues({ tasks: seeded }));
  const notifier = createFakeNotifier(clock);

  async function start() {
    const services = await openServices({ storage, clock });
    const reminders = createReminderSync(services, notifier, () => ENGLISH);
    const stop = reminders.watch();
    await reminders.sync();
    return { store: services.store, tasks: createTasks(services), reminders, stop };
  }

  const app = {
    ...(await start()),
    storage,
    clock,
    notifier,
    async restart() {
      await app.reminders.sync();
      app.stop();
      Object.assign(app, await start());
    },
    all: () => allTasks(app.store.get().data.tasks),
    find: (id: string) => findTask(app.store.get().data.tasks, id),
    /** Saves these fields over the task's own, or over a blank one's. */
    save(id: string, fields: Partial<TaskFields>) {
      const task = app.find(id);
      const shown = task ? fieldsOf(task, todayOn(clock)) : { ...BLANK_TASK, title: id };
      return app.tasks.save(id, { ...shown, ...fields });
    },
    /** Notification ids with their instants, once the sync has caught up. */
    async scheduled() {
      await app.reminders.sync();
      const times = [...notifier.scheduled].map(([id, { at }]) => [id, new Date(at).toISOString()]);
      return Object.fromEntries(times);
    },
  };
  return app;
}
