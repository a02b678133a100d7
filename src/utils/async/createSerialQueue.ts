export type SerialQueue = {
  /** Starts `task` after every earlier task has settled. A task must not await a later one. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result>;
};

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    enqueueTask: (task) => {
      const result = lastTask.then(task);
      // The caller receives the rejection through `result`; later tasks still run.
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
