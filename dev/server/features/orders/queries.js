import { selectPage } from "../../database/paging.js";

const COLUMNS = `id, customer_label AS "customerLabel", status, due_date AS "dueDate",
  (SELECT coalesce(json_agg(line ORDER BY name), '[]') FROM (
     SELECT item_id AS "itemId", qty, name, unit
     FROM order_lines JOIN items ON items.id = item_id
     WHERE order_id = orders.id) line) AS lines`;

export const selectOrders = (db, { status, ...page }) =>
  selectPage(
    db,
    {
      columns: COLUMNS,
      from: "orders",
      where: "$1::text IS NULL OR status = $1",
      values: [status],
      orderBy: ["list_position", "id"],
    },
    page,
  );

export const selectOrder = (db, id) =>
  db.one(`SELECT ${COLUMNS} FROM orders WHERE id = $1`, [id]);

export const lockOrder = (db, id) =>
  db.one("SELECT status FROM orders WHERE id = $1 FOR NO KEY UPDATE", [id]);

export const upsertOrder = (db, id, { customerLabel, dueDate, status }) =>
  db.one(
    `INSERT INTO orders (id, customer_label, due_date, status)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4)
     ON CONFLICT (id) DO UPDATE SET customer_label = $2, due_date = $3, status = $4
     RETURNING id`,
    [id, customerLabel, dueDate, status],
  );

export const insertLine = (db, orderId, itemId, qty) =>
  db.all(
    "INSERT INTO order_lines (order_id, item_id, qty) VALUES ($1, $2, $3)",
    [orderId, itemId, qty],
  );

export const deleteLine = (db, orderId, itemId) =>
  db.all("DELETE FROM order_lines WHERE order_id = $1 AND item_id = $2", [
    orderId,
    itemId,
  ]);
