import { fireEvent, screen, within } from "expo-router/testing-library";

import { entryOf } from "../../scripts/samples/entries";
import { launch, press, seed, storedEntries, type, wait } from "./app";

const TODAY = "2027-01-27";

function namesIn(group: string) {
  const row = screen.queryAllByLabelText(group).at(-1);
  const buttons = row ? within(row).getAllByRole("button") : [];
  return buttons.map((button) => button.props.accessibilityLabel);
}

const row = () => namesIn("Suggested stickers");
const fromWords = () => namesIn("From your words");

test("real suggestions stand apart from padding, which is cheerful only on a blank or glad day", async () => {
  await launch();
  expect(fromWords()).toEqual([]);
  expect(row()).toContain("Happy");

  await type("One line", "Swam");
  expect(fromWords()).toEqual(["Swim"]);
  expect(row()).not.toContain("Happy");

  await type("One line", "Lost the baby.");
  expect(row().slice(0, 3)).toEqual(["Grieving", "Sad", "Remembrance"]);
  expect(await storedEntries()).toEqual([]);
});

test("a saved loss is met gently at launch", async () => {
  await seed({ entries: [entryOf(TODAY, { summary: "Sunny", body: "Gran died in the night." })] });
  await launch();
  expect(fromWords()).toEqual(["Grieving"]);
  expect(row()).not.toContain("Sun");
});

test("a typed emoji is offered beside its drawing, and can be placed", async () => {
  await launch();
  await type("One line", "😭");
  expect(fromWords()).toEqual(["Sad", "😭"]);
  await press("😭");
  expect(await storedEntries()).toMatchObject([{ summary: "😭", stickerId: "emoji:😭" }]);
});

test("a name from two earlier days puts their sticker first", async () => {
  const days = ["2026-03-02", "2027-01-05"];
  await seed({ entries: days.map((day) => entryOf(day, { summary: "Mochi", stickerId: "cat" })) });
  await launch();
  await type("One line", "Snow with Mochi");
  expect(fromWords()).toEqual(["Cat", "Snow"]);
});

test("the editor reads the body once it is stored", async () => {
  await launch(`/entry/${TODAY}`);
  await type("Body", "We went camping");
  await wait(600);
  expect(fromWords()).toEqual(["Camping"]);
});

test("a double tap leaves the sticker on", async () => {
  await launch();
  await type("One line", "Snow");
  for (const timeStamp of [1000, 1200]) {
    fireEvent.press(screen.getByRole("button", { name: "Snow" }), { timeStamp });
    await wait();
  }
  expect(await storedEntries()).toMatchObject([{ stickerId: "snow" }]);
});
