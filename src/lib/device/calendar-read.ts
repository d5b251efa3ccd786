import * as System from "expo-calendar/legacy";
import { Platform } from "react-native";

import {
  FREQUENCIES,
  inOrder,
  touches,
  type Calendar,
  type CalendarEvent,
  type DayRange,
} from "../calendar/event";
import { splitTag } from "../calendar/tag";
import { addDays, instantAt, utcMidnight, wallClock } from "../dates";
import { deviceClock } from "./locale";

export const DAY_MS = 24 * 60 * 60 * 1000;

const GREY = "#8E8E93";
// Android returns only the events that lie wholly inside the range asked for.
const ANDROID_MARGIN = 70 * DAY_MS;
// iOS silently cuts a range after four years.
const LONGEST_QUERY = 3 * 365 * DAY_MS;

export async function readCalendars(): Promise<Calendar[]> {
  // Without the entity type iOS also demands access to Reminders.
  const all = await System.getCalendarsAsync(System.EntityTypes.EVENT);
  // iOS throws if no calendar is writable, and then there is no default to mark.
  const main =
    Platform.OS === "ios"
      ? await System.getDefaultCalendarAsync().catch(() => undefined)
      : all.find((calendar) => calendar.isPrimary && !isLocal(calendar));
  return all
    // Android returns no events from a calendar that is switched off in the system.
    .filter((calendar) => calendar.isVisible !== false && calendar.isSynced !== false)
    .map((calendar) => ({
      id: calendar.id,
      title: calendar.title ?? "",
      account: calendar.source?.name ?? "",
      color: /^#[0-9a-f]{6}/i.exec(calendar.color ?? "")?.[0] ?? GREY,
      writable: calendar.allowsModifications,
      primary: calendar.id === main?.id,
      local: isLocal(calendar),
    }));
}

export async function readEvents(
  calendars: readonly Calendar[],
  range: DayRange,
): Promise<CalendarEvent[]> {
  if (calendars.length === 0) return [];
  const zone = deviceClock.zone();
  const ids = calendars.map(({ id }) => id);
  // A day more on each side covers every time zone.
  const [from, to] = [
    utcMidnight(range.firstDay) - DAY_MS,
    utcMidnight(range.lastDay) + 2 * DAY_MS,
  ];
  const events = new Map<string, CalendarEvent>();
  for (let start = from; start < to; start += LONGEST_QUERY) {
    for (const row of await readRows(ids, start, Math.min(to, start + LONGEST_QUERY))) {
      const calendar = calendars.find(({ id }) => id === row.calendarId);
      if (!calendar || row.status === System.EventStatus.CANCELED) continue;
      const event = toEvent(row, calendar, zone);
      if (touches(event, range)) events.set(event.key, event);
    }
  }
  return inOrder([...events.values()]);
}

/** The library's own records of the occurrences between two instants. */
export async function readRows(ids: string[], from: number, to: number): Promise<System.Event[]> {
  const margin = Platform.OS === "android" ? ANDROID_MARGIN : 0;
  const rows = await System.getEventsAsync(ids, new Date(from - margin), new Date(to + margin));
  return rows.filter((row) => instantOf(row.startDate) <= to && instantOf(row.endDate) >= from);
}

export function toEvent(row: System.Event, calendar: Calendar, zone: string): CalendarEvent {
  const times = timesOf(row, zone);
  return {
    key: `${row.id}@${times.start}`,
    id: row.id,
    calendarId: calendar.id,
    title: row.title ?? "",
    color: calendar.color,
    series: seriesOf(row),
    ...splitTag(row.notes ?? ""),
    ...times,
  };
}

export function timesOf({ startDate, endDate, allDay }: System.Event, zone: string) {
  const [start, end] = [instantOf(startDate), instantOf(endDate)];
  // Android keeps all-day events at UTC midnights; iOS moves them to the present zone.
  const dayZone = allDay && Platform.OS === "android" ? "utc" : zone;
  const firstDay = wallClock(start, dayZone).date;
  // An event that ends at midnight does not touch the day that begins then.
  const lastDay = wallClock(Math.max(start, end - 1), dayZone).date;
  return {
    allDay,
    firstDay,
    lastDay,
    start: allDay ? instantAt(firstDay, "00:00", zone) : start,
    end: allDay ? instantAt(addDays(lastDay, 1), "00:00", zone) : end,
  };
}

export function instantOf(date: string | Date): number {
  return new Date(date).getTime();
}

function seriesOf(row: System.Event): CalendarEvent["series"] {
  if (row.isDetached) return { id: undefined, frequency: "other" };
  if (row.originalId) return { id: row.originalId, frequency: "other" };
  const rule = row.recurrenceRule;
  if (!rule) return undefined;
  const isPlain = (rule.interval ?? 1) === 1 && (rule.daysOfTheWeek?.length ?? 0) <= 1;
  const frequency = FREQUENCIES.find((known) => isPlain && known === rule.frequency);
  return { id: row.id, frequency: frequency ?? "other" };
}

function isLocal(calendar: System.Calendar): boolean {
  return calendar.source?.type?.toLowerCase() === "local";
}
