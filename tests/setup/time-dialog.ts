import { timeDialog } from "../fakes/time-dialog";

jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({
  __esModule: true,
  default: jest.requireActual("../fakes/time-dialog").nativeTimePicker,
}));

beforeEach(() => {
  timeDialog.shown = undefined;
});
