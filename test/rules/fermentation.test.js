import fc from "fast-check";
import { computeChartLayout } from "@features/batches/utils/chartLayout";
import { summariseFermentation, thinCurve } from "@shared/rules/fermentation";
import { SCALES } from "@shared/rules/units";
import { assertProperty } from "../support/assertProperty";

const createCurve = (points) =>
  points.map(([hour, gravitySG]) => ({
    takenAt: new Date(Date.UTC(2027, 0, 1, hour)).toISOString(),
    gravitySG,
  }));

const createCurveArbitrary = (gravityRange, lengthRange) =>
  fc
    .array(fc.integer(gravityRange), lengthRange)
    .map((values) =>
      createCurve(values.map((value, hour) => [hour, value / 1000])),
    );

test("1.048 down to 1.010 is 5.0 % ABV and 79 % attenuation", () => {
  const { abv, attenuation } = summariseFermentation(
    createCurve([
      [0, 1.048],
      [100, 1.01],
    ]),
  );
  expect([abv.toFixed(1), attenuation.toFixed(0)]).toEqual(["5.0", "79"]);
});

test.each([
  ["one reading", [[0, 1.048]]],
  [
    "a rising gravity",
    [
      [0, 1.04],
      [1, 1.05],
    ],
  ],
  [
    "a first gravity of 1.000",
    [
      [0, 1],
      [1, 0.998],
    ],
  ],
])("%s gives no ABV or attenuation", (description, points) => {
  expect(summariseFermentation(createCurve(points))).toMatchObject({
    abv: null,
    attenuation: null,
  });
});

test.each([
  [48, 1.011, true],
  [47, 1.012, false],
  [48, 1.01, false],
])(
  "1.012 followed after %d h by %d is stable: %p",
  (hour, gravity, expected) => {
    expect(
      summariseFermentation(
        createCurve([
          [0, 1.012],
          [hour, gravity],
        ]),
      ).stableSince !== null,
    ).toBe(expected);
  },
);

test("thinning a curve does not change its summary", () => {
  assertProperty(
    createCurveArbitrary(
      { min: 1010, max: 1012 },
      { minLength: 300, maxLength: 400 },
    ),
    (curve) => {
      expect(summariseFermentation(thinCurve(curve))).toEqual(
        summariseFermentation(curve),
      );
    },
  );
});

test("the chart's x axis is proportional to time", () => {
  const [first, second, third] = computeChartLayout(
    createCurve([
      [0, 1.05],
      [10, 1.04],
      [100, 1.01],
    ]),
    SCALES.sg,
    400,
    200,
  ).points;
  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.1);
});

test.each(["sg", "plato"])(
  "every point of a %s chart lies inside it",
  (scaleName) => {
    assertProperty(
      createCurveArbitrary({ min: 990, max: 1200 }, { minLength: 1 }),
      (curve) =>
        computeChartLayout(curve, SCALES[scaleName], 400, 200).points.every(
          ({ x, y }) => x >= 0 && x <= 400 && y >= 0 && y <= 200,
        ),
    );
  },
);
