// Triggers the events of the contract suite through the browser APIs, in jsdom.
import { act } from "react";
import { createRoot } from "react-dom/client";

export { createDevice } from "../../../dev/device/createDevice";

window.IS_REACT_ACT_ENVIRONMENT = true;

const root = createRoot(
  document.body.appendChild(document.createElement("div")),
);
const objectUrls = new Map();
let resolveServices;
let lastDownloadLink;

// jsdom has no fetch, object URLs, image loading or downloads.
window.fetch = () =>
  new Promise((resolve) => {
    resolveServices = (services) => resolve({ json: async () => services });
  });
URL.revokeObjectURL = () => {};
URL.createObjectURL = (blob) => {
  const url = `blob:${objectUrls.size}`;
  objectUrls.set(url, blob);
  return url;
};
jest
  .spyOn(HTMLImageElement.prototype, "src", "set")
  .mockImplementation(function () {
    this.dispatchEvent(new Event("load"));
  });
jest
  .spyOn(HTMLAnchorElement.prototype, "click")
  .mockImplementation(function () {
    lastDownloadLink = this;
  });

export const renderElement = (element) => act(() => root.render(element));

export const changeNetwork = (isConnected) =>
  window.dispatchEvent(new Event(isConnected ? "online" : "offline"));

export const publishService = (service) => resolveServices([service]);

export const answerCameraPrompt = (isGranted) => {
  let state = "prompt";
  navigator.permissions = { query: async () => ({ state }) };
  navigator.mediaDevices = {
    getUserMedia: async () => {
      state = isGranted ? "granted" : "denied";
      if (!isGranted)
        throw new DOMException("Permission denied", "NotAllowedError");
      return { getTracks: () => [] };
    },
  };
};

export const answerPhotoPicker = (content) => {
  HTMLInputElement.prototype.click = function () {
    Object.defineProperty(this, "files", {
      value: [new File([content], "photo.jpg", { type: "image/jpeg" })],
    });
    this.dispatchEvent(new Event(content === null ? "cancel" : "change"));
  };
};

export const readSharedFile = async () => ({
  fileName: lastDownloadLink.download,
  byteCount: objectUrls.get(lastDownloadLink.href).size,
});

export const postFromPage = async (data) => {
  window.dispatchEvent(
    new MessageEvent("message", {
      data,
      source: document.querySelector("iframe").contentWindow,
    }),
  );
};

export const finishPageLoad = (url) =>
  postFromPage({ type: "loaded", url, status: 200 });

export const tapPageLink = (url) => postFromPage({ type: "link", url });
