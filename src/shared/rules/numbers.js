import { z } from "zod";

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
// 1 250, 1,250.5 or 1.250,5. A lone separator is always the decimal one.
const GROUPED = /^([1-9]\d{0,2}([ '.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const LONGEST_NUMBER = 24;

/** Rounds to `decimals` places, and never to −0. */
export const roundTo = (value, decimals) => Number(value.toFixed(decimals)) + 0;

const splitDigits = (unsigned) => {
  const plain = PLAIN.exec(unsigned);
  if (plain) return [plain[1], plain[2]];
  const grouped = GROUPED.exec(unsigned);
  return grouped && [grouped[1].replace(/\D/g, ""), grouped[3]];
};

/** Reads a number as people type it: `{value}`, null if blank, or `{error}`. */
export const parseDecimal = (typed) => {
  const text = typed
    .trim()
    .replace(/[−–]/g, "-")
    .replace(/\s+/g, " ")
    .replace(/ ?([.,]) ?/g, "$1");
  if (text === "") return { value: null };
  if (text.length > LONGEST_NUMBER)
    return { error: "That number is too long." };

  const unsigned = text.replace(/^[+-] ?/, "");
  const stray = /[^\d '.,]/u.exec(unsigned);
  if (stray) return { error: `“${stray[0]}” does not belong in a number.` };
  if (!/\d/.test(unsigned)) return { error: "The number has no digits." };

  const digits = splitDigits(unsigned);
  if (!digits) {
    return {
      error: /[ ']/.test(unsigned)
        ? "There is a gap in the number. Use a point or a comma for decimals."
        : "The number has more than one decimal point.",
    };
  }
  const size = Number(`${digits[0] || 0}.${digits[1] || 0}`);
  return { value: text.startsWith("-") ? 0 - size : size };
};

/** For text such as 1,250, which is a thousand times more to some than to others. */
export const describeAmbiguity = (typed) => {
  const [, whole, rest] =
    /^\D*([1-9]\d{0,2})[.,](\d{3})$/.exec(typed.trim()) ?? [];
  if (!whole) return null;
  const plain = rest.endsWith("0")
    ? Number(`${whole}.${rest}`)
    : `${whole}.${rest}0`;
  return `“${typed.trim()}” can be read two ways. Type ${whole}${rest} or ${plain}.`;
};

/** A form field that holds typed text and yields a number, or null if blank. */
export const typedNumber = (parse = parseDecimal) =>
  z
    .string("Enter a number.")
    .prefault("")
    .transform((text, context) => {
      const { value, error } = parse(text);
      if (error === undefined) return value;
      context.addIssue({ code: "custom", message: error });
      return z.NEVER;
    });

/** What the ± key does to the text in a field. */
export const flipSign = (typed) => {
  const text = typed.trim();
  return /^[-−–]/.test(text) ? text.slice(1) : `-${text.replace(/^\+/, "")}`;
};

/** A fixed number of decimals, with a true minus sign. */
export const showFixed = (value, decimals) =>
  roundTo(value, decimals).toFixed(decimals).replace("-", "−");

/** Thousands grouped and only the decimals that matter: 1,152 or 0.125. */
export const showNumber = (value) => {
  const [whole, fraction] = showFixed(value, 6).split(".");
  const decimals = fraction.replace(/0+$/, "");
  const grouped = whole.replace(/(\d)(?=(\d{3})+$)/g, "$1,");
  return decimals ? `${grouped}.${decimals}` : grouped;
};

export const showQuantity = (value, unit) =>
  `${showNumber(value)} ${unit}`.trim();

/** Fifteen digits at most, so that a JSON number carries it exactly. */
export const exactNumber = (whenMissing) =>
  z
    .number(whenMissing)
    .refine((value) => Math.abs(value) < 1e9, "That number is too large.")
    .refine((value) => roundTo(value, 6) === value, "Use at most 6 decimals.");
