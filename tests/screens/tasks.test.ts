import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { allTasks } from "@/lib/records/task-pages";

import { sampleTasks, taskOf } from "../../scripts/samples/tasks";
import { phone } from "../fakes/phone";
import { timeDialog } from "../fakes/time-dialog";
import { field, launch, openTab, press, restart, seed, stored, type, wait } from "./app";
import { confirmTime, pickDate, turnTo } from "./pickers";

const storedTasks = async () => allTasks((await stored()).tasks);

test("acceptance 6: a Future task made last month is in Today on its day", async () => {
  await launch("/tasks");
  await press("Future", "radio");
  await press("Add task");
  await type("Title", "Renew the passport");
  await pickDate("Due date", "10 February 2027", 1);
  await press("Save");
  expect(await storedTasks()).toMatchObject([{ list: "future", dueDate: "2027-02-10" }]);

  jest.setSystemTime(Date.parse("2027-02-10T08:00:00Z"));
  await restart();
  expect(screen.getByRole("checkbox", { name: "Renew the passport" })).toBeOnTheScreen();
  await openTab("Tasks");
  expect(screen.getByRole("button", { name: "Renew the passport" })).toBeOnTheScreen();
});

test("at midnight tomorrow's task comes in and today's becomes overdue", async () => {
  jest.setSystemTime(Date.parse("2027-01-27T23:59:00Z"));
  await seed({
    tasks: [
      taskOf({ title: "Bins", dueDate: "2027-01-27", notes: "Green" }),
      taskOf({ title: "Dentist", dueDate: "2027-01-28", list: "month" }),
    ],
  });
  await launch("/tasks");
  expect(screen.queryByText("Dentist")).toBeNull();
  await wait(60_000);
  expect(screen.getByText("Dentist")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Bins, .*27 Jan, overdue, has notes$/ })).toBeTruthy();
});

test("a tap on Today ticks a task, and Undo takes that back", async () => {
  await seed({ tasks: [taskOf({ title: "Bins" }), taskOf({ title: "Later", list: "month" })] });
  await launch();
  expect(screen.queryByText("Later")).toBeNull();
  await press("Bins", "checkbox");
  expect(screen.queryByText("Bins")).toBeNull();
  await press("Undo");
  expect(screen.getByRole("checkbox", { name: "Bins" })).not.toBeChecked();
});

test("bad input is named, nothing typed is lost, and a double tap makes one task", async () => {
  await launch("/tasks");
  expect(screen.getByText("No tasks here")).toBeOnTheScreen();
  await press("Add task");
  await type("Notes", "Ask about %{name}");
  await press("Remind me", "checkbox");
  await press("Clear: Due date");
  await press("Save");
  expect(screen.getByText("Give the task a title.")).toBeOnTheScreen();
  expect(screen.getByText("A reminder needs a due date.")).toBeOnTheScreen();

  await type("Title", "x".repeat(203));
  await press(/^Remind me/, "checkbox");
  expect(screen.queryByText("A reminder needs a due date.")).toBeNull();
  await press("Save");
  expect(screen.getByText("3 characters too many")).toBeOnTheScreen();
  expect(await storedTasks()).toEqual([]);

  await type("Title", "Call the bank");
  expect(screen.queryByText(/^Not saved/)).toBeNull();
  phone.storage.delayMs = 10;
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await press("Save");
  expect(screen).toHavePathname("/tasks");
  expect(await storedTasks()).toMatchObject([
    { title: "Call the bank", notes: "Ask about %{name}" },
  ]);
});

test("a failed save says so, and leaving asks first", async () => {
  await launch("/tasks");
  await press("Add task");
  await type("Title", "Call the bank");
  phone.storage.failsToWrite = () => true;
  await press("Save");
  expect(screen.getByText(/the device could not store it/)).toBeOnTheScreen();
  act(() => router.back());
  await wait();
  await press("Keep editing");
  expect(field("Title")).toHaveDisplayValue("Call the bank");
  await press("Close");
  await press("Discard");
  expect(screen).toHavePathname("/tasks");
});

test("a due date chooses the list, and the editor says where a task will go", async () => {
  await launch("/tasks");
  await press("Add task");
  await type("Title", "Bins");
  await pickDate("Due date", "30 January 2027");
  expect(screen.getAllByRole("radio", { name: "Month" }).at(-1)).toBeChecked();
  await press("Future", "radio");
  expect(screen.getByText("Its due date puts it in Month.")).toBeOnTheScreen();
  await press("Save");
  expect(screen.getByText("Saved in Month")).toBeOnTheScreen();
});

test("repeat dates are future days, and one that midnight overtakes is named", async () => {
  jest.setSystemTime(Date.parse("2027-01-27T23:59:00Z"));
  await launch("/task/new");
  await type("Title", "Bins");
  await press(/^Repeat dates/);
  expect(screen.getByRole("checkbox", { name: / 27 January/ })).toBeDisabled();
  for (const day of [/ 30 January/, / 28 January/]) await press(day, "checkbox");
  await press("Done");
  await wait(60_000);
  await press("Save");
  expect(screen.getByText("New repeat dates must be in the future.")).toBeOnTheScreen();
  await press(/^Repeat dates/);
  await press(/ 28 January/, "checkbox");
  await press("Done");
  await press("Save");
  expect(await storedTasks()).toMatchObject([{ dueDate: "2027-01-30", repeatDates: [] }]);
});

test("a picked time is kept across midnight in any zone, and a cancelled one is not", async () => {
  phone.zone = "Pacific/Auckland";
  jest.setSystemTime(Date.parse("2027-01-27T10:59:00Z"));
  await launch("/task/new");
  await press("Time, None");
  await turnTo("23:45");
  await wait(60_000);
  await confirmTime();

  await press("Time, 23:45");
  await turnTo("07:00");
  if (Platform.OS === "android") timeDialog.close("dismissedAction");
  else await press("Close");
  await wait();
  expect(screen.getByRole("button", { name: "Time, 23:45" })).toBeOnTheScreen();
});

test("a swipe or the editor's button deletes a task, and Undo brings it back", async () => {
  const task = taskOf({ title: "Bins" });
  await seed({ tasks: [task] });
  await launch("/tasks");
  act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableWillOpen("left"));
  await wait();
  expect(await storedTasks()).toEqual([]);
  await press("Undo");

  await press("Bins");
  await press("Delete task");
  expect(screen).toHavePathname("/tasks");
  expect(await storedTasks()).toEqual([]);
  await press("Undo");
  expect(await storedTasks()).toEqual([task]);
});

test("a link to a task that is gone says so", async () => {
  await launch("/task/gone");
  expect(screen.getByText("This task is no longer here")).toBeOnTheScreen();
});

test("of 5,000 tasks only a screenful is drawn", async () => {
  await seed({ tasks: sampleTasks(5000) });
  await launch("/tasks");
  await press("Done (4800)");
  expect(screen.getAllByRole("checkbox", { checked: true }).length).toBeLessThan(40);
});
