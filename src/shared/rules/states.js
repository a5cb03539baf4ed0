import { isOverdue } from "./dates.js";
import { showState } from "./text.js";

export const BATCH_STATUSES = [
  "planned",
  "brewing",
  "fermenting",
  "conditioning",
  "packaged",
  "closed",
];

export const KEG_STATES = ["empty", "filled", "at_customer", "cleaning"];

export const ORDER_STATUSES = ["open", "picked", "delivered", "cancelled"];

const STATE_TONES = {
  brewing: "blue",
  fermenting: "amber",
  conditioning: "green",
  filled: "green",
  at_customer: "blue",
  cleaning: "amber",
  open: "blue",
  picked: "amber",
  delivered: "green",
};

/** The word and the colour for a batch, keg or order state. */
export const stateBadge = (state) => ({
  label: showState(state),
  tone: STATE_TONES[state] ?? "muted",
});

export const tankBadge = ({ currentBatch, readingDueAt }, now) =>
  isOverdue(readingDueAt, now)
    ? { label: "Overdue", tone: "red" }
    : stateBadge(currentBatch?.status ?? "empty");
