import { useNavigationState, useRoute } from "expo-router/react-navigation";
import { useState } from "react";

import { createCell } from "@/lib/cell";
import { monthOf, type Month } from "@/lib/dates";
import { useCell } from "@/lib/live/hooks";
import { useToday } from "@/lib/live/now";

/** The month last in view, which the timeline and the month view share. `null` is the present. */
export const place = createCell<Month | null>(null);

/** Counts the jumps after which the month view starts again from its top. */
export const jumps = createCell(0);

export function jumpToMonth(month: Month | null): void {
  place.set(month);
  jumps.set(jumps.get() + 1);
}

/** The month view's month. Midnight does not turn it while its tab is open. */
export function useMonthInView(): Month {
  const present = monthOf(useToday());
  const { key } = useRoute();
  // Not the focus, which a day's page takes too: coming back from that finds the same month.
  const isTabOpen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const [opened, setOpened] = useState(present);
  if (!isTabOpen && opened !== present) setOpened(present);
  return useCell(place, (month) => month) ?? opened;
}
