import { readFileSync } from "node:fs";
import sharp from "sharp";
import { drawCodes, FORMAT_SAMPLES } from "../support/barcodeImages.js";
import { expect, test } from "./support/fixtures.js";

test.beforeEach(({ app }) => app.signIn("packaging"));

test("without a camera the Scan tab opens in photo mode", async ({
  app,
  page,
}) => {
  await page.evaluate(() => {
    navigator.mediaDevices.enumerateDevices = async () => [];
  });
  await app.openTab("Scan");
  await expect(app.getText(/^Live scanning is not available/)).toBeVisible();
});

for (const { format, text, expectedText } of FORMAT_SAMPLES) {
  test(`a sideways, white-on-black ${format} is read`, async ({ app }) => {
    await app.scanPhoto(
      await sharp(await drawCodes([[format, text]]))
        .rotate(90)
        .negate()
        .toBuffer(),
    );
    await expect(app.getText(expectedText)).toBeVisible();
  });
}

test("a UPC-A finds a product stored with 12 digits", async ({ app }) => {
  await app.scanPhoto(await drawCodes([["upca", "036000291452"]]));
  await expect(app.getText("MALT-PILS")).toBeVisible();
});

test("a can with an advertising QR, an EAN and a lot code opens the lot", async ({
  app,
}) => {
  await app.scanPhoto(
    await drawCodes([
      ["qrcode", "https://brew.example/win"],
      ["ean13", "9521234000174"],
      ["datamatrix", "L2612-04"],
    ]),
  );
  await expect(app.getHeading("Lot")).toBeVisible();
});

test("the sample keg label opens the keg", async ({ app }) => {
  await app.scanPhoto(
    readFileSync("dev/sample/labels/keg-K-0042.png"),
    "image/png",
  );
  await expect(app.getHeading("Keg")).toBeVisible();
});

test("a photo without a code has its own message", async ({ app }) => {
  await app.scanPhoto(await drawCodes([]));
  await expect(app.getText("No code in this photo")).toBeVisible();
});

test("a file that is not an image is rejected", async ({ app }) => {
  await app.scanPhoto(Buffer.from("lot,quantity"));
  await expect(app.getText(/^That file is not a photo/)).toBeVisible();
});

test("a file over the size limit is rejected", async ({ app }) => {
  await app.scanPhoto(Buffer.alloc(25_000_001));
  await expect(app.getText(/too large\. The limits are 25 MB/)).toBeVisible();
});

const FILE_VARIANTS = {
  "a JPEG with an EXIF rotation": (image) =>
    image.withMetadata({ orientation: 6 }),
  "a progressive CMYK JPEG": (image) =>
    image.toColourspace("cmyk").jpeg({ progressive: true }),
  "a PNG with a transparent background": (image) => image.unflatten().png(),
  "a WebP image": (image) => image.webp(),
};

for (const [description, convertImage] of Object.entries(FILE_VARIANTS)) {
  test(`${description} is read`, async ({ app }) => {
    await app.scanPhoto(
      await convertImage(
        sharp(await drawCodes([["code128", "L2612-04"]])),
      ).toBuffer(),
    );
    await expect(app.getHeading("Lot")).toBeVisible();
  });
}
