import { addDays, instantAt, monthOf, NIGHT_ENDS, type Day, type Time } from "../dates";
import { unsavedFields } from "../records/draft";
import { hasFields } from "../records/fields";
import { entryOn } from "../records/months";
import { damagedIn } from "../store/damage";
import type { State } from "../store/store";
import type { Localization, Reminder } from "./notifier";

const DAYS_AHEAD = 14;

/**
 * A notification for each day from today to two weeks on. A repeating one could not skip a day
 * that is written. Returns the function that picks those which the diary still needs.
 */
export function createWritingReminders(time: Time, today: Day, zone: string, { t }: Localization) {
  const all = Array.from({ length: DAYS_AHEAD + 1 }, (_, index) => {
    const date = addDays(today, index);
    const reminder: Reminder = {
      id: `writing/${date}`,
      at: instantAt(date, time, zone),
      subject: { kind: "writing", date },
      title: t("reminder.title"),
      body: t("reminder.body"),
    };
    // To someone who is still up after midnight, the day to write is the one that has just ended.
    return { reminder, days: time < NIGHT_ENDS ? [addDays(date, -1), date] : [date] };
  });
  return (state: State): Reminder[] =>
    all
      .filter(({ days }) => !days.some((day) => mayBeWritten(state, day, today)))
      .map(({ reminder }) => reminder);
}

/** A draft counts, and so does a day up to today whose month could not be read. */
export function mayBeWritten({ data, damage }: State, date: Day, today: Day): boolean {
  return (
    entryOn(data.entries, date) !== undefined ||
    hasFields(unsavedFields(undefined, data.drafts[date])) ||
    (date <= today && damagedIn(damage, "entries", "unreadable").includes(monthOf(date)))
  );
}
