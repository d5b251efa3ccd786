import { daysFrom, type CalendarEvent } from "../calendar/event";
import { createFeed, type Feed } from "../calendar/feed";
import { createCell, type Readable } from "../cell";
import { deviceCalendar } from "../device/calendar";
import { foregrounds, now } from "./now";
import { store } from "./services";

const DAYS_AHEAD = 30;

type Upcoming = {
  access: "unknown" | "granted" | "missing" | "unavailable";
  events: readonly CalendarEvent[];
};

const upcomingFeed = createFeed(deviceCalendar);
const upcomingCell = createCell(summarise(upcomingFeed.get()));
upcomingFeed.subscribe(() => upcomingCell.set(summarise(upcomingFeed.get())));

/** The shown calendars' events from today to 30 days on, in order. */
export const upcoming: Readable<Upcoming> = upcomingCell;

/** The system announces no changes, so events are read again whenever they may be stale. */
export function startCalendar(): () => void {
  let seen: unknown[] = [];
  function check() {
    const { date, zone } = now.get();
    const inputs = [date, zone, foregrounds.get(), store.get().data.calendarPrefs];
    if (inputs.every((input, index) => input === seen[index])) return;
    seen = inputs;
    void reloadCalendar();
  }
  const stops = [now, foregrounds, store].map((cell) => cell.subscribe(check));
  check();
  return () => {
    for (const stop of [...stops, upcomingFeed.forget]) stop();
  };
}

function reloadCalendar(): Promise<void> {
  return upcomingFeed.load(daysFrom(now.get().date, DAYS_AHEAD), store.get().data.calendarPrefs);
}

function summarise({ permission, range, events }: Feed): Upcoming {
  if (permission === "askable" || permission === "blocked") return { access: "missing", events };
  return { access: permission === "granted" && !range ? "unknown" : permission, events };
}
