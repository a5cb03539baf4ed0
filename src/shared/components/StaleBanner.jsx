import WifiOff from "lucide-react-native/icons/wifi-off";
import { useConnectionError } from "@shared/hooks/runtime";
import { daysUntil, showClock, showDate } from "@shared/rules/dates";
import Banner from "./Banner";

/** Shows the age of a query's data while the app is offline or the refetch failed. */
const StaleBanner = ({ query: { error, dataUpdatedAt } }) => {
  const isOffline = Boolean(useConnectionError());
  if (!dataUpdatedAt || !(isOffline || error)) return null;
  const day =
    daysUntil(dataUpdatedAt) === 0 ? "" : `${showDate(dataUpdatedAt)}, `;
  return (
    <Banner tone="amber" icon={WifiOff}>
      {`${error?.status ? error.message : "Offline."} Showing data from ${day}${showClock(dataUpdatedAt)}.`}
    </Banner>
  );
};

export default StaleBanner;
