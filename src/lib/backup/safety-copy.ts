import { createCell } from "../cell";
import { todayOn, type Day } from "../dates";
import type { Drafts } from "../diary/drafts";
import { type Entry } from "../records/entry";
import { entryOn } from "../records/months";
import { fail, ok, type Result } from "../result";
import { splitName, type Data } from "../store/documents";
import type { Services, State, WriteError } from "../store/store";
import { damagedNames } from "./export";
import type { CopyPlace } from "./files";
import { backupOf, type Backup } from "./format";
import { hasUnreadable, previewImport, putRecords, updateWhole } from "./import";
import type { Pace } from "./pace";
import { readBackup } from "./read";
import { writeBackup } from "./write";

export type SafetyCopy = ReturnType<typeof createSafetyCopy>;

/** A daily backup in a private file, for when storage loses what it held. */
export function createSafetyCopy(services: Services, drafts: Drafts, place: CopyPlace | undefined) {
  const { store, clock } = services;
  /** The day of the copy that waits to be restored or declined. */
  const offer = createCell<Day | undefined>(undefined);
  let queue: Promise<unknown> = Promise.resolve();

  // One at a time, so that no copy is written behind the back of a restore or an erase.
  function inTurn<Value, Cause>(job: () => Promise<Result<Value, Cause>>) {
    const result = queue.then(job).catch(() => fail("fileFailed"));
    queue = result;
    return result;
  }

  async function check() {
    const state = store.get();
    const isLost = state.damage.device !== "unreadable" && hasLostData(state);
    offer.set(isLost ? place?.day() : undefined);

    const known = state.data.device.safetyCopy;
    const unread = Object.keys(state.damage).filter(
      (name) =>
        state.damage[name] === "unreadable" && isRecords(name) && !known?.unread?.includes(name),
    );
    if (known && unread.length > 0)
      await note({ ...known, unread: [...(known.unread ?? []), ...unread] });
    return ok(undefined);
  }

  async function keep(pace?: Pace): Promise<Result<undefined, WriteError>> {
    const state = store.get();
    if (!place || state.status !== "ready" || hasUnreadable(state)) return ok(undefined);
    const [today, copiedOn] = [todayOn(clock), place.day()];
    if (copiedOn === today || (copiedOn && hasLostData(state))) return ok(undefined);

    const backup = backupOf(state.data, clock.now());
    if (backup.entries.length + backup.tasks.length === 0) return decline();
    const fingerprint = fingerprintOf(backup);
    if (copiedOn && fingerprint === state.data.device.safetyCopy?.fingerprint) return ok(undefined);

    const knownDamage = damagedRecords(state);
    if (hasLostData(state)) {
      const claimed = await note({ knownDamage });
      if (!claimed.ok) return claimed;
    }
    place.write(today, await writeBackup(backup, pace));
    return note({ knownDamage, fingerprint });
  }

  function note(safetyCopy: Data["device"]["safetyCopy"]) {
    return store.update((next) => {
      next.device.safetyCopy = safetyCopy;
      return ok(undefined);
    });
  }

  /** Merges the copy in. It gives the days whose newer writing was kept as a draft. */
  async function restore(pace?: Pace): Promise<Result<Day[], WriteError | "fileFailed">> {
    const copiedOn = place?.day();
    const copy = place && copiedOn && (await readBackup(await place.read(copiedOn), pace));
    if (!copy || !copy.ok) return fail("fileFailed");
    const backup = copy.value;
    await store.reread();

    // A day written again after the loss must neither hide the lost entry nor be lost itself.
    const rewritten = rewrittenDays(store.get().data, backup);
    await drafts.leave();

    const result = await updateWhole(services, (next, saved) => {
      const preview = previewImport(without(saved, rewritten), backup, "merge");
      putRecords(next, saved, preview, services.newId);
      if (!saved.device.safetyCopy) {
        next.settings = backup.settings;
        next.calendarPrefs = backup.calendarPrefs;
      }
      next.device.safetyCopy = { knownDamage: damagedRecords(store.get()) };
    });
    if (!result.ok) return result;
    offer.set(undefined);
    return ok(rewritten.map(({ date }) => date));
  }

  async function decline() {
    place?.remove();
    offer.set(undefined);
    return ok(undefined);
  }

  return {
    offer,
    /** Offers the copy if storage has lost something since it was made. */
    check: () => inTurn(check),
    /** Writes today's copy if it is due and nothing speaks against replacing the last. */
    keep: (pace?: Pace) => inTurn(() => keep(pace)),
    restore: (pace?: Pace) => inTurn(() => restore(pace)),
    decline: () => inTurn(decline),
    /** Removes the copy first, so that a kill during `erase` leaves nothing to come back. */
    removeThen: <Cause>(erase: () => Promise<Result<undefined, Cause>>) =>
      inTurn(() => decline().then(erase)),
  };
}

/** Storage has forgotten the copy or a document, or has damage that the copy may predate. */
function hasLostData(state: State): boolean {
  const known = state.data.device.safetyCopy;
  return (
    !known ||
    damagedRecords(state).some((name) => !known.knownDamage.includes(name)) ||
    (known.unread ?? []).some((name) => hasVanished(state, name))
  );
}

function hasVanished({ data, damage }: State, name: string): boolean {
  const { section, key } = splitName(name);
  return !damage[name] && !(key in (section === "entries" ? data.entries : data.tasks));
}

function damagedRecords(state: State): string[] {
  return damagedNames(state).filter(isRecords);
}

function isRecords(name: string): boolean {
  return ["entries", "tasks"].includes(splitName(name).section);
}

/** Every save moves an `updatedAt`, and every delete takes one away. */
function fingerprintOf({ entries, tasks, calendarPrefs, settings }: Backup): string {
  const stamps = [entries, tasks].map((records) => [
    records.length,
    records.reduce((sum, { updatedAt }) => (sum + Date.parse(updatedAt)) % 2 ** 48, 0),
  ]);
  return JSON.stringify([stamps, calendarPrefs, settings]);
}

function rewrittenDays({ entries }: Data, backup: Backup): Entry[] {
  return backup.entries.flatMap((lost) => {
    const own = entryOn(entries, lost.date);
    return own && own.id !== lost.id ? [own] : [];
  });
}

function without(data: Data, entries: readonly Entry[]): Data {
  const months = Object.entries(data.entries).map(([month, list]) => [
    month,
    list.filter((entry) => !entries.includes(entry)),
  ]);
  return { ...data, entries: Object.fromEntries(months) };
}
