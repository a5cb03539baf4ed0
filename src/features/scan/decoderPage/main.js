// The entry point of the page that scripts/buildDecoderPage.js bundles. It runs in a
// hidden web view, because Hermes has no WebAssembly.
import { prepareZXingModule } from "zxing-wasm/reader";
import wasmBinary from "zxing-wasm/reader/zxing_reader.wasm";
import { findCodes } from "./findCodes.js";

// Each report crosses the native bridge and re-renders the Scan screen.
const PROGRESS_INTERVAL_MS = 100;

const host = window.ReactNativeWebView ?? window.parent;
const postToHost = (message) => host.postMessage(JSON.stringify(message));

// Without `wasmBinary`, zxing-wasm fetches its binary from a CDN.
const zxingReady = prepareZXingModule({
  overrides: { wasmBinary },
  fireImmediately: true,
});

// Uses a MessageChannel, because timers in a hidden page are throttled to one per second.
const yieldToEventLoop = () =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });

// Uses a Blob, because loading a multi-megabyte data URL is as slow as decoding the JPEG.
const loadBitmap = (base64) => {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++)
    bytes[index] = binary.charCodeAt(index);
  return createImageBitmap(new Blob([bytes])).catch(() => null);
};

let latestRequestId = null;

const decodePhoto = async ({ id, base64, deadline }) => {
  const [photo] = await Promise.all([loadBitmap(base64), zxingReady]);
  if (!photo) return null;
  let lastReportTime = Date.now();
  const reportProgress = async (progress) => {
    if (Date.now() - lastReportTime < PROGRESS_INTERVAL_MS) return true;
    lastReportTime = Date.now();
    postToHost({ type: "progress", id, progress });
    await yieldToEventLoop();
    return id === latestRequestId;
  };
  return findCodes(photo, { deadline, reportProgress }).finally(() =>
    photo.close(),
  );
};

// A request without `base64` only cancels the previous one.
const handleMessage = ({ data }) => {
  const request = JSON.parse(data);
  const { id } = request;
  latestRequestId = id;
  if (request.base64 === undefined) return;
  decodePhoto(request).then(
    (codes) => postToHost({ type: "done", id, codes }),
    () => postToHost({ type: "failed", id }),
  );
};

// The capture phase covers both targets: `document` on Android and `window` on iOS.
window.addEventListener("message", handleMessage, true);
postToHost({ type: "ready" });
