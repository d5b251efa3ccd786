import type { Notifier, Pending, Reminder } from "./notifier";

/** iOS keeps 64 notifications. The rest is room for any that could not be cancelled. */
export const SCHEDULE_LIMIT = 60;
/** Without exact alarms Android delivers up to an hour late. */
export const LATE_MS = 3_600_000;

type Schedule = {
  /** When there are too many, those at the end wait for a place. */
  reminders: readonly Reminder[];
  now: number;
  /** Whether a notification may be missing from `reminders` only because its data is damaged. */
  mustStay: (pending: Pending) => boolean;
};

/** Makes the system's scheduled notifications match a list of reminders, in as few calls as it can. */
export function createScheduler(notifier: Notifier) {
  /** By id. Those that this run of the app scheduled are whole reminders. */
  let held = new Map<string, Pending & Partial<Reminder>>();

  /** After this, `match` schedules everything anew: Android's list can outlive its alarms. */
  async function reload(): Promise<void> {
    held = new Map((await notifier.pending()).map((pending) => [pending.id, pending]));
  }

  /** Returns what could not be scheduled or cancelled, which is tried again the next time. */
  async function match({ reminders, now, mustStay }: Schedule): Promise<Pending[]> {
    const unwanted = new Map(held);
    for (const pending of held.values()) {
      if (mustStay(pending) && pending.at > now - LATE_MS) unwanted.delete(pending.id);
    }
    const missing: Reminder[] = [];
    let room = SCHEDULE_LIMIT - (held.size - unwanted.size);
    for (const reminder of reminders) {
      const { id, at } = reminder;
      const pending = held.get(id);
      // One that has just come due may still be on its way.
      const isWanted = at > now ? room > 0 : at > now - LATE_MS && pending?.at === at;
      if (!isWanted) continue;
      room -= 1;
      unwanted.delete(id);
      if (at <= now || pending === reminder) continue;
      // Holding the new object lets the next pass tell by identity.
      if (isSame(reminder, pending)) held.set(id, reminder);
      else missing.push(reminder);
    }

    const notCancelled = await Promise.all([...unwanted.values()].map(cancel));
    const notScheduled = await Promise.all(missing.map(schedule));
    return [...notCancelled, ...notScheduled].filter((failed) => failed !== undefined);
  }

  async function schedule(reminder: Reminder): Promise<Pending | undefined> {
    try {
      await notifier.schedule(reminder);
      held.set(reminder.id, reminder);
      return undefined;
    } catch {
      // The one that it was to replace must not go off at the old time.
      const old = held.get(reminder.id);
      if (old && old.at !== reminder.at) await cancel(old);
      return reminder;
    }
  }

  async function cancel(pending: Pending): Promise<Pending | undefined> {
    try {
      await notifier.cancel(pending.id);
      held.delete(pending.id);
      return undefined;
    } catch {
      return pending;
    }
  }

  return { reload, match, holds: (id: string) => held.has(id) };
}

function isSame(reminder: Reminder, other: Partial<Reminder> | undefined): boolean {
  return (
    reminder.at === other?.at &&
    reminder.title === other.title &&
    reminder.body === other.body &&
    JSON.stringify(reminder.subject) === JSON.stringify(other.subject)
  );
}
