import { readFileSync } from "node:fs";
import { Router } from "express";
import { colors, radii, tints } from "../../../src/shared/theme/tokens.js";

const read = (specifier) =>
  readFileSync(new URL(import.meta.resolve(specifier)));

const variables = (prefix, tokens, unit = "") =>
  Object.entries(tokens)
    .map(([name, value]) => `--${prefix}${name}: ${value}${unit};`)
    .join("");

const tokensAsCss = `:root {${variables("", colors)}${variables("tint-", tints)}${variables("radius-", radii, "px")}}`;

export const serveAssets = () => {
  const assets = new Map([
    ["style.css", `${tokensAsCss}\n${read("./public/style.css")}`],
    ["icon.svg", read("../../../src/shared/assets/mark.svg")],
    [
      "regular.ttf",
      read("@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf"),
    ],
    [
      "semibold.ttf",
      read("@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf"),
    ],
  ]);
  return Router().get("/:name", ({ params: { name } }, response, next) => {
    if (!assets.has(name)) return next();
    response
      .set("Cache-Control", "max-age=86400")
      .type(name)
      .send(assets.get(name));
  });
};
