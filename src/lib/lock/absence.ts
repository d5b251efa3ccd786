import { MINUTE_MS } from "../dates";

/**
 * A reading of two clocks in milliseconds, because neither is enough: the wall clock can be set
 * back, and the monotonic one stops while an Android phone sleeps.
 */
export type ClockReading = { wall: number; monotonic: number };

/** When the app was left, and whether only for its own share sheet, picker or prompt. */
export type Departure = { at: ClockReading; isForSystemPrompt: boolean };

const LIMIT_MS = MINUTE_MS;
/** Android does not report a move from a picker to another app, so that exception has to end. */
const SYSTEM_PROMPT_LIMIT_MS = 10 * MINUTE_MS;

/** Whether the app has been away for long enough to lock. */
export function isLongAbsence({ at, isForSystemPrompt }: Departure, now: ClockReading): boolean {
  const elapsed = Math.max(Math.abs(now.wall - at.wall), now.monotonic - at.monotonic);
  return elapsed >= (isForSystemPrompt ? SYSTEM_PROMPT_LIMIT_MS : LIMIT_MS);
}
