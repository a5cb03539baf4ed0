import { camera } from "./camera";
import { createDiscovery } from "./discovery";
import HiddenPage from "./HiddenPage";
import { network } from "./network";
import PageView from "./PageView";
import { photos } from "./photos";
import { shareFile } from "./shareFile";
import { createStorage } from "./storage";

// Chromium logs an error for a vibration before the first user gesture.
const vibrate = (pattern) => {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(pattern);
};

/** Creates browser stand-ins with the same interface as the adapters in src/device. */
export const createDevice = () => ({
  storage: createStorage("storage:"),
  secureStorage: createStorage("secure:"),
  fetch: (url, options) => fetch(url, options),
  network,
  discovery: createDiscovery(),
  camera,
  photos,
  webView: {
    PageView,
    HiddenPage,
    // A page cannot delete an HttpOnly cookie. The next ticket overwrites it.
    clearCookies: async () => {},
  },
  haptics: {
    notifySuccess: () => vibrate(40),
    notifyWarning: () => vibrate([40, 60, 40]),
  },
  shareFile,
  getRandomBytes: (byteCount) =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  openSettings: async () =>
    alert("Change this permission in the browser's site settings."),
});
