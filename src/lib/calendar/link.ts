import * as v from "valibot";

import type { EventRef } from "./event";

const InstantSchema = v.pipe(v.string(), v.regex(/^-?\d{1,15}$/), v.transform(Number));
const RefSchema = v.object({
  id: v.string(),
  calendarId: v.string(),
  start: InstantSchema,
  end: InstantSchema,
});

export function paramsOf({ id, calendarId, start, end }: EventRef) {
  return { id, calendarId, start: String(start), end: String(end) };
}

export function refFrom(params: unknown): EventRef | undefined {
  const parsed = v.safeParse(RefSchema, params);
  return parsed.success ? parsed.output : undefined;
}
