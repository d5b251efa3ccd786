import { router } from "expo-router";

import type { EventRef } from "@/lib/calendar/event";
import { paramsOf } from "@/lib/calendar/link";
import type { Day } from "@/lib/dates";

export function openEvent(event: EventRef): void {
  router.navigate({ pathname: "/event/[id]", params: paramsOf(event) });
}

export function openNewEvent(date: Day): void {
  router.navigate({ pathname: "/event/[id]", params: { id: "new", date } });
}
