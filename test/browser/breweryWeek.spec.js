import { execFileSync } from "node:child_process";
import { readFile } from "node:fs/promises";
import { expect, test } from "./support/fixtures.js";

test.use({ serverOptions: { seedData: "none" } });

const createFirstManager = ({ databaseUrl }) => {
  const output = execFileSync(
    process.execPath,
    ["dev/server/addManager.js", "Marta"],
    { env: { ...process.env, DATABASE_URL: databaseUrl }, encoding: "utf8" },
  );
  return { username: "Marta", password: /Password: (\S+)/.exec(output)[1] };
};

test("a brewery's week runs from an empty database through the app alone", async ({
  app,
  page,
  server,
}) => {
  test.slow();
  const { webPage } = app;
  const brewerCredentials = { username: "Jonas", password: "a long password" };

  const followLinks = async (...names) => {
    for (const name of names)
      await webPage.getByRole("link", { name, exact: true }).click();
  };
  const submitForm = async (buttonName, values, selections = {}) => {
    for (const [label, value] of Object.entries(values))
      await webPage.getByLabel(label, { exact: true }).fill(value);
    for (const [label, option] of Object.entries(selections))
      await webPage.getByLabel(label, { exact: true }).selectOption(option);
    await Promise.all([
      page.waitForEvent("framenavigated"),
      webPage.getByRole("button", { name: buttonName }).click(),
    ]);
    await expect(webPage.getByRole("heading", { level: 1 })).toBeVisible();
    await expect(webPage.getByRole("alert")).toBeHidden();
  };
  const downloadFile = async (linkName) => {
    const [download] = await Promise.all([
      page.waitForEvent("download"),
      followLinks(linkName),
    ]);
    return readFile(await download.path());
  };
  const openFullInterface = async () => {
    await app.openTab("More");
    await app.tapButton(/^Full interface/);
  };
  const switchUser = async (credentials) => {
    await app.openTab("More");
    await app.tapButton(/^Sign out/);
    await app.submitCredentials(credentials);
  };

  const managerCredentials = createFirstManager(server);
  await app.openApp();
  await app.connectToAddress(server.url);
  await app.submitCredentials(managerCredentials);

  await test.step("create a tank, a batch, a product, a control point and a user", async () => {
    await openFullInterface();
    await followLinks("Tanks", "New tank");
    await submitForm("Save tank", { Name: "FV1", "Capacity (L)": "1000" });
    await followLinks("New batch");
    await submitForm("Save batch", { "Batch code": "B-1", Recipe: "Helles" });
    await followLinks("Inventory", "New item");
    await submitForm("Save item", {
      Name: "Helles 500 ml",
      SKU: "HEL-500",
      Barcode: "9521234000174",
      Unit: "bottles",
    });
    await followLinks("HACCP", "New control point");
    await submitForm("Save control point", {
      Name: "Cold store",
      Maximum: "4",
      Unit: "°C",
    });
    await followLinks("Users", "New user");
    await submitForm(
      "Save user",
      { Username: "Jonas", Password: brewerCredentials.password },
      { Role: "Brewer" },
    );
    await app.tapButton("Close");
  });

  await test.step("log readings as the new user", async () => {
    await switchUser(brewerCredentials);
    await app.openTank("FV1");
    await app.saveReading({ Gravity: "1.048" });
    await app.tapButton("Add reading");
    await app.saveReading({ Gravity: "1.010" });
    await expect(app.getText("5.0 %")).toBeVisible();
    await app.tapButton("Back");
  });

  await test.step("package a lot and scan its label", async () => {
    await switchUser(managerCredentials);
    await openFullInterface();
    await followLinks("Batches", /^Helles/, "Package");
    await submitForm("Save lot", {
      Product: "helles 500 ml",
      Quantity: "600",
      "Lot code": "H-001",
      "Best before": "2099-06-30",
    });
    await followLinks("Label");
    const label = await downloadFile("Download label");
    await app.tapButton("Close");
    await app.scanPhoto(label, "image/png");
    await expect(app.getText("600 bottles left")).toBeVisible();
  });

  await test.step("enter and deliver an order", async () => {
    await app.tapButton("Open in full interface");
    await followLinks("Orders", "New order");
    await submitForm("Save order", { Customer: "Corner Taproom" });
    await submitForm("Add line", { Product: "HEL-500", Quantity: "120" });
    await submitForm("Deliver", {});
    await app.tapButton("Close");
    await expect(app.getText("480 bottles left")).toBeVisible();
    await app.tapButton("Back");
  });

  await test.step("record a failed check and export it", async () => {
    await app.openTab("Today");
    await app.tapButton(/^Cold store/);
    await app.fillFields({
      "Measured value": "6",
      "Corrective action": "Closed the door",
    });
    await app.tapButton("Save check");
    await openFullInterface();
    await followLinks("HACCP");
    const csv = await downloadFile("Export records");
    expect(csv.toString()).toContain(
      '"Cold store",6,"°C",,4,no,"Closed the door","Marta"',
    );
  });
});
