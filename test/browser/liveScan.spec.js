import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { drawCodes, FORMAT_SAMPLES } from "../support/barcodeImages.js";
import { getLaunchOptions } from "../support/chromium.js";
import { expect, test as appTest } from "./support/fixtures.js";

const FRAMES_PER_SECOND = 30;
const LOT_CODE = ["code128", "L2612-04"];

const test = appTest.extend({
  videoPath: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires an object pattern
    async ({}, provide) => {
      const directory = await mkdtemp(join(tmpdir(), "zwickel-camera-"));
      await provide(join(directory, "camera.mjpeg"));
      await rm(directory, { recursive: true });
    },
    { scope: "worker" },
  ],
  launchOptions: [
    ({ videoPath }, provide) =>
      provide(
        getLaunchOptions([
          "--use-fake-device-for-media-stream",
          `--use-file-for-fake-video-capture=${videoPath}`,
          "--deny-permission-prompts",
        ]),
      ),
    { scope: "worker" },
  ],
  /** Sets the looping camera video from a list of `{codes, seconds}` clips. */
  setVideo: ({ videoPath }, provide) =>
    provide(async (clips) => {
      const frames = [];
      for (const { codes, seconds = 1 } of clips)
        frames.push(
          ...Array(seconds * FRAMES_PER_SECOND).fill(await drawCodes(codes)),
        );
      await rm(videoPath, { force: true });
      await writeFile(videoPath, frames);
    }),
});

const recordLookups = (page) => {
  const urls = [];
  page.on("request", (request) => {
    if (request.url().includes("/api/lookup")) urls.push(request.url());
  });
  return urls;
};

test.beforeEach(({ app }) => app.signIn("packaging"));

test.describe("with camera permission", () => {
  test.use({ permissions: ["camera"] });

  for (const { format, text, expectedText } of FORMAT_SAMPLES) {
    test(`acceptance 8: lot scan, ${format}`, async ({ app, setVideo }) => {
      await setVideo([{ codes: [[format, text]] }]);
      await app.openTab("Scan");
      await expect(app.getText(expectedText)).toBeVisible();
    });
  }

  test("acceptance 8: lot scan, unknown code", async ({
    app,
    page,
    setVideo,
  }) => {
    await setVideo([{ codes: [["code128", "L0000-00"]] }]);
    await app.openTab("Scan");
    await expect(page.getByRole("alert")).toHaveText(
      /Code not found\s*L0000-00/,
    );
  });

  test("a label that stays in view is not scanned again", async ({
    app,
    page,
    setVideo,
  }) => {
    const lookups = recordLookups(page);
    await setVideo([{ codes: [LOT_CODE] }]);
    await app.openTab("Scan");
    await app.tapButton("Scan next");
    // Longer than the latch's focus delay and release timeout together.
    await page.waitForTimeout(3000);
    await expect(app.getHeading("Scan")).toBeVisible();
    expect(lookups).toHaveLength(1);
  });

  test("a label is scanned again after it has left the view", async ({
    app,
    page,
    setVideo,
  }) => {
    const lookups = recordLookups(page);
    await setVideo([
      { codes: [LOT_CODE], seconds: 2 },
      { codes: [], seconds: 3 },
    ]);
    await app.openTab("Scan");
    await app.tapButton("Scan next");
    await expect.poll(() => lookups).toHaveLength(2);
  });

  test("two lots in view ask which one", async ({ app, setVideo }) => {
    await setVideo([{ codes: [LOT_CODE, ["qrcode", "27/01"]] }]);
    await app.openTab("Scan");
    await expect(app.getHeading("Which one?")).toBeVisible();
    await app.tapButton(/^27\/01/);
    await expect(app.getText("Cold store, bay 4")).toBeVisible();
  });

  test("the camera stops when another tab opens", async ({
    app,
    page,
    setVideo,
  }) => {
    const isStreaming = () =>
      page.locator("video").evaluate((video) => video.srcObject?.active);
    await setVideo([{ codes: [] }]);
    await app.openTab("Scan");
    await expect.poll(isStreaming).toBe(true);
    await app.openTab("Today");
    await expect.poll(isStreaming).toBe(false);
  });
});

test.describe("without camera permission", () => {
  test.beforeEach(async ({ app, setVideo }) => {
    await setVideo([{ codes: [LOT_CODE] }]);
    await app.openTab("Scan");
    await expect(app.getButton("Open settings")).toBeVisible();
  });

  test("acceptance 9: photo fallback", async ({ app }) => {
    await app.scanPhoto(await drawCodes([["code128", "27/01"]]));
    await expect(app.getText("Cold store, bay 4")).toBeVisible();
  });

  test("live scanning starts once permission is granted", async ({
    app,
    page,
    context,
  }) => {
    await context.grantPermissions(["camera"]);
    await page.evaluate(() =>
      document.dispatchEvent(new Event("visibilitychange")),
    );
    await expect(app.getText("Cold store, bay 3")).toBeVisible();
  });
});
