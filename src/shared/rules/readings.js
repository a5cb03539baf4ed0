import { z } from "zod";
import { parseDecimal, roundTo, typedNumber } from "./numbers.js";
import { dotted, freeText } from "./text.js";
import { DEFAULT_UNITS, SCALES, scalesFor, showWithUnit } from "./units.js";

/** `farStep` is the change from the last value that earns a second look. */
export const MEASURES = {
  gravitySG: { label: "Gravity", min: 0.99, max: 1.2, farStep: 0.02 },
  temperatureC: { label: "Temperature", min: -5, max: 100, farStep: 8 },
  pH: { label: "pH", min: 2, max: 8, farStep: 0.8 },
};
export const MEASURE_NAMES = Object.keys(MEASURES);
export const LONGEST_NOTE = 500;
export const CLOCK_TOLERANCE_MS = 5 * 60_000;
export const FUTURE_READING = "The time of a reading cannot be in the future.";

// Gravity only falls in a tank, so a small rise is already a surprise.
const FAR_GRAVITY_RISE = 0.004;

const inRange = (name, value) =>
  value >= MEASURES[name].min && value <= MEASURES[name].max;

const rangeMessage = (name, units) => {
  const { label, min, max } = MEASURES[name];
  const { show, symbol } = scalesFor(units)[name];
  const limit = (value) =>
    name === "temperatureC" ? show(value).replace(".0", "") : show(value);
  const unit = symbol.startsWith("°") ? ` ${symbol}` : "";
  return `${symbol === "SG" ? symbol : label} must be between ${limit(min)} and ${limit(max)}${unit}.`;
};

/** Reads one typed measure into SG, °C or pH: `{value}` or `{error}`. */
export const parseMeasure = (name, text, units = DEFAULT_UNITS) => {
  const typed = parseDecimal(text);
  if (typed.value == null) return typed;

  const scale = scalesFor(units)[name];
  const looksLikeSG = /[.,]\d{3}/.test(text) && inRange(name, typed.value);
  if (scale === SCALES.plato && looksLikeSG) {
    return { error: "That looks like SG, but gravity is set to °Plato." };
  }
  // Brewers say "ten forty-eight", and the point is one more key in gloves.
  const value =
    scale === SCALES.sg && typed.value >= 990
      ? roundTo(typed.value / 1000, 6)
      : scale.toStored(typed.value);
  return inRange(name, value)
    ? { value }
    : { error: rangeMessage(name, units) };
};

const readingOf = (measure) =>
  z
    .object({
      ...Object.fromEntries(MEASURE_NAMES.map((name) => [name, measure(name)])),
      note: freeText("The note", LONGEST_NOTE).default(""),
    })
    .refine((values) => MEASURE_NAMES.some((name) => values[name] !== null), {
      path: ["gravitySG"],
      message: "Enter a gravity, a temperature or a pH.",
    });

/** The measures and the note of a reading, as JSON carries them. */
export const readingValues = readingOf((name) =>
  z
    .number(`${MEASURES[name].label} must be a number.`)
    .refine((value) => inRange(name, value), rangeMessage(name, DEFAULT_UNITS))
    .nullable()
    .default(null),
);

/** The same values as they are typed into a form, in the given units. */
export const readingForm = (units = DEFAULT_UNITS) =>
  readingOf((name) => typedNumber((text) => parseMeasure(name, text, units)));

/** A reading's values on one line, such as "1.017 · 18.4 °C · pH 4.4". */
export const showReading = (
  { gravitySG, temperatureC, pH },
  units = DEFAULT_UNITS,
) => {
  const scales = scalesFor(units);
  return dotted(
    gravitySG != null && showWithUnit(scales.gravitySG, gravitySG),
    temperatureC != null && showWithUnit(scales.temperatureC, temperatureC),
    pH != null && `pH ${scales.pH.show(pH)}`,
  );
};

export const isFarFromLast = (name, value, last) => {
  if (value == null || last == null) return false;
  const change = roundTo(value - last, 6);
  return (
    Math.abs(change) > MEASURES[name].farStep ||
    (name === "gravitySG" && change > FAR_GRAVITY_RISE)
  );
};

/** How often a batch needs a reading, by its status. Other statuses need none. */
export const READING_INTERVAL_HOURS = { fermenting: 24, conditioning: 72 };
