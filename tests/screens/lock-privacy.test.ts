import { act, screen, testRouter } from "expo-router/testing-library";
import { AccessibilityInfo, Keyboard, Platform } from "react-native";

import { ask } from "@/components/ui/dialog";
import { toast } from "@/components/ui/toast";
import { eraseAllData } from "@/lib/live/backup";
import { widgetLink } from "@/lib/widgets/kinds";

import { entryOf } from "../../scripts/samples/entries";
import { screenLock } from "../fakes/screen-lock";
import { homeScreen } from "../fakes/widgets";
import { field, launch, press, restart, seed, type, wait } from "./app";
import { placeWidgets, shown, storedSnapshot } from "./home-screen";
import {
  answer,
  beAwayFor,
  exposed,
  isLocked,
  launchLocked,
  launchUnlocked,
  leave,
  MINUTE,
  report,
  spoilSetting,
} from "./lock-helpers";

const LOCK_SCREEN = ["Your diary is locked", "Unlock"];
const SWITCH = /^Lock the diary/;

beforeEach(() =>
  seed({ entries: [entryOf("2027-01-27", { summary: "Rainy but calm", stickerId: "rain" })] }),
);

const listen = jest.spyOn(jest.requireMock("expo-linking"), "addEventListener");

async function openLink(url: string) {
  act(() => void listen.mock.calls.at(-1)[1]({ url }));
  await wait(500);
}

test("an open editor is hidden, and its unsaved text is there after unlocking", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await launchUnlocked("/tasks");
  await press("Add task");
  await type("Title", "Unsaved words");
  expect(exposed()).toContain("Unsaved words");

  await beAwayFor(2 * MINUTE);
  expect(exposed()).toEqual(LOCK_SCREEN);
  expect(dismissKeyboard).toHaveBeenCalled();
  await answer("pass");
  expect(field("Title")).toHaveDisplayValue("Unsaved words");
});

test("a line that was being typed outlasts the lock and a kill", async () => {
  await launchUnlocked();
  await type("One line", "Half a thought");
  await beAwayFor(2 * MINUTE);
  await restart();
  expect(exposed()).toEqual(LOCK_SCREEN);
  await answer("pass");
  expect(field("One line")).toHaveDisplayValue("Half a thought");
});

test("the app switcher gets a cover, over a modal editor too, or a secure window", async () => {
  await launchUnlocked("/entry/2027-01-27");
  await report(Platform.OS === "ios" ? "inactive" : "background");
  expect(exposed()).toEqual(Platform.OS === "ios" ? ["Your diary is locked"] : []);
  expect(screenLock.isWindowSecure).toBe(Platform.OS === "android");
  await report("active");
  expect(exposed()).toContain("Rainy but calm");
});

test("an open sheet is hidden, and is still open after unlocking", async () => {
  await launchUnlocked("/settings");
  await press(/^Language/);
  await beAwayFor(2 * MINUTE);
  expect(exposed()).toEqual(LOCK_SCREEN);
  await answer("pass");
  expect(exposed()).toContain("Español");
});

test("a dialog and a toast that come while it is locked are neither shown nor spoken", async () => {
  await launchUnlocked();
  await beAwayFor(2 * MINUTE);
  act(() => {
    void ask({ title: "Delete the rainy day?", choices: [] });
    toast("Rain sticker placed");
  });
  await wait();
  expect(exposed()).toEqual(LOCK_SCREEN);
  expect(screen.queryByText("Delete the rainy day?", { includeHiddenElements: true })).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

  await answer("pass");
  expect(exposed()).toContain("Delete the rainy day?");
  await press("Cancel");
});

test("an editor that opens without waiting for the lock shows nothing", async () => {
  await launchUnlocked();
  await beAwayFor(2 * MINUTE);
  testRouter.push("/entry/2027-01-27");
  await wait(500);
  expect(exposed()).toEqual(LOCK_SCREEN);
});

test.each([
  [widgetLink("diary"), "/diary"],
  ["diary-organizer:///entry/2027-01-27", "/entry/2027-01-27"],
])("the link %s waits for the lock, whenever it comes", async (url, path) => {
  await launchLocked(url);
  expect(exposed()).toEqual(LOCK_SCREEN);
  await answer("pass");
  expect(screen).toHavePathname(path);

  await restart();
  await openLink(url);
  expect(exposed()).toEqual(LOCK_SCREEN);
  await answer("pass");
  expect(screen).toHavePathname(path);

  // A phone delivers the link before it says that the app is active.
  await restart();
  await answer("pass");
  await leave();
  await wait(2 * MINUTE);
  await openLink(url);
  await report("active");
  expect(screen).toHavePathname("/");
  await answer("pass");
  expect(screen).toHavePathname(path);
});

test("the diary widget shows only its date while the lock is on, and its snapshot has no more", async () => {
  placeWidgets();
  await launch("/settings");
  await wait(1000);
  expect(storedSnapshot()).toContain("Rainy but calm");

  await press(SWITCH, "checkbox");
  await leave();
  expect(shown("diary")).toEqual(["Wed 27 Jan", "Locked"]);
  const kept = [storedSnapshot(), ...homeScreen.drawings.values(), ...homeScreen.reloaded.values()];
  expect(JSON.stringify(kept)).not.toMatch(/rain|<svg/i);

  await report("active");
  await press(SWITCH, "checkbox");
  await wait(1000);
  expect(shown("diary")).toEqual(["Wed 27 Jan", "Rainy but calm"]);
});

test("the widget hides the line if the setting cannot be read", async () => {
  placeWidgets();
  spoilSetting();
  await launch();
  await wait(1000);
  expect(storedSnapshot()).not.toMatch(/rain/i);
});

test("deleting all data leaves the lock on", async () => {
  await launchUnlocked();
  await act(eraseAllData);
  await restart();
  expect(isLocked()).toBe(true);
});
