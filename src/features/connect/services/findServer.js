const NOT_A_BREWERY_MESSAGE = "This is not a brewery server";
const PERMISSION_HINT =
  "Zwickel is not allowed to use the local network. Turn on Local Network for it in Settings.";
const PLAIN_HTTP_HINT =
  "If this is a name on your own network, type http:// in front of it.";

const getFailureHint = (
  { isLocal, isPrivateNetwork, isHttpsAssumed },
  isPermissionDenied,
) => {
  if (isPermissionDenied && isLocal && !isPrivateNetwork)
    return PERMISSION_HINT;
  return isHttpsAssumed ? PLAIN_HTTP_HINT : null;
};

/**
 * Health-checks `addresses` in parallel and returns a server profile for the first to
 * pass. If all fail, it throws the first address's error, which may have a `hint`.
 */
export const findServer = async (
  httpClient,
  addresses,
  { source, isPermissionDenied },
) => {
  const checks = addresses.map(
    async ({ url, host, port, isLocal, isPrivateNetwork }) => {
      const address = { url, host, port, isLocal, isPrivateNetwork };
      return { ...address, source, ...(await httpClient.checkHealth(address)) };
    },
  );
  try {
    return await Promise.any(checks);
  } catch (aggregateError) {
    const [error] = aggregateError.errors;
    if (error.hasResponse && !error.status)
      throw new Error(NOT_A_BREWERY_MESSAGE);
    error.hint = getFailureHint(addresses[0], isPermissionDenied);
    throw error;
  }
};
