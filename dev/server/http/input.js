import { z } from "zod";
import {
  describeAmbiguity,
  exactNumber,
  parseDecimal,
  typedNumber,
} from "../../../src/shared/rules/numbers.js";
import { freeText } from "../../../src/shared/rules/text.js";
import { LARGEST_PAGE } from "../database/paging.js";
import { orMissing, refuse } from "./refusals.js";

const check = (schema, input, refusalFor) => {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [first] = error.issues;
  if (first.path.length === 0) throw refuse.malformed();
  const fields = error.issues.map(({ path, message }) => [path[0], message]);
  throw refusalFor(first)(first.message, Object.fromEntries(fields.reverse()));
};

/** The input as the schema reads it. A wrong type is a 400, a broken rule a 422. */
export const checked = (schema, input) =>
  check(schema, input, ({ code }) =>
    code === "invalid_type" ? refuse.malformed : refuse.breaksRule,
  );

/** A reader of a request's query string. */
export const queryOf = (shape) => {
  const schema = z.object(shape);
  return ({ query }) => {
    const given = Object.entries(query).filter(([, value]) => value !== "");
    return check(schema, Object.fromEntries(given), () => refuse.malformed);
  };
};

const BAD_LIMIT = `The limit must be a whole number from 1 to ${LARGEST_PAGE}.`;

/** The same for a list: its filters, all optional, with `cursor` and `limit`. */
export const listQueryOf = (filters = {}) =>
  queryOf(
    z
      .object({
        ...filters,
        cursor: freeText("The cursor", 2000),
        limit: z.coerce.number(BAD_LIMIT).int().min(1).max(LARGEST_PAGE),
      })
      .partial().shape,
  );

export const pageQuery = listQueryOf();

export const idOf = (noun) => z.guid(`That is not the id of a ${noun}.`);

const anyId = z.guid();

/** Wraps a query by id so that a bad id and an unknown one are the same 404. */
export const finder = (noun, select) => async (db, id) =>
  orMissing(anyId.safeParse(id).success && (await select(db, id)), noun);

export const searchText = freeText("The search", 100);

/** One line of text, with runs of spaces and line breaks made single spaces. */
export const lineOfText = (label, longest = 100) =>
  freeText(label, longest).overwrite((text) =>
    text.normalize().replace(/\s+/g, " "),
  );

export const requiredText = (label, longest) =>
  lineOfText(label, longest).min(1, `${label} is needed.`);

export const oneOf = (label, options) =>
  z.enum(options, `${label} must be one of: ${options.join(", ")}.`);

export const dateOf = (label) =>
  z.iso
    .date(`${label} must be a date such as 2027-06-30.`)
    .refine(
      (date) => date >= "2000" && date < "2200",
      `${label} has an unlikely year.`,
    );

export const blankAsNull = (schema) =>
  z.preprocess((text) => (text?.trim?.() ?? text) || null, schema.nullable());

// A web form shows no preview of its result, so it must not guess what 1,250 means.
export const typedClearly = typedNumber((text) => {
  const ambiguity = describeAmbiguity(text);
  return ambiguity ? { error: ambiguity } : parseDecimal(text);
});

export const typedAmount = (label) =>
  typedClearly.pipe(
    exactNumber(`${label} is needed.`).positive(
      `${label} must be more than 0.`,
    ),
  );

export const typedNumberOrBlank = typedClearly.pipe(exactNumber().nullable());

export const tickBox = z.string().optional().transform(Boolean);
