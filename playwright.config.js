import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./test/support/chromium.js";

export default defineConfig({
  testDir: "test/browser",
  outputDir: "build/test-results",
  globalSetup: "./test/support/exportWebApp.js",
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: getLaunchOptions(),
  },
});
