import { fileURLToPath } from "node:url";
import bwip from "bwip-js";
import sharp from "sharp";

// 100 by 70 mm at 300 dots an inch.
const WIDTH = 1180;
const HEIGHT = 826;
const MARGIN = 60;
const SQUARE = 360;
const TEXT_WIDTH = WIDTH - SQUARE - 3 * MARGIN;
const BARS = {
  top: 580,
  height: 180,
  width: WIDTH - 3 * MARGIN,
  thinnest: 3,
  thickest: 6,
};

const FONT_FILE = fileURLToPath(
  import.meta
    .resolve("@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf"),
);

// Pango reads markup, so a name with & or < must reach it as character references.
const asMarkup = (text) =>
  text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

const textLayer = async (text, { top, size, height }) => ({
  top,
  left: MARGIN,
  input: await sharp({
    text: {
      text: asMarkup(text),
      font: `Noto Sans SemiBold ${size}`,
      fontfile: FONT_FILE,
      width: TEXT_WIDTH,
      wrap: "word-char",
      rgba: true,
    },
  })
    .resize(TEXT_WIDTH, height, { fit: "inside", withoutEnlargement: true })
    .png()
    .toBuffer(),
});

/** A symbol at its smallest, and the largest whole number of times it fits `room`. */
const symbolIn = async (room, options) => {
  const image = sharp(
    await bwip.toBuffer({ ...options, scale: 1, backgroundcolor: "FFFFFF" }),
  );
  const { width } = await image.metadata();
  return { image, width, times: Math.floor(room / width) };
};

const enlarged = (image, width, height) =>
  image.resize(width, height, { kernel: "nearest", fit: "fill" }).toBuffer();

const squareLayer = async ({ gs1, code }) => {
  const { image, width, times } = await symbolIn(
    SQUARE,
    gs1 ? { bcid: "gs1datamatrix", text: gs1 } : { bcid: "qrcode", text: code },
  );
  const side = width * times;
  return {
    input: await enlarged(image, side, side),
    top: MARGIN,
    left: WIDTH - MARGIN - side,
  };
};

/** Code 128 for laser scanners, if the code is ASCII and short enough to print clearly. */
const barsLayer = async ({ code }) => {
  if (!/^[ -~]+$/.test(code)) return null;
  const { image, width, times } = await symbolIn(BARS.width, {
    bcid: "code128",
    text: code,
  });
  if (times < BARS.thinnest) return null;
  const length = width * Math.min(times, BARS.thickest);
  return {
    input: await enlarged(image, length, BARS.height),
    top: BARS.top,
    left: Math.round((WIDTH - length) / 2),
  };
};

/** A label from content.js, as a PNG. */
export const drawLabel = async (label) => {
  const layers = await Promise.all([
    textLayer(label.heading, { top: MARGIN, size: 54, height: 130 }),
    textLayer(label.code, { top: 220, size: 104, height: 140 }),
    label.lines.length > 0 &&
      textLayer(label.lines.join("\n"), { top: 400, size: 44, height: 120 }),
    squareLayer(label),
    barsLayer(label),
  ]);
  return sharp({
    create: { width: WIDTH, height: HEIGHT, channels: 3, background: "white" },
  })
    .composite(layers.filter(Boolean))
    .withMetadata({ density: 300 })
    .png()
    .toBuffer();
};
