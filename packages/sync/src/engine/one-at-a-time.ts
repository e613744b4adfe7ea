/** Runs a task one at a time. Calls that come while it runs share one further run, which starts after them. */
export function oneAtATime<T>(task: () => Promise<T>): () => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<T> | undefined;
  return () => {
    if (waiting) return waiting;
    const run = last.then(() => {
      waiting = undefined;
      return task();
    });
    last = run.catch(() => undefined);
    return (waiting = run);
  };
}
