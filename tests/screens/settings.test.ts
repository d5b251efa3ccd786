import { fireEvent, screen, within } from "expo-router/testing-library";
import { Platform } from "react-native";

import { PALETTES } from "@/lib/theme";

import { phone } from "../fakes/phone";
import { launch, openTab, press, restart, stored, wait } from "./app";

function slider() {
  return screen.getByRole("adjustable", { name: "Text size" });
}

test("acceptance 11: dark, serif, size 1.3 and Spanish show at once, and last", async () => {
  await launch("/settings");
  await press("Dark", "radio");
  await press("Serif", "radio");
  // A native slider reports a single-precision number.
  fireEvent(
    within(slider()).UNSAFE_getAllByProps({ step: 0.05 })[0],
    "valueChange",
    Math.fround(1.3),
  );
  await wait();
  await press("Language, English");
  await press("Español", "radio");

  const look = { fontFamily: "serif-regular", fontSize: 16 * 1.3, color: PALETTES.dark.ink };
  expect(screen.getByText("Acerca de")).toHaveStyle(look);
  await openTab("Hoy");
  expect(screen.getByText("27 de enero")).toHaveStyle({ fontFamily: "serif-bold" });
  await restart("/settings");
  expect(screen.getByText("Acerca de")).toHaveStyle(look);
});

test("a screen reader steps the text size, within its range", async () => {
  await launch("/settings");
  for (const actionName of [...Array(4).fill("decrement"), "increment"]) {
    fireEvent(slider(), "accessibilityAction", { nativeEvent: { actionName } });
    await wait();
  }
  expect(slider()).toHaveAccessibilityValue({ text: "90%" });
  expect((await stored()).settings.textScale).toBe(0.9);
});

test("the default reminder is saved, and a failed save says so", async () => {
  await launch("/settings");
  await press(/^Default reminder/);
  await press("30 minutes before", "radio");
  expect((await stored()).settings.defaultReminderMin).toBe(30);

  phone.storage.failsToWrite = () => true;
  await press("Sepia", "radio");
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Sepia" })).not.toBeChecked();
});

test("About and this platform's widget steps are a tap away", async () => {
  await launch("/settings");
  await press("About");
  expect(screen.getByText("No data leaves this device")).toBeOnTheScreen();
  await press("Back to Settings");
  await press("How to add widgets");
  expect(screen.getByText(/^On (an iPhone|Android)$/)).toHaveTextContent(
    Platform.OS === "ios" ? "On an iPhone" : "On Android",
  );
  await press("Back to Settings");
  expect(screen).toHavePathname("/settings");
});
