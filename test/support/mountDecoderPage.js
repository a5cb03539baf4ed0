/* global document, window */

/** Runs in a browser. Mounts `html` in an iframe and defines `window.decodePhoto(base64)`. */
export const mountDecoderPage = ({ html, searchBudgetMs }) =>
  new Promise((resolveMounted) => {
    const frame = document.createElement("iframe");
    frame.srcdoc = html;
    let resolveDecoded;
    window.addEventListener("message", ({ data }) => {
      const { type, codes } = JSON.parse(data);
      if (type === "ready") resolveMounted();
      else if (type !== "progress") resolveDecoded(codes);
    });
    window.decodePhoto = (base64) =>
      new Promise((resolve) => {
        resolveDecoded = resolve;
        frame.contentWindow.postMessage(
          JSON.stringify({
            id: 1,
            base64,
            deadline: Date.now() + searchBudgetMs,
          }),
          "*",
        );
      });
    document.body.append(frame);
  });
