import { selectPage } from "../../database/paging.js";

export const BATCH_COLUMNS = `batches.id, batches.code,
  batches.recipe_name AS "recipeName", batches.tank_id AS "tankId",
  tanks.name AS "tankName", batches.status, batches.brew_date AS "brewDate"`;
const FROM = "batches LEFT JOIN tanks ON tanks.id = batches.tank_id";

export const selectBatches = (db, { status, ...page }) =>
  selectPage(
    db,
    {
      columns: BATCH_COLUMNS,
      from: FROM,
      where: "$1::text IS NULL OR status = $1",
      values: [status],
      orderBy: ["brew_date", "batches.id"],
      descending: true,
    },
    page,
  );

export const selectBatch = (db, id) =>
  db.one(`SELECT ${BATCH_COLUMNS} FROM ${FROM} WHERE batches.id = $1`, [id]);

export const upsertBatch = (db, id, batch) =>
  db.one(
    `INSERT INTO batches (id, code, recipe_name, tank_id, status, brew_date)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE
     SET code = $2, recipe_name = $3, tank_id = $4, status = $5, brew_date = $6
     RETURNING id`,
    [
      id,
      batch.code,
      batch.recipeName,
      batch.tankId,
      batch.status,
      batch.brewDate,
    ],
  );

export const markBatchPackaged = (db, id) =>
  db.all(
    `UPDATE batches SET status = 'packaged', tank_id = NULL
     WHERE id = $1 AND status <> 'closed'`,
    [id],
  );

/** The batches in tanks, the ones packaged lately, and `chosenId` whatever its age. */
export const selectBatchesToPackage = (db, chosenId) =>
  db.all(
    `SELECT id, code, recipe_name AS "recipeName" FROM (
       SELECT * FROM batches WHERE fills_tank OR id = $1
       UNION
       (SELECT * FROM batches WHERE status = 'packaged' ORDER BY brew_date DESC LIMIT 20)
     ) batches ORDER BY fills_tank DESC, brew_date`,
    [chosenId],
  );
