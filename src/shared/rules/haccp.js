import { z } from "zod";
import { isOverdue } from "./dates.js";
import {
  exactNumber,
  showNumber,
  showQuantity,
  typedNumber,
} from "./numbers.js";
import { freeText } from "./text.js";

const SHORTEST_ACTION = 5;
export const LONGEST_ACTION = 500;

export const passesLimits = ({ minValue, maxValue }, value) =>
  (minValue === null || value >= minValue) &&
  (maxValue === null || value <= maxValue);

export const verdictBadge = (passed) =>
  passed ? { label: "Pass", tone: "green" } : { label: "Fail", tone: "red" };

/** Overdue if it is, and otherwise how the last check went. */
export const pointBadge = ({ dueAt, lastRecord }, now) =>
  isOverdue(dueAt, now)
    ? { label: "Overdue", tone: "red" }
    : lastRecord && verdictBadge(lastRecord.passed);

export const showLimits = ({ minValue, maxValue, unit }) => {
  if (minValue === null && maxValue === null) return "No limits";
  if (minValue === null) return `At most ${showQuantity(maxValue, unit)}`;
  if (maxValue === null) return `At least ${showQuantity(minValue, unit)}`;
  return `${showNumber(minValue)} to ${showQuantity(maxValue, unit)}`;
};

const measuredValue = exactNumber("Enter the measured value.");

const checkOf = (point, value) =>
  z
    .object({
      value,
      correctiveAction: freeText("The corrective action", LONGEST_ACTION)
        .nullish()
        .transform((action) => action || null),
    })
    .refine(
      (check) =>
        passesLimits(point, check.value) ||
        [...(check.correctiveAction ?? "")].length >= SHORTEST_ACTION,
      {
        path: ["correctiveAction"],
        message: `A failed check needs a corrective action of at least ${SHORTEST_ACTION} characters.`,
      },
    );

/** A check of this control point, as JSON carries it. */
export const haccpCheckValues = (point) => checkOf(point, measuredValue);

/** The same check as it is typed into a form. */
export const haccpCheckForm = (point) =>
  checkOf(point, typedNumber().pipe(measuredValue));
