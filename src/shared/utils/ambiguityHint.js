import { describeAmbiguity } from "@shared/rules/numbers";

/** Returns the hint for `text` such as "1,250", whose separator has two meanings. */
export const getAmbiguityHint = (text) =>
  describeAmbiguity(text) &&
  "Read as a decimal. For thousands, leave the separator out.";
