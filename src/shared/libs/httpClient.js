import axios from "axios";
import { withTimeout } from "@shared/utils/withTimeout";
import { createUnreachableError, ServerError } from "./serverError";

const HEALTH_TIMEOUT_MS = 5000;
const DEFAULT_TIMEOUT_MS = 12_000;
const API_VERSION = 1;

const toServerError = (server, axiosError) => {
  const { status, data } = axiosError.response ?? {};
  const isApiError =
    status >= 400 &&
    typeof data?.code === "string" &&
    typeof data.message === "string";
  if (isApiError)
    return new ServerError(data.message, { status, hasResponse: true });
  if (status === 401)
    return new ServerError("Sign in again.", { status, hasResponse: true });
  // A gateway's 5xx means that the server is down, not that the address is wrong.
  return createUnreachableError(server, { hasResponse: status < 500 });
};

// A proxy's login page or a truncated body fails JSON parsing and arrives as a string.
const hasCompleteBody = ({ status, data }) =>
  status === 204 || (status > 0 && data !== null && typeof data === "object");

const isHealthBody = ({ serverId, name, time }) =>
  typeof serverId === "string" &&
  typeof name === "string" &&
  !Number.isNaN(Date.parse(time));

export const createHttpClient = (device) => {
  const axiosInstance = axios.create({
    adapter: "fetch",
    env: {
      // With React Native's Request class, axios drops the `redirect` option.
      Request: null,
      Response: null,
      fetch: (url, options) =>
        device.fetch(url, {
          ...options,
          redirect: "manual",
          credentials: "omit",
        }),
    },
    headers: { "Cache-Control": "no-store", "User-Agent": false },
    paramsSerializer: { indexes: null },
    allowAbsoluteUrls: false,
  });

  const sendRequest = async (
    server,
    { timeoutMs = DEFAULT_TIMEOUT_MS, ...request },
  ) => {
    const abortController = new AbortController();
    const pendingResponse = axiosInstance
      .request({
        ...request,
        baseURL: server.url,
        signal: abortController.signal,
      })
      .catch((error) => {
        throw toServerError(server, error);
      });
    const response = await withTimeout(pendingResponse, timeoutMs, () => {
      abortController.abort();
      return createUnreachableError(server);
    });
    if (!hasCompleteBody(response))
      throw createUnreachableError(server, { hasResponse: true });
    return response;
  };

  /** Returns `{serverId, name, clockOffsetMs}`. The request carries no token. */
  const checkHealth = async (server) => {
    const requestedAt = Date.now();
    const { data } = await sendRequest(server, {
      url: "/api/health",
      timeoutMs: HEALTH_TIMEOUT_MS,
    }).catch((error) => {
      // The health route is public, so a 4xx comes from another service.
      throw error.status < 500
        ? createUnreachableError(server, { hasResponse: true })
        : error;
    });
    if (!isHealthBody(data))
      throw createUnreachableError(server, { hasResponse: true });
    if (data.apiVersion !== API_VERSION)
      throw new ServerError("This server needs another version of Zwickel.");

    const roundTripMidpoint = (requestedAt + Date.now()) / 2;
    const clockOffsetMs = Math.round(Date.parse(data.time) - roundTripMidpoint);
    return { serverId: data.serverId, name: data.name, clockOffsetMs };
  };

  return { sendRequest, checkHealth };
};
