import { useMemo } from "react";
import { useTanks } from "@features/tanks/services/useTanks";
import { useSession } from "@shared/hooks/runtime";
import { useList } from "@shared/hooks/serverData";
import { MAY } from "@shared/rules/permissions";

const REQUIRED_PERMISSIONS = {
  reading_due: MAY.logReadings,
  haccp_due: MAY.recordHaccp,
  order_due: MAY.seeOrders,
};

/** Returns the attention list without items that are already logged or not permitted. */
export const useAttention = () => {
  const list = useList("/attention", { refetchInterval: 60_000 });
  const { data: tanks } = useTanks();
  const permissions = useSession()?.permissions;

  const data = useMemo(() => {
    const isReadingLogged = ({ kind, refId, dueAt }) =>
      kind === "reading_due" &&
      tanks?.some(
        ({ id, readingDueAt }) =>
          id === refId && Date.parse(readingDueAt) > Date.parse(dueAt),
      );
    const isAllowed = ({ kind }) =>
      !REQUIRED_PERMISSIONS[kind] ||
      permissions?.includes(REQUIRED_PERMISSIONS[kind]);
    return list.data?.filter(
      (item) => isAllowed(item) && !isReadingLogged(item),
    );
  }, [list.data, tanks, permissions]);

  return { ...list, data };
};
