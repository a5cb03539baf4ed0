import { createStore } from "zustand";
import { createUnreachableError, ServerError } from "./serverError";

/**
 * Sends authenticated requests to the current server. A request waits until a health
 * check has confirmed that the address still reports the saved `serverId`.
 */
export const createApiClient = ({ httpClient, serverStore, sessionStore }) => {
  const connectionStore = createStore(() => ({
    connectionError: null,
    passedCheckCount: 0,
  }));
  // The pending or passed health check. Null while the address is unverified.
  let currentCheck = null;

  const markDisconnected = (error) => {
    currentCheck = null;
    connectionStore.setState({ connectionError: error.message });
  };

  const markConnected = () =>
    connectionStore.setState(({ passedCheckCount }) => ({
      connectionError: null,
      passedCheckCount: passedCheckCount + 1,
    }));

  const verifyServer = async (server) => {
    try {
      const health = await httpClient.checkHealth(server);
      if (health.serverId !== server.serverId)
        return createUnreachableError(server);
      await serverStore.updateFromHealth(server.id, health);
      return null;
    } catch (error) {
      return error;
    }
  };

  /** Starts a health check that supersedes any pending one. Resolves to its error or null. */
  const checkConnection = () => {
    const check = verifyServer(serverStore.getCurrentServer()).then((error) => {
      if (currentCheck !== check) return error;
      if (error) markDisconnected(error);
      else markConnected();
      return error;
    });
    currentCheck = check;
    return check;
  };

  /** Resolves when the latest health check has passed, and rejects if it has failed. */
  const waitUntilVerified = async () => {
    const check = currentCheck ?? checkConnection();
    const error = await check;
    if (error && !currentCheck) throw error;
    if (currentCheck !== check) await waitUntilVerified();
  };

  const isCurrentSession = (session) =>
    sessionStore.getSession()?.token === session.token;

  /** Sends `request` with the bearer token. A 403 revokes `permission` from the session. */
  const sendRequest = async ({ permission, headers, ...request }) => {
    const session = sessionStore.getSession();
    const server = serverStore.getCurrentServer();
    if (session) await waitUntilVerified();
    if (!session || !isCurrentSession(session))
      throw new ServerError("Sign in again.", { status: 401 });

    const checkAtSendTime = currentCheck;
    try {
      return await httpClient.sendRequest(server, {
        ...request,
        headers: { ...headers, Authorization: `Bearer ${session.token}` },
      });
    } catch (error) {
      if (!isCurrentSession(session)) throw error;
      if (error.status === 401)
        await sessionStore.endSession({ hasExpired: true });
      if (error.status === 403 && permission)
        await sessionStore.revokePermission(permission);
      if (!error.status && currentCheck === checkAtSendTime)
        markDisconnected(error);
      throw error;
    }
  };

  const requestJson = async (path, request) => {
    const response = await sendRequest({ ...request, url: `/api${path}` });
    return response.data;
  };

  return {
    connectionStore,
    checkConnection,
    waitUntilVerified,
    sendRequest,
    get: requestJson,
    post: (path, data, request) =>
      requestJson(path, { ...request, method: "post", data }),
  };
};
