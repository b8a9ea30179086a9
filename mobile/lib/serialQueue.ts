/** Returns a function that runs the given tasks one at a time, in call order. */
export function createSerialQueue() {
  let previousTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
