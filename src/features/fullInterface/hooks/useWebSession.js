import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useRuntime, useServer } from "@shared/hooks/runtime";
import { createUnreachableError } from "@shared/libs/serverError";
import { DOWNLOADS_PATH, SIGN_IN_PATH } from "@shared/rules/webPaths";
import { fetchTicketUrl, shareDownload } from "../services/webAccess";
import { getServerPath } from "../utils/serverPath";

const MIN_RECOVERY_INTERVAL_MS = 10_000;
const INITIAL_PAGE_STATE = {
  progress: 0,
  canGoBack: false,
  errorMessage: null,
};

/** Signs the web view in at `initialPath`. `viewProps` is undefined until it has a ticket. */
export const useWebSession = (initialPath) => {
  const runtime = useRuntime();
  const server = useServer();
  const [pageState, setPageState] = useState(INITIAL_PAGE_STATE);
  const currentPathRef = useRef(initialPath);
  const lastRecoveryRef = useRef({ timestamp: 0, ticketUrl: null });
  const updatePageState = (changes) =>
    setPageState((state) => ({ ...state, ...changes }));

  const download = useMutation({
    mutationFn: (path) => shareDownload(runtime, path),
  });
  const {
    mutate: openSession,
    data: ticketUrl,
    error: ticketError,
  } = useMutation({
    mutationFn: () => fetchTicketUrl(runtime, currentPathRef.current),
    onMutate: () => setPageState(INITIAL_PAGE_STATE),
  });
  useEffect(() => openSession(), [openSession]);

  /** Requests a new ticket. If the API session has expired too, its 401 leads to Sign in. */
  const recoverSession = () => {
    const lastRecovery = lastRecoveryRef.current;
    // A native web view reports each navigation twice: at its start and at its end.
    if (lastRecovery.ticketUrl === ticketUrl) return;
    if (Date.now() - lastRecovery.timestamp < MIN_RECOVERY_INTERVAL_MS) {
      updatePageState({ errorMessage: "The page stopped working." });
      return;
    }
    lastRecoveryRef.current = { timestamp: Date.now(), ticketUrl };
    openSession();
  };

  const handleDownload = (url) => {
    const path = getServerPath(server, url);
    if (path) download.mutate(path);
  };

  const shouldLoadUrl = (url) => {
    const path = getServerPath(server, url);
    if (path === null) return false;
    if (!path.startsWith(DOWNLOADS_PATH)) return true;
    download.mutate(path);
    return false;
  };

  // Checks the origin again, because Android allows a load if `shouldLoadUrl` takes over 250 ms.
  const handleNavigate = ({ url, canGoBack }) => {
    if (url === ticketUrl || url === "about:blank") return;
    const path = getServerPath(server, url);
    if (path === null || path.startsWith(SIGN_IN_PATH)) return recoverSession();
    if (!path.startsWith(DOWNLOADS_PATH)) currentPathRef.current = path;
    updatePageState({ canGoBack });
  };

  // Below 500 the server's own page explains the error, such as an invalid form.
  const handleHttpError = (status) => {
    if (status >= 500)
      updatePageState({
        errorMessage: `The server could not show this page (${status}).`,
      });
  };

  return {
    ...pageState,
    errorMessage: ticketError?.message ?? pageState.errorMessage,
    download,
    openSession,
    viewProps: ticketUrl && {
      url: ticketUrl,
      shouldLoadUrl,
      onNavigate: handleNavigate,
      onDownload: handleDownload,
      onCrash: recoverSession,
      onProgress: (progress) => updatePageState({ progress }),
      onNetworkError: () =>
        updatePageState({
          errorMessage: createUnreachableError(server).message,
        }),
      onHttpError: handleHttpError,
    },
  };
};
