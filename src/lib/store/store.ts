import { Immer } from "immer";

import { createCell } from "../cell";
import type { Clock, Storage } from "../ports";
import type { Settings } from "../records/settings";
import { fail, ok, type Result } from "../result";
import { eraseDisk, openDisk, type Disk } from "../storage/disk";
import { changesBetween, emptyData, loadDocument, withOwnShelves, type Data } from "./documents";

export type WriteError = "storageFull" | "writeFailed" | "unreadable" | "newerData";

export type State = {
  /** `failed`: storage could not be listed. `newer`: a later release wrote it. Neither writes. */
  status: "loading" | "ready" | "failed" | "newer";
  data: Data;
  /** Documents that did not load whole, by name. */
  damage: Readonly<Record<string, "corrupt" | "unreadable">>;
  /** Documents whose corrupt text was copied aside before a save replaced it. */
  rescued: readonly string[];
};

/** Changes `next`, an immer draft, and reads from `saved`. It may run twice. A failure writes nothing. */
export type Recipe<Value, Cause> = (next: Data, saved: Data) => Result<Value, Cause>;

export type Store = ReturnType<typeof createStore>;

/** What every feature's actions are built from. */
export type Services = { store: Store; clock: Clock; newId: () => string };

// Freezing would walk the whole diary on the first save.
const { produce } = new Immer({ autoFreeze: false });

const FULL_DISK = /quota|SQLITE_FULL|disk is full|no space|out of space|enough space/i;

/** The app's data. All access to storage waits in one queue, and state follows a finished write. */
export function createStore(storage: Storage, defaults: () => Settings) {
  const state = createCell(blank("loading"));
  let disk: Disk | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  function blank(status: State["status"]): State {
    return { status, data: emptyData(defaults()), damage: {}, rescued: [] };
  }

  function enqueue<Value>(job: () => Promise<Value>): Promise<Value> {
    const result = queue.then(job);
    queue = result.catch(() => undefined);
    return result;
  }

  async function load(): Promise<void> {
    disk = await openDisk(storage).catch(() => undefined);
    if (!disk) return state.set(blank("failed"));
    await readInto({ ...blank("ready"), rescued: disk.rescuedNames() }, disk, disk.names());
  }

  async function readInto(base: State, from: Disk, names: readonly string[]): Promise<void> {
    const texts = await Promise.all(names.map((name) => from.read(name).catch(() => undefined)));
    // Copied by hand: immer would walk every record that is put into a draft.
    const data = withOwnShelves(base.data);
    const damage = { ...base.damage };
    let { status } = base;
    names.forEach((name, index) => {
      const parts = texts[index];
      const outcome = parts ? loadDocument(data, name, parts) : "unreadable";
      if (outcome === "newer") status = "newer";
      else if (outcome === "sound") delete damage[name];
      else damage[name] = outcome;
    });
    state.set({ ...base, status, data, damage });
  }

  function unreadable(names: Iterable<string>): string[] {
    return [...names].filter((name) => state.get().damage[name] === "unreadable");
  }

  async function apply<Value, Cause>(
    recipe: Recipe<Value, Cause>,
    retried: readonly string[],
  ): Promise<Result<Value, Cause | WriteError>> {
    const { status, data: saved } = state.get();
    if (status === "newer") return fail("newerData");
    if (!disk) return fail("unreadable");

    let result: Result<Value, Cause | WriteError> = fail("writeFailed");
    const data = produce(saved, (next) => {
      result = recipe(next, saved);
    });
    if (!result.ok) return result;
    const changes = changesBetween(saved, data);
    if (changes.size === 0) return result;

    // A document is never replaced unread: read it now, and decide again with what it holds.
    const hidden = unreadable(changes.keys());
    if (hidden.some((name) => retried.includes(name))) return fail("unreadable");
    if (hidden.length > 0) {
      await readInto(state.get(), disk, hidden);
      return apply(recipe, [...retried, ...hidden]);
    }

    try {
      await rescue(disk, changes.keys());
      await disk.write(changes);
    } catch (error) {
      return fail(FULL_DISK.test(String(error)) ? "storageFull" : "writeFailed");
    }
    state.set({ ...state.get(), data });
    return result;
  }

  async function rescue(from: Disk, names: Iterable<string>): Promise<void> {
    for (const name of names) {
      const { [name]: harm, ...damage } = state.get().damage;
      if (harm !== "corrupt") continue;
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
    update<Value, Cause = never>(
      recipe: Recipe<Value, Cause>,
    ): Promise<Result<Value, Cause | WriteError>> {
      return enqueue(() => apply(recipe, []));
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

    /** Removes everything, rescue copies and unreadable documents too. */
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
