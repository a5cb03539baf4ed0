import { selectPage } from "../../database/paging.js";

const TAKEN_AT = `iso_time(taken_at) AS "takenAt"`;
const MEASURES = `gravity_sg AS "gravitySG", temperature_c AS "temperatureC", ph AS "pH"`;
const BY = "(SELECT username FROM users WHERE users.id = user_id) AS by";

export const READING_COLUMNS = `readings.id, readings.batch_id AS "batchId",
  readings.tank_id AS "tankId", ${TAKEN_AT}, ${MEASURES}, note, ${BY}`;

export const selectReadings = (db, batchId, page) =>
  selectPage(
    db,
    {
      columns: READING_COLUMNS,
      from: "readings",
      where: "batch_id = $1",
      values: [batchId],
      orderBy: ["taken_at", "id"],
      descending: true,
    },
    page,
  );

export const selectReading = (db, id) =>
  db.one(`SELECT ${READING_COLUMNS} FROM readings WHERE id = $1`, [id]);

export const selectSameReading = (db, id, fingerprint) =>
  db.one(
    `SELECT ${READING_COLUMNS} FROM readings WHERE id = $1 AND fingerprint = $2`,
    [id, fingerprint],
  );

export const selectCurve = (db, batchId) =>
  db.all(
    `SELECT id, ${TAKEN_AT}, ${MEASURES} FROM readings
     WHERE batch_id = $1 AND gravity_sg IS NOT NULL ORDER BY taken_at, id`,
    [batchId],
  );

const valuesOf = ({ gravitySG, temperatureC, pH, note }) => [
  gravitySG,
  temperatureC,
  pH,
  note,
];

/** Gives the new row, or nothing if the id is already taken. */
export const insertReading = (db, reading, userId, fingerprint) =>
  db.one(
    `INSERT INTO readings (gravity_sg, temperature_c, ph, note,
       id, batch_id, tank_id, taken_at, user_id, fingerprint)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO NOTHING RETURNING ${READING_COLUMNS}`,
    [
      ...valuesOf(reading),
      reading.id,
      reading.batchId,
      reading.tankId,
      reading.takenAt,
      userId,
      fingerprint,
    ],
  );

export const updateReading = (db, id, values, userId) =>
  db.all(
    `WITH kept AS (
       INSERT INTO reading_corrections
         (reading_id, gravity_sg, temperature_c, ph, note, user_id)
       SELECT id, gravity_sg, temperature_c, ph, note, $6
       FROM readings WHERE id = $5 FOR UPDATE
       RETURNING reading_id
     )
     UPDATE readings SET gravity_sg = $1, temperature_c = $2, ph = $3, note = $4
     FROM kept WHERE id = reading_id`,
    [...valuesOf(values), id, userId],
  );

export const selectCorrections = (db, readingId) =>
  db.all(
    `SELECT ${MEASURES}, note, ${BY}, corrected_at AS "correctedAt"
     FROM reading_corrections WHERE reading_id = $1 ORDER BY id DESC`,
    [readingId],
  );

export const streamReadings = (db, batchId, consume) =>
  db.stream(
    `SELECT ${TAKEN_AT}, ${MEASURES}, note, username AS by, batches.code AS batch,
       recipe_name AS recipe, tanks.name AS tank,
       readings.id IN (SELECT reading_id FROM reading_corrections) AS corrected
     FROM readings
     JOIN batches ON batches.id = readings.batch_id
     JOIN tanks ON tanks.id = readings.tank_id
     JOIN users ON users.id = user_id
     WHERE $1::uuid IS NULL OR batch_id = $1
     ORDER BY taken_at, readings.id`,
    [batchId],
    consume,
  );
