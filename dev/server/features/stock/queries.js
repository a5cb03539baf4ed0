import { selectPage } from "../../database/paging.js";

export const selectLotsInStock = (db, itemId) =>
  db.all(
    `SELECT id AS "lotId", quantity, best_before < current_date AS "isExpired"
     FROM lots WHERE item_id = $1 AND quantity > 0
     ORDER BY best_before, created_at`,
    [itemId],
  );

/** The only statement that changes stock: item, lot and ledger move together. */
export const insertMovement = (db, { itemId, lotId, delta, reason, userId }) =>
  db.all(
    `WITH item AS (
       UPDATE items SET on_hand = on_hand + $3, stock_changed_at = now() WHERE id = $1
     ), lot AS (
       UPDATE lots SET quantity = quantity + $3 WHERE id = $2
     )
     INSERT INTO stock_movements (item_id, lot_id, delta, reason, user_id)
     VALUES ($1, $2, $3, $4, $5)`,
    [itemId, lotId, delta, reason, userId],
  );

export const selectMovements = (db, { itemId, lotId }, page) =>
  selectPage(
    db,
    {
      columns: `delta, reason, moved_at AS "movedAt", username AS by,
        (SELECT code FROM lots WHERE lots.id = lot_id) AS "lotCode"`,
      from: "stock_movements JOIN users ON users.id = user_id",
      where: "item_id = $1 OR lot_id = $2",
      values: [itemId, lotId],
      orderBy: ["stock_movements.id"],
      descending: true,
    },
    page,
  );
