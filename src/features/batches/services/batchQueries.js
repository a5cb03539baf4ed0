import { createListQuery } from "@shared/hooks/serverData";

const getBatchPath = (id) => `/batches/${encodeURIComponent(id)}`;

export const getReadingsPath = (id) => `${getBatchPath(id)}/readings`;

export const createReadingsQuery = (apiClient, id) =>
  createListQuery(apiClient, getReadingsPath(id));

export const createCurveQuery = (apiClient, id) => ({
  queryKey: [`${getBatchPath(id)}/curve`],
  queryFn: ({ queryKey: [path] }) => apiClient.get(path),
});
