import { useIsFocused } from "@react-navigation/native";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { keepFirstPage } from "@shared/libs/queryCache";
import { useRuntime } from "./runtime";

// Query keys: [path, filters] for a list and [path, id] for a record.

const SEARCH_OPTIONS = {
  meta: { isSearch: true },
  gcTime: 30_000,
  placeholderData: keepPreviousData,
};

const flattenPages = ({ pages }) => pages.flatMap(({ items }) => items);

export const createListQuery = (
  apiClient,
  path,
  { filters = {}, permission } = {},
) => ({
  queryKey: [path, filters],
  queryFn: ({ pageParam }) =>
    apiClient.get(path, {
      permission,
      params: { ...filters, cursor: pageParam },
    }),
  initialPageParam: null,
  getNextPageParam: ({ nextCursor }) => nextCursor,
});

/** Applies `update` to cached data, if there is any, and preserves its `dataUpdatedAt`. */
export const updateCachedData = (queryClient, queryKey, update) =>
  queryClient.setQueryData(queryKey, (data) => data && update(data), {
    updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt,
  });

/** Queries a paged list. `data` is the records of every page fetched so far. */
export const useList = (
  path,
  { filters, permission, ...queryOptions } = {},
) => {
  const { apiClient } = useRuntime();
  const queryClient = useQueryClient();
  const listQuery = createListQuery(apiClient, path, { filters, permission });
  const {
    data,
    error,
    dataUpdatedAt,
    hasNextPage,
    isFetching,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    ...listQuery,
    select: flattenPages,
    subscribed: useIsFocused(),
    ...(filters?.q && SEARCH_OPTIONS),
    ...queryOptions,
  });
  const refetchFirstPage = () => {
    updateCachedData(queryClient, listQuery.queryKey, keepFirstPage);
    return refetch();
  };
  return {
    data,
    error,
    dataUpdatedAt,
    hasNextPage,
    isFetching,
    fetchNextPage,
    refetch: refetchFirstPage,
  };
};

const findInCachedLists = (queryClient, path, id) =>
  queryClient
    .getQueryCache()
    .findAll({
      queryKey: [path],
      predicate: ({ state }) => Boolean(state.data?.pages),
    })
    .map(({ state }) => ({
      record: flattenPages(state.data).find((record) => record.id === id),
      updatedAt: state.dataUpdatedAt,
    }))
    .filter(({ record }) => record)
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];

/**
 * Queries one record. Until the response arrives it uses `snapshot`, which is
 * `{record, updatedAt}`, or else the newest copy in a cached list.
 */
export const useRecord = (path, id, { permission, snapshot } = {}) => {
  const { apiClient } = useRuntime();
  const queryClient = useQueryClient();
  const getSnapshot = () =>
    snapshot ?? findInCachedLists(queryClient, path, id);
  return useQuery({
    queryKey: [path, id],
    queryFn: () =>
      apiClient.get(`${path}/${encodeURIComponent(id)}`, { permission }),
    initialData: () => getSnapshot()?.record,
    initialDataUpdatedAt: () => getSnapshot()?.updatedAt,
    // A snapshot can come from an invalidated list, so it is always refetched.
    refetchOnMount: ({ state }) =>
      state.dataUpdateCount === 0 ? "always" : true,
    subscribed: useIsFocused(),
  });
};
