import * as System from "expo-calendar/legacy";
import { Platform } from "react-native";

import {
  allDaySpan,
  FREQUENCIES,
  inOrder,
  timedSpan,
  touches,
  type Calendar,
  type CalendarEvent,
  type DayRange,
  type EventRef,
  type Span,
} from "../calendar/event";
import { splitTag } from "../calendar/tag";
import { DAY_MS, utcMidnight } from "../dates";
import { deviceClock } from "./locale";

export const IS_ANDROID = Platform.OS === "android";

const GREY = "#8E8E93";
// Android returns only the events that lie wholly inside the range asked for.
const ANDROID_MARGIN = 18 * 7 * DAY_MS;
// iOS silently cuts a range after four years.
const LONGEST_QUERY = 3 * 365 * DAY_MS;

export async function readCalendars(): Promise<Calendar[]> {
  // Without the entity type iOS also demands access to Reminders.
  const all = await System.getCalendarsAsync(System.EntityTypes.EVENT);
  const main = IS_ANDROID
    ? all.find((calendar) => calendar.isPrimary && !isLocal(calendar))
    : // It throws if no calendar is writable.
      await System.getDefaultCalendarAsync().catch(() => undefined);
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
  const from = utcMidnight(range.firstDay) - DAY_MS;
  const to = utcMidnight(range.lastDay) + 2 * DAY_MS;
  const margin = IS_ANDROID ? ANDROID_MARGIN : 0;
  const events = new Map<string, CalendarEvent>();
  for (let start = from; start < to; start += LONGEST_QUERY) {
    const end = Math.min(to, start + LONGEST_QUERY);
    for (const row of await readRows(ids, start - margin, end + margin)) {
      const calendar = calendars.find(({ id }) => id === row.calendarId);
      if (!calendar || instantOf(row.startDate) > to || instantOf(row.endDate) < from) continue;
      const event = toEvent(row, calendar, zone);
      if (touches(event, range)) events.set(event.key, event);
    }
  }
  return inOrder([...events.values()]);
}

export async function findEvent(
  calendars: readonly Calendar[],
  ref: EventRef,
): Promise<CalendarEvent | undefined> {
  const calendar = calendars.find(({ id }) => id === ref.calendarId);
  const row = calendar && (await findRow(ref));
  if (!row) return undefined;
  const event = toEvent(row, calendar, deviceClock.zone());
  if (!IS_ANDROID || event.series) return event;
  // A series given as a list of dates shows no rule. Like any series, it is stored without an end.
  const { endDate } = await System.getEventAsync(row.id);
  return endDate ? event : { ...event, series: { id: row.id, frequency: "other" } };
}

/** The library's own record of one occurrence. */
export async function findRow(ref: EventRef): Promise<System.Event | undefined> {
  const rows = await readRows([ref.calendarId], ref.start - DAY_MS, ref.end + DAY_MS);
  return rows.find(
    (row) => row.id === ref.id && spanOf(row, deviceClock.zone()).start === ref.start,
  );
}

export async function readRows(ids: string[], from: number, to: number): Promise<System.Event[]> {
  const rows = await System.getEventsAsync(ids, new Date(from), new Date(to));
  return rows.filter((row) => row.status !== System.EventStatus.CANCELED);
}

function toEvent(row: System.Event, calendar: Calendar, zone: string): CalendarEvent {
  const span = spanOf(row, zone);
  return {
    key: `${row.id}@${span.start}`,
    id: row.id,
    calendarId: calendar.id,
    title: row.title ?? "",
    color: calendar.color,
    series: seriesOf(row),
    ...splitTag(row.notes ?? ""),
    ...span,
  };
}

function spanOf({ startDate, endDate, allDay }: System.Event, zone: string): Span {
  // Android keeps all-day events at UTC midnights; iOS moves them to the present zone.
  const dayZone = allDay && IS_ANDROID ? "utc" : zone;
  const span = timedSpan(instantOf(startDate), instantOf(endDate), dayZone);
  return allDay ? allDaySpan(span, zone) : span;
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
