import { selectPage } from "../../database/paging.js";
import { ITEM_COLUMNS } from "../items/queries.js";

export const LOT_COLUMNS = `lots.id, lots.code, item_id AS "itemId",
  batch_id AS "batchId", quantity, best_before AS "bestBefore", location,
  (SELECT code FROM batches WHERE batches.id = batch_id) AS "batchCode",
  (SELECT to_json(item)
   FROM (SELECT ${ITEM_COLUMNS} FROM items WHERE items.id = item_id) item) AS item`;

const NEWEST_FIRST = { orderBy: ["created_at", "id"], descending: true };
const NEXT_TO_SELL_FIRST = {
  orderBy: ["quantity = 0", "coalesce(best_before, 'infinity')", "id"],
};

export const selectLots = (db, { q, itemId, batchId, ...page }) =>
  selectPage(
    db,
    {
      columns: LOT_COLUMNS,
      from: "lots",
      where: `($1::text IS NULL OR search_text LIKE containing($1))
        AND ($2::uuid IS NULL OR item_id = $2)
        AND ($3::uuid IS NULL OR batch_id = $3)`,
      values: [q, itemId, batchId],
      ...(itemId ? NEXT_TO_SELL_FIRST : NEWEST_FIRST),
    },
    page,
  );

export const selectLot = (db, id) =>
  db.one(`SELECT ${LOT_COLUMNS} FROM lots WHERE id = $1`, [id]);

export const selectLotsByCode = (db, codes) =>
  db.all(
    `SELECT ${LOT_COLUMNS} FROM lots WHERE lower(code) = ANY (lower_each($1))`,
    [codes],
  );

export const insertLot = (
  db,
  { code, itemId, batchId, bestBefore, location },
) =>
  db.one(
    `INSERT INTO lots (code, item_id, batch_id, best_before, location)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [code, itemId, batchId, bestBefore, location],
  );

export const updateLot = (db, id, { code, bestBefore, location }) =>
  db.all(
    "UPDATE lots SET code = $2, best_before = $3, location = $4 WHERE id = $1",
    [id, code, bestBefore, location],
  );
