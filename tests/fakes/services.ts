import { createDiary } from "@/lib/diary/actions";
import { createDrafts } from "@/lib/diary/drafts";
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
  const store = createStore(storage, () => defaultSettings("en"));
  const services = { store, clock, newId: () => `id-${++lastId}` };
  const diary = createDiary(services);
  const drafts = createDrafts(store);
  const writing = createWriting(store, diary, drafts);
  return { ...services, storage, diary, drafts, writing, opened: store.open() };
}

export async function openServices(options?: Parameters<typeof startServices>[0]) {
  const services = startServices(options);
  await services.opened;
  return services;
}
