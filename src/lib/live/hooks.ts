import { useSyncExternalStore } from "react";

import type { Readable } from "../cell";
import type { Data } from "../store/data";
import { store } from "./services";

/** `select` must return something already held, or a primitive: derive the rest outside it. */
export function useCell<Value, Part>(cell: Readable<Value>, select: (value: Value) => Part): Part {
  return useSyncExternalStore(cell.subscribe, () => select(cell.get()));
}

export function useData<Part>(select: (data: Data) => Part): Part {
  return useCell(store, (state) => select(state.data));
}
