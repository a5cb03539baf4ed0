import { z } from "zod";

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const isStorable = (text) => !/[\0\ud800-\udfff]/u.test(text);

/** Trimmed text of at most `longest` characters. It may be empty. */
export const freeText = (label, longest) =>
  z
    .string(`${label} must be text.`)
    .trim()
    .max(longest, `${label} can have at most ${longest} characters.`)
    .refine(isStorable, `${label} has a character that cannot be stored.`);

export const countOf = (count, noun, plural = `${noun}s`) =>
  `${count} ${count === 1 ? noun : plural}`;

/** A stored state as a label: `at_customer` reads "At customer". */
export const showState = (state) =>
  state.charAt(0).toUpperCase() + state.slice(1).replace(/_/g, " ");

/** The parts that are there, with a dot between them. */
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");
