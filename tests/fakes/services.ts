import { createDiary } from "@/lib/diary/actions";
import { createDrafts } from "@/lib/diary/drafts";
import { createVersions } from "@/lib/diary/versions";
import { createWriting } from "@/lib/diary/writing";
import { defaultSettings } from "@/lib/records/settings";
import { createStore } from "@/lib/store/store";

import { createFakeStorage } from "./storage";

let lastId = 0;

export function createFakeClock(at = "2027-01-27T12:00:00Z", zone = "Europe/London") {
  const clock = {
    instant: Date.parse(at),
    place: zone,
    now: () => clock.instant,
    zone: () => clock.place,
    set(time: string, place = clock.place) {
      Object.assign(clock, { instant: Date.parse(time), place });
    },
  };
  return clock;
}

/** The app without its screens. Call it again with the same storage for a restart. */
export function startServices({ storage = createFakeStorage(), clock = createFakeClock() } = {}) {
  const newId = () => `id-${++lastId}`;
  /** The user's answer when storage has no room for an earlier version, and how often it was asked. */
  const noRoom = { mayGoOn: false, asked: 0 };
  const store = createStore({
    storage,
    clock,
    newId,
    defaults: () => defaultSettings("en"),
    mayGoWithoutVersion: async () => ++noRoom.asked > 0 && noRoom.mayGoOn,
  });
  const services = { store, clock, newId };
  const drafts = createDrafts(services);
  const diary = createDiary(services, drafts);
  const writing = createWriting(services, diary, drafts);
  const versions = createVersions(services);
  return { ...services, storage, diary, drafts, writing, versions, noRoom, opened: store.open() };
}

export async function openServices(options?: Parameters<typeof startServices>[0]) {
  const services = startServices(options);
  await services.opened;
  return services;
}
