import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import {
  createCurveQuery,
  createReadingsQuery,
} from "@features/batches/services/batchQueries";
import { useConnectionError, useRuntime } from "@shared/hooks/runtime";
import { createTanksQuery } from "../services/tankQueries";

const REFETCH_INTERVAL_MS = 5 * 60_000;
// Limits the cache space used. Tanks past the limit still accept readings offline.
const MAX_PREFETCHED_BATCHES = 30;

const containsLastReading = (cachedReadings, tank) =>
  cachedReadings !== undefined &&
  cachedReadings.pages[0].items[0]?.id === tank.lastReading?.id;

/** Prefetches the tanks and their batches' readings, so that a round works offline. */
const RoundPrefetch = () => {
  const { apiClient } = useRuntime();
  const queryClient = useQueryClient();
  const isOffline = Boolean(useConnectionError());
  const { data: tanks } = useQuery({
    ...createTanksQuery(apiClient),
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  useEffect(() => {
    if (!tanks || isOffline) return;
    let isCancelled = false;

    // One batch at a time, to leave connections free for the visible screen.
    const prefetchBatches = async () => {
      const filledTanks = tanks.filter(({ currentBatch }) => currentBatch);
      for (const tank of filledTanks.slice(0, MAX_PREFETCHED_BATCHES)) {
        if (isCancelled) return;
        const readingsQuery = createReadingsQuery(
          apiClient,
          tank.currentBatchId,
        );
        const curveQuery = createCurveQuery(apiClient, tank.currentBatchId);
        const isCached =
          containsLastReading(
            queryClient.getQueryData(readingsQuery.queryKey),
            tank,
          ) && queryClient.getQueryData(curveQuery.queryKey);
        if (isCached) continue;
        await Promise.all([
          queryClient.prefetchInfiniteQuery(readingsQuery),
          queryClient.prefetchQuery(curveQuery),
        ]);
      }
    };

    prefetchBatches();
    return () => {
      isCancelled = true;
    };
  }, [apiClient, isOffline, queryClient, tanks]);

  return null;
};

export default RoundPrefetch;
