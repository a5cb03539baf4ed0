import { readBarcodes } from "zxing-wasm/reader";
import { renderRegion, toImageData } from "./greyscale.js";

const LINEAR_FORMATS = ["EAN13", "EAN8", "UPCA", "Code128"];
const MATRIX_FORMATS = ["QRCode", "DataMatrix"];
const FORMATS_BY_KIND = {
  linear: LINEAR_FORMATS,
  matrix: MATRIX_FORMATS,
  full: [...LINEAR_FORMATS, ...MATRIX_FORMATS],
};
const MAX_RENDER_SIZE = 4096;
// zxing samples about this many rows of a tall image.
const MAX_SCAN_LINES = 256;

const isLinearResult = ({ format }) => LINEAR_FORMATS.includes(format);

const toPhotoCoordinates = (point, region, image) => {
  const offsetX = (point.x / image.width - 0.5) * region.width;
  const offsetY = (point.y / image.height - 0.5) * region.height;
  const cosine = Math.cos(region.angle);
  const sine = Math.sin(region.angle);
  return {
    x: region.x + offsetX * cosine - offsetY * sine,
    y: region.y + offsetX * sine + offsetY * cosine,
  };
};

const toDetection = (result, region, image) => {
  const start = toPhotoCoordinates(result.position.topLeft, region, image);
  const end = toPhotoCoordinates(result.position.bottomRight, region, image);
  return {
    text: result.text,
    isLinear: isLinearResult(result),
    // The fraction of scan lines that decoded to this text.
    coverage: result.lineCount / Math.min(image.height, MAX_SCAN_LINES),
    x: (start.x + end.x) / 2,
    y: (start.y + end.y) / 2,
    radius: Math.hypot(end.x - start.x, end.y - start.y) / 2,
  };
};

/** Decodes one region with one pass from stages.js. Returns a detection for each code. */
export const runPass = async (photo, detectedRegion, pass) => {
  const {
    size,
    padding = 1,
    rowCount = 64,
    filters = [],
    ...readerOptions
  } = pass;
  const { kind } = detectedRegion;
  const isLinear = kind === "linear";
  const region = {
    ...detectedRegion,
    width: detectedRegion.width * padding,
    height: detectedRegion.height * (isLinear ? 1 : padding),
  };
  const length = isLinear
    ? region.width
    : Math.max(region.width, region.height);
  const scale = (size ?? Math.min(length, MAX_RENDER_SIZE)) / length;
  // Every row of a linear code holds the same data, so `rowCount` rows are enough.
  const height = isLinear
    ? Math.min(region.height * scale, rowCount)
    : region.height * scale;

  let image = renderRegion(
    photo,
    region,
    Math.ceil(region.width * scale),
    Math.ceil(height),
  );
  for (const applyFilter of filters) image = applyFilter(image);

  const readFormats = (formats, imageOptions) =>
    readBarcodes(toImageData(image, imageOptions), {
      formats,
      textMode: "Plain",
      tryRotate: !isLinear,
      tryDownscale: false,
      ...readerOptions,
    });
  const results = await readFormats(FORMATS_BY_KIND[kind], {
    isInverted: false,
  });
  // zxing's `tryInvert` covers only matrix codes.
  if (kind !== "matrix" && !results.some(isLinearResult)) {
    results.push(...(await readFormats(LINEAR_FORMATS, { isInverted: true })));
  }
  return results.map((result) => toDetection(result, region, image));
};
