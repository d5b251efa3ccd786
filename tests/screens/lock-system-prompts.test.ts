import { Platform } from "react-native";

import { entryOf } from "../../scripts/samples/entries";
import { fileWith, bytesOf } from "../fakes/backups";
import { androidCalendar } from "../fakes/calendar-android";
import { iosCalendar } from "../fakes/calendar-ios";
import { documentPicker, files, fileSystem, sharing } from "../fakes/files";
import { screenLock } from "../fakes/screen-lock";
import { launch, press, restart, seed, storedEntries, wait } from "./app";
import { isLocked, isStoredOn, launchUnlocked, MINUTE, report } from "./lock-helpers";

const isAndroid = Platform.OS === "android";

beforeEach(() => seed({ entries: [entryOf("2027-01-26", { summary: "Rainy but calm" })] }));

async function pressEach(...names: string[]) {
  for (const name of names) {
    await press(name);
    await wait(200);
  }
}

const PROMPTS = [
  ["share sheet", "/settings", ["Export JSON", isAndroid && "Share"], sharing, "shareAsync"],
  ["file picker", "/settings", ["Import JSON"], documentPicker, "getDocumentAsync"],
  [
    "calendar question",
    "/calendar",
    ["Allow access"],
    isAndroid ? androidCalendar : iosCalendar,
    "requestCalendarPermissionsAsync",
  ],
  isAndroid && [
    "folder picker",
    "/settings",
    ["Export JSON", "Save to a folder"],
    fileSystem.Directory,
    "pickDirectoryAsync",
  ],
];

test.each(PROMPTS.filter(Boolean))(
  "three minutes in the app's own %s do not lock the diary",
  async (_, url, buttons, library, call) => {
    const original = library[call];
    const slow = jest.spyOn(library, call).mockImplementationOnce(async (...given) => {
      await new Promise((resolve) => setTimeout(resolve, 3 * MINUTE));
      return original(...given);
    });
    await launchUnlocked(url);
    await pressEach(...buttons.filter(Boolean));
    expect(slow).toHaveBeenCalledTimes(1);

    await report(isAndroid ? "background" : "inactive");
    await wait(3 * MINUTE);
    await report("active");
    expect(isLocked()).toBe(false);
    expect(screenLock.prompts).toEqual([]);
  },
);

test.each([true, false])("a backup holds no lock, and Replace leaves it at %s", async (isOn) => {
  await (isOn ? launchUnlocked : launch)("/settings");
  await pressEach("Export JSON", ...(isAndroid ? ["Share"] : []));
  expect(files.shared[0].text).not.toMatch(/lock/i);

  const backup = fileWith({ entries: [entryOf("2026-05-01", { summary: "From the file" })] });
  files.toPick = bytesOf(backup);
  await pressEach("Import JSON", "Replace", "Replace", "Replace everything");
  expect(await storedEntries()).toMatchObject([{ summary: "From the file" }]);

  await restart();
  expect(isStoredOn()).toBe(isOn);
  expect(isLocked()).toBe(isOn);
});
