import * as v from "valibot";

import { nextStamp, stampOf, todayOn, type Day } from "../dates";
import type { Task } from "../records/task";
import { dropTask, findTask, nextOrder, putTask, type TaskPages } from "../records/task-pages";
import { fail, ok, type Result } from "../result";
import { damagedIn } from "../store/damage";
import type { Services, WriteError } from "../store/store";
import { datesAfterSave, fieldsSchema, listAfterSave, type TaskFields } from "./fields";
import { listFor, listOn } from "./lists";
import { datesOf, firstDate, repeats, successorId } from "./repeats";

export type TaskError = WriteError | "invalid";

const UNSCHEDULED = { reminderAt: null, notificationId: null };

/** These change the store and nothing else. Notifications follow the store: see `reminders/sync.ts`. */
export function createTasks({ store, clock }: Services) {
  /** Creates the task if the id is new, so saving twice makes one task. */
  function save(id: string, input: TaskFields): Promise<Result<Task, TaskError>> {
    return store.update<Task, "invalid">((next, saved) => {
      const today = todayOn(clock);
      const before = findTask(saved.tasks, id);
      const parsed = v.safeParse(fieldsSchema(before, today), input);
      if (!parsed.success) return fail("invalid");

      const dates = datesAfterSave(input, today);
      const fields = {
        ...parsed.output,
        ...dates,
        title: input.title.trim(),
        notes: input.notes.trim(),
        list: listAfterSave(before, input, today),
        reminderOffsetMin: dates.dueDate === null ? null : input.reminderOffsetMin,
      };
      if (before && JSON.stringify({ ...before, ...fields }) === JSON.stringify(before)) {
        return ok(before);
      }
      const task = before ? edited(before, fields) : newTask(id, fields, saved.tasks);
      if (task.list !== before?.list || task.dueDate !== before.dueDate) delete task.rolledOverFrom;
      putTask(next.tasks, task);
      return ok(task);
    });
  }

  function setDone(id: string, done: boolean): Promise<Result<undefined, WriteError>> {
    return store.update<undefined, "unreadable">((next, saved) => {
      const before = findTask(saved.tasks, id);
      if (!before || before.done === done) return ok(undefined);
      const today = todayOn(clock);
      let task: Task = {
        ...(done ? inShownList(before, today) : inOwnList(before)),
        ...UNSCHEDULED,
        done,
        doneAt: done ? stampOf(clock.now()) : null,
        updatedAt: nextStamp(clock.now(), before.updatedAt),
      };

      if (repeats(task) && done) {
        const successor = successorOf(before, today, saved.tasks);
        if (successor) putTask(next.tasks, successor);
      } else if (repeats(task)) {
        const successor = findTask(saved.tasks, successorId(id));
        // The successor may be on such a page, and the next tick would then use its id again.
        if (!successor && unreadablePages().length > 0) return fail("unreadable");
        if (successor && isUntouched(successor)) dropTask(next.tasks, successor);
        // A successor that stays has taken the repeat over, with its reminders.
        else if (successor) task = edited(task, { dueDate: firstDate(task), repeatDates: [] });
      }
      putTask(next.tasks, task);
      return ok(undefined);
    });
  }

  /** Returns what `restore` needs. */
  function remove(id: string): Promise<Result<Task | undefined, WriteError>> {
    return store.update((next, saved) => {
      const task = findTask(saved.tasks, id);
      if (task) dropTask(next.tasks, task);
      return ok(task);
    });
  }

  function restore(task: Task): Promise<Result<undefined, WriteError>> {
    return store.update((next, saved) => {
      if (!findTask(saved.tasks, task.id)) putTask(next.tasks, task);
      return ok(undefined);
    });
  }

  /** The next task of a repeat, for the dates ahead that no later task of its chain has yet. */
  function successorOf(task: Task, today: Day, pages: TaskPages): Task | undefined {
    let [, ...dates] = datesOf(task);
    let id = successorId(task.id);
    for (let later = findTask(pages, id); later; later = findTask(pages, id)) {
      const taken = datesOf(later);
      dates = dates.filter((date) => !taken.includes(date));
      id = successorId(id);
    }
    const [dueDate, ...repeatDates] = dates.filter((date) => date >= today);
    if (dueDate === undefined) return undefined;
    const fields = { ...task, dueDate, repeatDates, list: listFor(dueDate, today) };
    return { ...newTask(id, fields, pages), isUnedited: true };
  }

  function edited({ isUnedited: _, ...task }: Task, fields: Partial<TaskFields>): Task {
    return { ...task, ...fields, updatedAt: nextStamp(clock.now(), task.updatedAt) };
  }

  function newTask(id: string, fields: TaskFields, pages: TaskPages): Task {
    const stamp = stampOf(clock.now());
    return {
      ...fields,
      ...UNSCHEDULED,
      id,
      done: false,
      doneAt: null,
      order: nextOrder(pages, unreadablePages()),
      createdAt: stamp,
      updatedAt: stamp,
    };
  }

  function unreadablePages(): string[] {
    return damagedIn(store.get().damage, "tasks", "unreadable");
  }

  return { save, setDone, remove, restore };
}

/** A ticked task stays in the list that showed it, which a wrong clock may have chosen. */
function inShownList(task: Task, today: Day): Task {
  const list = listOn(task, today);
  return list === task.list ? task : { ...task, list, rolledOverFrom: task.list };
}

function inOwnList({ rolledOverFrom, ...task }: Task): Task {
  return { ...task, list: rolledOverFrom ?? task.list };
}

function isUntouched({ done, isUnedited, createdAt, updatedAt }: Task): boolean {
  return !done && (isUnedited ?? updatedAt === createdAt);
}
