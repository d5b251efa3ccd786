import * as System from "expo-calendar/legacy";

import type { Frequency } from "../calendar/event";
import type { CalendarGateway, EventPatch, Content } from "../calendar/gateway";
import type { Row } from "./calendar-row";

export type Details = Partial<System.Event>;

/** The writes in which the platforms differ. Each `row` has just been read from the system. */
export type Writer = Pick<
  CalendarGateway,
  "canRepeat" | "canRemoveOccurrence" | "canUpdate" | "canResizeSeries"
> & {
  creation: (content: Content, like: Row | undefined) => Details;
  update: (row: Row, patch: EventPatch) => Promise<string>;
  updateSeries: (first: Row, patch: EventPatch) => Promise<unknown>;
  retimeSeries: (first: Row, start: number, end: number) => Promise<unknown>;
  removeOccurrence: (row: Row) => Promise<boolean>;
};

const RULES: Record<Frequency, System.Frequency> = {
  daily: System.Frequency.DAILY,
  weekly: System.Frequency.WEEKLY,
  monthly: System.Frequency.MONTHLY,
  yearly: System.Frequency.YEARLY,
};

/** What both platforms take alike. A rule is never sent back: the library would garble it. */
export function commonDetails({ title, notes, frequency }: EventPatch): Details {
  return {
    ...(title !== undefined && { title }),
    ...(notes !== undefined && { notes }),
    ...(frequency && { recurrenceRule: { frequency: RULES[frequency] } }),
  };
}
