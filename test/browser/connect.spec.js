import { getCredentials } from "../support/testServer.js";
import { expect, test } from "./support/fixtures.js";

const WIFI_MESSAGE =
  "Can't reach the server. Check you are on the brewery WiFi.";

const forwardOrigin = (page, origin, server) =>
  page.route(`${origin}/**`, async (route) => {
    const response = await route.fetch({
      url: route.request().url().replace(origin, server.url),
    });
    await route.fulfill({ response });
  });

test.afterEach(({ page }) => page.unrouteAll({ behavior: "ignoreErrors" }));

test("acceptance 1: local discovery", async ({ app, server }) => {
  await app.openApp();
  await app.tapButton(`Riverbank 127.0.0.1:${server.port}`);
  await expect(app.getHeading("Sign in")).toBeVisible();
});

test("acceptance 2: manual address", async ({
  app,
  page,
  appServer,
  server,
}) => {
  appServer.setServices([]);
  await forwardOrigin(page, "http://192.168.1.20:8080", server);
  await app.openApp();
  await app.connectToAddress("192.168.1.20:8080");
  await expect(app.getHeading("Sign in")).toBeVisible();
});

test("acceptance 3: private-network error", async ({ app, page }) => {
  // The request is never answered, so the health check times out.
  await page.route("http://100.101.5.9:8080/**", () => {});
  await app.openApp();
  await app.connectToAddress("100.101.5.9");
  await expect(
    app.getText(
      "Can't reach the server. Check that your private-network app is connected.",
    ),
  ).toBeVisible();
});

test("an unreachable LAN address shows the WiFi message", async ({
  app,
  page,
}) => {
  await page.route("http://192.168.1.20:8080/**", (route) => route.abort());
  await app.openApp();
  await app.connectToAddress("192.168.1.20");
  await expect(app.getText(WIFI_MESSAGE)).toBeVisible();
});

test("an unreachable public name suggests typing http://", async ({
  app,
  page,
}) => {
  await page.route("https://brew.example.com:8080/**", (route) =>
    route.abort(),
  );
  await app.openApp();
  await app.connectToAddress("brew.example.com");
  await expect(app.getText(/type http:\/\/ in front/)).toBeVisible();
});

test("a router's page is not accepted as a server", async ({ app, page }) => {
  await page.route("http://192.168.1.1:8080/**", (route) =>
    route.fulfill({ contentType: "text/html", body: "<h1>Router</h1>" }),
  );
  await app.openApp();
  await app.connectToAddress("192.168.1.1");
  await expect(app.getText("This is not a brewery server")).toBeVisible();
});

test("an invalid address shows the cause and keeps the input", async ({
  app,
}) => {
  await app.openApp();
  await app.connectToAddress("192.168.1.300");
  await expect(
    app.getText("An IP address is four numbers from 0 to 255."),
  ).toBeVisible();
  await expect(app.getField("Enter address")).toHaveValue("192.168.1.300");
});

test("a saved server can be forgotten", async ({ app, page }) => {
  await app.signIn("brewer");
  await app.openTab("More");
  await app.tapButton(/^Switch server/);
  await app.tapButton(/^Forget/);
  await page.reload();
  await expect(app.getHeading("On this network")).toBeVisible();
  await expect(app.getHeading("Saved servers")).toBeHidden();
});

test("a reading queued at the brewery is sent from a private-network address", async ({
  app,
  page,
  server,
  api,
}) => {
  await app.signIn("brewer");
  await app.openTank("FV2");
  await app.goOffline();
  await app.saveReading({ Gravity: "1.013" });
  await page.reload();
  await app.openTab("More");
  await app.tapButton(/^Switch server/);
  await app.tapButton("Keep and switch server");

  await forwardOrigin(page, "http://100.101.5.9:8080", server);
  await app.connectToAddress("100.101.5.9");
  await app.submitCredentials(getCredentials("brewer"));
  await expect
    .poll(
      async () => (await api.findByName("/tanks", "FV2")).lastReading.gravitySG,
    )
    .toBe(1.013);
});
