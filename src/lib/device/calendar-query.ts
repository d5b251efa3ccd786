import { getEventsAsync } from "expo-calendar/legacy";

import type { Row } from "./calendar-row";

/** The occurrences that overlap the range. */
export async function queryRows(calendarIds: string[], from: Date, to: Date): Promise<Row[]> {
  return getEventsAsync(calendarIds, from, to);
}
