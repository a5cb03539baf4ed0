import { createPersistentStore } from "./persistentStore";

// The measured clock offset is uncertain by up to half of the 5 s health timeout.
const CLOCK_OFFSET_TOLERANCE_MS = 3000;

export const selectCurrentServer = ({ savedServers, currentId }) =>
  savedServers.find(({ id }) => id === currentId) ?? null;

export const formatAddress = ({ url }) => url.replace("http://", "");

/** Holds the saved servers, most recently used first. Each URL is a separate entry. */
export const createServerStore = (storage) => {
  const { saveState, ...store } = createPersistentStore(storage, "servers", {
    savedServers: [],
    currentId: null,
  });

  const getCurrentServer = () => selectCurrentServer(store.getState());

  const getServersExcept = (id) =>
    store.getState().savedServers.filter((server) => server.id !== id);

  const setCurrentServer = (server) => {
    const entry = {
      ...server,
      id: server.url,
      lastUsedAt: new Date().toISOString(),
    };
    return saveState({
      currentId: entry.id,
      savedServers: [entry, ...getServersExcept(entry.id)],
    });
  };

  const updateFromHealth = async (id, health) => {
    const server = getCurrentServer();
    if (server?.id !== id) return;
    const hasClockDrifted =
      Math.abs(health.clockOffsetMs - server.clockOffsetMs) >
      CLOCK_OFFSET_TOLERANCE_MS;
    if (hasClockDrifted || health.name !== server.name)
      await setCurrentServer({ ...server, ...health });
  };

  return {
    ...store,
    getCurrentServer,
    setCurrentServer,
    updateFromHealth,
    clearCurrentServer: () => saveState({ currentId: null }),
    removeServer: (id) => saveState({ savedServers: getServersExcept(id) }),
    /** Returns epoch milliseconds, corrected by the offset to the server's clock. */
    getServerTime: () => Date.now() + (getCurrentServer()?.clockOffsetMs ?? 0),
  };
};
