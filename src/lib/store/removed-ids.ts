import type { Day } from "../dates";
import type { Draft } from "../records/draft";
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
  for (const date of changedKeys(saved.drafts, next.drafts)) {
    const draft = saved.drafts[date];
    // Only a day's first change can remove the draft that the copy holds.
    const isFirst = !removedIds.some((id) => id.startsWith(draftPrefix(date)));
    if (draft && isFirst) ids.add(draftId(date, draft));
  }
  const isSame = ids.size === removedIds.length && removedIds.every((id) => ids.has(id));
  return isSame ? next : { ...next, removedIds: [...ids] };
}

/** A draft has no id of its own. Its size tells it from one begun after it was lost. */
export function draftId(date: Day, { fields }: Draft): string {
  return `${draftPrefix(date)}${JSON.stringify(fields).length}`;
}

function draftPrefix(date: Day): string {
  return `draft/${date}/`;
}
