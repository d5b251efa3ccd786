import { screen } from "expo-router/testing-library";

import { field, launch, press, restart, stored, type } from "./app";

test("a saved line is there after a restart", async () => {
  await launch();
  expect(screen.getByText("Nothing yet today")).toBeOnTheScreen();
  await type("One line", "Rainy but calm");
  await press("Save");
  await restart();
  expect(field("One line")).toHaveDisplayValue("Rainy but calm");
  await press("Write more");
  await press(/^Choose sticker/);
  await press("Calm");
  await press("Save");
  expect(screen).toHavePathname("/");
  expect((await stored()).entries["2027-01"]).toMatchObject([{ stickerId: "calm" }]);
});
