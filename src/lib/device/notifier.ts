import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import * as v from "valibot";

import type { Notifier } from "../tasks/notifier";

const CHANNEL = "task-reminders";

// iOS keeps only an interval for a date trigger, so a notification carries its own instant.
const DataSchema = v.object({ at: v.number(), page: v.string() });

export const deviceNotifier: Notifier = {
  async prepare(channelName) {
    const channel =
      Platform.OS === "android"
        ? await Notifications.setNotificationChannelAsync(CHANNEL, {
            name: channelName,
            importance: Notifications.AndroidImportance.HIGH,
          })
        : null;
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android can hold the permission while the app's notifications or this channel are off.
    if (status !== "granted") return canAskAgain && !granted ? "askable" : "blocked";
    return channel?.importance === Notifications.AndroidImportance.NONE ? "blocked" : "granted";
  },

  async ask() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      taskId: identifier,
      ...v.parse(v.fallback(DataSchema, { at: 0, page: "" }), content.data),
    }));
  },

  async schedule({ taskId, at, page, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: taskId,
      content: { title, body, sound: true, data: { at, page } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
  },

  cancel: (taskId) => Notifications.cancelScheduledNotificationAsync(taskId),

  clearDelivered: () => Notifications.dismissAllNotificationsAsync(),

  listen(onTap) {
    function report({ notification: { request } }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      if (v.is(DataSchema, request.content.data)) onTap(request.identifier);
    }

    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner without it.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const taps = Notifications.addNotificationResponseReceivedListener(report);
    const first = Notifications.getLastNotificationResponse();
    if (first) report(first);
    return () => taps.remove();
  },
};
