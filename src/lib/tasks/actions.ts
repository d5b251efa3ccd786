import * as v from "valibot";

import { nextStamp, stampOf, todayOn, type Day } from "../dates";
import type { Task } from "../records/task";
import { dropTask, findTask, nextOrder, putTask, type TaskPages } from "../records/task-pages";
import { fail, ok, type Result } from "../result";
import { damagedIn } from "../store/damage";
import type { Services, WriteError } from "../store/store";
import { fieldsSchema, listAfterSave, type TaskFields } from "./fields";
import { listFor, listOn } from "./lists";
import { datesAhead, successorId } from "./repeats";

export type TaskError = WriteError | "invalid";

const UNSCHEDULED = { reminderAt: null, notificationId: null };

/** These change the store and nothing else. Notifications follow the store: see `upkeep.ts`. */
export function createTasks({ store, clock }: Services) {
  /** Creates the task if the id is new, so saving twice makes one task. */
  function save(id: string, input: TaskFields): Promise<Result<Task, TaskError>> {
    return store.update<Task, "invalid">((next, saved) => {
      const today = todayOn(clock);
      const before = findTask(saved.tasks, id);
      const parsed = v.safeParse(fieldsSchema(before, today), input);
      if (!parsed.success) return fail("invalid");

      const fields = {
        ...parsed.output,
        title: input.title.trim(),
        notes: input.notes.trim(),
        list: listAfterSave(before, input, today),
      };
      const task = before ? { ...before, ...fields } : newTask(id, fields, saved.tasks);
      if (JSON.stringify(task) === JSON.stringify(before)) return ok(task);
      if (before) task.updatedAt = nextStamp(clock.now(), before.updatedAt);
      putTask(next.tasks, task);
      return ok(task);
    });
  }

  function setDone(id: string, done: boolean): Promise<Result<undefined, WriteError>> {
    return store.update<undefined, "unreadable">((next, saved) => {
      const task = findTask(saved.tasks, id);
      if (!task || task.done === done) return ok(undefined);
      const today = todayOn(clock);
      putTask(next.tasks, {
        ...task,
        ...UNSCHEDULED,
        done,
        doneAt: done ? stampOf(clock.now()) : null,
        list: listOn({ ...task, done: false }, today),
        updatedAt: nextStamp(clock.now(), task.updatedAt),
      });
      if (task.repeatDates.length === 0) return ok(undefined);

      const successor = findTask(saved.tasks, successorId(id));
      if (done) {
        const made = successor ? undefined : successorOf(task, today, saved.tasks);
        if (made) putTask(next.tasks, made);
      } else if (successor) {
        if (successor.updatedAt === successor.createdAt) dropTask(next.tasks, successor);
      } else if (hiddenPages().length > 0) {
        // The successor may be out of sight, and the next tick would then use its id again.
        return fail("unreadable");
      }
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

  function successorOf(task: Task, today: Day, pages: TaskPages): Task | undefined {
    const [dueDate, ...repeatDates] = datesAhead(task, today);
    if (dueDate === undefined) return undefined;
    const fields = { ...task, dueDate, repeatDates, list: listFor(dueDate, today) };
    return newTask(successorId(task.id), fields, pages);
  }

  function newTask(id: string, fields: TaskFields, pages: TaskPages): Task {
    const stamp = stampOf(clock.now());
    return {
      ...fields,
      ...UNSCHEDULED,
      id,
      done: false,
      doneAt: null,
      order: nextOrder(pages, hiddenPages()),
      createdAt: stamp,
      updatedAt: stamp,
    };
  }

  function hiddenPages(): string[] {
    return damagedIn(store.get().damage, "tasks", "unreadable");
  }

  return { save, setDone, remove, restore };
}
