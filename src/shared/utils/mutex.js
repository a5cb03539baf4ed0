/** Returns `runExclusive(task)`, which runs async tasks one at a time in call order. */
export const createMutex = () => {
  let previousTask = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => {});
    return result;
  };
};
