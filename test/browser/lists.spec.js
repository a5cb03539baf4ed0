import { expect, test } from "./support/fixtures.js";

test.beforeEach(({ app }) => app.signIn("manager"));

test("batches can be filtered by status", async ({ app }) => {
  await app.openTab("Batches");
  await app.getField("Status").selectOption("Conditioning");
  await expect(app.getButton(/B-2\d{3}/)).toHaveText([/B-2651/]);
});

test("lots can be searched by product", async ({ app }) => {
  await app.tapButton("Lots");
  await app.fillFields({ "Search lots": "marzen" });
  await expect(app.getButton(/bottles/)).toHaveText([/L2607-02.*Expired/]);
});

test("a due order opens with its lines", async ({ app }) => {
  await app.tapButton(/^Order for Corner Taproom/);
  await expect(app.getButton("Pils 330 ml 120 bottles")).toBeVisible();
});

test("a tablet shows the detail beside the list", async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.tapButton("Lots");
  await app.tapButton(/^L2612-01/);
  await expect(app.getText("864 bottles left")).toBeVisible();
  await expect(app.getField("Search lots")).toBeVisible();
});

test.describe("on an empty database", () => {
  test.use({ serverOptions: { seedData: "accounts" } });

  test("an empty list leads to its page in the full interface", async ({
    app,
  }) => {
    await app.openTab("Batches");
    await expect(
      app.getText("No batches yet — create one in the full interface."),
    ).toBeVisible();
    await app.tapButton("Open full interface");
    await expect(
      app.webPage.getByRole("link", { name: "New batch" }),
    ).toBeVisible();
  });
});
