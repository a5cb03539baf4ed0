import { useList, useRecord } from "@shared/hooks/serverData";
import { useIdempotentMutation } from "@shared/hooks/useIdempotentMutation";
import { MAY } from "@shared/rules/permissions";

export const useItems = (searchText) =>
  useList("/items", { filters: { q: searchText } });

export const useItem = (id) => useRecord("/items", id);

export const useAdjustStock = () =>
  useIdempotentMutation("/stock-adjustments", MAY.adjustStock);
