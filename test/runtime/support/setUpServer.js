import { startTestServer } from "../../support/testServer";

/** Starts a server for one Jest file. The result has `server`, `api` and `tank` once tests run. */
export const setUpServer = () => {
  const context = {};
  beforeAll(async () => {
    context.server = await startTestServer();
    context.api = await context.server.signIn("manager");
    context.tank = await context.api.findByName("/tanks", "FV2");
  });
  afterAll(() => context.server.stopServer());
  return context;
};
