/** Makes a function that runs the tasks given to it one after another. */
export function createTurns(): (task: () => Promise<void>) => Promise<void> {
  let last: Promise<void> = Promise.resolve();
  return task => {
    last = last.then(task, task);
    return last;
  };
}
