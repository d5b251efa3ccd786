import { act, screen } from "expo-router/testing-library";

import { store } from "@/lib/live/services";
import { ok } from "@/lib/result";
import { WIDGET_KINDS, widgetLink } from "@/lib/widgets/kinds";

import { entryOf } from "../../scripts/samples/entries";
import { taskOf } from "../../scripts/samples/tasks";
import { systemCalendar } from "../fakes/calendar";
import { phone } from "../fakes/phone";
import { homeScreen } from "../fakes/widgets";
import { launch, press, restart, seed, setAppState, stored, type, wait } from "./app";
import { isAndroid, placeWidgets, runWidgetTask, shown, storedSnapshot } from "./home-screen";

const TODAY = "Wed 27 Jan";
const SECRET = entryOf("2027-01-27", { summary: "Rainy but calm", stickerId: "rain" });

beforeEach(placeWidgets);

async function saveLine(line: string) {
  await type("One line", line);
  await press("Save");
}

function change(edit: (data: ReturnType<typeof store.get>["data"]) => unknown) {
  return act(() => store.update((next) => ok(void edit(next))));
}

test("acceptance 12: a task added in the app is on the widget back at the Home Screen", async () => {
  await launch("/tasks");
  await wait(1000);
  expect(shown("tasks")).toEqual(["Tasks", TODAY, "No open tasks today"]);

  await press("Add task");
  await type("Title", "Buy stamps");
  await press("Save");
  await setAppState("background");
  expect(shown("tasks")).toEqual(["Tasks", TODAY, "Buy stamps"]);
});

test("a saved line reaches the widget as typed, and a draft does not", async () => {
  const line = "<b>%{name}</b> {{name}} שלום 👩‍👩‍👧";
  await launch();
  await saveLine(line);
  await wait(1000);
  expect(shown("diary")).toEqual([TODAY, line]);

  const published = storedSnapshot();
  await type("One line", "Not ready to say");
  await wait(120_000);
  expect(storedSnapshot()).toBe(published);
});

test("a save that ends after the app was left still reaches the widget", async () => {
  await launch();
  await wait(1000);
  phone.storage.delayMs = 60;
  await saveLine("Just in time");
  await setAppState("background");
  phone.storage.delayMs = 0;
  await wait(200);
  expect(shown("diary")).toEqual([TODAY, "Just in time"]);
});

test("midnight passes with the app closed, and the widgets show the new day", async () => {
  systemCalendar.permission = "granted";
  systemCalendar.add({ title: "Choir", start: "2027-01-27T19:00", end: "2027-01-27T21:00" });
  systemCalendar.add({ title: "Dentist", start: "2027-01-28T10:00", end: "2027-01-28T11:00" });
  await seed({
    entries: [SECRET],
    tasks: [taskOf({ title: "Bins out", list: "month", dueDate: "2027-01-28", time: "07:30" })],
  });
  await launch();
  await wait(1000);
  expect(shown("diary")).toEqual([TODAY, "Rainy but calm"]);
  expect(shown("calendar")).toEqual([
    "Calendar",
    TODAY,
    "Choir",
    "19:00",
    "Dentist",
    "Thu 28 Jan 10:00",
  ]);
  screen.unmount();

  jest.setSystemTime(Date.parse("2027-01-28T00:10:00Z"));
  await runWidgetTask();
  expect(shown("diary")).toEqual(["Thu 28 Jan", "Nothing yet today"]);
  expect(shown("calendar")).toEqual(["Calendar", "Thu 28 Jan", "Dentist", "10:00"]);
  expect(shown("tasks")).toEqual(["Tasks", "Thu 28 Jan", "Bins out", "07:30"]);
});

test("the calendar widget follows permission, other apps' events and hidden calendars", async () => {
  await launch();
  await wait(1000);
  expect(shown("calendar")).toContain("Tap to allow calendar access");

  await setAppState("background");
  systemCalendar.permission = "granted";
  systemCalendar.add({ title: "Review", calendarId: "2", start: "2027-01-27" });
  await setAppState("active");
  await wait(1000);
  expect(shown("calendar")).toEqual(["Calendar", TODAY, "Review", "All day"]);

  await change((data) => data.calendarPrefs.push({ calendarId: "2", visible: false }));
  await wait(1000);
  expect(shown("calendar")).toEqual(["Calendar", TODAY, "No upcoming events"]);
});

test("the widgets keep the app's language, not the phone's, after it is closed", async () => {
  await launch();
  await change((data) => (data.settings.language = "ja"));
  await wait(1000);
  screen.unmount();

  jest.setSystemTime(Date.parse("2027-01-29T08:00:00Z"));
  await runWidgetTask();
  expect(shown("diary")).toEqual(["1月29日(金)", "今日はまだ何もありません"]);

  jest.setSystemTime(Date.parse("2027-06-01T08:00:00Z"));
  await runWidgetTask();
  expect(shown("tasks")).toEqual(["タスク", "アプリを開くと更新されます"]);
});

test("deleting all data leaves no old text in the snapshot or on a widget", async () => {
  await seed({ entries: [SECRET], tasks: [taskOf({ title: "Buy stamps", list: "today" })] });
  await launch();
  await wait(1000);
  expect(storedSnapshot()).toMatch(/Rainy.*Buy stamps/);

  await act(() => store.erase());
  await wait(1000);
  expect(shown("diary")).toEqual([TODAY, "Nothing yet today"]);
  const left = [storedSnapshot(), ...homeScreen.drawings.values(), ...homeScreen.reloaded.values()];
  expect(JSON.stringify(left)).not.toMatch(/Rainy|stamps|"rain|<svg/);
});

test("a month that fails to load does not blank the diary widget", async () => {
  await seed({ entries: [SECRET] });
  await launch();
  await wait(1000);
  const published = storedSnapshot();

  phone.storage.failsToRead = (key) => key.includes("entries/");
  await restart();
  await wait(1000);
  expect(storedSnapshot()).not.toBe(published);
  expect(shown("diary")).toEqual([TODAY, "Rainy but calm"]);
});

test("a failing widget module does not fail a save, and is tried again on return", async () => {
  homeScreen.isBroken = true;
  await launch();
  await saveLine("Still saved");
  await wait(1000);
  expect((await stored()).entries["2027-01"]).toMatchObject([{ summary: "Still saved" }]);

  homeScreen.isBroken = false;
  await setAppState("active");
  await wait(1000);
  expect(shown("diary")).toEqual([TODAY, "Still saved"]);
});

test.each(WIDGET_KINDS)("the %s widget's link opens its tab", async (kind) => {
  await launch(widgetLink(kind));
  expect(screen).toHavePathname(`/${kind}`);
});

if (isAndroid) {
  test("a snapshot that cannot be replaced is removed, so that deleted text stays gone", async () => {
    await seed({ entries: [SECRET] });
    await launch();
    await wait(1000);
    phone.storage.capacity = 0;
    await act(() => store.erase());
    await wait(1000);
    expect(shown("diary")).toEqual([TODAY, "Nothing yet today"]);
    expect(storedSnapshot()).toBeUndefined();
  });
} else {
  test("half a surrogate pair, which Swift would refuse, does not reach the snapshot", async () => {
    await seed({ entries: [entryOf("2027-01-27", { summary: "Cut \ud83d, whole 🌧" })] });
    await launch();
    await wait(1000);
    expect(shown("diary")).toEqual([TODAY, "Cut \ufffd, whole 🌧"]);
  });
}
