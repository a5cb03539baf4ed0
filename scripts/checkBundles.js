// Exports the iOS and Android bundles, and fails if they contain development code.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { runExpo } from "../dev/expo.js";

const OUTPUT_DIRECTORY = "build/phone";
const DEVELOPMENT_SOURCE = /^\/?(dev|test|bench)\//;

const formatMegabytes = ({ length }) => `${(length / 1e6).toFixed(1)} MB`;

// --no-bytecode: the Hermes compiler has no build for Linux on Arm.
await runExpo(
  [
    "export",
    "-p",
    "ios",
    "-p",
    "android",
    "--source-maps",
    "--no-bytecode",
    "--output-dir",
    OUTPUT_DIRECTORY,
  ],
  { stdout: "ignore" },
);

for (const platform of ["ios", "android"]) {
  const directory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const bundlePath = join(
    directory,
    readdirSync(directory).find((name) => name.endsWith(".js")),
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));

  assert.ok(
    sources.includes("/src/device/createDevice.js"),
    `The ${platform} source map lacks /src/device/createDevice.js.`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );

  const bundle = readFileSync(bundlePath);
  console.log(
    `${platform}: ${formatMegabytes(bundle)}, ${formatMegabytes(gzipSync(bundle))} gzipped`,
  );
}
