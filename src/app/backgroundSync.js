import { subscribeToForeground } from "@shared/utils/appState";

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 30_000;

/**
 * Runs a health check at startup, on a network change and on foreground, and repeats
 * it with exponential backoff while the server is unreachable or a reading is queued.
 * Each passed check flushes the queue. Returns a function that stops the sync.
 */
export const startBackgroundSync = ({
  device,
  sessionStore,
  apiClient,
  queryCache,
  readingQueue,
  readingSender,
}) => {
  const { connectionStore } = apiClient;
  let retryTimer = null;
  let backoffMs = INITIAL_BACKOFF_MS;

  const resetBackoff = () => {
    clearTimeout(retryTimer);
    retryTimer = null;
    backoffMs = INITIAL_BACKOFF_MS;
  };

  const isRetryNeeded = () =>
    sessionStore.getSession() &&
    (connectionStore.getState().connectionError || readingQueue.getNextEntry());

  const scheduleRetry = () => {
    if (!isRetryNeeded()) return resetBackoff();
    if (retryTimer) return;
    const timer = setTimeout(async () => {
      backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
      if (!readingSender.isFlushing()) await apiClient.checkConnection();
      // resetBackoff ran during the check, so this timer no longer owns the schedule.
      if (retryTimer !== timer) return;
      retryTimer = null;
      scheduleRetry();
    }, backoffMs);
    retryTimer = timer;
  };

  const checkConnectionNow = () => {
    resetBackoff();
    if (sessionStore.getSession()) apiClient.checkConnection();
  };

  const refetchQueries = () =>
    queryCache.queryClient.invalidateQueries({}, { cancelRefetch: false });

  const handleForeground = () => {
    checkConnectionNow();
    refetchQueries();
  };

  const handleConnectionChange = (state, previousState) => {
    if (state.passedCheckCount > previousState.passedCheckCount)
      readingSender.flushQueue();
    if (previousState.connectionError && !state.connectionError)
      refetchQueries();
    scheduleRetry();
  };

  const handleSessionChange = (state, previousState) => {
    if (state.session) {
      readingSender.flushQueue();
    } else if (previousState.session) {
      Promise.allSettled([
        queryCache.clearQueries(),
        device.webView.clearCookies(),
      ]);
    }
    scheduleRetry();
  };

  const cleanups = [
    queryCache.startPersisting(),
    device.network.subscribe(checkConnectionNow),
    subscribeToForeground(handleForeground),
    readingQueue.subscribe(scheduleRetry),
    connectionStore.subscribe(handleConnectionChange),
    sessionStore.subscribe(handleSessionChange),
    resetBackoff,
  ];
  checkConnectionNow();
  return () => cleanups.forEach((cleanup) => cleanup());
};
