/** Long work awaits this between its steps, with the share that is done, so the screen can draw. */
export type OnProgress = (done: number) => Promise<void>;

/** For a step that takes the work from one share to another. */
export function between(onProgress: OnProgress | undefined, from: number, to: number) {
  return onProgress && ((done: number) => onProgress(from + (to - from) * done));
}

/** Calls `step` with each range of at most `size` out of `length`. */
export async function inSteps(
  length: number,
  size: number,
  onProgress: OnProgress | undefined,
  step: (start: number, end: number) => void,
): Promise<void> {
  for (let start = 0; start < length; start += size) {
    await onProgress?.(start / length);
    step(start, Math.min(start + size, length));
  }
}
