import { expect, test } from "./support/fixtures.js";

const findRecords = async (api, value) =>
  (await api.getItems("/haccp/records")).filter(
    (record) => record.value === value,
  );

test.beforeEach(async ({ app }) => {
  await app.signIn("brewer");
  await app.tapButton(/^Cold store temperature/);
});

test("acceptance 10: HACCP fail", async ({ app, api }) => {
  await app.fillFields({ "Measured value": "6" });
  await app.tapButton("Save check");
  await expect(
    app.getText(/needs a corrective action of at least 5 characters/),
  ).toBeVisible();
  expect(await findRecords(api, 6)).toEqual([]);

  await app.fillFields({ "Corrective action": "Closed the door" });
  await app.tapButton("Save check");
  await expect
    .poll(() => findRecords(api, 6))
    .toMatchObject([{ passed: false, correctiveAction: "Closed the door" }]);
});

test("the result shows while the value is typed", async ({ app }) => {
  await app.fillFields({ "Measured value": "4,1" });
  await expect(app.getText("Fail")).toBeVisible();
  await app.fillFields({ "Measured value": "4" });
  await expect(app.getText("Fail")).toBeHidden();
});

test("a recorded check leaves Today", async ({ app }) => {
  await app.fillFields({ "Measured value": "3.75" });
  await app.tapButton("Save check");
  await expect(app.getHeading("Today")).toBeVisible();
  await expect(app.getText("Cold store temperature")).toBeHidden();
});

test("a check saved offline is not queued and keeps its input", async ({
  app,
  page,
  api,
}) => {
  await app.fillFields({ "Measured value": "3.75" });
  await app.goOffline();
  await app.tapButton("Save check");
  await expect(app.getText(/^Can't reach the server/)).toBeVisible();
  await Promise.all([
    page.waitForResponse("**/api/haccp/points/*"),
    app.goOnline(),
  ]);
  await expect(app.getField("Measured value")).toHaveValue("3.75");
  expect(await findRecords(api, 3.75)).toEqual([]);
});

test("a retry after a lost response records one check", async ({
  app,
  api,
}) => {
  await app.dropNextResponse("/api/haccp/records");
  await app.fillFields({ "Measured value": "3.75" });
  await app.tapButton("Save check");
  await expect(app.getText(/^Can't reach the server/)).toBeVisible();
  await app.tapButton("Save check");
  await expect(app.getHeading("Today")).toBeVisible();
  expect(await findRecords(api, 3.75)).toHaveLength(1);
});
