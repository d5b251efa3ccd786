import { isImport, setsInOrder, type VersionCause } from "../records/version";
import { changedKeys, type Data } from "./data";
import { changesBetween } from "./documents";

/**
 * The ways from `saved` to `next`, each a series of writes that needs less room than the one before.
 * The first is a single atomic write, which needs room for the old and the new side by side.
 */
export function* routesBetween(saved: Data, next: Data, cause: VersionCause): Generator<Data[]> {
  yield [next];

  const { versions, drafts, removedIds } = saved;
  const records = changesBetween(saved, { ...next, versions, drafts, removedIds });
  const isSmall = records.size <= 1 && !isImport(cause);
  if (isSmall) yield inPlace(saved, next);

  const oldest = setsInOrder(versions)
    .map(([id]) => id)
    .filter((id) => next.versions[id] === versions[id]);
  for (let count = 1; count < oldest.length * 2; count *= 2) {
    const evicted = oldest.slice(0, count);
    // One at a time, since removing a single document needs no room at all.
    const evictions = evicted.map((_, index) => without(saved, evicted.slice(0, index + 1)));
    const [from, to] = [without(saved, evicted), without(next, evicted)];
    yield [...evictions, ...(isSmall ? inPlace(from, to) : [to])];
  }

  // A draft may hold the very room that its entry needs.
  if (isSmall && cause === "save" && changedKeys(drafts, next.drafts).length > 0) {
    const freed = { ...saved, drafts: next.drafts };
    yield [freed, ...inPlace(freed, next)];
  }
}

/** One document at a time, in the order in which words arrive before they leave their old place. */
function inPlace(saved: Data, next: Data): Data[] {
  const kept = { ...saved, versions: { ...next.versions, ...saved.versions } };
  const written = { ...next, versions: kept.versions, removedIds: saved.removedIds };
  return [
    kept,
    { ...written, drafts: saved.drafts },
    written,
    { ...written, versions: next.versions },
    next,
  ];
}

function without(data: Data, setIds: readonly string[]): Data {
  const versions = { ...data.versions };
  for (const id of setIds) delete versions[id];
  return { ...data, versions };
}
