import {
  createCurveQuery,
  createReadingsQuery,
} from "@features/batches/services/batchQueries";
import { createTanksQuery } from "@features/tanks/services/tankQueries";
import { updateCachedData } from "@shared/hooks/serverData";
import { ServerError } from "@shared/libs/serverError";
import { MAY } from "@shared/rules/permissions";
import {
  mergeIntoCurve,
  mergeIntoTank,
  mergeReadings,
} from "../utils/mergeReadings";

/** Resolves to the stored reading only if the response carries `reading.id`. */
export const postReading = async (apiClient, reading) => {
  const storedReading = await apiClient.post("/readings", reading, {
    permission: MAY.logReadings,
  });
  if (storedReading.id !== reading.id)
    throw new ServerError("The server did not confirm this reading.");
  return { ...reading, ...storedReading };
};

/** Adds `reading` to the cached queries, so it stays visible until they are refetched. */
export const cacheSentReading = ({ queryClient, apiClient }, reading) => {
  const tanksKey = createTanksQuery(apiClient).queryKey;
  const curveKey = createCurveQuery(apiClient, reading.batchId).queryKey;
  const readingsKey = createReadingsQuery(apiClient, reading.batchId).queryKey;

  updateCachedData(queryClient, tanksKey, (tanks) =>
    tanks.map((tank) => mergeIntoTank(tank, [reading])),
  );
  updateCachedData(queryClient, curveKey, ({ points }) => ({
    points: mergeIntoCurve(points, [reading]),
  }));
  updateCachedData(queryClient, readingsKey, ({ pages, pageParams }) => {
    const [firstPage, ...laterPages] = pages;
    const items = mergeReadings(firstPage.items, [reading]);
    return { pageParams, pages: [{ ...firstPage, items }, ...laterPages] };
  });
};
