import { createCell } from "../cell";
import { todayOn } from "../dates";
import type { Format } from "../i18n/format";
import type { Translate } from "../i18n/translate";
import type { Task } from "../records/task";
import { findTask, pageOf } from "../records/task-pages";
import { ok } from "../result";
import { damagedIn } from "../store/damage";
import type { Services } from "../store/store";
import type { Notifier, Permission } from "./notifier";
import { createScheduler } from "./scheduler";
import { createSurvey, type Survey } from "./survey";

/** Why reminders would not alert. */
export type Obstacle = Exclude<Permission, "granted"> | "failing";

type Voice = { t: Translate; format: Format };

/**
 * Keeps everything that follows from the tasks in step with them: rollover, the scheduled
 * notifications, and the stored `reminderAt` and `notificationId`. It looks only at the store, so
 * an edit, an import and an erase are all the same to it.
 */
export function createUpkeep({ store, clock }: Services, notifier: Notifier, voice: () => Voice) {
  const scheduler = createScheduler(notifier);
  const obstacle = createCell<Obstacle | undefined>(undefined);
  const hasUpcoming = createCell(false);
  let survey: Survey | undefined;
  let device: (Voice & { permission: Permission }) | undefined;
  let mustReadDevice = true;
  let last: Promise<void> = Promise.resolve();
  let waiting: Promise<void> | undefined;

  /** Passes run one at a time, and calls that arrive meanwhile share the next. Never rejects. */
  function sync(): Promise<void> {
    waiting ??= last = last.then(pass).catch(() => obstacle.set("failing"));
    return waiting;
  }

  /** For when the device may have changed: its permission, its clock or its list. */
  function refresh(): Promise<void> {
    mustReadDevice = true;
    return sync();
  }

  /** Shows the system's prompt, if it has one left. */
  async function askPermission(): Promise<void> {
    await sync();
    if (device?.permission !== "askable") return;
    // The refresh reports the outcome, whatever became of the prompt.
    await notifier.ask().catch(() => undefined);
    await refresh();
  }

  /** Syncs after each change of the tasks or of the language. Returns the function that stops it. */
  function watch(): () => void {
    let seen = store.get();
    void refresh();
    return store.subscribe(() => {
      const before = seen;
      seen = store.get();
      if (seen.data.settings.language !== before.data.settings.language) void refresh();
      else if (seen.data.tasks !== before.data.tasks || seen.damage !== before.damage) void sync();
    });
  }

  async function pass(): Promise<void> {
    waiting = undefined;
    if (mustReadDevice || !device) {
      mustReadDevice = false;
      device = await readDevice().catch(() => undefined);
    }
    const { status, data, damage } = store.get();
    if (status !== "ready") return;

    const [now, today, zone] = [clock.now(), todayOn(clock), clock.zone()];
    if (survey?.today !== today || survey.zone !== zone) survey = createSurvey(today, zone);
    const { reminders, outdated } = survey.read(data.tasks);
    const damaged = damagedIn(damage, "tasks");
    hasUpcoming.set(reminders.some(({ at }) => at > now));

    if (device) {
      const { permission, ...words } = device;
      const isMatched = await scheduler.match({
        now,
        reminders: permission === "granted" ? reminders : [],
        isOutOfSight: ({ taskId, page }) => damaged.includes(page) && !findTask(data.tasks, taskId),
        bodyOf: (task) => dueInWords(task, words),
      });
      obstacle.set(permission !== "granted" ? permission : isMatched ? undefined : "failing");
    } else obstacle.set("failing");

    for (const { task } of reminders) {
      if (scheduler.holds(task.id) !== (task.notificationId !== null)) outdated.push(task);
    }
    // A damaged page stays untouched until the user saves something to it.
    const keys = new Set(outdated.map(pageOf).filter((key) => !damaged.includes(key)));
    if (keys.size > 0) await record(keys, survey);
  }

  async function readDevice() {
    const words = voice();
    const permission = await notifier.prepare(words.t("tasks.channel"));
    await scheduler.reload();
    return { ...words, permission };
  }

  // A failed write is left for the next pass: the screens derive these fields for themselves.
  function record(keys: Iterable<string>, { upToDate }: Survey) {
    return store.update((next, saved) => {
      for (const key of keys) {
        const page = saved.tasks[key] ?? [];
        const right = page.map((task) => upToDate(task, scheduler.holds(task.id)));
        if (right.some((task, index) => task !== page[index])) next.tasks[key] = right;
      }
      return ok(undefined);
    });
  }

  return { obstacle, hasUpcoming, sync, refresh, askPermission, watch };
}

function dueInWords({ dueDate, time }: Task, { t, format }: Voice): string {
  const parts = [dueDate && format.day(dueDate, "short"), time && format.time(time)];
  return t("tasks.due", { when: parts.filter(Boolean).join(t("common.comma")) });
}
