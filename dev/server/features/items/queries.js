import { selectPage } from "../../database/paging.js";

export const ITEM_COLUMNS = `items.id, items.name, items.sku, items.barcode,
  items.on_hand AS "onHand", items.unit, items.min_level AS "minLevel"`;
const SELECT = `SELECT ${ITEM_COLUMNS} FROM items`;

export const selectItems = (db, { q, ...page }) =>
  selectPage(
    db,
    {
      columns: ITEM_COLUMNS,
      from: "items",
      where: "$1::text IS NULL OR search_text LIKE containing($1)",
      values: [q],
      orderBy: ["search_text", "id"],
    },
    page,
  );

export const selectItem = (db, id) => db.one(`${SELECT} WHERE id = $1`, [id]);

/** Every stock change takes this lock first, so an item's changes take turns. */
export const lockItem = (db, id) =>
  db.one(`${SELECT} WHERE id = $1 FOR NO KEY UPDATE`, [id]);

export const selectItemsByCode = (db, codes) =>
  db.all(
    `${SELECT} WHERE lower(barcode) = ANY (lower_each($1))
       OR lower(sku) = ANY (lower_each($1))`,
    [codes],
  );

export const selectItemsNamed = (db, name) =>
  db.all(
    `${SELECT} WHERE search_text LIKE containing($1) AND fold(name) = fold($1) LIMIT 2`,
    [name],
  );

export const selectRecentItemNames = async (db) => {
  const rows = await db.all(
    "SELECT name FROM items ORDER BY stock_changed_at DESC LIMIT 300",
  );
  return rows.map(({ name }) => name);
};

export const upsertItem = (db, id, { name, sku, barcode, unit, minLevel }) =>
  db.one(
    `INSERT INTO items (id, name, sku, barcode, unit, min_level)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE
     SET name = $2, sku = $3, barcode = $4, unit = $5, min_level = $6
     RETURNING id`,
    [id, name, sku, barcode, unit, minLevel],
  );
