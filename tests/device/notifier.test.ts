import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { deviceNotifier } from "@/lib/device/notifier";

import { notifications } from "../fakes/notifications";

const isAndroid = Platform.OS === "android";
const AT = Date.parse("2027-01-27T16:00:00Z");
const BINS = { taskId: "bins", at: AT, page: "3", title: "Bins", body: "Due today" };

test("a reminder is a date trigger on the channel, under its task's id", async () => {
  await deviceNotifier.schedule(BINS);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [
      {
        identifier: "bins",
        content: { title: "Bins", body: "Due today", sound: true, data: { at: AT, page: "3" } },
        trigger: { type: "date", date: AT, channelId: "task-reminders" },
      },
    ],
  ]);
  expect(await deviceNotifier.pending()).toEqual([{ taskId: "bins", at: AT, page: "3" }]);
  await deviceNotifier.cancel("bins");
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([["bins"]]);
});

test("a notification without the app's data is listed, so that it gets cancelled", async () => {
  const trigger = { type: "date", date: AT };
  await Notifications.scheduleNotificationAsync({ identifier: "odd", content: {}, trigger });
  expect(await deviceNotifier.pending()).toEqual([{ taskId: "odd", at: 0, page: "" }]);
});

test("preparing makes Android's high-importance channel and asks nothing", async () => {
  expect(await deviceNotifier.prepare("Task reminders")).toBe("askable");
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    isAndroid ? [["task-reminders", { name: "Task reminders", importance: 6 }]] : [],
  );
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("it asks for alerts and sound, and iOS asks only once", async () => {
  notifications.answer = "denied";
  await deviceNotifier.prepare("");
  await deviceNotifier.ask();
  expect(Notifications.requestPermissionsAsync.mock.calls).toEqual([
    [{ ios: { allowAlert: true, allowSound: true } }],
  ]);
  expect(await deviceNotifier.prepare("")).toBe(isAndroid ? "askable" : "blocked");
  await deviceNotifier.ask();
  expect(await deviceNotifier.prepare("")).toBe("blocked");
});

if (isAndroid) {
  test("a permission that is held counts for nothing if the app or channel is off", async () => {
    notifications.permission = "granted";
    expect(await deviceNotifier.prepare("")).toBe("granted");
    notifications.isSwitchedOff = true;
    expect(await deviceNotifier.prepare("")).toBe("blocked");
    notifications.isSwitchedOff = false;
    notifications.channels.set("task-reminders", { name: "", importance: 2 });
    expect(await deviceNotifier.prepare("")).toBe("blocked");
  });
}

test("it shows a reminder in the foreground and reports taps until it is stopped", async () => {
  notifications.permission = "granted";
  const onTap = jest.fn();
  const stop = deviceNotifier.listen(onTap);
  await deviceNotifier.schedule(BINS);
  await jest.advanceTimersByTimeAsync(AT - Date.now());
  notifications.tap("bins");
  expect(notifications.lastResponse).toBeNull();
  stop();
  notifications.tap("bins");
  expect(onTap.mock.calls).toEqual([["bins"]]);
});
