import { randomUUID } from "expo-crypto";

import { createCell } from "../cell";
import { deviceClock, deviceLanguage } from "../device/locale";
import { deviceStorage } from "../device/storage";
import { defaultSettings } from "../records/settings";
import { createStore, type Services } from "../store/store";

/** Holds the way to answer, while a write waits to hear if it may go on without an earlier version. */
export const noRoomQuestion = createCell<((mayGoOn: boolean) => void) | undefined>(undefined);

const shared = { clock: deviceClock, newId: () => randomUUID() };

export const store = createStore({
  ...shared,
  storage: deviceStorage,
  defaults: () => defaultSettings(deviceLanguage()),
  mayGoWithoutVersion: () => new Promise((resolve) => noRoomQuestion.set(resolve)),
});

export const services: Services = { ...shared, store };
