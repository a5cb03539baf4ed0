import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { expect, test } from "@playwright/test";
import sharp from "sharp";
import which from "which";
import html from "../../build/decoderPage.js";
import { drawCodes, FORMAT_SAMPLES } from "../support/barcodeImages.js";
import { mountDecoderPage } from "../support/mountDecoderPage.js";

// WebKitGTK shares its engine with the iOS web view that hosts the decoder page.
const isInstalled = ["WebKitWebDriver", "xvfb-run"].every((name) =>
  which.sync(name, { nothrow: true }),
);
test.skip(!isInstalled, "Requires the webkit2gtk-driver and xvfb packages.");

const findFreePort = async () => {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address();
  await once(listener.close(), "close");
  return port;
};

const sendCommand = async (url, body) => {
  const response = await fetch(url, {
    method: "POST",
    body: JSON.stringify(body),
  });
  const { value } = await response.json();
  if (!response.ok)
    throw new Error(`WebDriver command ${url} failed: ${value.message}`);
  return value;
};

test("the decoder page reads all five formats in WebKit", async () => {
  const port = await findFreePort();
  const driverUrl = `http://127.0.0.1:${port}`;
  const driver = spawn(
    "xvfb-run",
    ["--auto-servernum", "WebKitWebDriver", `--port=${port}`],
    { detached: true, stdio: "ignore" },
  );
  try {
    await expect(() => fetch(`${driverUrl}/status`)).toPass();
    const { sessionId } = await sendCommand(`${driverUrl}/session`, {
      capabilities: {},
    });
    const runScript = (script, argument) =>
      sendCommand(`${driverUrl}/session/${sessionId}/execute/sync`, {
        script,
        args: [argument],
      });

    await runScript(`return (${mountDecoderPage})(arguments[0])`, {
      html,
      searchBudgetMs: 20_000,
    });
    for (const { format, text } of FORMAT_SAMPLES) {
      const photo = await sharp(await drawCodes([[format, text]]))
        .resize(4000)
        .rotate(25, { background: "white" })
        .toBuffer();
      expect(
        await runScript(
          "return decodePhoto(arguments[0])",
          photo.toString("base64"),
        ),
        format,
      ).toEqual([expect.stringContaining(text)]);
    }
  } finally {
    process.kill(-driver.pid);
  }
});
