import { test as baseTest, expect } from "@playwright/test";
import { startAppServer } from "../../support/appServer.js";
import { startTestServer } from "../../support/testServer.js";
import { createAppDriver } from "./appDriver.js";

// Chromium itself logs each failed request, and many tests make requests fail.
const NETWORK_LOG = /^Failed to load resource/;

export { expect };

export const test = baseTest.extend({
  serverOptions: [{}, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires an object pattern
  appServer: async ({}, provide) => {
    const appServer = await startAppServer();
    await provide(appServer);
    appServer.stopServer();
  },

  server: async ({ appServer, serverOptions }, provide) => {
    const server = await startTestServer({
      ...serverOptions,
      appPort: appServer.port,
    });
    appServer.setServices([
      { name: "Riverbank", port: server.port, addresses: ["127.0.0.1"] },
    ]);
    await provide(server);
    await server.stopServer();
  },

  /** An API client signed in as the manager, for arranging and checking server state. */
  api: async ({ server }, provide) => provide(await server.signIn("manager")),

  /** Drives the app. A console warning or an uncaught error fails the test. */
  app: async ({ page, appServer, server }, provide) => {
    const consoleProblems = [];
    page.on("pageerror", (error) => consoleProblems.push(error.stack));
    page.on("console", (message) => {
      const isProblem =
        ["error", "warning"].includes(message.type()) &&
        !NETWORK_LOG.test(message.text());
      if (isProblem) consoleProblems.push(message.text());
    });
    await provide(
      createAppDriver(page, { appUrl: appServer.url, serverUrl: server.url }),
    );
    expect(consoleProblems).toEqual([]);
  },
});
