import { requestWidgetUpdate } from "react-native-android-widget";

import { ANDROID_NAMES, SNAPSHOT_KEY, WIDGET_KINDS } from "../../widgets/kinds";
import type { WidgetHost } from "../../widgets/snapshot";
import { deviceStorage } from "../storage";
import { drawWidget } from "./android/draw";

export const widgetHost: WidgetHost = {
  read: () => deviceStorage.getItem(SNAPSHOT_KEY),
  async publish(snapshot) {
    // Left in place, the last snapshot would bring deleted text back at the next periodic update.
    await deviceStorage
      .setItem(SNAPSHOT_KEY, JSON.stringify(snapshot))
      .catch(() => deviceStorage.removeItem(SNAPSHOT_KEY))
      .catch(() => undefined);
    for (const kind of WIDGET_KINDS) {
      await requestWidgetUpdate({
        widgetName: ANDROID_NAMES[kind],
        renderWidget: (size) => drawWidget(kind, snapshot, size),
      });
    }
  },
};
