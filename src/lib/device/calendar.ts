import * as System from "expo-calendar/legacy";

import type { CalendarEvent, EventRef } from "../calendar/event";
import type { CalendarGateway, Change } from "../calendar/gateway";
import { androidWriter } from "./calendar-android";
import { iosWriter } from "./calendar-ios";
import { findEvent, findRow, IS_ANDROID, readCalendars, readEvents } from "./calendar-read";

const writer = IS_ANDROID ? androidWriter : iosWriter;

export const deviceCalendar: CalendarGateway = {
  async permission() {
    const { granted, status, canAskAgain } = await System.getCalendarPermissionsAsync();
    if (granted) return "granted";
    if (!canAskAgain) return "blocked";
    return status === "denied" ? "refused" : "unasked";
  },
  requestPermission: System.requestCalendarPermissionsAsync,
  calendars: readCalendars,
  events: readEvents,
  find: findEvent,

  async hasGuests(event) {
    const { id, startDate } = await rowOf(event);
    return System.getAttendeesForEventAsync(id, { instanceStartDate: startDate }).then(
      (people) => people.some(({ role, isCurrentUser }) => role !== "organizer" && !isCurrentUser),
      // Android throws at an attendee who has no name.
      () => true,
    );
  },

  canRepeat: writer.canRepeat,
  canRemoveOccurrence: writer.canRemoveOccurrence,
  canUpdate: writer.canUpdate,

  async create(content, like) {
    const details = writer.creation(content, like && (await rowOf(like)));
    return System.createEventAsync(content.calendarId, details);
  },

  async update(event, change) {
    // On Android the same call would rewrite the whole series.
    if (!writer.canUpdate(event, change)) throw new Error("This change needs a new event");
    return writer.update(await rowOf(event), change);
  },

  async updateSeries(event, { title, notes }) {
    const change: Change = { title, notes };
    const id = seriesIdOf(event);
    await writer.updateSeries(await System.getEventAsync(id), change);
    if (id !== event.id) await writer.update(await rowOf(event), change);
  },

  async remove(event) {
    const row = await rowOf(event);
    if (event.series) return writer.removeOccurrence(row);
    await System.deleteEventAsync(row.id);
    return true;
  },

  async removeSeries(event) {
    const id = seriesIdOf(event);
    // On Android an occurrence that was changed on its own outlives its series until a sync.
    if (id !== event.id) await System.deleteEventAsync(event.id);
    // With an instance date, iOS would spare earlier occurrences and Android would remove one.
    await System.deleteEventAsync(id, { futureEvents: true });
  },
};

async function rowOf(ref: EventRef): Promise<System.Event> {
  const row = await findRow(ref);
  if (!row) throw new Error("The event is no longer there");
  return row;
}

function seriesIdOf({ series }: CalendarEvent): string {
  if (series?.id === undefined) throw new Error("The event's series is not known");
  return series.id;
}
