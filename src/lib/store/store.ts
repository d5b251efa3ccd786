import { Immer } from "immer";

import { createCell } from "../cell";
import { stampOf } from "../dates";
import type { Clock, Storage } from "../ports";
import { createQueue } from "../queue";
import type { Settings } from "../records/settings";
import type { VersionCause } from "../records/version";
import { fail, ok, type Result } from "../result";
import { eraseDisk, isFullDisk, openDisk, type Disk } from "../storage/disk";
import type { Damage } from "./damage";
import { emptyData, type Data } from "./data";
import { changesBetween } from "./documents";
import {
  blankIntent,
  displacedVersions,
  versionSetOf,
  withoutSpentDrafts,
  type Intent,
} from "./keep-versions";
import { loadDocuments } from "./load";
import { withRemovalsNoted } from "./removed-ids";
import { routesBetween } from "./room";

export type WriteError = "storageFull" | "writeFailed" | "unreadable" | "newerData";

export type State = {
  /** `failed`: storage could not be listed. `newer`: a later release wrote it. Neither writes. */
  status: "loading" | "ready" | "failed" | "newer";
  data: Data;
  damage: Damage;
  /** Documents whose corrupt text was copied aside before a save replaced it. */
  rescued: readonly string[];
};

/** Changes `next`, an immer draft, and reads from `saved`. It may run twice. A failure writes nothing. */
export type Recipe<Value, Cause> = (
  next: Data,
  saved: Data,
  intent: Intent,
) => Result<Value, Cause>;

export type Store = ReturnType<typeof createStore>;

/** What every feature's actions are built from. */
export type Services = { store: Store; clock: Clock; newId: () => string };

type Ports = {
  storage: Storage;
  clock: Clock;
  newId: () => string;
  defaults: () => Settings;
  /** Asks the user, when storage is too full to keep what a write displaces. */
  mayGoWithoutVersion: () => Promise<boolean>;
};

// Freezing would walk the whole diary on the first save.
const { produce } = new Immer({ autoFreeze: false });

/** The app's data. All access to storage waits in one queue, and state follows a finished write. */
export function createStore({ storage, clock, newId, defaults, mayGoWithoutVersion }: Ports) {
  const state = createCell(blank("loading"));
  const enqueue = createQueue();
  let disk: Disk | undefined;

  function blank(status: State["status"]): State {
    return { status, data: emptyData(defaults()), damage: {}, rescued: [] };
  }

  async function load(): Promise<void> {
    disk = await openDisk(storage).catch(() => undefined);
    if (!disk) return state.set(blank("failed"));
    await readInto({ ...blank("ready"), rescued: disk.rescuedNames() }, disk, disk.names());
  }

  async function readInto(base: State, from: Disk, names: readonly string[]): Promise<void> {
    const loaded = await loadDocuments(from, names, base, stampOf(clock.now()));
    const { data, damage, isNewer, setAside } = loaded;
    state.set({ ...base, status: isNewer ? "newer" : base.status, data, damage });
    if (setAside.length === 0) return;
    await apply((next, saved, intent) => {
      Object.assign(intent, { cause: "typing", setAside });
      // Stored again in the present form, so that this happens once.
      for (const { date } of setAside) {
        const draft = saved.drafts[date];
        if (draft) next.drafts[date] = { ...draft };
      }
      return ok(undefined);
    });
  }

  function unreadable(names: Iterable<string>): string[] {
    return [...names].filter((name) => state.get().damage[name] === "unreadable");
  }

  /** The one path of every write, so that none can displace words without keeping them. */
  async function apply<Value, Cause>(
    recipe: Recipe<Value, Cause>,
    { keepsVersions = true, reread = [] }: { keepsVersions?: boolean; reread?: string[] } = {},
  ): Promise<Result<Value, Cause | WriteError> | "noRoomForVersion"> {
    const { status, data: saved } = state.get();
    if (status === "newer") return fail("newerData");
    if (!disk) return fail("unreadable");

    const intent = blankIntent();
    let result: Result<Value, Cause | WriteError> = fail("writeFailed");
    const made = produce(saved, (next) => {
      result = recipe(next, saved, intent);
    });
    if (!result.ok) return result;

    const data = withRemovalsNoted(saved, withoutSpentDrafts(saved, made));
    const displaced = keepsVersions ? displacedVersions(saved, data, intent) : [];
    if (displaced.length > 0) {
      const set = versionSetOf(saved, displaced, intent.cause, stampOf(clock.now()));
      data.versions = { ...data.versions, [newId()]: set };
    }
    const changes = changesBetween(saved, data);
    if (changes.size === 0) return result;

    // A document is never replaced unread: read it now, and decide again with what it holds.
    const unread = unreadable(changes.keys());
    if (unread.some((name) => reread.includes(name))) return fail("unreadable");
    if (unread.length > 0) {
      await readInto(state.get(), disk, unread);
      return apply(recipe, { keepsVersions, reread: [...reread, ...unread] });
    }

    const error = await commit(disk, saved, data, intent.cause);
    if (error !== "storageFull" || displaced.length === 0) return error ? fail(error) : result;
    // Nobody is interrupted in mid-sentence about what they have just typed over.
    return intent.cause === "typing" ? apply(recipe, { keepsVersions: false }) : "noRoomForVersion";
  }

  /** Tries each route until one fits. A route that fails is walked back. */
  async function commit(to: Disk, saved: Data, next: Data, cause: VersionCause) {
    let written = saved;
    async function write(data: Data): Promise<void> {
      const changes = changesBetween(written, data);
      await rescue(to, changes.keys());
      if (changes.size > 0) await to.write(changes);
      written = data;
    }

    async function follow(route: readonly Data[]): Promise<boolean> {
      const passed: Data[] = [];
      try {
        for (const data of route) {
          const from = written;
          await write(data);
          passed.unshift(from);
        }
        return true;
      } catch (error) {
        for (const data of passed) await write(data);
        if (isFullDisk(error)) return false;
        throw error;
      }
    }

    try {
      for (const route of routesBetween(saved, next, cause)) {
        if (await follow(route)) return undefined;
      }
      return "storageFull";
    } catch {
      return "writeFailed";
    } finally {
      if (written !== saved) state.set({ ...state.get(), data: written });
    }
  }

  async function rescue(from: Disk, names: Iterable<string>): Promise<void> {
    for (const name of names) {
      const { [name]: kind, ...damage } = state.get().damage;
      if (kind !== "corrupt") continue;
      await from.rescue(name);
      state.set({ ...state.get(), damage, rescued: from.rescuedNames() });
    }
  }

  return {
    get: state.get,
    subscribe: state.subscribe,

    open(): Promise<void> {
      state.set(blank("loading"));
      return enqueue(load);
    },

    /** However many documents a recipe changes, a kill leaves all the old ones or all the new. */
    async update<Value, Cause = never>(
      recipe: Recipe<Value, Cause>,
    ): Promise<Result<Value, Cause | WriteError>> {
      let result = await enqueue(() => apply(recipe));
      if (result === "noRoomForVersion" && (await mayGoWithoutVersion())) {
        result = await enqueue(() => apply(recipe, { keepsVersions: false }));
      }
      return result === "noRoomForVersion" ? fail("storageFull") : result;
    },

    /** Tries again to read the documents whose read threw. */
    reread(): Promise<void> {
      return enqueue(async () => {
        const names = unreadable(Object.keys(state.get().damage));
        if (disk && names.length > 0) await readInto(state.get(), disk, names);
      });
    },

    /** The raw text of every corrupt or rescued document. Rejects if storage cannot be read. */
    damagedText(): Promise<{ name: string; text: string }[]> {
      return enqueue(async () => {
        const { damage, rescued } = state.get();
        const texts: { name: string; text: string }[] = [];
        if (!disk) return texts;
        for (const name of rescued) {
          texts.push({ name, text: (await disk.readRescued(name)).join("\n") });
        }
        for (const name in damage) {
          if (damage[name] !== "corrupt") continue;
          texts.push({ name, text: (await disk.read(name)).join("\n") });
        }
        return texts;
      });
    },

    /** Removes everything, rescue copies and unreadable documents too, or nothing. */
    erase(): Promise<Result<undefined, WriteError>> {
      return enqueue(async () => {
        const result = await eraseDisk(storage).then(
          () => ok(undefined),
          () => fail("writeFailed"),
        );
        await load();
        return result;
      });
    },
  };
}
