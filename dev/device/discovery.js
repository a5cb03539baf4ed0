/** A browser has no mDNS, so this reads the service list from the app's own origin. */
export const createDiscovery = () => {
  let services = [];
  let scanId = 0;

  const startScan = async ({ onResolved, onError }) => {
    services = [];
    const ownScanId = ++scanId;
    try {
      const response = await fetch("/discovery.json");
      const listedServices = await response.json();
      if (scanId !== ownScanId) return;
      services = listedServices;
      services.forEach((service) => onResolved(service));
    } catch (error) {
      if (scanId === ownScanId) onError(error);
    }
  };

  const stopScan = () => {
    scanId++;
  };

  return {
    startScan,
    stopScan,
    hasPermission: async () => true,
    getServices: () => services,
  };
};
