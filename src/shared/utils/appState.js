import { AppState } from "react-native";

/** Calls `listener(state)` on each AppState change. Returns an unsubscribe function. */
export const subscribeToAppState = (listener) => {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
};

export const subscribeToForeground = (listener) =>
  subscribeToAppState((state) => {
    if (state === "active") listener();
  });
