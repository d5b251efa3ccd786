import { act, fireEvent, screen } from "expo-router/testing-library";

import { ask } from "@/components/ui/dialog";

import { launch, press } from "./app";

test("a dialog whose text does not fit points down until its end is reached", async () => {
  await launch("/settings");
  act(() => void ask({ title: "Import?", message: "A long list", choices: [] }));
  const text = screen.getByTestId("scrolling-text");
  const pointsDown = () => screen.queryByTestId("more-below") !== null;

  fireEvent(text, "layout", { nativeEvent: { layout: { height: 200 } } });
  fireEvent(text, "contentSizeChange", 280, 200);
  expect(pointsDown()).toBe(false);
  fireEvent(text, "contentSizeChange", 280, 500);
  expect(pointsDown()).toBe(true);
  fireEvent.scroll(text, { nativeEvent: { contentOffset: { y: 300 } } });
  expect(pointsDown()).toBe(false);
  await press("Cancel");
});
