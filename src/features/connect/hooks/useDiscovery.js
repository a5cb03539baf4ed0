import { useEffect, useState } from "react";
import { useDevice } from "@shared/hooks/runtime";
import { subscribeToForeground } from "@shared/utils/appState";
import { getServiceAddresses } from "../utils/address";

const REFRESH_INTERVAL_MS = 5000;
const DISCOVERY_TIMEOUT_MS = 10_000;
// The iOS permission check advertises a service of our own type under this name.
const PERMISSION_PROBE_NAME = /^rnzeroconf-/;

const toServers = (services) =>
  services
    .filter(({ name }) => !PERMISSION_PROBE_NAME.test(name))
    .map((service) => ({
      name: service.name,
      addresses: getServiceAddresses(service),
    }))
    .filter(({ addresses }) => addresses.length > 0);

const sortByName = (servers) =>
  [...servers].sort((first, second) => (first.name < second.name ? -1 : 1));

/** Browses for servers over mDNS while the component is mounted. */
export const useDiscovery = () => {
  const { discovery, network } = useDevice();
  const [discoveredServers, setDiscoveredServers] = useState([]);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    let refreshTimer;
    let hasScanFailed = false;
    let wasPermissionDenied = false;
    let isMounted = true;

    // A restarted scan begins empty. To avoid flicker, only `refreshServers` removes entries.
    const addResolvedServers = () => {
      const resolvedServers = toServers(discovery.getServices());
      const isUnresolved = ({ name }) =>
        resolvedServers.every((server) => server.name !== name);
      setDiscoveredServers((servers) =>
        sortByName([...resolvedServers, ...servers.filter(isUnresolved)]),
      );
    };

    // iOS reports "denied" while its prompt is open, so each refresh repeats a denied check.
    const checkPermission = async () => {
      const isGranted = await discovery.hasPermission().catch(() => true);
      const isNewlyGranted = isGranted && wasPermissionDenied;
      wasPermissionDenied = !isGranted;
      setIsPermissionDenied(!isGranted);
      if (isNewlyGranted && isMounted) restartScan();
    };

    const refreshServers = () => {
      if (hasScanFailed) return restartScan();
      setDiscoveredServers(sortByName(toServers(discovery.getServices())));
      if (wasPermissionDenied) checkPermission();
    };

    const restartScan = () => {
      hasScanFailed = false;
      clearInterval(refreshTimer);
      refreshTimer = setInterval(refreshServers, REFRESH_INTERVAL_MS);
      discovery.startScan({
        onResolved: addResolvedServers,
        onError: () => {
          hasScanFailed = true;
        },
      });
      checkPermission();
    };

    restartScan();
    const timeoutTimer = setTimeout(
      () => setHasTimedOut(true),
      DISCOVERY_TIMEOUT_MS,
    );
    const unsubscribeFromForeground = subscribeToForeground(restartScan);
    const unsubscribeFromNetwork = network.subscribe(restartScan);
    return () => {
      isMounted = false;
      clearInterval(refreshTimer);
      clearTimeout(timeoutTimer);
      unsubscribeFromForeground();
      unsubscribeFromNetwork();
      discovery.stopScan();
    };
  }, [discovery, network]);

  return {
    discoveredServers,
    hasTimedOut,
    isPermissionDenied: isPermissionDenied && discoveredServers.length === 0,
  };
};
