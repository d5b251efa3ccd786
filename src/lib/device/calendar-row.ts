import type { Event } from "expo-calendar/legacy";

import { latinDigits } from "../calendar/digits";

/** The library's record of an occurrence. On Android its fields are getters, which do not spread. */
export type Row = Pick<
  Event,
  | "id"
  | "calendarId"
  | "title"
  | "notes"
  | "location"
  | "url"
  | "startDate"
  | "endDate"
  | "allDay"
  | "timeZone"
  | "endTimeZone"
  | "alarms"
  | "availability"
  | "accessLevel"
  | "status"
  | "recurrenceRule"
  | "originalId"
  | "isDetached"
>;

/** Android writes a date in the digits of the phone's language. */
export function instantOf(date: string | Date): number {
  return typeof date === "string" ? Date.parse(latinDigits(date)) : date.getTime();
}
