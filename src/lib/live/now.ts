import { createCell } from "../cell";
import { MINUTE_MS, wallClock, type Day } from "../dates";
import { deviceClock } from "../device/locale";
import { useCell } from "./hooks";

/** The wall clock, to the minute. It also follows a change of the clock or of the time zone. */
export const now = createCell(read());

/** Counts the app's returns to the foreground. */
export const foregrounds = createCell(0);

export function useToday(): Day {
  return useCell(now, ({ date }) => date);
}

export function refreshNow(): void {
  now.set(read());
}

export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick() {
    refreshNow();
    timer = setTimeout(tick, MINUTE_MS - (deviceClock.now() % MINUTE_MS));
  }
  tick();
  return () => clearTimeout(timer);
}

function read() {
  const instant = deviceClock.now();
  const zone = deviceClock.zone();
  return { instant, zone, ...wallClock(instant, zone) };
}
