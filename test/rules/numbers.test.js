import fc from "fast-check";
import { haccpCheckForm, passesLimits } from "@shared/rules/haccp";
import { parseDecimal } from "@shared/rules/numbers";
import { addQuantities, adjustmentForm } from "@shared/rules/stock";
import { assertProperty } from "../support/assertProperty";

const AT_MOST_FOUR = { minValue: null, maxValue: 4 };

test("a decimal comma and surrounding spaces do not change a number", () => {
  assertProperty(fc.integer(), (thousandths) => {
    const value = thousandths / 1000;
    expect(parseDecimal(` ${String(value).replace(".", ",")} `)).toEqual({
      value,
    });
  });
});

test.each(["1 250,5", "1,250.5", "1.250,5", "1'250.5"])(
  "the grouped number %j is 1250.5",
  (text) => {
    expect(parseDecimal(text)).toEqual({ value: 1250.5 });
  },
);

test.each(["1e3", "0x10", "Infinity", "-", ".", "1 2", "--1"])(
  "%j is not a number",
  (text) => {
    expect(parseDecimal(text)).toEqual({ error: expect.any(String) });
  },
);

test("quantities add without floating-point error", () => {
  assertProperty(fc.integer(), fc.integer(), (first, second) => {
    expect(addQuantities(first / 1000, second / 1000)).toBe(
      (first + second) / 1000,
    );
  });
});

test("a stock adjustment of 0 is rejected", () => {
  expect(() => adjustmentForm.parse({ delta: "0,0", reason: "Count" })).toThrow(
    "cannot be 0",
  );
});

test("a blank HACCP value is rejected and not read as 0", () => {
  expect(() => haccpCheckForm(AT_MOST_FOUR).parse({ value: " " })).toThrow(
    "Enter the measured value",
  );
});

test("spaces do not count towards a corrective action's length", () => {
  expect(() =>
    haccpCheckForm(AT_MOST_FOUR).parse({
      value: "6",
      correctiveAction: "ok     ",
    }),
  ).toThrow("at least 5 characters");
});

test.each([
  [null, 4, 4, true],
  [null, 4, 4.01, false],
  [0, null, 0, true],
  [0, null, -0.1, false],
  [null, null, 99, true],
])(
  "with limits %p to %p, value %p passes: %p",
  (minValue, maxValue, value, expected) => {
    expect(passesLimits({ minValue, maxValue }, value)).toBe(expected);
  },
);
