import { hasValidCheckDigit } from "@shared/rules/codes";
import { normalizeCode, parseGs1 } from "./gs1";

const GTIN_LENGTHS = [14, 13, 12, 8];

/** Returns the 14-digit `gtin` in each length that only drops leading zeros. */
const getGtinVariants = (gtin) =>
  GTIN_LENGTHS.filter((length) => /^0*$/.test(gtin.slice(0, -length))).map(
    (length) => gtin.slice(-length),
  );

/** A case's GTIN is its unit's GTIN with an indicator digit of 1 to 8 and a new check digit. */
const getUnitGtin = (caseGtin) =>
  [..."0123456789"]
    .map((checkDigit) => `0${caseGtin.slice(1, 13)}${checkDigit}`)
    .find(hasValidCheckDigit);

/** Returns the strings to look up for a scanned `code`, grouped by what each would identify. */
export const getLookupKeys = (code) => {
  const { gtin, lot, serial, grai } = parseGs1(code) ?? {};
  const isCase = gtin && /^[1-8]/.test(gtin);
  return {
    exact: [normalizeCode(code)],
    product: gtin ? getGtinVariants(gtin) : [],
    unitProduct: isCase ? getGtinVariants(getUnitGtin(gtin)) : [],
    lot: lot ? [lot] : [],
    // The whole GRAI, the GRAI without its padding zero, and its serial part.
    keg: grai ? [grai, grai.slice(1), grai.slice(14)] : [],
    serial: serial ? [serial] : [],
  };
};
