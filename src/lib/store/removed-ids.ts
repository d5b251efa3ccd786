import type { Day } from "../dates";
import { changedKeys, changedRecords, type Data } from "./data";

type Identified = { id: string };

/** Notes what a write removes, so that the safety copy can tell a deletion from a loss. */
export function withRemovalsNoted(saved: Data, next: Data): Data {
  const { removedIds } = next;
  if (!removedIds) return next;
  const ids = new Set(removedIds);
  const changes = (["entries", "tasks"] as const).map((section) =>
    changedRecords<Identified>(saved[section], next[section]),
  );
  for (const { id } of changes.flatMap(({ out }) => out)) ids.add(id);
  for (const { id } of changes.flatMap(({ into }) => into)) ids.delete(id);
  // A draft comes and goes with every save, so its note stays until the next copy.
  for (const date of changedKeys(saved.drafts, next.drafts)) {
    if (!next.drafts[date]) ids.add(draftId(date));
  }
  const isSame = ids.size === removedIds.length && removedIds.every((id) => ids.has(id));
  return isSame ? next : { ...next, removedIds: [...ids] };
}

export function draftId(date: Day): string {
  return `draft/${date}`;
}
