// The Android slider's host asks a native function for its colours, which jest-expo does not mock.
jest.mock("../../node_modules/@expo/ui/src/jetpack-compose/colors", () => ({
  ...jest.requireActual("../../node_modules/@expo/ui/src/jetpack-compose/colors"),
  getMaterialColors: () => ({}),
}));
