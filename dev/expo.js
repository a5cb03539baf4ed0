import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

// Without these variables Expo opens mDNS, sends telemetry and attempts downloads.
const OFFLINE_ENV = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

export const spawnExpo = (args, { env, stdout = "inherit" } = {}) =>
  spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    stdio: ["ignore", stdout, "inherit"],
    env: { ...process.env, ...OFFLINE_ENV, ...env },
  });

/** Runs the Expo CLI to completion, and rejects if it fails. */
export const runExpo = async (args, options) => {
  const [exitCode] = await once(spawnExpo(args, options), "exit");
  if (exitCode !== 0)
    throw new Error(`"expo ${args.join(" ")}" exited with code ${exitCode}.`);
};
