import {
  blurColumns,
  createBlur,
  createGamma,
  createLocalContrast,
  createSharpen,
  flattenLighting,
} from "./filters.js";

/**
 * The decoding passes for each kind of region, in stages from fast to thorough.
 * `size` is the rendered length in pixels, `padding` enlarges the region by a factor,
 * and `rowCount` limits a linear region's height. Other keys are zxing reader options.
 * A stage with a `regionFilter` detects its own regions in the filtered photo.
 */
export const STAGES = [
  {
    linear: [
      { size: 760, rowCount: 20 },
      { size: 1000, rowCount: 16, filters: [createSharpen(2, 1)] },
    ],
    matrix: [{ size: 300 }],
  },
  {
    linear: [
      { size: 1400, padding: 1.6 },
      { size: 900, filters: [blurColumns, createSharpen(3, 2)] },
    ],
    matrix: [
      { size: 220 },
      { size: 420, filters: [createSharpen(3, 1.5)] },
      { size: 480, padding: 2 },
    ],
    full: [{ size: 1000 }, { size: 640 }],
  },
  {
    linear: [
      { size: 800, filters: [blurColumns] },
      { size: 700, filters: [blurColumns, createSharpen(3, 4)] },
      { size: 1000, filters: [blurColumns, createSharpen(6, 3)] },
      {
        size: 1200,
        filters: [blurColumns, createBlur(2), createSharpen(6, 10)],
      },
      {
        size: 850,
        filters: [blurColumns, flattenLighting, createSharpen(2, 2)],
      },
      {
        size: 950,
        filters: [blurColumns, flattenLighting, createSharpen(4, 3)],
      },
      {
        size: 900,
        filters: [blurColumns, createGamma(0.5), createSharpen(3, 2)],
      },
      {
        size: 900,
        filters: [blurColumns, createGamma(2.2), createSharpen(3, 3)],
      },
    ],
    matrix: [
      { size: 340, binarizer: "GlobalHistogram" },
      { size: 300, filters: [createBlur(1)], tryDenoise: true },
      { size: 600, filters: [createSharpen(6, 2.5)] },
      { size: 160 },
    ],
    full: [
      { size: 1600 },
      { size: 800, filters: [createSharpen(2, 2)] },
      { size: 1200, filters: [createSharpen(4, 3)] },
      { size: 900, binarizer: "GlobalHistogram" },
      { size: 700, binarizer: "FixedThreshold" },
      { size: 500, filters: [createBlur(1)], tryDenoise: true },
      { size: 320 },
    ],
  },
  {
    // More rows, so that the vertical blur does not smear bars that converge in perspective.
    linear: [
      { size: 900, rowCount: 200, filters: [createSharpen(3, 3)] },
      {
        size: 1100,
        rowCount: 200,
        filters: [blurColumns, createSharpen(4, 6)],
      },
      {
        size: 1000,
        rowCount: 200,
        filters: [blurColumns, flattenLighting, createSharpen(3, 4)],
      },
      {
        size: 1000,
        rowCount: 200,
        filters: [createGamma(3), createSharpen(3, 2)],
      },
      {
        size: 1200,
        rowCount: 200,
        filters: [blurColumns, createGamma(2), createSharpen(4, 4)],
      },
      {
        size: 1300,
        rowCount: 200,
        padding: 1.6,
        filters: [blurColumns, createSharpen(3, 3)],
      },
      {
        size: 1500,
        rowCount: 200,
        padding: 1.6,
        filters: [blurColumns, createSharpen(3, 7)],
      },
    ],
    full: [{}],
  },
  {
    // For faint bars and glare, where edge detection finds only part of a code or none.
    regionFilter: createLocalContrast(6, 6),
    linear: [
      {
        size: 900,
        rowCount: 96,
        filters: [blurColumns, createGamma(0.4), createSharpen(3, 3)],
      },
      {
        size: 900,
        rowCount: 96,
        filters: [createGamma(0.4), createSharpen(3, 3)],
      },
      {
        size: 900,
        rowCount: 96,
        filters: [blurColumns, createLocalContrast(45, 0), createSharpen(3, 1)],
      },
      {
        size: 900,
        rowCount: 96,
        filters: [blurColumns, createLocalContrast(45, 0), createSharpen(3, 3)],
      },
      {
        size: 1300,
        rowCount: 96,
        padding: 1.6,
        filters: [createLocalContrast(20, 0), createSharpen(3, 1)],
      },
      {
        size: 1300,
        rowCount: 96,
        padding: 1.6,
        filters: [blurColumns, createLocalContrast(20, 0), createSharpen(3, 1)],
      },
      {
        size: 1300,
        rowCount: 96,
        padding: 1.6,
        filters: [flattenLighting, createSharpen(4, 8)],
      },
    ],
    matrix: [{ size: 400, filters: [createLocalContrast(24, 24)] }],
  },
];
