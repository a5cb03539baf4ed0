import { z } from "zod";
import { exactNumber, roundTo, typedNumber } from "./numbers.js";
import { freeText } from "./text.js";

export const LONGEST_REASON = 200;

export const ADJUSTMENT_REASONS = [
  "Delivery received",
  "Used in production",
  "Stock count",
  "Breakage or spoilage",
  "Sample or tasting",
];

/** Exact for quantities, which have at most six decimals. */
export const addQuantities = (first, second) => roundTo(first + second, 6);

export const lowStockBadge = ({ onHand, minLevel }) =>
  onHand < minLevel ? { label: "Low stock", tone: "amber" } : null;

const delta = exactNumber("Enter how much to add or remove.").refine(
  (value) => value !== 0,
  "The change cannot be 0.",
);

/** An adjustment's delta and reason, as JSON carries them. */
export const adjustmentValues = z.object({
  delta,
  reason: freeText("The reason", LONGEST_REASON).min(1, "Give a reason."),
});

/** The same as they are typed into a form. */
export const adjustmentForm = adjustmentValues.extend({
  delta: typedNumber().pipe(delta),
});
