import { expect, test } from "./support/fixtures.js";
import { findReadings } from "./support/serverState.js";

const waitUntilQueueIsEmpty = (app) =>
  expect
    .poll(async () =>
      (await app.getStorageKeys()).filter((key) => key.includes("reading.")),
    )
    .toEqual([]);

test.beforeEach(({ app }) => app.signIn("brewer"));

test("acceptance 7: offline queue", async ({ app, page, api }) => {
  await app.openTank("FV2");
  await app.goOffline();
  await app.saveReading({ Gravity: "1.013" });
  await expect(app.getText("Pending")).toBeVisible();
  expect(await findReadings(api, "FV2", 1.013)).toHaveLength(0);

  await page.goto("about:blank");
  await app.goOnline();
  await app.openApp();
  await waitUntilQueueIsEmpty(app);
  expect(await findReadings(api, "FV2", 1.013)).toHaveLength(1);
});

test("a whole round works offline from a cold start", async ({
  app,
  page,
  api,
}) => {
  const lastTank = await api.findByName("/tanks", "BT1");
  await app.waitUntilCached(`${lastTank.currentBatchId}/curve`);
  await app.goOffline();
  await page.reload();

  await app.openTank("FV1");
  for (const nextTankName of ["FV2", "FV3", "FV4", "BT1", "FV1"]) {
    await app.saveReading({ Gravity: "1.007" });
    await expect(
      page.getByRole("img", { name: "1 reading not sent yet" }),
    ).toBeVisible();
    await app.tapButton(`Next tank: ${nextTankName}`);
  }
  await app.tapButton("Back");
  await expect(
    page.getByRole("tab", { name: "More, 5 pending" }),
  ).toBeVisible();
});

test("a double tap on Save stores one reading", async ({ app, api }) => {
  await app.openTank("FV2");
  await app.fillFields({ Gravity: "1.013" });
  await app.getButton("Save reading").evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(app.getText("Reading saved.")).toBeVisible();
  await waitUntilQueueIsEmpty(app);
  expect(await findReadings(api, "FV2", 1.013)).toHaveLength(1);
});

test("a storage failure shows an error and keeps the input", async ({
  app,
  page,
}) => {
  await app.openTank("FV2");
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Storage is full.", "QuotaExceededError");
    };
  });
  await app.fillFields({ Gravity: "1.013" });
  await app.tapButton("Save reading");
  await expect(app.getText(/could not store the reading/)).toBeVisible();
  await expect(app.getField("Gravity")).toHaveValue("1.013");
});

test("signing out with an unsent reading keeps it for that user", async ({
  app,
}) => {
  await app.openTank("FV2");
  await app.goOffline();
  await app.saveReading({ Gravity: "1.013" });
  await app.tapButton("Back");
  await app.openTab("More");
  await app.tapButton(/^Sign out/);
  await expect(app.getHeading("1 reading not sent yet")).toBeVisible();
  await app.tapButton("Keep and sign out");
  await expect(
    app.getText("1 reading on this device will be sent when brewer signs in."),
  ).toBeVisible();
});

test.describe("a rejected reading", () => {
  test.beforeEach(async ({ app, page }) => {
    const rejection = {
      status: 422,
      json: { code: "breaks_rule", message: "That batch is closed." },
    };
    await page.route("**/api/readings", (route) => route.fulfill(rejection), {
      times: 1,
    });
    await app.openTank("FV2");
    await app.saveReading({ Gravity: "1.013" });
    await app.tapButton("Back");
    await app.openTab("More, 1 failed");
    await app.tapButton(/^Pending readings/);
    await app.tapButton(/That batch is closed\. Failed$/);
  });

  test("can be retried", async ({ app, api }) => {
    await app.tapButton("Retry");
    await expect.poll(() => findReadings(api, "FV2", 1.013)).toHaveLength(1);
  });

  test("can be corrected", async ({ app, api }) => {
    await app.tapButton("Correct");
    await app.fillFields({ Gravity: "1.012" });
    await app.tapButton("Save reading");
    await expect.poll(() => findReadings(api, "FV2", 1.012)).toHaveLength(1);
    expect(await findReadings(api, "FV2", 1.013)).toHaveLength(0);
  });

  test("can be discarded after a confirmation", async ({ app, api }) => {
    await app.tapButton("Discard");
    await app.tapButton("Discard for good");
    await waitUntilQueueIsEmpty(app);
    expect(await findReadings(api, "FV2", 1.013)).toHaveLength(0);
  });
});
