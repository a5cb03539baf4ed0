import { getCredentials } from "../support/testServer.js";
import { expect, test } from "./support/fixtures.js";
import { expireSessions } from "./support/serverState.js";

const getLink = (app, name) =>
  app.webPage.getByRole("link", { name, exact: true });
const getTitle = (app) => app.webPage.getByRole("heading", { level: 1 });

const openFullInterface = async (app) => {
  await app.openTab("More");
  await app.tapButton(/^Full interface/);
  await expect(getTitle(app)).toHaveText("Today");
  await expect(app.page.getByRole("progressbar")).toBeHidden();
};

test.beforeEach(({ app }) => app.signIn("manager"));

test("the bearer token is in no URL, page or cookie", async ({
  app,
  page,
  context,
}) => {
  const token = await page.evaluate(
    () => JSON.parse(localStorage["secure:session"]).data.token,
  );
  const urls = [];
  page.on("request", (request) => urls.push(request.url()));
  await openFullInterface(app);
  const exposedData = [
    urls,
    await app.webPage.locator("html").innerHTML(),
    await context.cookies(),
  ];
  expect(JSON.stringify(exposedData)).not.toContain(token);
});

test("Back goes through the page history before it closes the screen", async ({
  app,
}) => {
  await openFullInterface(app);
  await getLink(app, "Kegs").click();
  await expect(getTitle(app)).toHaveText("Kegs");
  await app.page.frames().at(-1).waitForLoadState();
  await app.tapButton("Back");
  await expect(getTitle(app)).toHaveText("Today");
  await app.page.frames().at(-1).waitForLoadState();
  await app.tapButton("Back");
  await expect(app.getHeading("More")).toBeVisible();
});

test("a link to another origin is not loaded", async ({ app }) => {
  await openFullInterface(app);
  await getLink(app, "Kegs").evaluate((link) =>
    link.setAttribute("href", "https://brew.example/"),
  );
  await getLink(app, "Kegs").click();
  await getLink(app, "Lots").click();
  await expect(getTitle(app)).toHaveText("Lots");
});

test("an edit shows on the native screen on return", async ({ app }) => {
  await app.lookUpCode("L2612-04");
  await app.tapButton("Open in full interface");
  await getLink(app, "Edit lot").click();
  await app.webPage.getByLabel("Location").fill("Loading dock");
  await app.webPage.getByRole("button", { name: "Save lot" }).click();
  await expect(getTitle(app)).toHaveText("Lot L2612-04");
  await app.tapButton("Close");
  await expect(app.getText("Loading dock")).toBeVisible();
});

test("the next user gets their own pages", async ({ app }) => {
  await openFullInterface(app);
  await expect(getLink(app, "Users")).toBeVisible();
  await app.tapButton("Close");
  await app.tapButton(/^Sign out/);
  await app.submitCredentials(getCredentials("brewer"));
  await openFullInterface(app);
  await expect(getLink(app, "Users")).toBeHidden();
});

test("an expired session leads to the app's Sign in", async ({
  app,
  server,
  api,
}) => {
  await app.waitUntilCached(
    `${(await api.findByName("/tanks", "BT1")).currentBatchId}/curve`,
  );
  await openFullInterface(app);
  await expireSessions(server, "manager");
  await getLink(app, "Kegs").click();
  await expect(app.getText("Your session has ended.")).toBeVisible();
});

test("a page that fails to load shows a native error with a retry", async ({
  app,
  page,
  server,
}) => {
  await openFullInterface(app);
  await page.route(`**:${server.port}/kegs`, (route) => route.abort());
  await getLink(app, "Kegs").click();
  await expect(app.getText(/^Can't reach the server/)).toBeVisible();
  await app.tapButton("Try again");
  await expect(getTitle(app)).toHaveText("Today");
});

test.describe("under a base path", () => {
  test.use({ serverOptions: { basePath: "/brew" } });

  test("links keep the base path", async ({ app }) => {
    await openFullInterface(app);
    await expect(getLink(app, "Kegs")).toHaveAttribute("href", "/brew/kegs");
    await getLink(app, "Kegs").click();
    await expect(getTitle(app)).toHaveText("Kegs");
  });
});
