import { createCell } from "../cell";
import type { CalendarPref } from "../records/settings";
import type { Calendar, CalendarEvent, DayRange } from "./event";
import type { CalendarGateway, Permission } from "./gateway";
import { isShown } from "./prefs";

export type Feed = {
  permission: Permission | "unknown";
  calendars: readonly Calendar[];
  /** The days that `events` were read for, once a read has succeeded. */
  range?: DayRange;
  events: readonly CalendarEvent[];
  /** The last read threw, so the rest is from the one before. */
  failed: boolean;
};

const UNREAD: Feed = { permission: "unknown", calendars: [], events: [], failed: false };

/** The shown calendars' events for some days. Only the latest request is ever published. */
export function createFeed(gateway: Pick<CalendarGateway, "permission" | "calendars" | "events">) {
  const feed = createCell(UNREAD);
  let latest = 0;

  async function read(
    range: DayRange,
    prefs: readonly CalendarPref[],
    request: number,
  ): Promise<Feed> {
    let { permission, calendars } = feed.get();
    try {
      permission = await gateway.permission();
      if (permission !== "granted") return { ...UNREAD, permission };
      calendars = await gateway.calendars();
      // Reads wait their turn, so one for a month that was left would hold up the next.
      if (request !== latest) return UNREAD;
      const shown = calendars.filter(({ id }) => isShown(prefs, id));
      const events = await gateway.events(shown, range);
      return { permission, calendars, range, events, failed: false };
    } catch {
      const events = feed.get().events.filter(({ calendarId }) => isShown(prefs, calendarId));
      return { ...feed.get(), permission, calendars, events, failed: true };
    }
  }

  return {
    get: feed.get,
    subscribe: feed.subscribe,

    async load(range: DayRange, prefs: readonly CalendarPref[]): Promise<void> {
      const request = ++latest;
      const next = await read(range, prefs, request);
      if (request === latest) feed.set(next);
    },

    forget(): void {
      latest++;
      feed.set(UNREAD);
    },
  };
}
