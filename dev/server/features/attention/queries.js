import { selectPage } from "../../database/paging.js";
import { CHECK_DUE_AT, CHECK_INTERVAL } from "../haccp/queries.js";
import {
  READING_DUE_AT,
  READING_INTERVAL,
  TANKS_WITH_BATCH,
} from "../tanks/queries.js";

// A recurring job shows only in the second half of its interval. Otherwise a
// four-hourly check would be back on the list the moment it was done.
const RECURRING = `
  SELECT kind, id, title, due_at, facts, 0 AS rank, extract(epoch FROM due_at) AS urgency
  FROM (
    SELECT 'reading_due' AS kind, tanks.id, 'Reading on ' || tanks.name AS title,
      ${READING_DUE_AT} AS due_at, ARRAY[recipe_name] AS facts,
      ${READING_INTERVAL} AS every
    FROM ${TANKS_WITH_BATCH} WHERE $2
    UNION ALL
    SELECT 'haccp_due', id, name, ${CHECK_DUE_AT}, '{}', ${CHECK_INTERVAL}
    FROM haccp_points
    OFFSET 0 -- works out each due time once, not once for each use below
  ) jobs
  WHERE due_at < current_date + 1 AND due_at - every / 2 < now()`;

const ORDERS_DUE = `
  SELECT 'order_due', id, 'Order for ' || customer_label, due_at,
    ARRAY[(SELECT count(*) FROM order_lines WHERE order_id = orders.id)::text],
    0, extract(epoch FROM due_at)
  FROM orders, LATERAL (SELECT (due_date + interval '23:59:59')::timestamptz) _ (due_at)
  WHERE $1 AND status IN ('open', 'picked') AND due_date <= current_date`;

const LOW_STOCK = `
  SELECT 'low_stock', id, name, stock_changed_at,
    ARRAY[on_hand::text, min_level::text, unit], 1, on_hand / min_level
  FROM items WHERE on_hand < min_level`;

export const selectAttention = (db, { withOrders, withReadings, ...page }) =>
  selectPage(
    db,
    {
      columns: `kind, id AS "refId", title, due_at AS "dueAt", facts`,
      from: `(${RECURRING} UNION ALL ${ORDERS_DUE} UNION ALL ${LOW_STOCK}) attention`,
      values: [withOrders, withReadings],
      orderBy: ["rank", "urgency", "id"],
    },
    page,
  );
