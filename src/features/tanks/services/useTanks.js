import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { isQueued, useUnsentReadings } from "@features/readings/hooks/useQueue";
import { mergeIntoTank } from "@features/readings/utils/mergeReadings";
import { useRuntime } from "@shared/hooks/runtime";
import { createTanksQuery } from "./tankQueries";

/** Returns the tanks in round order, with the user's queued readings merged in. */
export const useTanks = () => {
  const { apiClient } = useRuntime();
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    ...createTanksQuery(apiClient),
    subscribed: useIsFocused(),
  });
  const unsent = useUnsentReadings();
  const tanks = useMemo(() => {
    const pending = unsent.filter(isQueued);
    return data?.map((tank) => mergeIntoTank(tank, pending));
  }, [data, unsent]);
  return { data: tanks, error, dataUpdatedAt, refetch };
};
