import { createCell } from "../cell";

/** Whether the screens are mounted and can be seen: the splash has gone, and no lock covers them. */
export const isDiaryInView = createCell(false);

/** For what must not open behind the splash or the lock, such as the place that a link leads to. */
export function whenDiaryInView(): Promise<void> {
  return new Promise((resolve) => {
    if (isDiaryInView.get()) return resolve();
    const stop = isDiaryInView.subscribe(() => {
      stop();
      resolve();
    });
  });
}
