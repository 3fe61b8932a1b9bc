/** Returns a function that runs tasks one at a time. A failure goes to `onError` and stops no later task. */
export function createSerialQueue(
  onError: (error: unknown) => void,
): (task: () => Promise<void>) => Promise<void> {
  let lastTask = Promise.resolve();
  return task => {
    lastTask = lastTask.then(task).catch(onError);
    return lastTask;
  };
}
