import type { Calendar, CalendarEvent, DayRange } from "./event";

/** `askable`: the system would still show its question. `blocked`: only its settings can help. */
export type Permission = "granted" | "askable" | "blocked" | "unavailable";

/** The device's calendar. Any call rejects if the system does. */
export type CalendarGateway = {
  permission: () => Promise<Permission>;
  requestPermission: () => Promise<unknown>;
  calendars: () => Promise<Calendar[]>;
  /** Every occurrence that touches the range, in order. */
  events: (calendars: readonly Calendar[], range: DayRange) => Promise<CalendarEvent[]>;
};
