import * as v from "valibot";

import type { Day } from "../dates";
import { TaskSchema, type Task, type TaskList } from "../records/task";
import { listFor, listOn } from "./lists";

const FieldsSchema = v.pick(TaskSchema, [
  "title",
  "list",
  "dueDate",
  "time",
  "notes",
  "reminderOffsetMin",
  "repeatDates",
]);

/** What the editor sets. */
export type TaskFields = v.InferOutput<typeof FieldsSchema>;

export const BLANK_TASK: TaskFields = {
  title: "",
  list: "today",
  dueDate: null,
  time: null,
  notes: "",
  reminderOffsetMin: null,
  repeatDates: [],
};

/** The rules of a save, for the form and the store. A repeat date that was there may be past. */
export function fieldsSchema(before: Task | undefined, today: Day) {
  return v.pipe(
    FieldsSchema,
    v.forward(
      v.partialCheck(
        [["dueDate"], ["reminderOffsetMin"]],
        ({ dueDate, reminderOffsetMin }) => reminderOffsetMin === null || dueDate !== null,
        "required",
      ),
      ["dueDate"],
    ),
    v.forward(
      v.partialCheck(
        [["repeatDates"]],
        ({ repeatDates }) =>
          repeatDates.every((date) => date > today || before?.repeatDates.includes(date)),
        "past",
      ),
      ["repeatDates"],
    ),
  );
}

export function fieldsOf(task: Task, today: Day): TaskFields {
  return { ...v.parse(FieldsSchema, task), list: listOn(task, today) };
}

/** Where a save puts a task. A changed due date decides, unless the list was changed with it. */
export function listAfterSave(
  before: Task | undefined,
  { list, dueDate }: Pick<TaskFields, "list" | "dueDate">,
  today: Day,
): TaskList {
  if (before && dueDate !== null && dueDate !== before.dueDate && list === listOn(before, today)) {
    return listFor(dueDate, today);
  }
  return listOn({ list, dueDate, done: before?.done ?? false }, today);
}
