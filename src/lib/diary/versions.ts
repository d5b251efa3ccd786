import { DAY_MS, todayOn, type Day } from "../dates";
import {
  dropVersions,
  holdsWriting,
  isImport,
  setsInOrder,
  type ImportUndo,
  type Version,
  type VersionSet,
  type VersionSets,
} from "../records/version";
import { ok } from "../result";
import { damagedIn } from "../store/damage";
import type { Services } from "../store/store";

export const KEPT_DAYS = 30;

export type ListedVersion = { key: string; set: VersionSet; setId: string; version: Version };

/** Every version, or one day's, newest first. */
export function listVersions(sets: VersionSets, date?: Day): ListedVersion[] {
  return setsInOrder(sets)
    .reverse()
    .flatMap(([setId, set]) =>
      set.versions
        .filter((version) => date === undefined || version.date === date)
        .sort((one, other) => (one.date < other.date ? 1 : one.date > other.date ? -1 : 0))
        .map((version, index) => ({
          key: `${setId}/${version.date}/${index}`,
          set,
          setId,
          version,
        })),
    );
}

export type ListedImport = { setId: string; set: VersionSet; undo: ImportUndo };

/** The imports that can still be undone, newest first. */
export function listImports(sets: VersionSets): ListedImport[] {
  return setsInOrder(sets)
    .reverse()
    .flatMap(([setId, set]) => (set.undo ? [{ setId, set, undo: set.undo }] : []));
}

export function createVersions({ store, clock }: Services) {
  function erase(erased: Version) {
    return store.update((next, saved) => {
      dropVersions(next.versions, saved.versions, (version) => version === erased);
      return ok(undefined);
    });
  }

  /** The whole list has been shown, so what imports set aside can now expire. */
  function markSeen() {
    return store.update((next, saved) => {
      for (const [id, set] of Object.entries(saved.versions)) {
        if (awaitsReading(set)) next.versions[id] = { ...set, isSeen: true };
      }
      return ok(undefined);
    });
  }

  /**
   * Counts today as a day of use, and removes what is thirty days old by both that count and the
   * calendar. A wrong clock adds one day of use, however far it jumps.
   */
  function expire() {
    return store.update((next, saved) => {
      const sets = Object.entries(saved.versions);
      const today = todayOn(clock);
      const used = saved.device.daysOfUse;
      const isCountable = damagedIn(store.get().damage, "device").length === 0;
      if (sets.length === 0 || used?.last === today || !isCountable) return ok(undefined);

      const known = Math.max(used?.count ?? 0, ...sets.map(([, set]) => set.dayOfUse));
      const count = used && used.last < today ? known + 1 : known;
      next.device.daysOfUse = { last: today, count };
      for (const [id, set] of sets) {
        const days = Math.min(count - set.dayOfUse, (clock.now() - Date.parse(set.at)) / DAY_MS);
        if (days >= KEPT_DAYS && !awaitsReading(set)) delete next.versions[id];
      }
      return ok(undefined);
    });
  }

  return { erase, markSeen, expire };
}

function awaitsReading(set: VersionSet): boolean {
  return isImport(set.cause) && !set.isSeen && holdsWriting(set);
}
