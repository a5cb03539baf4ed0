import { selectConfirmed } from "@features/scan/decoderPage/voting";

const createDetection = (text, coverage) => ({
  text,
  coverage,
  isLinear: true,
  x: 0,
  y: 0,
  radius: 100,
});

const getConfirmedTexts = (...detections) => [
  ...new Set(selectConfirmed(detections).map(({ text }) => text)),
];

test("one detection confirms a matrix code", () => {
  expect(
    getConfirmedTexts({ ...createDetection("A", 0), isLinear: false }),
  ).toEqual(["A"]);
});

test("one detection does not confirm a linear code", () => {
  expect(getConfirmedTexts(createDetection("A", 1))).toEqual([]);
});

test("high coverage wins over more detections with low coverage", () => {
  expect(
    getConfirmedTexts(
      ...Array(5).fill(createDetection("misread", 0.1)),
      ...Array(2).fill(createDetection("A", 0.8)),
    ),
  ).toEqual(["A"]);
});

test("two texts with similar low coverage are both rejected", () => {
  expect(
    getConfirmedTexts(
      ...Array(2).fill(createDetection("A", 0.1)),
      ...Array(2).fill(createDetection("B", 0.15)),
    ),
  ).toEqual([]);
});
