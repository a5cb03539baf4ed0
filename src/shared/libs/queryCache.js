import { dehydrate, hydrate, QueryClient } from "@tanstack/react-query";
import { belongsToSession } from "@shared/stores/sessionStore";
import { deserializeValue, serializeValue } from "./storageFormat";

const STORAGE_KEY = "cache";
const SAVE_DELAY_MS = 400;
// Android limits AsyncStorage to 6 MB in total and 2 MB per value. The cap keeps
// most of that free for the reading queue.
export const MAX_CACHE_CHARACTERS = 600_000;

/** Drops all pages but the first from infinite-query `data`. Other data is unchanged. */
export const keepFirstPage = (data) =>
  data?.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

const getPriority = ({ meta, state }) =>
  meta?.isPinned ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;

// A restored query shows its last data without its last error, and refetches on use.
const markStale = (query) => ({
  ...query,
  state: {
    ...query.state,
    status: "success",
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

const selectQueriesToPersist = (queryClient) => {
  const { queries } = dehydrate(queryClient, {
    serializeData: keepFirstPage,
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && !meta?.isSearch,
  });
  const candidates = queries
    .map(markStale)
    .sort((first, second) => getPriority(second) - getPriority(first));
  const selected = [];
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  for (const query of candidates) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > remainingCharacters) continue;
    remainingCharacters -= characterCount;
    selected.push(query);
  }
  return selected;
};

export const removePersistedQueries = (storage) =>
  storage.removeItem(STORAGE_KEY);

/** Creates the query client and persists its most recent queries for the signed-in user. */
export const createQueryCache = ({ storage, sessionStore }) => {
  const queryClient = new QueryClient({
    defaultOptions: {
      // networkMode "always": brewery WiFi often has no internet access.
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: 10_000,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  let saveTimer = null;

  const saveQueries = () => {
    saveTimer = null;
    const session = sessionStore.getSession();
    if (!session) return;
    const { serverId, username } = session;
    const queries = selectQueriesToPersist(queryClient);
    // A failed write only costs a refetch.
    storage
      .setItem(STORAGE_KEY, serializeValue({ serverId, username, queries }))
      .catch(() => {});
  };

  const loadQueries = async () => {
    const persisted = deserializeValue(
      await storage.getItem(STORAGE_KEY).catch(() => null),
    );
    if (persisted && belongsToSession(persisted, sessionStore.getSession()))
      hydrate(queryClient, persisted);
  };

  /** Saves shortly after each successful query. Returns a function that stops it. */
  const startPersisting = () => {
    const unsubscribe = queryClient.getQueryCache().subscribe(({ action }) => {
      if (action?.type === "success")
        saveTimer ??= setTimeout(saveQueries, SAVE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(saveTimer);
      saveTimer = null;
    };
  };

  const clearQueries = () => {
    queryClient.clear();
    return removePersistedQueries(storage);
  };

  return { queryClient, loadQueries, startPersisting, clearQueries };
};
