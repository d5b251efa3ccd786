import type { Task } from "./task";

const PAGE_SIZE = 50;

/**
 * Every task, in pages of fifty consecutive `order` values. A page is one stored value, so
 * ticking a task writes the same amount however many tasks there are.
 */
export type TaskPages = Record<string, Task[]>;

export function pageOf(task: Task): string {
  return String(Math.floor(task.order / PAGE_SIZE));
}

export function groupByPage(tasks: readonly Task[]): TaskPages {
  const pages: TaskPages = {};
  for (const task of tasks) (pages[pageOf(task)] ??= []).push(task);
  return pages;
}

/** Every task, by `order`. */
export function allTasks(pages: TaskPages): Task[] {
  return Object.values(pages)
    .flat()
    .sort((one, other) => one.order - other.order);
}

/** Remembers an answer for each page. A page never changes, so only a new one is read again. */
export function perPage<Answer>(read: (page: Task[]) => Answer): (page: Task[]) => Answer {
  const answers = new WeakMap<Task[], Answer>();
  return (page) => {
    let answer = answers.get(page);
    if (answer === undefined) answers.set(page, (answer = read(page)));
    return answer;
  };
}
