import { useState } from "react";

import type { Day } from "@/lib/dates";
import { draftLine } from "@/lib/diary/draft";
import { drafts } from "@/lib/live/diary";
import { useCell } from "@/lib/live/hooks";
import { useToday } from "@/lib/live/now";

/**
 * The day that Today's field writes to. It turns over with the date, but not while it holds
 * unsaved text: a line begun before midnight belongs to the day on which it was begun.
 */
export function useWritingDay(): { date: Day; turnOver: () => void } {
  const today = useToday();
  const [date, setDate] = useState(today);
  const isBegun = useCell(drafts, (all) => Boolean(draftLine(all.drafts[date])?.trim()));
  if (date !== today && !isBegun) setDate(today);
  return { date, turnOver: () => setDate(today) };
}
