import { randomBytes } from "node:crypto";
import { createRuntime } from "@app/createRuntime";
import { findServer } from "@features/connect/services/findServer";
import { parseAddress } from "@features/connect/utils/address";
import { signIn } from "@features/signIn/services/session";
import { nodeFetch } from "../../support/nodeFetch";
import { getCredentials } from "../../support/testServer";

const waitForever = () => new Promise(() => {});

const createMapStorage = (map, guardCall) => ({
  getItem: guardCall((key) => map.get(key) ?? null),
  setItem: guardCall((key, value) => map.set(key, value)),
  removeItem: guardCall((key) => map.delete(key)),
  getAllKeys: guardCall(() => [...map.keys()]),
});

/** Request handlers for `phone.handleRequest(forwardRequest, {url, options})`. */
export const FAULTS = {
  none: (forwardRequest) => forwardRequest(),
  droppedRequest: () => Promise.reject(new TypeError("fetch failed")),
  lostResponse: (forwardRequest) =>
    forwardRequest().then(FAULTS.droppedRequest),
  serverError: async () =>
    Response.json(
      { code: "server_fault", message: "The server ran into a fault." },
      { status: 500 },
    ),
  loginPage: async () => new Response("<form>Log in to this WiFi</form>"),
  foreignJson: async () => Response.json({ ok: true }),
  truncatedBody: async (forwardRequest) => {
    const response = await forwardRequest();
    return new Response((await response.text()).slice(0, 50));
  },
};

/** Runs the app's real runtime on in-memory storage that survives `restartApp`. */
export const createSimulatedPhone = async (serverUrl, role) => {
  const secureStorage = new Map();
  let launchCount = 0;
  const phone = {
    storage: new Map(),
    runtime: null,
    handleRequest: FAULTS.none,
  };

  // Simulates a kill: the previous runtime can reach neither storage nor the network.
  phone.restartApp = async () => {
    const launchId = ++launchCount;
    const isKilled = () => launchId !== launchCount;
    const guardCall =
      (call) =>
      async (...args) =>
        isKilled() ? waitForever() : call(...args);
    const fetch = (url, options) => {
      const handleRequest = isKilled()
        ? FAULTS.droppedRequest
        : phone.handleRequest;
      return handleRequest(() => nodeFetch(url, options), { url, options });
    };
    phone.runtime = await createRuntime({
      storage: createMapStorage(phone.storage, guardCall),
      secureStorage: createMapStorage(secureStorage, guardCall),
      fetch,
      getRandomBytes: randomBytes,
    });
  };

  phone.signIn = (nextRole) => signIn(phone.runtime, getCredentials(nextRole));
  phone.flushQueue = () => phone.runtime.readingSender.flushQueue();
  phone.getEntries = () => phone.runtime.readingQueue.getState().entries;

  phone.saveReading = async (tank, overrides) => {
    const { createId, serverStore, readingQueue } = phone.runtime;
    const takenAt = new Date(serverStore.getServerTime()).toISOString();
    const reading = {
      id: createId(),
      tankId: tank.id,
      batchId: tank.currentBatchId,
      takenAt,
      gravitySG: 1.02,
      temperatureC: null,
      pH: null,
      note: "",
      ...overrides,
    };
    await readingQueue.enqueueReading(reading, tank.name);
    return reading;
  };

  await phone.restartApp();
  const { httpClient, serverStore } = phone.runtime;
  await serverStore.setCurrentServer(
    await findServer(httpClient, parseAddress(serverUrl), { source: "manual" }),
  );
  await phone.signIn(role);
  return phone;
};
