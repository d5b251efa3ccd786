import { systemCalendar } from "../fakes/calendar";

// Only the native modules are replaced: the library's own JavaScript runs.
jest.mock("../../node_modules/expo-calendar/src/legacy/ExpoCalendar", () => ({
  __esModule: true,
  default:
    jest.requireActual("react-native").Platform.OS === "ios"
      ? jest.requireActual("../fakes/calendar-ios").iosCalendar
      : jest.requireActual("../fakes/calendar-android").androidCalendar,
}));
jest.mock("../../node_modules/expo-calendar/src/ExpoCalendar", () => ({
  __esModule: true,
  default: jest.requireActual("../fakes/calendar-android").androidCalendarNext,
}));

beforeEach(() => systemCalendar.reset());
