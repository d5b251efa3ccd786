import { useState } from "react";

import type { Day } from "@/lib/dates";
import { drafts, useEntry } from "@/lib/live/diary";
import { useCell } from "@/lib/live/hooks";
import { foregrounds, useToday } from "@/lib/live/now";
import { draftLine } from "@/lib/records/draft";

/**
 * The day that Today's field writes to. It turns over with the date, but not while it holds
 * unsaved text: a line begun before midnight belongs to the day on which it was begun. Clearing
 * that line to start again keeps the day, for as long as the app stays open.
 */
export function useWritingDay(): { date: Day; turnOver: () => void } {
  const today = useToday();
  const visit = useCell(foregrounds, (count) => count);
  const [{ date, heldIn }, setDay] = useState<{ date: Day; heldIn?: number }>({ date: today });
  const saved = useEntry(date)?.summary;
  const isBegun = useCell(drafts, (all) => Boolean(draftLine(all.drafts[date])?.trim()));
  const isBlank = useCell(drafts, (all) => !(draftLine(all.drafts[date]) ?? saved)?.trim());

  if (date !== today) {
    const isCleared = heldIn === visit && isBlank;
    if (isBegun && heldIn !== visit) setDay({ date, heldIn: visit });
    else if (!isBegun && !isCleared) setDay({ date: today });
  }
  return { date, turnOver: () => setDay({ date: today }) };
}
