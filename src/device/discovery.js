import Zeroconf from "react-native-zeroconf";

const SERVICE = { type: "brewery", protocol: "tcp" };

export const createDiscovery = () => {
  const zeroconf = new Zeroconf();
  let hasPrompted = false;

  const startScan = ({ onResolved, onError }) => {
    zeroconf.removeAllListeners();
    zeroconf.on("resolved", onResolved);
    zeroconf.on("error", onError);
    zeroconf.scan(SERVICE);
  };

  const stopScan = () => {
    zeroconf.removeAllListeners();
    zeroconf.stop();
  };

  const hasPermission = async () => {
    // Android's prompt triggers a foreground event, so prompting on each check would loop.
    const request = !hasPrompted;
    hasPrompted = true;
    return (
      (await zeroconf.checkLocalNetworkAccess({ ...SERVICE, request })) !==
      "denied"
    );
  };

  return {
    startScan,
    stopScan,
    hasPermission,
    getServices: () => Object.values(zeroconf.getServices()),
  };
};
