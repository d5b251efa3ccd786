import * as System from "expo-calendar/legacy";

import type { CalendarGateway } from "../calendar/gateway";
import { readCalendars, readEvents } from "./calendar-read";

export const deviceCalendar: CalendarGateway = {
  async permission() {
    const { granted, canAskAgain } = await System.getCalendarPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "askable" : "blocked";
  },
  requestPermission: System.requestCalendarPermissionsAsync,
  calendars: readCalendars,
  events: readEvents,
};
