import { useMemo } from "react";
import { useTanks } from "@features/tanks/services/useTanks";
import { useSession } from "@shared/hooks/runtime";
import { useList } from "@shared/hooks/serverData";
import { MAY } from "@shared/rules/permissions";
import { hasPermission } from "@shared/stores/sessionStore";

const REQUIRED_PERMISSIONS = {
  reading_due: MAY.logReadings,
  haccp_due: MAY.recordHaccp,
  order_due: MAY.seeOrders,
};

/** Returns the attention list without items that are already logged or not permitted. */
export const useAttention = () => {
  const list = useList("/attention", { refetchInterval: 60_000 });
  const { data: tanks } = useTanks();
  const session = useSession();

  const data = useMemo(() => {
    const isReadingLogged = ({ kind, refId, dueAt }) =>
      kind === "reading_due" &&
      tanks?.some(
        ({ id, readingDueAt }) =>
          id === refId && Date.parse(readingDueAt) > Date.parse(dueAt),
      );
    const isAllowed = ({ kind }) =>
      hasPermission(session, REQUIRED_PERMISSIONS[kind]);
    return list.data?.filter(
      (item) => isAllowed(item) && !isReadingLogged(item),
    );
  }, [list.data, tanks, session]);

  return { ...list, data };
};
