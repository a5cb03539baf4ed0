import { roundTo, showFixed } from "./numbers.js";

// Lincoln's equation and its exact inverse, so that typed °P come back as typed.
const LINCOLN_BASE = 258.6;
const LINCOLN_SLOPE = 227.1 / 258.2;

export const platoToSG = (plato) =>
  roundTo(1 + plato / (LINCOLN_BASE - plato * LINCOLN_SLOPE), 4);

export const sgToPlato = (sg) =>
  (LINCOLN_BASE * (sg - 1)) / (1 + (sg - 1) * LINCOLN_SLOPE);

const same = (value) => value;

const scale = (symbol, decimals, fromStored = same, toStored = same) => ({
  symbol,
  decimals,
  fromStored,
  toStored,
  show: (stored) => showFixed(fromStored(stored), decimals),
});

/** How a measure is typed and shown. What is stored is always SG and °C. */
export const SCALES = {
  sg: scale("SG", 3),
  plato: scale("°P", 1, sgToPlato, platoToSG),
  celsius: scale("°C", 1),
  fahrenheit: scale(
    "°F",
    1,
    (celsius) => celsius * 1.8 + 32,
    (fahrenheit) => roundTo((fahrenheit - 32) / 1.8, 2),
  ),
  pH: {
    ...scale("", 1),
    show: (value) => showFixed(value, 2).replace(/0$/, ""),
  },
};

export const DEFAULT_UNITS = { gravity: "sg", temperature: "celsius" };

/** The scale of each measure of a reading. */
export const scalesFor = (units) => ({
  gravitySG: SCALES[units.gravity],
  temperatureC: SCALES[units.temperature],
  pH: SCALES.pH,
});

/** SG goes without its unit, as brewers write it. */
export const showWithUnit = ({ show, symbol }, stored) =>
  symbol.startsWith("°") ? `${show(stored)} ${symbol}` : show(stored);
