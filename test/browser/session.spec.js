import { getCredentials } from "../support/testServer.js";
import { expect, test } from "./support/fixtures.js";
import { expireSessions } from "./support/serverState.js";

test("acceptance 4: bad sign-in", async ({ app }) => {
  await app.openApp();
  await app.tapButton(/^Riverbank/);
  await app.submitCredentials({ username: "brewer", password: "incorrect" });
  await expect(app.getText("Wrong username or password.")).toBeVisible();
  expect(await app.getStorageKeys()).not.toContain("secure:session");
});

test("acceptance 11: expired session", async ({ app, server }) => {
  await app.signIn("brewer");
  await app.waitUntilCached("B-2651");
  await expireSessions(server, "brewer");
  await app.page.reload();
  await expect(app.getHeading("Sign in")).toBeVisible();
  expect(await app.getStorageKeys()).not.toContain("secure:session");
});

test("the username ignores case and surrounding spaces", async ({ app }) => {
  await app.openApp();
  await app.tapButton(/^Riverbank/);
  await app.submitCredentials({
    ...getCredentials("brewer"),
    username: " Brewer ",
  });
  await expect(app.getHeading("Today")).toBeVisible();
});

test("signing out leaves only the saved servers in storage", async ({
  app,
}) => {
  await app.signIn("brewer");
  await app.waitUntilCached("FV2");
  await app.openTab("More");
  await app.tapButton(/^Sign out/);
  await expect(app.getHeading("Sign in")).toBeVisible();
  await expect.poll(app.getStorageKeys).toEqual(["storage:servers"]);
});

test("a cold start offline shows cached lists with their age", async ({
  app,
  page,
}) => {
  await app.signIn("brewer");
  await app.waitUntilCached("Reading on FV2");
  await app.goOffline();
  await page.reload();
  await expect(app.getText("Reading on FV2")).toBeVisible();
  await expect(app.getText(/^Offline\. Showing data from/)).toBeVisible();
});

test("a list that was never loaded recovers when the connection returns", async ({
  app,
}) => {
  await app.signIn("brewer");
  await app.goOffline();
  await app.tapButton("Lots");
  await expect(app.getButton("Try again")).toBeVisible();
  await app.goOnline();
  await expect(app.getText("L2612-04")).toBeVisible();
});

test("a brewer is not offered Orders", async ({ app }) => {
  await app.signIn("brewer");
  await expect(app.getButton("Inventory")).toBeVisible();
  await expect(app.getButton("Orders")).toBeHidden();
});

test("packaging staff open a tank's batch without Add reading", async ({
  app,
}) => {
  await app.signIn("packaging");
  await app.openTank("FV2");
  await expect(app.getHeading("Harbour Pale")).toBeVisible();
  await expect(app.getButton("Add reading")).toBeHidden();
});

test("a 403 hides the refused section", async ({ app, server }) => {
  await app.signIn("packaging");
  await server.runSql(
    "UPDATE users SET role = 'brewer' WHERE username = 'packaging'",
  );
  await app.tapButton("Orders");
  await expect(
    app.getText("Your role is not allowed to do this."),
  ).toBeVisible();
  await app.tapButton("Back");
  await expect(app.getButton("Inventory")).toBeVisible();
  await expect(app.getButton("Orders")).toBeHidden();
});

test("a half-typed reading is restored after the session expires", async ({
  app,
  server,
}) => {
  await app.signIn("brewer");
  await app.openTank("FV2");
  await app.fillFields({ Gravity: "1.013" });
  await expireSessions(server, "brewer");
  await app.page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange")),
  );
  await app.submitCredentials(getCredentials("brewer"));
  await app.openTank("FV2");
  await expect(app.getField("Gravity")).toHaveValue("1.013");
});
