import { router } from "expo-router";

import type { Day } from "@/lib/dates";

/** Where the editor puts the caret: at the body's end, or in a new paragraph after it. */
export type Caret = "end" | "paragraph";

export function continueEntry(date: Day, caret: Caret): void {
  router.navigate({ pathname: "/entry/[date]", params: { date, caret } });
}
