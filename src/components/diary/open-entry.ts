import { router } from "expo-router";

import type { Day } from "@/lib/dates";

/** `navigate` rather than `push`, so that a double tap opens one editor. */
export function openEntry(date: Day): void {
  router.navigate({ pathname: "/entry/[date]", params: { date } });
}
