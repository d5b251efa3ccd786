const SLICE_MS = 12;

/** Runs steps a few milliseconds at a time, with touches and frames in between. Returns its stop. */
export function runInSlices(
  steps: Iterator<void>,
  afterSlice: (isDone: boolean) => void,
  delay = 0,
) {
  let timer = setTimeout(slice, delay);

  function slice() {
    const end = performance.now() + SLICE_MS;
    let isDone = false;
    while (!isDone && performance.now() < end) isDone = steps.next().done === true;
    if (!isDone) timer = setTimeout(slice, 0);
    afterSlice(isDone);
  }

  return () => clearTimeout(timer);
}
