import type { Day } from "../dates";
import type { Entry } from "../records/entry";
import { hasWords } from "../records/fields";
import { groupByMonth } from "../records/months";
import type { Task } from "../records/task";
import { groupByPage } from "../records/task-pages";
import { incompleteIn, type Loaded } from "../store/damage";
import type { Data } from "../store/data";
import { draftId } from "../store/removed-ids";
import { idsOf } from "./copy-file";
import { mergeDrafts, withChoicesOf } from "./merge";
import { leftOut } from "./plan";
import { byDate, byId, recordsOf, type Records } from "./records";

/** Those of a copy's ids that storage lacks. */
export function missingIds(ids: readonly string[], data: Data): string[] {
  const stored = new Set(idsOf(recordsOf(data)));
  return ids.filter((id) => !stored.has(id));
}

/** Those that storage lacks and the user did not remove, and those that were found so before. */
export function suspectIds(ids: readonly string[], data: Data): string[] {
  const [unexplained, found] = [unexplainedIds(ids, data), new Set(data.device.lostIds)];
  return ids.filter((id) => unexplained.has(id) || found.has(id));
}

/** The copy's records that are lost. An older or other record under the same id ends no loss. */
export function lostRecords(copy: Records, data: Data): Records {
  const local = recordsOf(data);
  const suspects = withIds(copy, new Set(suspectIds(idsOf(copy), data)));
  const lost = unexplainedIds(idsOf(suspects), data);
  const twins = byId<Entry | Task>([...local.entries, ...local.tasks]);
  for (const { id, updatedAt } of [...suspects.entries, ...suspects.tasks]) {
    if (updatedAt > (twins.get(id)?.updatedAt ?? "")) lost.add(id);
  }
  for (const { date, entry, draft } of leftOut(suspects, local)) {
    if (entry) lost.add(entry.id);
    if (draft) lost.add(draftId(date));
  }
  return withIds(suspects, lost);
}

/**
 * For when storage has no list of removals, as after an upgrade from 0.1.0. Storage loses whole
 * documents, so a record was deleted if it left a sound document that still has others of the copy's.
 */
export function presumedRemovals(copy: Records, state: Loaded): string[] {
  const missing = new Set(missingIds(idsOf(copy), state.data));
  const isStored = (id: string) => !missing.has(id);

  function deletedFrom(section: "entries" | "tasks", documents: Record<string, { id: string }[]>) {
    const incomplete = incompleteIn(state, section);
    return Object.entries(documents).flatMap(([key, records]) => {
      const ids = records.map(({ id }) => id);
      return !incomplete.includes(key) && ids.some(isStored) ? ids : [];
    });
  }

  // A draft is a document of its own, and seldom lasts.
  const areDraftsSound = incompleteIn(state, "drafts").length === 0 && idsOf(copy).some(isStored);
  const deletions = Object.values(state.data.versions).filter(({ cause }) => cause === "delete");
  return [
    ...deletedFrom("entries", groupByMonth(copy.entries)),
    ...deletedFrom("tasks", groupByPage(copy.tasks)),
    ...(areDraftsSound ? idsOf({ ...copy, entries: [], tasks: [] }) : []),
    ...deletions.flatMap(({ versions }) => versions.flatMap(({ entry }) => entry?.id ?? [])),
  ].filter((id) => missing.has(id));
}

/**
 * The stored records with the lost ones among them. A lost entry takes its day back from one that was
 * written in its absence. `twiceWritten` names the days where one text has to give way.
 */
export function withLossRestored(data: Data, copy: Records) {
  const local = recordsOf(data);
  const lost = lostRecords(copy, data);
  const [days, twins] = [byDate(local.entries), byId(local.entries)];
  const returning = lost.entries.filter(
    ({ id, updatedAt }) => updatedAt >= (twins.get(id)?.updatedAt ?? ""),
  );
  for (const { id } of returning) days.delete(twins.get(id)?.date ?? "");
  for (const entry of returning) days.set(entry.date, onItsDay(entry, days.get(entry.date)));

  const entries = [...days.values()];
  const records = {
    entries,
    drafts: mergeDrafts(local, { ...copy, drafts: lost.drafts }, entries),
    tasks: [...byId([...local.tasks, ...lost.tasks]).values()],
  };
  const setAside = leftOut(lost, records);
  const twiceWritten: Day[] = [...leftOut(local, records), ...setAside].map(({ date }) => date);
  return { records, setAside, twiceWritten: [...new Set(twiceWritten)].sort().reverse() };
}

function onItsDay(lost: Entry, since: Entry | undefined): Entry {
  if (!since) return lost;
  if (!hasWords(since)) return withChoicesOf(since, lost, true);
  return hasWords(lost) ? lost : withChoicesOf(lost, since, false);
}

function unexplainedIds(ids: readonly string[], data: Data): Set<string> {
  const removed = new Set(data.removedIds);
  return new Set(missingIds(ids, data).filter((id) => !removed.has(id)));
}

function withIds({ entries, drafts, tasks }: Records, ids: ReadonlySet<string>): Records {
  return {
    entries: entries.filter(({ id }) => ids.has(id)),
    drafts: Object.fromEntries(Object.entries(drafts).filter(([date]) => ids.has(draftId(date)))),
    tasks: tasks.filter(({ id }) => ids.has(id)),
  };
}
