import { AppState } from "react-native";

import { FACTORY_SETTINGS, phone } from "../fakes/phone";

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
// expo-router's testing library installs this mock, which leaves reduced motion out.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => jest.requireActual("../fakes/phone").phone.reducesMotion,
}));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () => ({
  __esModule: true,
  default: jest.requireActual("../fakes/phone").phone.storage,
}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Light: "light" },
  impactAsync: jest.fn(async () => {}),
}));
jest.mock("expo-localization", () => {
  const { phone } = jest.requireActual("../fakes/phone");
  return {
    getLocales: () => [{ languageTag: phone.locale, languageCode: phone.locale.split("-")[0] }],
    getCalendars: () => [{ ...phone, timeZone: phone.zone }],
  };
});
// There is no layout here, so the list is told that it fills a phone and its rows are 100 high.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-01-27T12:00:00Z") });
  jest.clearAllMocks();
  Object.assign(phone, FACTORY_SETTINGS);
  phone.storage.heal();
  phone.storage.values.clear();
  AppState.addEventListener = (_, listener) => {
    phone.appStateListeners.add(listener);
    return { remove: () => phone.appStateListeners.delete(listener) };
  };
});
