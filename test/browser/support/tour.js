import { readFileSync } from "node:fs";
import { getCredentials } from "../../support/testServer.js";

const LOT_LABEL = readFileSync("dev/sample/labels/lot-L2612-04.png");

/** Opens every screen on the sample data, and awaits `onScreen(name)` on each. */
export const visitAllScreens = async (app, onScreen) => {
  const { page } = app;
  const captureScreen = async (name) => {
    await page.getByRole("progressbar").first().waitFor({ state: "hidden" });
    await onScreen(name);
  };
  const openScreen = async (buttonName, screenName) => {
    await app.getButton(buttonName).first().click();
    await captureScreen(screenName);
  };
  const returnToTab = async (tabName) => {
    while (await app.getButton("Back").isVisible()) await app.tapButton("Back");
    await app.openTab(tabName);
  };

  await app.openApp();
  await app.getButton(/Riverbank/).waitFor();
  await captureScreen("connect");
  await app.tapButton(/Riverbank/);
  await app.getHeading("Sign in").waitFor();
  await captureScreen("sign-in");
  await app.submitCredentials(getCredentials("manager"));
  await app.getHeading("Today").waitFor();
  await captureScreen("today");

  await openScreen("Tanks", "tanks");
  await openScreen(/^BT2/, "empty-tank");
  await app.tapButton("Back");
  await app.tapButton(/^FV2/);
  await app.fillFields({ Gravity: "1.012", Temperature: "18.5" });
  await captureScreen("add-reading");
  await openScreen(/^Taken/, "reading-time");
  await app.tapButton("Now");
  await openScreen("Back", "unsaved-reading");
  await app.tapButton("Keep editing");
  await app.saveReading({});
  await page.getByRole("img", { name: "Gravity chart" }).waitFor();
  await captureScreen("batch");

  await returnToTab("Today");
  await openScreen("Lots", "lots");
  await returnToTab("Today");
  await openScreen("Inventory", "inventory");
  await openScreen(/^Harbour Pale 440/, "product");
  await openScreen("Adjust stock", "adjust-stock");
  await returnToTab("Today");
  await openScreen("Orders", "orders");
  await openScreen(/^Corner Taproom/, "order");
  await returnToTab("Today");
  await openScreen("HACCP", "haccp");
  await openScreen(/^History/, "haccp-history");
  await app.tapButton("Back");
  await openScreen(/^Cold store/, "control-point");
  await app.tapButton("Record check");
  await app.fillFields({ "Measured value": "6" });
  await openScreen("Save check", "record-check");
  await app.fillFields({ "Measured value": "" });

  await returnToTab("Batches");
  await captureScreen("batches");
  await app.scanPhoto(LOT_LABEL, "image/png");
  await app.getHeading("Lot").waitFor();
  await captureScreen("lot");
  await openScreen("Scan next", "scan");
  await app.lookUpCode("L0000-00");
  await app.getText("Code not found").waitFor();
  await captureScreen("code-not-found");
  await app.fillFields({ Code: "K-0042" });
  await app.tapButton("Look up");
  await app.getHeading("Keg").waitFor();
  await captureScreen("keg");

  await returnToTab("More");
  await captureScreen("more");
  await app.tapButton(/^Full interface/);
  await app.webPage.getByRole("heading", { name: "Today" }).waitFor();
  await captureScreen("full-interface");
  await app.tapButton("Close");
  await openScreen("About", "about");

  await returnToTab("Today");
  await app.goOffline();
  await app.openTank("FV3");
  await app.saveReading({ Gravity: "1.052" });
  await captureScreen("batch-offline");
  await openScreen("Back", "tanks-offline");
  await returnToTab("More");
  await openScreen(/^Pending readings/, "pending-readings");
  await openScreen(/^1\.052/, "pending-reading");
  await app.tapButton("Dismiss");
  await app.tapButton("Back");
  await openScreen(/^Sign out/, "sign-out");
};
