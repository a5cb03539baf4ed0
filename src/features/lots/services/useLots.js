import { useList, useRecord } from "@shared/hooks/serverData";

export const useLots = (filters) => useList("/lots", { filters });

export const useLot = (id) => useRecord("/lots", id);

export const useKeg = (id) => useRecord("/kegs", id);
