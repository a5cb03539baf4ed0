import { expect, test } from "./support/fixtures.js";

test.beforeEach(({ app }) => app.signIn("packaging"));

test("search ignores case and accents", async ({ app }) => {
  await app.tapButton("Inventory");
  await app.fillFields({ "Search inventory": " ZATEC " });
  await expect(app.getText("Žatec hops")).toBeVisible();
  await expect(app.getText("Flaked oats")).toBeHidden();
});

test("scrolling loads later pages and unmounts earlier rows", async ({
  app,
  page,
  server,
}) => {
  await server.runSql(`INSERT INTO items (name, sku, unit, min_level)
    SELECT 'Aroma hop ' || number, 'HOP-' || number, 'kg', 0 FROM generate_series(100, 299) number`);
  await app.tapButton("Inventory");
  await app.getText("Aroma hop 100").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.getText("Žatec hops")).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await expect(app.getText("Aroma hop 150")).toBeHidden();
});

test.describe("a stock adjustment", () => {
  const getOnHand = async (api) => (await api.findByCode("MALT-PILS")).onHand;

  test.beforeEach(async ({ app }) => {
    await app.tapButton(/^Pilsner malt/);
    await app.tapButton("Adjust stock");
  });

  test("previews the resulting quantity of an ambiguous number", async ({
    app,
  }) => {
    await app.fillFields({ Change: "1,250" });
    await expect(app.getText("76.25 kg")).toBeVisible();
    await expect(app.getText(/^Read as a decimal/)).toBeVisible();
  });

  test("removes a restocked item from Today", async ({ app }) => {
    await app.fillFields({ Change: "500" });
    await app.getField("Usual reasons").selectOption("Delivery received");
    await app.tapButton("Save adjustment");
    await expect(app.getText("575 kg on hand")).toBeVisible();
    await app.tapButton("Back");
    await expect(app.getHeading("Today")).toBeVisible();
    await expect(app.getText("Pilsner malt")).toBeHidden();
  });

  test("below zero is blocked with the server's message until the input changes", async ({
    app,
  }) => {
    await app.fillFields({ Change: "-76", Reason: "Spilled" });
    await app.tapButton("Save adjustment");
    await expect(
      app.getText("Stock cannot go below 0: only 75 kg on hand."),
    ).toBeVisible();
    await expect(app.getButton("Save adjustment")).toBeDisabled();
    await app.fillFields({ Change: "-75" });
    await expect(app.getButton("Save adjustment")).toBeEnabled();
  });

  test.describe("whose response was lost", () => {
    test.beforeEach(async ({ app }) => {
      await app.dropNextResponse("/api/stock-adjustments");
      await app.fillFields({ Change: "-5", Reason: "Spilled" });
      await app.tapButton("Save adjustment");
      await expect(app.getText(/^Can't reach the server/)).toBeVisible();
    });

    test("is booked once on retry", async ({ app, api }) => {
      await app.tapButton("Save adjustment");
      await expect(app.getText("70 kg on hand")).toBeVisible();
      expect(await getOnHand(api)).toBe(70);
    });

    test("reports the first values if they were edited before the retry", async ({
      app,
      api,
    }) => {
      await app.fillFields({ Change: "-6" });
      await app.tapButton("Save adjustment");
      await expect(
        app.getText(/first try did reach the server, and stands: −5 kg/),
      ).toBeVisible();
      expect(await getOnHand(api)).toBe(70);
    });
  });
});
