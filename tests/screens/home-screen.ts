import { AppRegistry, Platform } from "react-native";

import { registerWidgetTask } from "@/lib/device/widgets/task";
import { frameAt } from "@/lib/widgets/snapshot";

import { phone } from "../fakes/phone";
import { homeScreen, nodesOf, widgetInfo } from "../fakes/widgets";

export const isAndroid = Platform.OS === "android";

const NAMES = { diary: "DiaryWidget", calendar: "CalendarWidget", tasks: "TasksWidget" };
const IOS_KEY = "group.app.diaryorganizer/widget-snapshot";

type Kind = keyof typeof NAMES;

export function placeWidgets() {
  homeScreen.placed = Object.values(NAMES);
}

export function storedSnapshot(): string | undefined {
  return isAndroid ? phone.storage.values.get("widget-snapshot") : homeScreen.defaults.get(IOS_KEY);
}

export function drawing(kind: Kind) {
  return homeScreen.drawings.get(NAMES[kind]);
}

/** Android: the texts of the drawn tree. iOS: those of the frame that WidgetKit would be given. */
export function shown(kind: Kind): string[] {
  const texts = isAndroid
    ? nodesOf(drawing(kind).light).map(({ props }) => props.text)
    : iosTexts(kind);
  return texts.filter(Boolean);
}

/** Android's background task, for each widget. iOS turns to its next entry by itself. */
export async function runWidgetTask(widgetAction = "WIDGET_UPDATE") {
  if (!isAndroid) return;
  const register = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation(() => {});
  registerWidgetTask();
  const task = register.mock.calls.at(-1)[1]();
  for (const name of homeScreen.placed) await task({ widgetAction, ...widgetInfo(name) });
}

function iosTexts(kind: Kind) {
  const frame = frameAt(JSON.parse(homeScreen.reloaded.get(IOS_KEY)), Date.now());
  const { title, message } = frame[kind];
  if (kind === "diary") return [frame.dateLabel || title, frame.todaySummary, message];
  const rows =
    kind === "tasks"
      ? frame.topTasks.flatMap((task) => [task.title, task.time])
      : frame.nextEvents.flatMap((event) => [event.title, event.start]);
  return [title, frame.dateLabel, ...rows, message];
}
