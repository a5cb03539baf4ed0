// Bundles the photo decoder into one self-contained page, as the module build/decoderPage.js.
import { createHash } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { build } from "esbuild";

const { outputFiles } = await build({
  entryPoints: ["src/features/scan/decoderPage/main.js"],
  bundle: true,
  minify: true,
  write: false,
  target: ["safari16", "chrome100"],
  loader: { ".wasm": "binary" },
});

const script = outputFiles[0].text;
const hash = createHash("sha256").update(script).digest("base64");
const policy = `default-src 'none'; script-src 'sha256-${hash}' 'wasm-unsafe-eval'`;
const html = `<!doctype html><html lang="en"><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}"><title>Photo decoder</title><script>${script}</script></html>`;

mkdirSync("build", { recursive: true });
writeFileSync(
  "build/decoderPage.js",
  `export default ${JSON.stringify(html)};\n`,
);
