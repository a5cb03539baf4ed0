// A filter maps one greyscale image to another. WebKit's canvas has no `filter` property.

/** Box-blurs each row and transposes the result, so that two calls blur both axes. */
const blurRowsAndTranspose = ({ width, height, pixels }, radius) => {
  const transposed = new Uint8ClampedArray(pixels.length);
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    let sum = (radius + 1) * pixels[rowStart];
    for (let x = 0; x < radius; x++)
      sum += pixels[rowStart + Math.min(x, width - 1)];
    for (let x = 0; x < width; x++) {
      sum +=
        pixels[rowStart + Math.min(x + radius, width - 1)] -
        pixels[rowStart + Math.max(x - radius - 1, 0)];
      transposed[x * height + y] = sum / (2 * radius + 1);
    }
  }
  return { width: height, height: width, pixels: transposed };
};

const blurImage = (image, radiusX, radiusY) =>
  blurRowsAndTranspose(blurRowsAndTranspose(image, radiusX), radiusY);

/** Joins the dots of an inkjet code and reduces noise. */
export const createBlur = (radius) => (image) =>
  blurImage(image, radius, radius);

/** Averages along upright bars, which reduces noise and keeps their edges sharp. */
export const blurColumns = (image) => blurImage(image, 0, 4);

/** An unsharp mask, for a photo that is out of focus. */
export const createSharpen = (radius, amount) => (image) => {
  const { pixels } = image;
  const result = blurImage(blurImage(image, radius, radius), radius, radius);
  for (let index = 0; index < pixels.length; index++) {
    result.pixels[index] =
      pixels[index] + amount * (pixels[index] - result.pixels[index]);
  }
  return result;
};

/** Divides each pixel by the local mean of its row, which removes glare and shadow. */
export const flattenLighting = (image) => {
  const { pixels, width } = image;
  const result = blurImage(image, Math.ceil(width / 24), 0);
  for (let index = 0; index < pixels.length; index++) {
    result.pixels[index] = (128 * pixels[index]) / (result.pixels[index] + 1);
  }
  return result;
};

/** An `exponent` above 1 thickens overexposed bars, and one below 1 thins spread ink. */
export const createGamma = (exponent) => (image) => {
  const levels = Uint8ClampedArray.from(
    { length: 256 },
    (_, level) => 255 * (level / 255) ** exponent,
  );
  return { ...image, pixels: image.pixels.map((level) => levels[level]) };
};

/** Scales each pixel by its local mean deviation, which reveals faint bars on bare metal. */
export const createLocalContrast = (radiusX, radiusY) => (image) => {
  const { pixels } = image;
  const means = blurImage(image, radiusX, radiusY).pixels;
  const deviations = pixels.map((level, index) =>
    Math.abs(level - means[index]),
  );
  const result = blurImage({ ...image, pixels: deviations }, radiusX, radiusY);
  for (let index = 0; index < pixels.length; index++) {
    // The constant in the divisor keeps noise in flat areas from being amplified.
    result.pixels[index] =
      160 + (90 * (pixels[index] - means[index])) / (result.pixels[index] + 3);
  }
  return result;
};
