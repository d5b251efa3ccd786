import { registerWidgetTaskHandler } from "react-native-android-widget";

import { ANDROID_NAMES, WIDGET_KINDS } from "../../widgets/kinds";
import { readSnapshot } from "../../widgets/snapshot";
import { drawWidget } from "./android/draw";
import { widgetHost } from "./host.android";

/** Android runs this with the app open or closed, so it only reads, and only the snapshot. */
export function registerWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const kind = WIDGET_KINDS.find((kind) => ANDROID_NAMES[kind] === widgetInfo.widgetName);
    if (kind) renderWidget(drawWidget(kind, await readSnapshot(widgetHost), widgetInfo));
  });
}
