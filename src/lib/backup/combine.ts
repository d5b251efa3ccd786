import type { Stamp } from "../dates";
import type { Entry } from "../records/entry";
import type { Task } from "../records/task";

export type Mode = "merge" | "replace";

/** What an import does to one kind of record. */
export type Outcome<Item> = {
  /** Local records that stay, as the same objects. */
  kept: Item[];
  /** The file's records that come in, new or in place of a local one. */
  taken: Item[];
  overwritten: number;
  removed: number;
};

export function combineEntries(local: readonly Entry[], incoming: readonly Entry[], mode: Mode) {
  return combine(local, incoming, mode, (entry) => entry.date, isSameRecord);
}

export function combineTasks(local: readonly Task[], incoming: readonly Task[], mode: Mode) {
  // These two follow from the rest and from the device, which keeps them right.
  const derived = { reminderAt: null, notificationId: null };
  return combine(
    local,
    incoming,
    mode,
    (task) => task.id,
    (one, other) => isSameRecord({ ...one, ...derived }, { ...other, ...derived }),
  );
}

/** The entries after an import. One that comes in under an id that is in use gets a new id. */
export function withDistinctIds({ kept, taken }: Outcome<Entry>, newId: () => string): Entry[] {
  const used = new Set(kept.map((entry) => entry.id));
  return kept.concat(
    taken.map((entry) => {
      if (used.has(entry.id)) return { ...entry, id: newId() };
      used.add(entry.id);
      return entry;
    }),
  );
}

function combine<Item extends { updatedAt: Stamp }>(
  local: readonly Item[],
  incoming: readonly Item[],
  mode: Mode,
  keyOf: (item: Item) => string,
  isSame: (one: Item, other: Item) => boolean,
): Outcome<Item> {
  const offered = new Map(incoming.map((item) => [keyOf(item), item]));
  const kept: Item[] = [];
  let overwritten = 0;
  for (const own of local) {
    const rival = offered.get(keyOf(own));
    // Checked stamps are all in UTC and of one length, so as text they compare as instants.
    const stays =
      mode === "merge" ? !rival || own.updatedAt >= rival.updatedAt : rival && isSame(own, rival);
    if (stays) {
      kept.push(own);
      offered.delete(keyOf(own));
    } else if (rival) overwritten++;
  }
  const removed = local.length - kept.length - overwritten;
  return { kept, taken: [...offered.values()], overwritten, removed };
}

function isSameRecord<Item extends object>(one: Item, other: Item): boolean {
  for (const field in one) {
    const [mine, theirs] = [one[field], other[field]];
    if (Array.isArray(mine) ? JSON.stringify(mine) !== JSON.stringify(theirs) : mine !== theirs) {
      return false;
    }
  }
  return true;
}
