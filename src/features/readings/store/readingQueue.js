import { createStore } from "zustand";
import { deserializeValue, serializeValue } from "@shared/libs/storageFormat";
import { belongsToSession } from "@shared/stores/sessionStore";
import { createMutex } from "@shared/utils/mutex";
import { getTimestamp } from "../utils/mergeReadings";

// One key per reading keeps writes small and confines corruption to one entry.
const STORAGE_KEY_PREFIX = "reading.";
const MAX_ATTEMPTS = 5;
const INITIAL_SEND_STATE = { attempts: 0, lastError: null, state: "queued" };

const getStorageKey = ({ reading }) => STORAGE_KEY_PREFIX + reading.id;

/**
 * Holds the readings that no server has confirmed yet, for all users and servers.
 * An entry is `{serverId, username, reading, tankLabel, attempts, lastError, state}`.
 */
export const createReadingQueue = ({ storage, sessionStore }) => {
  const store = createStore(() => ({
    entries: [],
    unreadableCount: 0,
    sendingId: null,
    lastSaved: null,
  }));
  const runExclusive = createMutex();

  const getEntries = () => store.getState().entries;
  const getEntriesExcept = (entry) =>
    getEntries().filter(({ reading }) => reading.id !== entry.reading.id);
  const writeEntry = (entry) =>
    storage.setItem(getStorageKey(entry), serializeValue(entry));

  // A correction keeps the id but replaces the reading object, so compare by identity.
  const isUnchanged = (entry) =>
    getEntries().some(({ reading }) => reading === entry.reading);

  const loadEntries = async () => {
    const keys = (await storage.getAllKeys()).filter((key) =>
      key.startsWith(STORAGE_KEY_PREFIX),
    );
    const values = await Promise.all(keys.map((key) => storage.getItem(key)));
    const entries = values
      .map(deserializeValue)
      .filter((entry) => entry?.reading)
      .sort(
        (first, second) =>
          getTimestamp(first.reading) - getTimestamp(second.reading),
      );
    store.setState({ entries, unreadableCount: keys.length - entries.length });
  };

  /** Resolves once `reading` is in storage. It replaces an entry with the same id. */
  const enqueueReading = (reading, tankLabel) => {
    const { serverId, username } = sessionStore.getSession();
    const entry = {
      serverId,
      username,
      reading,
      tankLabel,
      ...INITIAL_SEND_STATE,
    };
    return runExclusive(async () => {
      await writeEntry(entry);
      store.setState({
        entries: [...getEntriesExcept(entry), entry],
        lastSaved: { reading, savedAt: Date.now() },
      });
    });
  };

  const discardEntry = (entry) =>
    runExclusive(async () => {
      await storage.removeItem(getStorageKey(entry));
      store.setState({ entries: getEntriesExcept(entry) });
    });

  // The next two functions ignore storage errors: the worst case is one more
  // idempotent send after a restart.

  const removeSentEntry = (entry) =>
    runExclusive(async () => {
      if (!isUnchanged(entry)) return;
      store.setState({ entries: getEntriesExcept(entry) });
      await storage.removeItem(getStorageKey(entry)).catch(() => {});
    });

  const updateSendState = (entry, sendState) =>
    runExclusive(async () => {
      if (!isUnchanged(entry)) return;
      const updatedEntry = { ...entry, ...sendState };
      store.setState({
        entries: getEntries().map((other) =>
          other.reading === entry.reading ? updatedEntry : other,
        ),
      });
      await writeEntry(updatedEntry).catch(() => {});
    });

  const recordFailure = (entry, { message, isPermanent }) => {
    const attempts = entry.attempts + 1;
    const state = isPermanent || attempts >= MAX_ATTEMPTS ? "failed" : "queued";
    return updateSendState(entry, { attempts, lastError: message, state });
  };

  /** Returns the signed-in user's oldest queued entry, or undefined. */
  const getNextEntry = () =>
    getEntries().find(
      (entry) =>
        entry.state === "queued" &&
        belongsToSession(entry, sessionStore.getSession()),
    );

  return {
    ...store,
    loadEntries,
    enqueueReading,
    discardEntry,
    removeSentEntry,
    recordFailure,
    getNextEntry,
    requeueEntry: (entry) => updateSendState(entry, INITIAL_SEND_STATE),
    setSendingId: (sendingId) => store.setState({ sendingId }),
  };
};
