import { isPermanentError } from "@shared/libs/serverError";
import { postReading } from "../services/readingApi";

/**
 * Sends the signed-in user's queued readings in order, until none is left or one fails
 * with a transient error. `onFlushed` runs after a flush that sent at least one.
 */
export const createReadingSender = ({
  readingQueue,
  apiClient,
  onReadingSent,
  onFlushed,
}) => {
  let activeFlush = null;

  /** Returns "sent", "rejected" (permanent error) or "interrupted" (transient error). */
  const sendEntry = async (entry) => {
    readingQueue.setSendingId(entry.reading.id);
    try {
      onReadingSent(await postReading(apiClient, entry.reading));
      await readingQueue.removeSentEntry(entry);
      return "sent";
    } catch (error) {
      const isPermanent = isPermanentError(error);
      // A 401 concerns the session, so it does not count against the reading.
      if (error.status !== 401)
        await readingQueue.recordFailure(entry, {
          message: error.message,
          isPermanent,
        });
      return isPermanent ? "rejected" : "interrupted";
    } finally {
      readingQueue.setSendingId(null);
    }
  };

  // Checked before each send, so that time spent offline uses up no attempts.
  const isServerReachable = () =>
    apiClient.waitUntilVerified().then(
      () => true,
      () => false,
    );

  const sendEntries = async () => {
    let sentCount = 0;
    while (readingQueue.getNextEntry() && (await isServerReachable())) {
      // Read again: the user or the queue can change during the health check.
      const entry = readingQueue.getNextEntry();
      if (!entry) break;
      const outcome = await sendEntry(entry);
      if (outcome === "interrupted") break;
      if (outcome === "sent") sentCount++;
    }
    if (sentCount > 0) onFlushed();
  };

  const flushQueue = () => {
    activeFlush ??= sendEntries().finally(() => {
      activeFlush = null;
    });
    return activeFlush;
  };

  return { flushQueue, isFlushing: () => activeFlush !== null };
};
