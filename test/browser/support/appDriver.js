import { getCredentials } from "../../support/testServer.js";

/** Wraps `page` with the user actions that tests and benchmarks share. */
export const createAppDriver = (page, { appUrl, serverUrl }) => {
  // Inactive screens stay in the DOM, so the locators skip hidden elements.
  const getText = (text) =>
    page
      .getByText(text, { exact: true })
      .and(page.locator(":visible:not([aria-hidden=true] *)"));
  const getButton = (name) => page.getByRole("button", { name, exact: true });
  const getField = (name) =>
    page.getByLabel(name, { exact: true }).filter({ visible: true });
  const getHeading = (name) => page.getByRole("heading", { name, exact: true });
  const tapButton = (name) => getButton(name).click();
  const openTab = (name) => page.getByRole("tab", { name }).click();
  const openApp = () => page.goto(appUrl);

  const fillFields = async (values) => {
    for (const [label, value] of Object.entries(values))
      await getField(label).fill(value);
  };

  const connectToAddress = async (address) => {
    await fillFields({ "Enter address": address });
    await tapButton("Connect");
  };

  const submitCredentials = async ({ username, password }) => {
    await fillFields({ Username: username, Password: password });
    await tapButton("Sign in");
  };

  const signIn = async (role) => {
    await openApp();
    await connectToAddress(serverUrl);
    await submitCredentials(getCredentials(role));
    await getHeading("Today").waitFor();
  };

  const openTank = async (tankName) => {
    await tapButton("Tanks");
    await tapButton(new RegExp(`^${tankName} `));
  };

  const saveReading = async (values) => {
    await fillFields(values);
    await tapButton("Save reading");
    await getText("Reading saved.").waitFor();
  };

  const lookUpCode = async (code) => {
    await openTab("Scan");
    await tapButton("Type a code");
    await fillFields({ Code: code });
    await tapButton("Look up");
  };

  const scanPhoto = async (buffer, mimeType = "image/jpeg") => {
    await openTab("Scan");
    await tapButton("Scan from photo");
    const [fileChooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      tapButton("Choose from library"),
    ]);
    await fileChooser.setFiles({ name: "photo", mimeType, buffer });
  };

  const getStorageKeys = () => page.evaluate(() => Object.keys(localStorage));

  const waitUntilCached = (text) =>
    page.waitForFunction(
      (expected) => localStorage["storage:cache"]?.includes(expected),
      text,
    );

  // Only the server is blocked, because a phone does not need the network to start the app.
  const goOffline = async () => {
    await page.route(`${serverUrl}/**`, (route) => route.abort());
    await page.evaluate(() => window.dispatchEvent(new Event("offline")));
  };

  const goOnline = async () => {
    await page.unroute(`${serverUrl}/**`);
    await page.evaluate(() => window.dispatchEvent(new Event("online")));
  };

  /** Lets the next request to `path` reach the server, and drops its response. */
  const dropNextResponse = (path) =>
    page.route(
      serverUrl + path,
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );

  return {
    page,
    webPage: page.frameLocator('iframe[title="Full interface"]'),
    getText,
    getButton,
    getField,
    getHeading,
    getStorageKeys,
    tapButton,
    openTab,
    openApp,
    fillFields,
    connectToAddress,
    submitCredentials,
    signIn,
    openTank,
    saveReading,
    lookUpCode,
    scanPhoto,
    waitUntilCached,
    goOffline,
    goOnline,
    dropNextResponse,
  };
};
