import { getCredentials } from "../support/testServer.js";
import { listWebPages } from "../support/routes.js";
import { expect, test } from "./support/fixtures.js";
import { findLayoutFaults } from "./support/layoutFaults.js";
import { signInToWebInterface } from "./support/webSignIn.js";

test("every web page is accessible at 320 points wide", async ({
  page,
  server,
}) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(server.url);
  expect.soft(await findLayoutFaults(page), "/sign-in").toEqual([]);

  await signInToWebInterface(page, server.url, getCredentials("manager"));
  for (const { path } of await listWebPages(server)) {
    await page.goto(server.url + path);
    expect.soft(await findLayoutFaults(page), path).toEqual([]);
  }
});
