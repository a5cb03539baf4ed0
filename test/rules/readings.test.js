import fc from "fast-check";
import { parseTakenTime } from "@features/readings/utils/takenTime";
import { readingForm } from "@shared/rules/readings";
import { platoToSG, SCALES } from "@shared/rules/units";
import { assertProperty } from "../support/assertProperty";

const parseForm = (values, units) => readingForm(units).parse(values);
const getFormError = (values, units) =>
  readingForm(units).safeParse(values).error.issues[0].message;

test.each(["1,048", " 1.048 ", "1048", "1, 048"])("SG %j is 1.048", (text) => {
  expect(parseForm({ gravitySG: text }).gravitySG).toBe(1.048);
});

test.each([
  ["1.04.8", "The number has more than one decimal point."],
  ["1.048abc", "“a” does not belong in a number."],
  ["48", "SG must be between 0.990 and 1.200."],
])("SG %j is rejected with the cause", (text, expectedMessage) => {
  expect(getFormError({ gravitySG: text })).toBe(expectedMessage);
});

test.each(["-1,5", "−1.5"])("temperature %j is −1.5", (text) => {
  expect(parseForm({ temperatureC: text }).temperatureC).toBe(-1.5);
});

test("a temperature of 0 alone is a valid reading", () => {
  expect(parseForm({ temperatureC: "0" })).toEqual({
    gravitySG: null,
    temperatureC: 0,
    pH: null,
    note: "",
  });
});

test("a note alone is not a reading", () => {
  expect(getFormError({ note: "Dry hopped" })).toBe(
    "Enter a gravity, a temperature or a pH.",
  );
});

test.each([
  ["gravitySG", "0.990", "0.989"],
  ["gravitySG", "1.200", "1.201"],
  ["temperatureC", "-5", "-5.1"],
  ["temperatureC", "100", "100.1"],
  ["pH", "2", "1.99"],
  ["pH", "8", "8.01"],
])("%s accepts %s and rejects %s", (name, boundary, outOfRange) => {
  expect(parseForm({ [name]: boundary })[name]).toBe(Number(boundary));
  expect(getFormError({ [name]: outOfRange })).toMatch(/must be between/);
});

test.each([
  [10, 1.04],
  [12, 1.0484],
  [20, 1.083],
])("%d °P is SG %d", (plato, expectedGravity) => {
  expect(platoToSG(plato)).toBe(expectedGravity);
});

test.each([1, 0.9999])("SG %d is shown as 0.0 °P without a sign", (gravity) => {
  expect(SCALES.plato.show(gravity)).toBe("0.0");
});

test("an SG value in a °Plato field is rejected as ambiguous", () => {
  expect(
    getFormError(
      { gravitySG: "1.048" },
      { gravity: "plato", temperature: "celsius" },
    ),
  ).toMatch(/looks like SG/);
});

test.each(["plato", "fahrenheit"])(
  "a value typed in %s is shown again unchanged",
  (scaleName) => {
    const { show, toStored } = SCALES[scaleName];
    assertProperty(fc.integer({ min: 0, max: 440 }), (tenths) => {
      expect(show(toStored(tenths / 10))).toBe((tenths / 10).toFixed(1));
    });
  },
);

describe("the time of a reading", () => {
  const noon = new Date(2027, 0, 7, 12).getTime();

  test.each(["930", "09:30", "9.30", " 9,30 "])("%j is 09:30", (text) => {
    expect(parseTakenTime(text, 0, noon).value).toBe(
      new Date(2027, 0, 7, 9, 30).toISOString(),
    );
  });

  test("cannot be in the future", () => {
    expect(parseTakenTime("12:01", 0, noon).error).toMatch(/future/);
  });
});
