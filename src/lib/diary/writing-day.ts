import { createCell } from "../cell";
import { MINUTE_MS, type Day } from "../dates";
import type { Clock } from "../ports";
import type { Drafts } from "./drafts";

// Long enough to find a word, and short enough that the next visit starts on a fresh day.
const PAUSE_MS = 10 * MINUTE_MS;

/**
 * The day that Today's line writes to, while that may not be today. Touching the line holds its
 * day, so midnight or a change of zone never turns the page under the writer.
 */
export function createWritingDay(clock: Clock, drafts: Drafts) {
  const held = createCell<Day | undefined>(undefined);
  let touchedAt = 0;

  function hold(date: Day): void {
    touchedAt = clock.now();
    held.set(date);
  }

  /** That day's writing has been saved, moved or discarded. */
  function release(date: Day): void {
    if (held.get() === date && !hasUnsavedLine()) held.set(undefined);
  }

  /** Lets go after a pause, but not of a line that is unsaved and has stayed on screen. */
  function tick({ wasAway = false } = {}): void {
    const hasPaused = Math.abs(clock.now() - touchedAt) > PAUSE_MS;
    if (hasPaused && (wasAway || !hasUnsavedLine())) held.set(undefined);
  }

  function hasUnsavedLine(): boolean {
    const date = held.get();
    return date !== undefined && "summary" in drafts.unsaved(date);
  }

  const { get, subscribe } = held;
  return { get, subscribe, hold, release, tick, turnOver: () => held.set(undefined) };
}
