import { expect, test } from "./support/fixtures.js";
import { findLayoutFaults } from "./support/layoutFaults.js";
import { visitAllScreens } from "./support/tour.js";

test.describe.configure({ timeout: 240_000 });

test("acceptance 12: no outside traffic", async ({
  app,
  context,
  appServer,
  server,
}) => {
  const origins = new Set();
  context.on("request", (request) =>
    origins.add(new URL(request.url()).origin),
  );
  await visitAllScreens(app, () => {});
  // The app's own origin stands in for the installed bundle. The iframe uses localhost.
  expect([...origins].sort()).toEqual(
    [appServer.url, server.url, `http://localhost:${server.port}`].sort(),
  );
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 1180, height: 820 },
]) {
  test(`every screen is accessible at ${viewport.width} points wide`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await visitAllScreens(app, async (screenName) => {
      expect.soft(await findLayoutFaults(page), screenName).toEqual([]);
    });
  });
}
