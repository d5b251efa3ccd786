import type { Day, Time } from "../dates";
import { entryOn } from "../records/months";
import { ok } from "../result";
import { hasDamage } from "../store/damage";
import type { State, Store } from "../store/store";

export const DEFAULT_WRITING_TIME: Time = "21:00";

const DAYS_BEFORE_OFFER = 3;

/** `undefined` turns the reminder off. Whoever has found the setting needs no offer. */
export function setWritingTime(store: Store, time: Time | undefined) {
  return store.update((next) => {
    next.device.writingReminderTime = time;
    next.device.wasWritingReminderOffered = true;
    return ok(undefined);
  });
}

/** The offer waits until today is written, so that it never stands in the way of writing. */
export function isOfferDue({ data, damage }: State, today: Day): boolean {
  const { writingReminderTime, wasWritingReminderOffered } = data.device;
  if (wasWritingReminderOffered || writingReminderTime || hasDamage(damage)) return false;
  if (!entryOn(data.entries, today)) return false;
  const written = Object.values(data.entries).reduce((sum, month) => sum + month.length, 0);
  return written >= DAYS_BEFORE_OFFER;
}

export function markOffered(store: Store) {
  return store.update((next) => {
    next.device.wasWritingReminderOffered = true;
    return ok(undefined);
  });
}
