import { expect, test } from "./support/fixtures.js";

test.beforeEach(({ app }) => app.signIn("packaging"));

test("a lookup opens the lot with one request", async ({ app, page }) => {
  const paths = [];
  page.on("request", (request) => paths.push(new URL(request.url()).pathname));
  await app.lookUpCode("(01)09521234000174(10)L2612-04");
  await expect(app.getText("1,152 bottles left")).toBeVisible();
  expect(
    paths.filter((path) => /^\/api\/(lookup|lots|items)/.test(path)),
  ).toEqual(["/api/lookup"]);
});

test("a hardware scanner enters one code after another", async ({
  app,
  page,
}) => {
  await app.openTab("Scan");
  await app.tapButton("Type a code");
  for (const [code, expectedLocation] of [
    ["L2612-04", "Cold store, bay 3"],
    ["27/01", "Cold store, bay 4"],
  ]) {
    await expect(app.getField("Code")).toBeFocused();
    await page.keyboard.type(`${code}\n`);
    await expect(app.getText(expectedLocation)).toBeVisible();
    await app.tapButton("Scan next");
  }
});

test("an unreachable server offers a retry instead of Code not found", async ({
  app,
}) => {
  await app.goOffline();
  await app.lookUpCode("L2612-04");
  await expect(
    app.getText("Can't reach the server. Check you are on the brewery WiFi."),
  ).toBeVisible();
  await app.goOnline();
  await app.tapButton("Try again");
  await expect(app.getHeading("Lot")).toBeVisible();
});

test("an unknown lot of a known product opens the product with a warning", async ({
  app,
}) => {
  await app.lookUpCode("(01)09521234000174(10)L9999");
  await expect(app.getText("PILS-330")).toBeVisible();
  await expect(app.getText("Lot L9999 is not on record.")).toBeVisible();
});

test("a lot links to its batch", async ({ app }) => {
  await app.lookUpCode("L2612-04");
  await app.tapButton("Batch B-2648");
  await expect(app.getHeading("Pils")).toBeVisible();
});

test("a recent scan reopens its record", async ({ app }) => {
  await app.lookUpCode("K-0042");
  await app.tapButton("Scan next");
  await app.tapButton("Cancel");
  await app.tapButton(/^K-0042 .* scanned just now/);
  await expect(app.getHeading("Keg")).toBeVisible();
});

for (const timezoneId of ["Pacific/Honolulu", "Pacific/Tongatapu"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("a best-before date does not shift with the time zone", async ({
      app,
      server,
    }) => {
      await server.runSql("UPDATE lots SET best_before = '2027-06-30'");
      await app.lookUpCode("L2612-04");
      await expect(app.getText("30 Jun 2027")).toBeVisible();
    });
  });
}
