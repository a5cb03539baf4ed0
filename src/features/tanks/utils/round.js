/** Returns the next tank after `tankId` that holds a batch, wrapping around at the end. */
export const findNextTank = (tanks, tankId) => {
  const index = tanks.findIndex(({ id }) => id === tankId);
  return [...tanks.slice(index + 1), ...tanks.slice(0, index)].find(
    ({ currentBatch }) => currentBatch,
  );
};
