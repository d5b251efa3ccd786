import { screen } from "expo-router/testing-library";

import { launch, openTab, press, type } from "./app";

test("a line saved on Today is on the timeline and in the month", async () => {
  await launch("/diary");
  expect(screen.getByText("Your diary is empty")).toBeOnTheScreen();
  await openTab("Today");
  await type("One line", "Rainy but calm");
  await press("Save");
  await openTab("Diary");
  expect(screen.getByTestId("entry-card")).toHaveTextContent(/Rainy but calm/);
  await press("Calendar", "radio");
  expect(screen.getByRole("button", { name: /27 January, written$/ })).toBeOnTheScreen();
});
