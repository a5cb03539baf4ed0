import SearchX from "lucide-react-native/icons/search-x";
import Wifi from "lucide-react-native/icons/wifi";
import WifiOff from "lucide-react-native/icons/wifi-off";
import StatusMessage from "@shared/components/StatusMessage";
import { useDevice } from "@shared/hooks/runtime";

const DiscoveryStatus = ({ hasTimedOut, isPermissionDenied }) => {
  const { openSettings } = useDevice();
  if (isPermissionDenied) {
    return (
      <StatusMessage
        icon={WifiOff}
        message="Zwickel needs the local-network permission to find and reach your server on the brewery WiFi."
        action={{ label: "Open settings", onPress: openSettings }}
      />
    );
  }
  return hasTimedOut ? (
    <StatusMessage
      icon={SearchX}
      message="No server found on this network. Enter the address manually."
    />
  ) : (
    <StatusMessage icon={Wifi} message="Looking for your brewery's server…" />
  );
};

export default DiscoveryStatus;
