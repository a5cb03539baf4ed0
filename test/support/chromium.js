import which from "which";

const EXECUTABLE_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
];
// Only loopback resolves, so a request that a test fails to intercept sends no packet.
const LOOPBACK_ONLY_FLAG =
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost";

/** Returns Playwright launch options for the Chromium in CHROMIUM_PATH, or else on PATH. */
export const getLaunchOptions = (extraArgs = []) => {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath)
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  return {
    executablePath,
    args: [LOOPBACK_ONLY_FLAG, "--disable-quic", ...extraArgs],
  };
};
