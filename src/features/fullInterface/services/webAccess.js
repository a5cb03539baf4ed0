import { ServerError } from "@shared/libs/serverError";

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Returns a single-use URL that sets the web session cookie and redirects to `path`. */
export const fetchTicketUrl = async ({ apiClient, serverStore }, path) => {
  const { url } = await apiClient.post("/web-tickets", { path });
  if (!url?.startsWith("/"))
    throw new ServerError("The server gave no way in to its pages.");
  return serverStore.getCurrentServer().url + url;
};

/** Downloads `path` with the bearer token and opens the share sheet for the file. */
export const shareDownload = async ({ apiClient, device }, path) => {
  const { data, headers } = await apiClient.sendRequest({
    url: path,
    responseType: "arraybuffer",
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
  });
  const fileName = /filename="?([^";]+)/.exec(
    headers["content-disposition"],
  )?.[1];
  if (!fileName) throw new ServerError("The server did not send a file.");
  await device.shareFile({
    // Sanitised, because it becomes part of a file path.
    fileName: fileName.replace(/^\.+|[^\w.-]/g, "_"),
    mimeType: headers["content-type"].split(";")[0],
    bytes: new Uint8Array(data),
  });
};
