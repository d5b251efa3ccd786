/** Runs a job once every earlier one has ended. A failure reaches its own caller and no other. */
export type Queue = <Value>(job: () => Value | Promise<Value>) => Promise<Value>;

export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
