import { createFakeStorage } from "./storage";

export const FACTORY_SETTINGS = {
  zone: "Europe/London",
  locale: "en-GB",
  /** 1 is Sunday, as in expo-localization. */
  firstWeekday: 2,
  uses24hourClock: true,
  reducesMotion: false,
};

/** The phone that the screen tests run on. Every test starts with a new one. */
export const phone = {
  ...FACTORY_SETTINGS,
  storage: createFakeStorage(),
  appStateListeners: new Set<(state: string) => void>(),
};
