import * as System from "expo-calendar/legacy";
import * as v from "valibot";

import type { Span } from "../calendar/event";
import type { Change } from "../calendar/gateway";
import { stampOf } from "../dates";
import { commonDetails, type Details, type Writer } from "./calendar-writer";
import { deviceClock } from "./locale";

const PlaceSchema = v.object({ coord: v.object({ latitude: v.number(), longitude: v.number() }) });

export const iosWriter: Writer = {
  canRepeat: () => true,
  canRemoveOccurrence: () => true,
  // A series lives in one calendar, so an occurrence cannot move to another.
  canUpdate: (event, change) => !event.series || change.calendarId === undefined,

  creation: (content, like) => ({
    ...(like && kept(like)),
    ...(like?.url && { url: like.url }),
    ...commonDetails(content),
    ...dates(content.span),
  }),

  update: (row, change) => System.updateEventAsync(row.id, changed(row, change), only(row)),

  updateSeries: (first, change) =>
    System.updateEventAsync(first.id, changed(first, change), { futureEvents: true }),

  async removeOccurrence(row) {
    await System.deleteEventAsync(row.id, only(row));
    return true;
  },
};

function only(row: System.Event): System.RecurringEventOptions {
  return { instanceStartDate: row.startDate, futureEvents: false };
}

function changed(row: System.Event, change: Change): Details {
  const { span, calendarId } = change;
  const zone = deviceClock.zone();
  // The zone that the library reads out is an abbreviation that it would not take back.
  const gainsZone = row.allDay && span?.allDay === false && zone !== "system";
  return {
    ...kept(row),
    ...commonDetails(change),
    ...(span && dates(span)),
    ...(gainsZone && { timeZone: zone }),
    ...(calendarId !== undefined && { calendarId }),
  };
}

/** A save resets each of these that it is not given. */
function kept(row: System.Event): Details {
  return {
    title: row.title ?? "",
    notes: row.notes ?? "",
    location: row.location ?? "",
    alarms: (row.alarms ?? []).map(writableAlarm),
    allDay: row.allDay,
    availability: row.availability,
  };
}

/** The library reads an alarm's place out as `coord`, but takes it only as `coords`. */
function writableAlarm({ structuredLocation: place, ...alarm }: System.Alarm): System.Alarm {
  if (!v.is(PlaceSchema, place)) return alarm;
  const { title, proximity, radius, coord } = place;
  return { ...alarm, structuredLocation: { title: title ?? "", proximity, radius, coords: coord } };
}

/** An all-day event ends a second before local midnight. */
function dates({ start, end, allDay }: Span): Details {
  return { allDay, startDate: stampOf(start), endDate: stampOf(allDay ? end - 1000 : end) };
}
