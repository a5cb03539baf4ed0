// A greyscale image is {width, height, pixels}, with one byte per pixel.

const CLIPPED_FRACTION = 0.01;
const MIN_CONTRAST_RANGE = 32;

const canvas = document.createElement("canvas");
const context = canvas.getContext("2d", { willReadFrequently: true });

const getSmoothingQuality = (scale) => {
  if (scale > 3) return "high";
  return scale < 1 / 3 ? "medium" : "low";
};

/** Renders `region` of `photo` upright, as a greyscale image of `width` by `height`. */
export const renderRegion = (photo, region, width, height) => {
  canvas.width = width;
  canvas.height = height;
  context.imageSmoothingQuality = getSmoothingQuality(width / region.width);
  context.translate(width / 2, height / 2);
  context.scale(width / region.width, height / region.height);
  context.rotate(-region.angle);
  context.translate(-region.x, -region.y);
  // Gives a transparent PNG a white background.
  context.fillStyle = "white";
  context.fillRect(1, 1, photo.width - 2, photo.height - 2);
  context.drawImage(photo, 0, 0);

  const { data } = context.getImageData(0, 0, width, height);
  const pixels = new Uint8ClampedArray(width * height);
  let maxLevel = 0;
  for (let index = 0; index < pixels.length; index++) {
    const offset = 4 * index;
    const level =
      (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8;
    pixels[index] = level;
    if (level > maxLevel && data[offset + 3] === 255) maxLevel = level;
  }
  // Pads outside the photo with its lightest level. White would flatten a dark photo's contrast.
  for (let index = 0; index < pixels.length; index++) {
    if (data[4 * index + 3] < 255) pixels[index] = maxLevel;
  }
  return { width, height, pixels };
};

const getLevelRange = (pixels) => {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < pixels.length; index++)
    histogram[pixels[index]]++;
  const getQuantile = (fraction) => {
    let pixelCount = 0;
    return histogram.findIndex((count) => {
      pixelCount += count;
      return pixelCount >= fraction * pixels.length;
    });
  };
  return [getQuantile(CLIPPED_FRACTION), getQuantile(1 - CLIPPED_FRACTION)];
};

/** Converts a greyscale image to RGBA image data, with its contrast stretched to 0–255. */
export const toImageData = ({ width, height, pixels }, { isInverted }) => {
  const [minLevel, maxLevel] = getLevelRange(pixels);
  const range = Math.max(MIN_CONTRAST_RANGE, maxLevel - minLevel);
  const stretchedLevels = Uint8ClampedArray.from(
    { length: 256 },
    (_, level) => (255 * (level - minLevel)) / range,
  );
  // Multiplying by 0x01010101 repeats the level in all four channels.
  const rgbaByLevel = Uint32Array.from(
    stretchedLevels,
    (level) => (isInverted ? 255 - level : level) * 0x01010101,
  );
  const rgba = new Uint32Array(pixels.length);
  for (let index = 0; index < pixels.length; index++)
    rgba[index] = rgbaByLevel[pixels[index]];
  return { width, height, data: new Uint8ClampedArray(rgba.buffer) };
};
