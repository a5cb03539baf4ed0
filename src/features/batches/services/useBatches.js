import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { isQueued, useUnsentReadings } from "@features/readings/hooks/useQueue";
import {
  mergeIntoCurve,
  mergeReadings,
} from "@features/readings/utils/mergeReadings";
import { useRuntime } from "@shared/hooks/runtime";
import { useList, useRecord } from "@shared/hooks/serverData";
import { createCurveQuery, getReadingsPath } from "./batchQueries";

export const useBatches = (status) =>
  useList("/batches", { filters: { status } });

/** `snapshot` is `{record, updatedAt}`, taken from the tank that holds the batch. */
export const useBatch = (id, snapshot) =>
  useRecord("/batches", id, { snapshot });

/** Returns a batch's readings and its gravity curve, both including unsent readings. */
export const useBatchReadings = (id) => {
  const { apiClient } = useRuntime();
  const list = useList(getReadingsPath(id));
  const curve = useQuery({
    ...createCurveQuery(apiClient, id),
    subscribed: useIsFocused(),
  });
  const unsentReadings = useUnsentReadings();
  const unsent = useMemo(
    () => unsentReadings.filter(({ batchId }) => batchId === id),
    [unsentReadings, id],
  );
  const points = curve.data?.points;
  return {
    list,
    readings: useMemo(
      () => mergeReadings(list.data ?? [], unsent),
      [list.data, unsent],
    ),
    // Undefined without the server's points, since ABV needs the batch's first gravity.
    curve: useMemo(
      () => points && mergeIntoCurve(points, unsent.filter(isQueued)),
      [points, unsent],
    ),
    refetch: () => Promise.all([list.refetch(), curve.refetch()]),
  };
};
