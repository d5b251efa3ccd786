import { notifications } from "../fakes/notifications";

jest.mock("expo-notifications", () =>
  jest
    .requireActual("../fakes/notifications")
    .createExpoNotifications(jest.requireActual("react-native").Platform.OS),
);

beforeEach(() => {
  notifications.loseAlarms();
  notifications.reset();
});
