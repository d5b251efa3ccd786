import { SCHEME } from "../identity";

/** Each widget is named after the tab that it opens. */
export const WIDGET_KINDS = ["diary", "calendar", "tasks"] as const;

export type WidgetKind = (typeof WIDGET_KINDS)[number];

/** The Android receivers. Renaming one takes the widget off every Home Screen. */
export const ANDROID_NAMES: Record<WidgetKind, string> = {
  diary: "DiaryWidget",
  calendar: "CalendarWidget",
  tasks: "TasksWidget",
};

export const SNAPSHOT_KEY = "widget-snapshot";

/** Stands in a snapshot for every sticker that this release cannot draw. */
export const UNKNOWN_STICKER = "unknown";

/** The Tasks tab would otherwise come back to the last list, and the widget shows today's. */
export const WIDGET_PATHS = {
  diary: "/diary",
  calendar: "/calendar",
  tasks: "/tasks?list=today",
} as const;

export function widgetLink(kind: WidgetKind): string {
  return `${SCHEME}://${WIDGET_PATHS[kind]}`;
}
