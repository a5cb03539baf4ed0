import { fileURLToPath } from "node:url";

/** Returns `createServer`'s `browserApp` option for an app served on `port`. */
export const getBrowserAppOptions = (port) => ({
  origins: [`http://localhost:${port}`, `http://127.0.0.1:${port}`],
  pageScript: fileURLToPath(new URL("device/frameBridge.js", import.meta.url)),
});
