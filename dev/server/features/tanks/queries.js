import { READING_INTERVAL_HOURS } from "../../../../src/shared/rules/readings.js";
import { selectPage } from "../../database/paging.js";
import { BATCH_COLUMNS } from "../batches/queries.js";
import { READING_COLUMNS } from "../readings/queries.js";

const latestReading = (columns, condition = "true") =>
  `(SELECT ${columns} FROM readings WHERE batch_id = batches.id AND ${condition}
    ORDER BY taken_at DESC, readings.id DESC LIMIT 1)`;

const latestValue = (column) => latestReading(column, `${column} IS NOT NULL`);

export const READING_INTERVAL = `(interval '1 hour' * CASE batches.status
  ${Object.entries(READING_INTERVAL_HOURS)
    .map(([status, hours]) => `WHEN '${status}' THEN ${hours}`)
    .join(" ")} END)`;

// A batch without a reading has needed its first since noon of its brew day.
export const READING_DUE_AT = `CASE WHEN ${READING_INTERVAL} IS NOT NULL THEN coalesce(
  ${latestReading("taken_at")} + ${READING_INTERVAL},
  brew_date + interval '12:00') END`;

export const TANKS_WITH_BATCH =
  "tanks LEFT JOIN batches ON batches.tank_id = tanks.id AND fills_tank";

const COLUMNS = `tanks.id, tanks.name, capacity_l AS "capacityL",
  round_position AS "roundPosition", batches.id AS "currentBatchId",
  (SELECT to_json(batch) FROM (SELECT ${BATCH_COLUMNS}) batch
   WHERE batches.id IS NOT NULL) AS "currentBatch",
  (SELECT to_json(reading) FROM ${latestReading(READING_COLUMNS)} reading) AS "lastReading",
  json_build_object(
    'gravitySG', ${latestValue("gravity_sg")},
    'temperatureC', ${latestValue("temperature_c")},
    'pH', ${latestValue("ph")}) AS "lastValues",
  ${READING_DUE_AT} AS "readingDueAt"`;

export const selectTanks = (db, page) =>
  selectPage(
    db,
    {
      columns: COLUMNS,
      from: TANKS_WITH_BATCH,
      orderBy: ["round_position", "tanks.id"],
    },
    page,
  );

export const selectTank = (db, id) =>
  db.one(`SELECT ${COLUMNS} FROM ${TANKS_WITH_BATCH} WHERE tanks.id = $1`, [
    id,
  ]);

export const selectTankChoices = (db) =>
  db.all(
    `SELECT tanks.id, tanks.name, batches.code AS "batchCode"
     FROM ${TANKS_WITH_BATCH} ORDER BY round_position, tanks.id`,
  );

export const upsertTank = (db, id, { name, capacityL, roundPosition }) =>
  db.one(
    `INSERT INTO tanks (id, name, capacity_l, round_position)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3,
       coalesce($4, (SELECT floor(max(round_position)) + 1 FROM tanks), 1))
     ON CONFLICT (id) DO UPDATE
     SET name = $2, capacity_l = $3, round_position = excluded.round_position
     RETURNING id`,
    [id, name, capacityL, roundPosition],
  );
