import { splitName } from "../storage/documents";
import type { State } from "../store";

/** The task pages that did not load whole. They may hold tasks that are not in the store. */
export function damagedPages(damage: State["damage"], only?: "unreadable"): string[] {
  return Object.keys(damage)
    .filter((name) => only === undefined || damage[name] === only)
    .map(splitName)
    .filter(({ section }) => section === "tasks")
    .map(({ key }) => key);
}
