import { Immer } from "immer";

import { createCell } from "../cell";
import { stampOf } from "../dates";
import type { Clock, Storage } from "../ports";
import { createQueue } from "../queue";
import type { Settings } from "../records/settings";
import { holdsWriting } from "../records/version";
import { fail, ok, type Result } from "../result";
import { eraseDisk, isFullDisk, openDisk, type Disk } from "../storage/disk";
import { commit } from "./commit";
import { damagedNames, type Loaded } from "./damage";
import { emptyData, type Data } from "./data";
import { changesBetween, type Section } from "./documents";
import {
  blankIntent,
  displacedVersions,
  versionSetOf,
  withoutSpentDrafts,
  type Intent,
} from "./keep-versions";
import { loadDocuments } from "./load";
import { withRemovalsNoted } from "./removed-ids";
import { createRepair, type Repair } from "./repair";

export type WriteError = "storageFull" | "writeFailed" | "unreadable" | "newerData";

export type State = Loaded & {
  /** `failed`: storage could not be listed. `newer`: a later release wrote it. Neither writes. */
  status: "loading" | "ready" | "failed" | "newer";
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
  let opened: { disk: Disk; repair: Repair } | undefined;

  function blank(status: State["status"]): State {
    return { status, data: emptyData(defaults()), damage: {}, rescued: [] };
  }

  async function load(): Promise<void> {
    const disk = await openDisk(storage).catch(() => undefined);
    opened = disk && { disk, repair: createRepair(state, disk) };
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

  /** The one path of every write, so that none can displace words without keeping them. */
  async function apply<Value, Cause>(
    recipe: Recipe<Value, Cause>,
    { keepsVersions = true, reread = [] }: { keepsVersions?: boolean; reread?: string[] } = {},
  ): Promise<Result<Value, Cause | WriteError> | "noRoomForVersion"> {
    const { status, data: saved } = state.get();
    if (status === "newer") return fail("newerData");
    if (!opened) return fail("unreadable");
    const { disk, repair } = opened;

    const intent = blankIntent();
    let result: Result<Value, Cause | WriteError> = fail("writeFailed");
    const made = produce(saved, (next) => {
      result = recipe(next, saved, intent);
    });
    if (!result.ok) return result;

    const data = withRemovalsNoted(saved, withoutSpentDrafts(saved, made));
    const set = keepsVersions ? setToKeep(saved, data, intent) : undefined;
    if (set) data.versions = { ...data.versions, [newId()]: set };
    const changes = changesBetween(saved, data);
    if (changes.size === 0) return result;

    // A document is never replaced unread: read it now, and decide again with what it holds.
    const unread = repair.unread(changes.keys());
    if (unread.some((name) => reread.includes(name))) return fail("unreadable");
    if (unread.length > 0) {
      await readInto(state.get(), disk, unread);
      return apply(recipe, { keepsVersions, reread: [...reread, ...unread] });
    }

    // Before the commit frees any room, since a copy would take it and could not be walked back.
    const rescued = await resultOf(repair.rescue(changes.keys()));
    if (!rescued.ok) return rescued;
    const { stored, error } = await commit(disk.write, saved, data, intent.cause);
    if (stored !== saved) state.set({ ...state.get(), data: stored });
    if (error !== "storageFull" || !set) return error ? fail(error) : result;
    if (!holdsWriting(set)) return apply(recipe, { keepsVersions: false });
    return intent.mayAsk ? "noRoomForVersion" : fail(error);
  }

  function setToKeep(saved: Data, next: Data, intent: Intent) {
    const { cause, undo } = intent;
    const displaced = displacedVersions(saved, next, intent);
    if (displaced.length === 0 && !undo) return undefined;
    const set = versionSetOf(saved, displaced, cause, stampOf(clock.now()));
    return undo ? { ...set, undo } : set;
  }

  function repairing(job: (repair: Repair) => Promise<void>) {
    return enqueue(async (): Promise<Result<undefined, WriteError>> => {
      if (!opened || state.get().status !== "ready") return fail("unreadable");
      return resultOf(job(opened.repair));
    });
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
        const names = damagedNames(state.get().damage, "unreadable");
        if (opened && names.length > 0) await readInto(state.get(), opened.disk, names);
      });
    },

    /** Whether these came from storage, and are not the defaults that stand in for them. */
    isStored(section: Extract<Section, "settings" | "calendarPrefs">): boolean {
      return state.get().damage[section] !== "corrupt" && !!opened?.disk.names().includes(section);
    },

    /** The raw text of every corrupt or rescued document. Rejects if storage cannot be read. */
    damagedText: () => enqueue(() => opened?.repair.text() ?? []),

    /** Copies the text of these corrupt documents, or of all, aside and stores what was sound. */
    setDamageAside: (names?: readonly string[]) => repairing((repair) => repair.setAside(names)),

    eraseDamagedText: () => repairing((repair) => repair.eraseText()),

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

function resultOf(write: Promise<void>): Promise<Result<undefined, WriteError>> {
  return write.then(
    () => ok(undefined),
    (error: unknown) => fail(isFullDisk(error) ? "storageFull" : "writeFailed"),
  );
}
