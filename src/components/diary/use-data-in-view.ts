import { useIsFocused } from "expo-router";
import { useState } from "react";

import { useData } from "@/lib/live/hooks";
import { store } from "@/lib/live/services";
import type { Data } from "@/lib/store/data";

/** The data as it was when this screen was last in front, so writing elsewhere costs it nothing. */
export function useDataInView<Part extends object>(select: (data: Data) => Part): Part {
  const isFocused = useIsFocused();
  const present = useData((data) => (isFocused ? select(data) : undefined));
  const [held, setHeld] = useState(() => select(store.get().data));
  if (present && present !== held) setHeld(present);
  return present ?? held;
}
