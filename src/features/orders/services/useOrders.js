import { useList, useRecord } from "@shared/hooks/serverData";
import { MAY } from "@shared/rules/permissions";

const permission = MAY.seeOrders;

export const useOrders = (status) =>
  useList("/orders", { filters: { status }, permission });

export const useOrder = (id) => useRecord("/orders", id, { permission });
