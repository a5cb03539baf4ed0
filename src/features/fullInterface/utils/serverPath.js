/** Returns the path and query of `url` relative to `server.url`, or null if it is outside it. */
export const getServerPath = (server, url) => {
  try {
    const baseUrl = new URL(`${server.url}/`);
    const { origin, protocol, pathname, search } = new URL(url);
    // The protocol is compared too, because a blob: URL has its creator's origin.
    const isOnServer =
      origin === baseUrl.origin &&
      protocol === baseUrl.protocol &&
      `${pathname}/`.startsWith(baseUrl.pathname);
    return isOnServer
      ? `/${pathname.slice(baseUrl.pathname.length)}${search}`
      : null;
  } catch {
    return null;
  }
};
