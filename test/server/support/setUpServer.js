import { after } from "node:test";
import { startTestServer } from "../../support/testServer.js";
import { createSignedInWebClient } from "./webClient.js";

/** Starts a server for one test file, with API and web clients signed in as the manager. */
export const setUpServer = async (options) => {
  const server = await startTestServer(options);
  after(server.stopServer);
  return {
    server,
    api: await server.signIn("manager"),
    web: await createSignedInWebClient(server, "manager"),
  };
};
