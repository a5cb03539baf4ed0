// Renders the app icons and the splash image from src/shared/assets/mark.svg.
import sharp from "sharp";
import { colors } from "../src/shared/theme/tokens.js";

const TRANSPARENT = "#00000000";

const IMAGES = [
  {
    path: "assets/icon.png",
    size: 1024,
    logoSize: 700,
    background: colors.background,
  },
  // Android masks an adaptive icon to its central 66 %.
  {
    path: "assets/adaptive-icon.png",
    size: 1024,
    logoSize: 520,
    background: TRANSPARENT,
  },
  {
    path: "assets/splash.png",
    size: 768,
    logoSize: 768,
    background: TRANSPARENT,
  },
  {
    path: "src/shared/assets/mark.png",
    size: 288,
    logoSize: 288,
    background: TRANSPARENT,
  },
];

for (const { path, size, logoSize, background } of IMAGES) {
  const logo = await sharp("src/shared/assets/mark.svg", { density: 900 })
    .resize(logoSize)
    .toBuffer();
  await sharp({
    create: { width: size, height: size, channels: 4, background },
  })
    .composite([{ input: logo }])
    .toFile(path);
}
