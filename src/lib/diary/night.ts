import type { Time } from "../dates";

/** Until then, the day that has just ended is still the one to write about. */
export const NIGHT_ENDS: Time = "04:00";
