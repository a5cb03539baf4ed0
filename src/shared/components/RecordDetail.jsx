import { usePullToRefresh } from "@shared/hooks/usePullToRefresh";
import FullInterfaceRow from "./FullInterfaceRow";
import QueryFallback from "./QueryFallback";
import ScrollBody from "./ScrollBody";
import StaleBanner from "./StaleBanner";

/** The body of a detail screen. It calls `children(record)` once `query` has data. */
const RecordDetail = ({ query, webPath, children }) => {
  const refreshControl = usePullToRefresh(query.refetch);
  if (!query.data) return <QueryFallback query={query} />;
  return (
    <ScrollBody refreshControl={refreshControl}>
      <StaleBanner query={query} />
      {children(query.data)}
      <FullInterfaceRow path={webPath} />
    </ScrollBody>
  );
};

export default RecordDetail;
