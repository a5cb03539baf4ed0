import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { subscribeToAppState } from "@shared/utils/appState";

export const useIsForeground = () =>
  useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== "background",
  );
