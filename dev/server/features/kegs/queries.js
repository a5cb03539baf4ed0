import { selectPage } from "../../database/paging.js";
import { LOT_COLUMNS } from "../lots/queries.js";

const COLUMNS = `id, code, size_l AS "sizeL", state, lot_id AS "lotId",
  (SELECT to_json(lot)
   FROM (SELECT ${LOT_COLUMNS} FROM lots WHERE lots.id = lot_id) lot) AS lot`;

export const selectKegs = (db, { lotId, ...page }) =>
  selectPage(
    db,
    {
      columns: COLUMNS,
      from: "kegs",
      where: "$1::uuid IS NULL OR lot_id = $1",
      values: [lotId],
      orderBy: ["lower(code)", "id"],
    },
    page,
  );

export const selectKeg = (db, id) =>
  db.one(`SELECT ${COLUMNS} FROM kegs WHERE id = $1`, [id]);

export const selectKegsByCode = (db, codes) =>
  db.all(
    `SELECT ${COLUMNS} FROM kegs WHERE lower(code) = ANY (lower_each($1))`,
    [codes],
  );

export const upsertKeg = (db, id, { code, sizeL, state, lotId }) =>
  db.one(
    `INSERT INTO kegs (id, code, size_l, state, lot_id)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5)
     ON CONFLICT (id) DO UPDATE SET code = $2, size_l = $3, state = $4, lot_id = $5
     RETURNING id`,
    [id, code, sizeL, state, lotId],
  );
