import dayjs from "dayjs";
import { hasValidCheckDigit, toGtin14 } from "@shared/rules/codes";

// An "element" is a GS1 application identifier (AI) followed directly by its value.

export const GROUP_SEPARATOR = "\x1d";
const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z]\d/;
const GS1_PREFIXES = ["]C1", "]d2", "]Q3", "]e0", GROUP_SEPARATOR];
const GS1_CHARACTERS = /^[!"%-?A-Z_a-z]+$/;
const MAX_TEXT_LENGTH = 20;

// The total length of each element that needs no separator, by the AI's first two digits.
// prettier-ignore
const FIXED_LENGTHS = {
  "00": 20, "01": 16, "02": 16, "03": 16, "04": 18, 11: 8, 12: 8, 13: 8, 14: 8, 15: 8, 16: 8,
  17: 8, 18: 8, 19: 8, 20: 4, 31: 10, 32: 10, 33: 10, 34: 10, 35: 10, 36: 10, 41: 16,
};

const getElementLength = (text) =>
  FIXED_LENGTHS[text.slice(0, 2)] ?? text.length;

// Each value parser returns null for a value that GS1 does not allow.

const parseGtin = (digits) => (digits.length === 14 ? toGtin14(digits) : null);

const parseText = (text) =>
  text.length <= MAX_TEXT_LENGTH && GS1_CHARACTERS.test(text) ? text : null;

/** Converts YYMMDD to YYYY-MM-DD. Day 00 means the last day of the month. */
const parseDate = (digits) => {
  const match = /^(\d\d)(0[1-9]|1[0-2])(\d\d)$/.exec(digits);
  if (!match) return null;
  const [, year, month, day] = match;
  const lastDay = dayjs(`20${year}-${month}-01`).daysInMonth();
  if (Number(day) > lastDay) return null;
  return `20${year}-${month}-${day === "00" ? lastDay : day}`;
};

const parseGrai = (text) =>
  /^0\d{13}.{0,16}$/.test(text) &&
  hasValidCheckDigit(text.slice(0, 14)) &&
  GS1_CHARACTERS.test(text)
    ? text
    : null;

const FIELDS = [
  { identifier: "01", name: "gtin", parseValue: parseGtin },
  // On a pallet or a case, AI 02 is the GTIN of the contents.
  { identifier: "02", name: "gtin", parseValue: parseGtin },
  { identifier: "10", name: "lot", parseValue: parseText },
  { identifier: "15", name: "bestBefore", parseValue: parseDate },
  { identifier: "17", name: "expiry", parseValue: parseDate },
  { identifier: "21", name: "serial", parseValue: parseText },
  { identifier: "8003", name: "grai", parseValue: parseGrai },
];

const EMPTY_RESULT = Object.fromEntries(FIELDS.map(({ name }) => [name, null]));

const parseElements = (elements) => {
  if (elements.length === 0) return null;
  const result = { ...EMPTY_RESULT };
  for (const element of elements) {
    if (!/^\d\d./.test(element) || element.length !== getElementLength(element))
      return null;
    const field = FIELDS.find(({ identifier }) =>
      element.startsWith(identifier),
    );
    if (!field) continue;
    const value = field.parseValue(element.slice(field.identifier.length));
    const hasConflict =
      result[field.name] !== null && result[field.name] !== value;
    if (value === null || hasConflict) return null;
    result[field.name] = value;
  }
  return result;
};

/** Splits `segment`, which contains no separator, at the ends of fixed-length elements. */
const splitSegment = (segment) => {
  const elements = [];
  let remainder = segment;
  while (remainder !== "") {
    const length = getElementLength(remainder);
    elements.push(remainder.slice(0, length));
    remainder = remainder.slice(length);
  }
  return elements;
};

const splitBracketedForm = (text) =>
  text
    .split(/\((?=\d{2,4}\))/)
    .slice(1)
    .map((part) => part.replace(/\)\s*/, "").trim());

const splitDigitalLink = (url) => {
  const [, path, query] = /^[^/]+\/\/[^/?#]*([^?#]*)\??([^#]*)/.exec(url);
  const gs1Path = /\/(01|8003)\/[^/]+(\/\d{2,4}\/[^/]+)*(?=\/?$)/.exec(
    path,
  )?.[0];
  if (!gs1Path) return [];
  const pairs = [
    ...gs1Path.matchAll(/\/(\d+)\/([^/]+)/g),
    ...query.matchAll(/(?:^|&)(\d{2,4})=([^&]*)/g),
  ];
  try {
    return pairs.map(([, identifier, value]) => {
      // Older Digital Links omit the GTIN's leading zeros.
      const paddedGtin = identifier === "01" ? toGtin14(value) : null;
      return identifier + (paddedGtin ?? decodeURIComponent(value));
    });
  } catch {
    return [];
  }
};

/** Removes the symbology identifier, and leading, trailing or repeated separators. */
export const normalizeCode = (text) =>
  text
    .trim()
    .replace(SYMBOLOGY_IDENTIFIER, "")
    .split(GROUP_SEPARATOR)
    .filter(Boolean)
    .join(GROUP_SEPARATOR);

/** Returns `{gtin, lot, bestBefore, expiry, serial, grai}`, or null if `code` is not valid GS1. */
export const parseGs1 = (code) => {
  const text = normalizeCode(code);
  if (/^https?:\/\//i.test(text)) return parseElements(splitDigitalLink(text));
  if (/^\(\d{2,4}\)/.test(text)) return parseElements(splitBracketedForm(text));

  const result = parseElements(
    text.split(GROUP_SEPARATOR).flatMap(splitSegment),
  );
  if (GS1_PREFIXES.some((prefix) => code.trim().startsWith(prefix)))
    return result;

  const gtin = toGtin14(text.replace(/ /g, ""));
  if (gtin) return { ...EMPTY_RESULT, gtin };
  // Without a prefix, only a check digit distinguishes GS1 from a plain code such as 10234.
  return result?.gtin || result?.grai ? result : null;
};
