import { createStore } from "zustand";
import { deserializeValue, serializeValue } from "@shared/libs/storageFormat";

const STORAGE_KEY = "session";

/** Compares `serverId` and not the URL, because one server can have several addresses. */
export const belongsToSession = ({ serverId, username }, session) =>
  serverId === session?.serverId && username === session?.username;

/** Whether `session` grants `permission`. An undefined `permission` means unrestricted. */
export const hasPermission = (session, permission) =>
  permission === undefined ||
  Boolean(session?.permissions.includes(permission));

export const createSessionStore = (secureStorage) => {
  const store = createStore(() => ({ session: null, expiredUsername: null }));
  const getSession = () => store.getState().session;

  const loadSession = async (server) => {
    // Android throws if the keystore key is gone. The next sign-in overwrites the value.
    const session = deserializeValue(
      await secureStorage.getItem(STORAGE_KEY).catch(() => null),
    );
    if (!session) return;
    // The iOS keychain outlives an uninstall, and the saved servers do not.
    const matchesServer =
      session.url === server?.url && session.serverId === server?.serverId;
    if (matchesServer) store.setState({ session });
    else await secureStorage.removeItem(STORAGE_KEY);
  };

  const startSession = async (session) => {
    await secureStorage.setItem(STORAGE_KEY, serializeValue(session));
    store.setState({ session, expiredUsername: null });
  };

  const endSession = async ({ hasExpired = false } = {}) => {
    store.setState({
      session: null,
      expiredUsername: hasExpired ? getSession().username : null,
    });
    await secureStorage.removeItem(STORAGE_KEY);
  };

  const revokePermission = async (revokedPermission) => {
    const permissions = getSession().permissions.filter(
      (permission) => permission !== revokedPermission,
    );
    const session = { ...getSession(), permissions };
    store.setState({ session });
    await secureStorage.setItem(STORAGE_KEY, serializeValue(session));
  };

  return {
    ...store,
    getSession,
    loadSession,
    startSession,
    endSession,
    revokePermission,
  };
};
