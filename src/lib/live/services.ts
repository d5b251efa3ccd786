import { randomUUID } from "expo-crypto";

import { deviceClock, deviceLanguage } from "../device/locale";
import { deviceStorage } from "../device/storage";
import { defaultSettings } from "../records/settings";
import { createStore, type Services } from "../store/store";

export const store = createStore(deviceStorage, () => defaultSettings(deviceLanguage()));

export const services: Services = { store, clock: deviceClock, newId: randomUUID };
