import { v4 as createUuid } from "uuid";
import { cacheSentReading } from "@features/readings/services/readingApi";
import { createReadingQueue } from "@features/readings/store/readingQueue";
import { createReadingSender } from "@features/readings/store/readingSender";
import { createApiClient } from "@shared/libs/apiClient";
import { createHttpClient } from "@shared/libs/httpClient";
import { createQueryCache } from "@shared/libs/queryCache";
import { DEFAULT_UNITS } from "@shared/rules/units";
import { createPersistentStore } from "@shared/stores/persistentStore";
import { createServerStore } from "@shared/stores/serverStore";
import { createSessionStore } from "@shared/stores/sessionStore";

/** Creates the app's stores and clients, and loads their persisted state from `device`. */
export const createRuntime = async (device) => {
  const { storage, secureStorage } = device;
  const httpClient = createHttpClient(device);
  const serverStore = createServerStore(storage);
  const sessionStore = createSessionStore(secureStorage);
  const unitStore = createPersistentStore(storage, "units", DEFAULT_UNITS);
  const apiClient = createApiClient({ httpClient, serverStore, sessionStore });
  const queryCache = createQueryCache({ storage, sessionStore });
  const { queryClient } = queryCache;
  const readingQueue = createReadingQueue({ storage, sessionStore });
  const readingSender = createReadingSender({
    readingQueue,
    apiClient,
    onReadingSent: (reading) =>
      cacheSentReading({ queryClient, apiClient }, reading),
    onFlushed: () => queryClient.invalidateQueries(),
  });

  await Promise.all([
    serverStore.loadState(),
    unitStore.loadState(),
    readingQueue.loadEntries(),
  ]);
  await sessionStore.loadSession(serverStore.getCurrentServer());
  await queryCache.loadQueries();

  return {
    device,
    httpClient,
    apiClient,
    serverStore,
    sessionStore,
    unitStore,
    queryCache,
    readingQueue,
    readingSender,
    formDrafts: new Map(),
    // Hermes has no global `crypto`, so uuid needs its random bytes passed in.
    createId: () => createUuid({ random: device.getRandomBytes(16) }),
  };
};
