export type TaskQueue = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that runs tasks one at a time, in order. A rejection affects its own task only. */
export function createTaskQueue(): TaskQueue {
  let lastResult = Promise.resolve();
  return (task) => {
    lastResult = lastResult.then(task, task);
    return lastResult;
  };
}
