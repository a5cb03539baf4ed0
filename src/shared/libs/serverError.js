const WIFI_MESSAGE =
  "Can't reach the server. Check you are on the brewery WiFi.";
const PRIVATE_NETWORK_MESSAGE =
  "Can't reach the server. Check that your private-network app is connected.";

// These 4xx statuses concern the session or the timing, not the request's content.
const RETRYABLE_STATUSES = [401, 408, 429];

/**
 * A failed request with a user-facing `message`. `status` is set only if the brewery
 * server responded. `hasResponse` is also true for a response from another service.
 */
export class ServerError extends Error {
  constructor(message, { status, hasResponse = false } = {}) {
    super(message);
    this.status = status;
    this.hasResponse = hasResponse;
  }
}

export const createUnreachableError = (server, details) =>
  new ServerError(
    server.isPrivateNetwork ? PRIVATE_NETWORK_MESSAGE : WIFI_MESSAGE,
    details,
  );

/** Whether the server rejected the request's content, so that a retry cannot succeed. */
export const isPermanentError = ({ status }) =>
  status >= 400 && status < 500 && !RETRYABLE_STATUSES.includes(status);
