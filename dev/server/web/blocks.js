import { showState } from "../../../src/shared/rules/text.js";

// Each block is drawn by the view of the same name.

export const alert = (message) => ({ view: "notice", role: "alert", message });

export const notice = (message) => ({
  view: "notice",
  role: "status",
  message,
});

/** Rows of `[label, value, path]`. A row without a value is left out. */
export const facts = (rows) => ({
  view: "facts",
  rows: rows.filter(([, value]) => value),
});

/**
 * A page of records. `row` gives `{title, detail, value, badge, path}` for each.
 * With a `section`, a row leads to its record's page there.
 */
export const list = (
  { items, nextCursor },
  { heading, empty, row, section },
) => ({
  view: "list",
  heading,
  empty,
  nextCursor,
  rows: items.map((record) => ({
    path: section && `${section}/${record.id}`,
    ...row(record),
  })),
});

export const search = (label, text = "") => ({ view: "search", label, text });

export const statusFilter = (statuses, chosen = "") => ({
  view: "filter",
  chosen,
  options: [["", "All"], ...labelled(statuses)],
});

/** Stored states as the `[value, label]` options of a filter or a select. */
export const labelled = (states) =>
  states.map((state) => [state, showState(state)]);
