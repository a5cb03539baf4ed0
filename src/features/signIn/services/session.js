import { createUnreachableError } from "@shared/libs/serverError";
import { withTimeout } from "@shared/utils/withTimeout";

const SIGN_OUT_TIMEOUT_MS = 2000;

export const signIn = async (
  { httpClient, apiClient, serverStore, sessionStore },
  credentials,
) => {
  const server = serverStore.getCurrentServer();
  // Verify the serverId before sending the password, as for the token.
  const connectionError = await apiClient.checkConnection();
  if (connectionError) throw connectionError;

  const { data } = await httpClient.sendRequest(server, {
    method: "post",
    url: "/api/sessions",
    data: credentials,
  });
  const { token, username, expiresAt, permissions } = data;
  if (!token || !username || !Array.isArray(permissions))
    throw createUnreachableError(server);
  // The user went back to Connect during the request.
  if (serverStore.getCurrentServer()?.id !== server.id) return;
  await sessionStore.startSession({
    serverId: server.serverId,
    url: server.url,
    token,
    username,
    expiresAt,
    permissions,
  });
};

/** Ends the local session, and the server's too if it responds within SIGN_OUT_TIMEOUT_MS. */
export const signOut = async ({ apiClient, sessionStore }) => {
  const request = apiClient.sendRequest({
    method: "delete",
    url: "/api/sessions/current",
  });
  await withTimeout(request, SIGN_OUT_TIMEOUT_MS).catch(() => {});
  await sessionStore.endSession();
};
