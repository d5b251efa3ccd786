import type { Task } from "@/lib/records/task";
import { allTasks, findTask } from "@/lib/records/task-pages";
import { createTasks } from "@/lib/tasks/actions";
import { BLANK_TASK, type TaskFields } from "@/lib/tasks/fields";
import { createUpkeep } from "@/lib/tasks/upkeep";

import { storedValues } from "../../scripts/samples/stored";
import { createFakeNotifier, ENGLISH } from "./notifier";
import { createFakeClock, openServices } from "./services";
import { createFakeStorage } from "./storage";

/** Tasks and their upkeep without screens, on a device that outlives a `restart`. */
export async function openTasks(seeded: readonly Task[] = [], clock = createFakeClock()) {
  const storage = createFakeStorage(await storedValues({ tasks: seeded }));
  const notifier = createFakeNotifier(clock);

  async function start() {
    const services = await openServices({ storage, clock });
    const upkeep = createUpkeep(services, notifier, () => ENGLISH);
    const stop = upkeep.watch();
    await upkeep.sync();
    return { store: services.store, tasks: createTasks(services), upkeep, stop };
  }

  const app = {
    ...(await start()),
    storage,
    clock,
    notifier,
    async restart() {
      await app.upkeep.sync();
      app.stop();
      Object.assign(app, await start());
    },
    all: () => allTasks(app.store.get().data.tasks),
    find: (id: string) => findTask(app.store.get().data.tasks, id),
    /** Saves these fields over the task's own, or over a blank one's. */
    save: (id: string, fields: Partial<TaskFields>) =>
      app.tasks.save(id, { ...(app.find(id) ?? { ...BLANK_TASK, title: id }), ...fields }),
    /** Task ids with their instants, once the upkeep has caught up. */
    async scheduled() {
      await app.upkeep.sync();
      const times = [...notifier.scheduled].map(([id, { at }]) => [id, new Date(at).toISOString()]);
      return Object.fromEntries(times);
    },
  };
  return app;
}
