import { act, screen } from "expo-router/testing-library";

import { widgetLink } from "@/lib/widgets/kinds";

import { taskOf } from "../../scripts/samples/tasks";
import { field, launch, press, seed, type, wait } from "./app";

const listen = jest.spyOn(jest.requireMock("expo-linking"), "addEventListener");

async function tapWidget(kind) {
  await act(() => listen.mock.calls.at(-1)[1]({ url: widgetLink(kind) }));
  await wait(500);
}

test("a widget's link opens its tab, but asks before it closes an editor with unsaved text", async () => {
  await launch();
  await tapWidget("tasks");
  await press("Add task");
  await type("Title", "Unsaved words");
  await tapWidget("diary");
  await press("Keep editing");
  expect(field("Title")).toHaveDisplayValue("Unsaved words");

  await tapWidget("diary");
  await press("Discard");
  expect(screen).toHavePathname("/diary");
});

test("the task widget opens today's list, whichever was looked at last", async () => {
  await seed({ tasks: [taskOf({ title: "Buy stamps", list: "today" })] });
  await launch("/tasks?list=future");
  expect(screen.queryByText("Buy stamps")).toBeNull();
  await tapWidget("tasks");
  expect(screen.getByText("Buy stamps")).toBeOnTheScreen();
});
