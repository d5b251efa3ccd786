import { createEvents } from "../calendar/actions";
import { daysFrom, type CalendarEvent, type DayRange } from "../calendar/event";
import { createFeed, type Feed } from "../calendar/feed";
import { withChoice } from "../calendar/prefs";
import { createCell, type Readable } from "../cell";
import { daysOf, type Month } from "../dates";
import { deviceCalendar } from "../device/calendar";
import type { CalendarPref } from "../records/settings";
import { ok } from "../result";
import { foregrounds, now } from "./now";
import { services, store } from "./services";

const DAYS_AHEAD = 30;

type Upcoming = {
  access: "unknown" | "granted" | "missing" | "unavailable";
  events: readonly CalendarEvent[];
};

export const events = createEvents(deviceCalendar, services);
export const monthFeed = createFeed(deviceCalendar);
export const upcomingFeed = createFeed(deviceCalendar);

const upcomingCell = createCell(summarise(upcomingFeed.get()));
upcomingFeed.subscribe(() => upcomingCell.set(summarise(upcomingFeed.get())));

/** The shown calendars' events from today to 30 days on, in order. */
export const upcoming: Readable<Upcoming> = upcomingCell;

let watched: DayRange | undefined;

/** The system announces no changes, so events are read again whenever they may be stale. */
export function startCalendar(): () => void {
  let seen: unknown[] = [];
  function check() {
    const { date, zone } = now.get();
    const inputs = [date, zone, foregrounds.get(), store.get().data.calendarPrefs];
    if (inputs.every((input, index) => input === seen[index])) return;
    seen = inputs;
    reloadCalendar();
  }
  const stops = [now, foregrounds, store].map((cell) => cell.subscribe(check));
  check();
  return () => {
    for (const stop of [...stops, upcomingFeed.forget, monthFeed.forget]) stop();
  };
}

export function reloadCalendar(): void {
  const prefs = store.get().data.calendarPrefs;
  void upcomingFeed.load(daysFrom(now.get().date, DAYS_AHEAD), prefs);
  if (watched) void monthFeed.load(watched, prefs);
}

/** Keeps `monthFeed` on a month until the returned function is called. */
export function watchMonth(month: Month): () => void {
  watched = daysFrom(`${month}-01`, daysOf(month).length - 1);
  void monthFeed.load(watched, store.get().data.calendarPrefs);
  return () => {
    watched = undefined;
  };
}

export function askForCalendar(): Promise<void> {
  return deviceCalendar.requestPermission().then(reloadCalendar, reloadCalendar);
}

export function chooseCalendars(choices: readonly CalendarPref[]) {
  return store.update((next, saved) => {
    next.calendarPrefs = choices.reduce(withChoice, saved.calendarPrefs);
    return ok(undefined);
  });
}

function summarise({ permission, range, events }: Feed): Upcoming {
  if (permission === "granted") return { access: range ? "granted" : "unknown", events };
  if (permission === "unknown" || permission === "unavailable")
    return { access: permission, events };
  return { access: "missing", events };
}
