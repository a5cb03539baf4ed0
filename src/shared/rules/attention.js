import { daysUntil, isOverdue, showDue } from "./dates.js";
import { countOf, dotted } from "./text.js";

/** The heading that an attention item stands under. */
export const urgencyBadge = ({ kind, dueAt }, now) => {
  if (kind === "low_stock") return { label: "Low stock", tone: "amber" };
  return isOverdue(dueAt, now)
    ? { label: "Overdue", tone: "red" }
    : { label: "Due today", tone: kind === "order_due" ? "blue" : "amber" };
};

export const showAttentionDetail = ({ kind, detail, dueAt }, now) => {
  if (kind === "low_stock") return detail;
  if (kind !== "order_due") return dotted(detail, showDue(dueAt, now));
  // An order is due on a day, not at a time.
  const daysLate = Math.max(1, -daysUntil(dueAt, now));
  return dotted(
    detail,
    isOverdue(dueAt, now) && `${countOf(daysLate, "day")} late`,
  );
};
