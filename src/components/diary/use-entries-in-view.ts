import { useIsFocused } from "expo-router";
import { useState } from "react";

import { useData } from "@/lib/live/hooks";
import { store } from "@/lib/live/services";
import type { Months } from "@/lib/records/months";

/** The diary as it was when this screen was last in front, so a save elsewhere costs it nothing. */
export function useEntriesInView(): Months {
  const isFocused = useIsFocused();
  const present = useData((data) => (isFocused ? data.entries : undefined));
  const [held, setHeld] = useState(() => store.get().data.entries);
  if (present && present !== held) setHeld(present);
  return present ?? held;
}
