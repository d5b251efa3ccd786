import { fireEvent, screen, within } from "expo-router/testing-library";

import { entryOf } from "../../scripts/samples/entries";
import { launch, press, seed, storedEntries, type, wait } from "./app";

function inPicker() {
  return within(screen.getByTestId("sticker-grid"));
}

async function tap(name: string, timeStamp: number) {
  const nativeEvent = { pageX: 100, pageY: 300 };
  fireEvent.press(screen.getByRole("button", { name }), { timeStamp, nativeEvent });
  await wait();
}

test("the picker names its day with the year", async () => {
  await launch("/entry/2019-05-03");
  await press("Choose sticker");
  expect(screen.getByRole("heading", { name: /^Friday,? 3 May 2019$/ })).toBeOnTheScreen();
});

test("what the line suggests comes first in the picker", async () => {
  await launch();
  await type("One line", "Ramen again");
  await press("Choose sticker");
  expect(inPicker().getAllByRole("button")[0]).toHaveAccessibleName("Noodles");
});

test("an emoji in the search becomes the day's sticker, and is among the recent ones", async () => {
  await seed({ entries: [entryOf("2027-01-26", { stickerId: "rain" })] });
  await launch();
  await press("Choose sticker");
  await type("Search stickers", "👩🏽‍🚒");
  await press("👩🏽‍🚒");
  expect((await storedEntries()).at(-1)).toMatchObject({ stickerId: "emoji:👩🏽‍🚒" });

  await press("Choose sticker, 👩🏽‍🚒 sticker");
  expect(inPicker().getByRole("button", { name: "👩🏽‍🚒", selected: true })).toBeOnTheScreen();
});

test("a double tap places a sticker, and only a later tap peels it off", async () => {
  await launch();
  await tap("Calm", 1000);
  await tap("Calm", 1250);
  expect(await storedEntries()).toMatchObject([{ stickerId: "calm" }]);
  await tap("Calm", 3000);
  expect(await storedEntries()).toEqual([]);
});

test("a picker opened before midnight keeps its day", async () => {
  jest.setSystemTime(Date.parse("2027-01-27T23:59:00Z"));
  await launch();
  await press("Choose sticker");
  await wait(120_000);
  expect(screen.getByRole("heading", { name: /27 January 2027/ })).toBeOnTheScreen();
  await press("Proud");
  expect(await storedEntries()).toMatchObject([{ date: "2027-01-27", stickerId: "proud" }]);
});
