type EnqueueTask = <Result>(task: () => Promise<Result>, signal: AbortSignal) => Promise<Result>;

/** Runs one task at a time, in order. A task whose `signal` has aborted rejects without running. */
export function createTaskQueue(): EnqueueTask {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task, signal) => {
    const result = previousTask.then(() => {
      if (signal.aborted) throw new Error('The signal aborted before the task started.');
      return task();
    });
    previousTask = result.catch(() => undefined);
    return result;
  };
}
