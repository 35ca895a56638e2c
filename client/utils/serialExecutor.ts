/** Starts `task` once every earlier task has settled, and returns its result. */
export type SerialExecutor = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createSerialExecutor(): SerialExecutor {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
