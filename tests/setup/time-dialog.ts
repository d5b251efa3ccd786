import { timeDialog } from "../fakes/time-dialog";

jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({
  __esModule: true,
  default: jest.requireActual("../fakes/time-dialog").nativeTimePicker,
}));
// The library demands these on import, though the app opens none of them.
for (const unused of ["DatePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${unused}`, () => ({}));
}

beforeEach(() => {
  timeDialog.shown = undefined;
});
