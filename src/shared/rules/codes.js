export const LONGEST_CODE = 300;
export const MOST_CODES_PER_LOOKUP = 100;

/** GS1's modulo 10 check, over digits that end in their check digit. */
export const hasValidCheckDigit = (digits) =>
  /^\d+$/.test(digits) &&
  [...digits]
    .reverse()
    .reduce((sum, digit, place) => sum + digit * (place % 2 ? 3 : 1), 0) %
    10 ===
    0;

/** An EAN-8, UPC-A, EAN-13 or GTIN-14 as 14 digits; null for any other text. */
export const toGtin14 = (code) =>
  /^(\d{8}|\d{12,14})$/.test(code) && hasValidCheckDigit(code)
    ? code.padStart(14, "0")
    : null;
