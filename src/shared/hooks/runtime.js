import { createContext, useContext, useEffect, useState } from "react";
import { useStore } from "zustand";
import { selectCurrentServer } from "@shared/stores/serverStore";
import { hasPermission } from "@shared/stores/sessionStore";

const CLOCK_TICK_MS = 20_000;

/** Provides the result of `createRuntime`: the device, stores, clients and reading queue. */
export const RuntimeContext = createContext(null);

export const useRuntime = () => useContext(RuntimeContext);

export const useDevice = () => useRuntime().device;

export const useServer = () =>
  useStore(useRuntime().serverStore, selectCurrentServer);

export const useSession = () =>
  useStore(useRuntime().sessionStore, ({ session }) => session);

export const useHasPermission = (permission) =>
  hasPermission(useSession(), permission);

/** Returns the user-facing message while the server is unreachable, and otherwise null. */
export const useConnectionError = () =>
  useStore(
    useRuntime().apiClient.connectionStore,
    ({ connectionError }) => connectionError,
  );

export const useUnits = () => useStore(useRuntime().unitStore);

/** Returns the server's time and re-renders every CLOCK_TICK_MS, for relative times. */
export const useServerTime = () => {
  const { getServerTime } = useRuntime().serverStore;
  const [time, setTime] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setTime(getServerTime()), CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, [getServerTime]);
  return time;
};
