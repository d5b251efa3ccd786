import { listEvents } from "expo-calendar";

import type { Row } from "./calendar-row";

/** The legacy query finds only what lies wholly inside the range, and leaks a cursor for each row. */
export function queryRows(calendarIds: string[], from: Date, to: Date): Promise<Row[]> {
  return listEvents(calendarIds, from, to);
}
