import { createStore } from "zustand";
import { deserializeValue, serializeValue } from "@shared/libs/storageFormat";

/**
 * Creates a zustand store persisted under `storageKey`. `saveState` ignores a failed
 * write, so use it only for settings that a user can enter again.
 */
export const createPersistentStore = (storage, storageKey, initialState) => {
  const store = createStore(() => initialState);

  const loadState = async () => {
    store.setState(
      deserializeValue(await storage.getItem(storageKey)) ?? initialState,
    );
  };

  const saveState = (changes) => {
    store.setState(changes);
    return storage
      .setItem(storageKey, serializeValue(store.getState()))
      .catch(() => {});
  };

  return { ...store, loadState, saveState };
};
