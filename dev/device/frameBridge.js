// Under `npm run dev` the server adds this script to its pages. It gives the iframe in
// PageView.jsx the navigation events that a native web view has.
if (window.parent !== window) {
  // The server's frame-ancestors policy limits the parent to the app's origins.
  const postToApp = (message) => window.parent.postMessage(message, "*");

  document.addEventListener("click", (event) => {
    const link = event.target.closest("a[href]");
    if (!link) return;
    event.preventDefault();
    postToApp({ type: "link", url: link.href });
  });

  window.addEventListener("message", ({ source, data }) => {
    if (source === window.parent) location.replace(data.url);
  });

  const [navigation] = performance.getEntriesByType("navigation");
  postToApp({
    type: "loaded",
    url: location.href,
    status: navigation.responseStatus,
  });
}
