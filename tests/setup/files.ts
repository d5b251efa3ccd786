import { files } from "../fakes/files";

jest.mock("expo-file-system", () => jest.requireActual("../fakes/files").fileSystem);
jest.mock("expo-sharing", () => jest.requireActual("../fakes/files").sharing);
jest.mock("expo-document-picker", () => jest.requireActual("../fakes/files").documentPicker);

beforeEach(files.reset);
