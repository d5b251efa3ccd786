import { screen } from "expo-router/testing-library";

import { entryOf } from "../../scripts/samples/entries";
import { phone } from "../fakes/phone";
import { field, launch, openTab, press, restart, seed, stored, storedEntries, type } from "./app";

const TODAY = "2027-01-27";
const ENTRY = entryOf("2027-01-20", { summary: "Precious", body: "Every word" });

async function deleteEntry() {
  await seed({ entries: [ENTRY] });
  await launch(`/entry/${ENTRY.date}`);
  await press("Delete");
  expect(screen.getByText(/restore the day for 30 days/)).toBeOnTheScreen();
  await press("Delete");
}

test("Undo after a delete brings back the sticker, the line and the body that were on screen", async () => {
  await launch();
  await press("Tea");
  await type("One line", "Typed line");
  await press("Write more");
  await type("Body", "Typed body");
  await press("Delete");
  await press("Delete");
  expect(field("One line")).toHaveDisplayValue("");
  await press("Undo");
  await press("Write more");
  expect(field("One line")).toHaveDisplayValue("Typed line");
  expect(field("Body")).toHaveDisplayValue(/^Typed body/);
  expect(await storedEntries()).toMatchObject([{ stickerId: "tea" }]);
});

test("a deleted day is listed in Settings after a restart, and can be restored", async () => {
  await deleteEntry();
  await restart("/settings");
  await press(/^Earlier versions/);
  expect(screen.getByText(/Wednesday,? 20 January 2027/)).toBeOnTheScreen();
  expect(screen.getByText("Deleted")).toBeOnTheScreen();
  expect(screen.getByText(/^27 Jan 2027/)).toBeOnTheScreen();
  expect(screen.getByText("Every word")).toBeOnTheScreen();
  await press("Restore");
  expect(await storedEntries()).toEqual([ENTRY]);
  expect(screen.getByText("No earlier versions")).toBeOnTheScreen();
  await press("Undo");
  expect(await storedEntries()).toEqual([]);
  expect(screen.getByText("Every word")).toBeOnTheScreen();
});

test("a delete's toast names its day, and gives way to the list that can restore it", async () => {
  await deleteEntry();
  await openTab("Settings");
  expect(screen.getByText("Entry for 20 January deleted")).toBeOnTheScreen();
  await press(/^Earlier versions/);
  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});

test("a version is erased for good only after a question", async () => {
  await deleteEntry();
  await restart("/versions");
  await press("Erase");
  expect([...phone.storage.values.values()].join()).toContain("Precious");
  await press("Erase");
  expect([...phone.storage.values.values()].join()).not.toContain("Precious");
});

test("a day's page has the words that a save replaced", async () => {
  await seed({ entries: [entryOf(TODAY, { summary: "First thought" })] });
  await launch();
  await type("One line", "Second thought");
  await press("Save");
  await restart(`/day/${TODAY}`);
  await press("1 earlier version");
  await press("Restore");
  expect(await storedEntries()).toMatchObject([{ summary: "First thought" }]);
});

test("on full storage a delete asks before it goes on without a version", async () => {
  phone.storage.capacity = 0;
  await deleteEntry();
  expect(await storedEntries()).toEqual([ENTRY]);
  await press("Go on without it");
  expect(await stored()).toMatchObject({ entries: {}, versions: {} });
  expect(await storedEntries()).toEqual([]);
});
