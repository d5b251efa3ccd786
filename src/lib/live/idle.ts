import { drafts } from "./diary";

const QUIET_MS = 300;

/** Runs each job in a turn of its own, and none until typing has paused. Returns its stop. */
export function runWhenIdle(jobs: readonly (() => unknown)[]): () => void {
  const waiting = [...jobs];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runNextIn(delay: number) {
    clearTimeout(timer);
    if (waiting.length === 0) return;
    timer = setTimeout(() => {
      waiting.shift()?.();
      runNextIn(0);
    }, delay);
  }

  runNextIn(QUIET_MS);
  const stopWatching = drafts.subscribe(() => runNextIn(QUIET_MS));
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}
