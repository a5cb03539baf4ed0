import bwip from "bwip-js";
import sharp from "sharp";

const WIDTH = 1280;
const HEIGHT = 720;

/** Draws `codes`, a list of bwip-js `[format, text]` pairs, side by side. Returns a JPEG. */
export const drawCodes = async (codes) => {
  const columnWidth = WIDTH / codes.length;
  const layers = await Promise.all(
    codes.map(async ([bcid, text], index) => {
      const input = await bwip.toBuffer({
        bcid,
        text,
        scale: 3,
        backgroundcolor: "FFFFFF",
      });
      const { width, height } = await sharp(input).metadata();
      return {
        input,
        left: Math.round((index + 0.5) * columnWidth - width / 2),
        top: Math.round((HEIGHT - height) / 2),
      };
    }),
  );
  return sharp({
    create: { width: WIDTH, height: HEIGHT, channels: 3, background: "white" },
  })
    .composite(layers)
    .jpeg({ quality: 92 })
    .toBuffer();
};

/** One code in each supported format, with the text that its record's screen shows. */
export const FORMAT_SAMPLES = [
  { format: "ean13", text: "9521234000013", expectedText: "STOUT-330" },
  { format: "ean8", text: "95212371", expectedText: "PALE-440" },
  { format: "code128", text: "L2612-04", expectedText: "Cold store, bay 3" },
  { format: "qrcode", text: "27/01", expectedText: "Cold store, bay 4" },
  { format: "datamatrix", text: "L2612-01", expectedText: "Warehouse, rack 2" },
];
