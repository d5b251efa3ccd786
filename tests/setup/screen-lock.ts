import { screenLock } from "../fakes/screen-lock";

jest.mock("expo-local-authentication/build/ExpoLocalAuthentication", () => ({
  __esModule: true,
  default: jest.requireActual("../fakes/screen-lock").localAuthenticationModule,
}));
jest.mock("expo-screen-capture/build/ExpoScreenCapture", () => ({
  __esModule: true,
  default: jest.requireActual("../fakes/screen-lock").screenCaptureModule,
}));

beforeEach(screenLock.reset);
