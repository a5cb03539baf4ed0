import { MEASURE_NAMES, READING_INTERVAL_HOURS } from "@shared/rules/readings";

const HOUR_MS = 3_600_000;

export const getTimestamp = ({ takenAt }) => Date.parse(takenAt);

/** Returns both lists as one, newest first. For a shared id, `localReadings` wins. */
export const mergeReadings = (serverReadings, localReadings) => {
  const readingsById = new Map(
    [...serverReadings, ...localReadings].map((reading) => [
      reading.id,
      reading,
    ]),
  );
  return [...readingsById.values()].sort(
    (first, second) => getTimestamp(second) - getTimestamp(first),
  );
};

/** Returns `points` and the `localReadings` that have a gravity, oldest first. */
export const mergeIntoCurve = (points, localReadings) =>
  mergeReadings(
    points,
    localReadings.filter(({ gravitySG }) => gravitySG !== null),
  ).reverse();

/** Returns `tank` as the server will report it once it has `localReadings`. */
export const mergeIntoTank = (tank, localReadings) => {
  const batchReadings = localReadings.filter(
    ({ batchId }) => batchId === tank.currentBatchId,
  );
  if (batchReadings.length === 0) return tank;

  // `lastValues` can be older than `lastReading`, but the server gives no time for them.
  const serverReadings = tank.lastReading
    ? [{ ...tank.lastReading, ...tank.lastValues }]
    : [];
  const readings = mergeReadings(serverReadings, batchReadings);
  const [lastReading] = readings;
  const getLastValue = (name) =>
    readings.find((reading) => reading[name] !== null)?.[name] ??
    tank.lastValues?.[name] ??
    null;
  const intervalHours = READING_INTERVAL_HOURS[tank.currentBatch.status];
  return {
    ...tank,
    lastReading,
    lastValues: Object.fromEntries(
      MEASURE_NAMES.map((name) => [name, getLastValue(name)]),
    ),
    readingDueAt: intervalHours
      ? new Date(
          getTimestamp(lastReading) + intervalHours * HOUR_MS,
        ).toISOString()
      : null,
    hasPendingReading: batchReadings.some(({ queueState }) => queueState),
  };
};
