/** Long work awaits this between its steps, with the share that is done, so the screen can draw. */
export type Pace = (done: number) => Promise<void>;

/** The pace for a step that takes the work from one share to another. */
export function between(pace: Pace | undefined, from: number, to: number): Pace | undefined {
  return pace && ((done) => pace(from + (to - from) * done));
}

/** Calls `step` with each range of at most `size` out of `length`. */
export async function inSteps(
  length: number,
  size: number,
  pace: Pace | undefined,
  step: (start: number, end: number) => void,
): Promise<void> {
  for (let start = 0; start < length; start += size) {
    await pace?.(start / length);
    step(start, Math.min(start + size, length));
  }
}
