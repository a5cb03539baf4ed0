import { useEffect, useImperativeHandle, useRef } from "react";
import { useFrameMessages } from "./useFrameMessages";

const LOOPBACK_HOSTS = ["localhost", "127.0.0.1"];
// A browser's error page also fires `load`. It differs in never posting a "loaded" message.
const LOADED_MESSAGE_TIMEOUT_MS = 1500;

const replaceHost = (url, fromHost, toHost) =>
  url.replace(`//${fromHost}:`, `//${toHost}:`);

/** An iframe that reports navigation through the script in frameBridge.js. */
const PageView = ({
  ref,
  url,
  shouldLoadUrl,
  onNavigate,
  onProgress,
  onNetworkError,
  onHttpError,
}) => {
  const frameRef = useRef(null);
  const historyRef = useRef([]);
  const unreportedLoadCountRef = useRef(0);
  const errorTimerRef = useRef(null);
  // localhost and 127.0.0.1 are different sites, and a cross-site iframe gets no cookies.
  const serverHost = new URL(url).hostname;
  const frameHost = LOOPBACK_HOSTS.includes(serverHost)
    ? window.location.hostname
    : serverHost;

  const loadUrl = (targetUrl) =>
    frameRef.current.contentWindow.postMessage(
      { url: replaceHost(targetUrl, serverHost, frameHost) },
      "*",
    );

  useImperativeHandle(ref, () => ({
    reload: () => loadUrl(historyRef.current.at(-1) ?? url),
    goBack: () => {
      historyRef.current.pop();
      loadUrl(historyRef.current.at(-1) ?? url);
    },
  }));

  useFrameMessages(frameRef, (message) => {
    const pageUrl = replaceHost(message.url, frameHost, serverHost);
    if (message.type === "link") {
      if (shouldLoadUrl(pageUrl)) loadUrl(pageUrl);
      return;
    }
    unreportedLoadCountRef.current--;
    if (historyRef.current.at(-1) !== pageUrl) historyRef.current.push(pageUrl);
    onProgress(1);
    if (message.status >= 400) onHttpError(message.status);
    onNavigate({ url: pageUrl, canGoBack: historyRef.current.length > 1 });
  });

  useEffect(() => () => clearTimeout(errorTimerRef.current), []);

  const handleLoad = () => {
    unreportedLoadCountRef.current++;
    clearTimeout(errorTimerRef.current);
    errorTimerRef.current = setTimeout(() => {
      if (unreportedLoadCountRef.current > 0) onNetworkError();
    }, LOADED_MESSAGE_TIMEOUT_MS);
  };

  return (
    <iframe
      ref={frameRef}
      title="Full interface"
      src={replaceHost(url, serverHost, frameHost)}
      onLoad={handleLoad}
      style={{ flex: 1, border: 0 }}
    />
  );
};

export default PageView;
