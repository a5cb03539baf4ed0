import { createStore } from "zustand";

const HANG_TIMEOUT_MS = 15_000;

/**
 * The client of the decoder page. DecoderHost mounts the page while the state has
 * `html`, and passes its messages to `handleMessage`. A request with a new `id`
 * cancels the previous one.
 */
export const createPhotoDecoder = () => {
  const store = createStore(() => ({ html: null }));
  let page = null;
  let isPageReady = false;
  let activeJob = null;
  let lastRequestId = 0;

  const attachPage = (mountedPage) => {
    page = mountedPage;
  };

  const postRequest = (request) => {
    if (isPageReady) page?.postMessage(JSON.stringify(request));
  };

  const loadPage = () => {
    // Required lazily, to keep the 1.3 MB module out of startup.
    store.setState({ html: require("../../../../build/decoderPage").default });
  };

  const clearJob = () => {
    clearTimeout(activeJob?.hangTimer);
    activeJob = null;
  };

  const abortJob = (reason) => {
    activeJob?.reject(
      new Error(
        `Decode request ${activeJob.request.id} was aborted: ${reason}.`,
      ),
    );
    clearJob();
  };

  /** Unmounts a crashed or hung page, so that the next photo loads a new one. */
  const unloadPage = () => {
    isPageReady = false;
    store.setState({ html: null });
    abortJob("page unloaded");
  };

  /** Resolves to the decoded strings, or to null if `base64` is not an image. */
  const decodePhoto = (base64, { deadline, onProgress }) => {
    loadPage();
    return new Promise((resolve, reject) => {
      abortJob("superseded");
      lastRequestId++;
      const request = { id: lastRequestId, base64, deadline };
      const hangTimer = setTimeout(unloadPage, HANG_TIMEOUT_MS);
      activeJob = { request, resolve, reject, onProgress, hangTimer };
      postRequest(request);
    });
  };

  const cancelDecoding = () => {
    abortJob("cancelled");
    lastRequestId++;
    postRequest({ id: lastRequestId });
  };

  const handleMessage = (json) => {
    const { type, id, progress, codes } = JSON.parse(json);
    if (type === "ready") {
      isPageReady = true;
      if (activeJob) postRequest(activeJob.request);
      return;
    }
    if (id !== activeJob?.request.id) return;
    if (type === "progress") {
      activeJob.onProgress(progress);
    } else if (type === "done") {
      activeJob.resolve(codes);
      clearJob();
    } else {
      unloadPage();
    }
  };

  return {
    ...store,
    attachPage,
    loadPage,
    unloadPage,
    decodePhoto,
    cancelDecoding,
    handleMessage,
  };
};
