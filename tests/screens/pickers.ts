import { fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { timeDialog } from "../fakes/time-dialog";
import { press, wait } from "./app";

/** Opens a time field and picks `HH:mm` in the platform's own picker. */
export async function pickTime(label: string, time: string) {
  await press(new RegExp(`^${label},`));
  await turnTo(time);
  await confirmTime();
}

export async function turnTo(time: string) {
  if (Platform.OS === "android") return timeDialog.turnHands(time);
  const timestamp = Date.parse(`2000-01-15T${time}Z`);
  fireEvent(screen.getByTestId("time-picker"), "change", { nativeEvent: { timestamp } });
  await wait();
}

export async function confirmTime() {
  if (Platform.OS === "ios") return press("Done");
  timeDialog.close("timeSetAction");
  await wait();
}

/** Opens a date field and picks a day, such as `3 February 2027`, some months on. */
export async function pickDate(label: string, day: string, monthsOn = 0) {
  await press(new RegExp(`^${label},`));
  for (let turn = 0; turn < monthsOn; turn++) await press("Next month");
  await press(new RegExp(` ${day}$`), "radio");
}
