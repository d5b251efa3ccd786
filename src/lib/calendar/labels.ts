import { wallClock, type Day } from "../dates";
import type { Format } from "../i18n/format";
import type { Translate } from "../i18n/translate";
import type { CalendarEvent, Span } from "./event";

type Words = { t: Translate; format: Format };

/** The part of an event that falls on `date`. */
export function hoursOn(date: Day, event: Span, zone: string, { t, format }: Words): string {
  const [starts, ends] = [event.firstDay === date, event.lastDay === date];
  if (event.allDay || (!starts && !ends)) return t("calendar.allDay");
  const start = format.time(wallClock(event.start, zone).time);
  const end = format.time(wallClock(event.end, zone).time);
  if (!ends) return t("calendar.from", { time: start });
  if (!starts) return t("calendar.until", { time: end });
  return event.start === event.end ? start : `${start}–${end}`;
}

/** The colours of a day's dots. When there are too many, each calendar gets one before any gets two. */
export function dotsOf(events: readonly Pick<CalendarEvent, "color">[], room: number) {
  const colors = events.map(({ color }) => color);
  if (colors.length <= room) return { colors, hasMore: false };
  const repeated = colors.filter((color, index) => colors.indexOf(color) < index);
  return { colors: [...new Set(colors), ...repeated].slice(0, room - 1), hasMore: true };
}
