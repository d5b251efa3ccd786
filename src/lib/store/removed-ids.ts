import { changedRecords, type Data } from "./data";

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
  const isSame = ids.size === removedIds.length && removedIds.every((id) => ids.has(id));
  return isSame ? next : { ...next, removedIds: [...ids] };
}
