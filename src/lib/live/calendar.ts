import { createEvents } from "../calendar/actions";
import { daysFrom, touches, type CalendarEvent, type DayRange } from "../calendar/event";
import { createFeed, type Feed } from "../calendar/feed";
import { withChoice } from "../calendar/prefs";
import { createCell, watchInputs, type Readable } from "../cell";
import { daysOf, type Day, type Month } from "../dates";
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

/** The day that is selected in the Calendar tab. Without one, the tab follows today. */
export const chosenDay = createCell<Day | undefined>(undefined);

let watched: DayRange | undefined;

/** The system announces no changes, so events are read again whenever they may be stale. */
export function startCalendar(): () => void {
  const stopWatching = watchInputs(
    [now, foregrounds, store],
    () => [now.get().date, now.get().zone, foregrounds.get(), store.get().data.calendarPrefs],
    reloadCalendar,
  );
  return () => {
    for (const stop of [stopWatching, upcomingFeed.forget, monthFeed.forget]) stop();
    chosenDay.set(undefined);
  };
}

export function reloadCalendar(): void {
  if (watched) load(monthFeed, watched);
  load(upcomingFeed, upcomingDays());
}

/** Keeps `monthFeed` on a month until the returned function is called. */
export function watchMonth(month: Month): () => void {
  watched = daysFrom(`${month}-01`, daysOf(month).length - 1);
  load(monthFeed, watched);
  // Today and the widgets must not show less than the tab has just read.
  if (touches(watched, upcomingDays())) load(upcomingFeed, upcomingDays());
  return () => {
    watched = undefined;
  };
}

export function chooseDay(date: Day): void {
  chosenDay.set(date === now.get().date ? undefined : date);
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

function upcomingDays(): DayRange {
  return daysFrom(now.get().date, DAYS_AHEAD);
}

function load(feed: ReturnType<typeof createFeed>, range: DayRange): void {
  void feed.load(range, store.get().data.calendarPrefs);
}

function summarise({ permission, range, events }: Feed): Upcoming {
  if (permission === "granted") return { access: range ? "granted" : "unknown", events };
  if (permission === "unknown" || permission === "unavailable")
    return { access: permission, events };
  return { access: "missing", events };
}
