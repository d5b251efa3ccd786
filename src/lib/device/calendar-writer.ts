import * as System from "expo-calendar/legacy";

import type { Frequency } from "../calendar/event";
import type { CalendarGateway, Change, Content } from "../calendar/gateway";

export type Details = Partial<System.Event>;

/** The writes in which the platforms differ. Each `row` has just been read from the system. */
export type Writer = Pick<CalendarGateway, "canRepeat" | "canRemoveOccurrence" | "canUpdate"> & {
  creation: (content: Content, like: System.Event | undefined) => Details;
  update: (row: System.Event, change: Change) => Promise<string>;
  updateSeries: (first: System.Event, change: Change) => Promise<unknown>;
  removeOccurrence: (row: System.Event) => Promise<boolean>;
};

const RULES: Record<Frequency, System.Frequency> = {
  daily: System.Frequency.DAILY,
  weekly: System.Frequency.WEEKLY,
  monthly: System.Frequency.MONTHLY,
  yearly: System.Frequency.YEARLY,
};

/** What both platforms take alike. A rule is never sent back: the library would garble it. */
export function commonDetails({ title, notes, frequency }: Change): Details {
  return {
    ...(title !== undefined && { title }),
    ...(notes !== undefined && { notes }),
    ...(frequency && { recurrenceRule: { frequency: RULES[frequency] } }),
  };
}
