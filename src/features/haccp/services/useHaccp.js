import { useList, useRecord } from "@shared/hooks/serverData";
import { useIdempotentMutation } from "@shared/hooks/useIdempotentMutation";
import { MAY } from "@shared/rules/permissions";

export const useControlPoints = () => useList("/haccp/points");

export const useControlPoint = (id) => useRecord("/haccp/points", id);

export const useChecks = (pointId) =>
  useList("/haccp/records", { filters: { pointId } });

export const useRecordCheck = () =>
  useIdempotentMutation("/haccp/records", MAY.recordHaccp);
