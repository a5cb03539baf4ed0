import { selectPage } from "../../database/paging.js";

const LIMITS = `min_value AS "minValue", max_value AS "maxValue", unit`;

const RECORD_COLUMNS = `id, point_id AS "pointId", point_name AS "pointName",
  iso_time(recorded_at) AS "recordedAt", value, passed, ${LIMITS},
  corrective_action AS "correctiveAction",
  (SELECT username FROM users WHERE users.id = user_id) AS by`;

const latestRecord = (columns) =>
  `(SELECT ${columns} FROM haccp_records WHERE point_id = haccp_points.id
    ORDER BY recorded_at DESC, id DESC LIMIT 1)`;

export const CHECK_INTERVAL = "(interval '1 hour' * interval_hours)";

export const CHECK_DUE_AT = `CASE WHEN interval_hours IS NOT NULL THEN
  coalesce(${latestRecord("recorded_at")} + ${CHECK_INTERVAL}, created_at) END`;

const POINT_COLUMNS = `id, name, ${LIMITS}, frequency, ${CHECK_DUE_AT} AS "dueAt",
  (SELECT to_json(record) FROM ${latestRecord(RECORD_COLUMNS)} record) AS "lastRecord"`;

export const selectPoints = (db, page) =>
  selectPage(
    db,
    {
      columns: POINT_COLUMNS,
      from: "haccp_points",
      orderBy: ["lower(name)", "id"],
    },
    page,
  );

export const selectPoint = (db, id) =>
  db.one(`SELECT ${POINT_COLUMNS} FROM haccp_points WHERE id = $1`, [id]);

export const upsertPoint = (db, id, point) =>
  db.one(
    `INSERT INTO haccp_points
       (id, name, min_value, max_value, unit, frequency, interval_hours)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE SET name = $2, min_value = $3, max_value = $4,
       unit = $5, frequency = $6, interval_hours = $7
     RETURNING id`,
    [
      id,
      point.name,
      point.minValue,
      point.maxValue,
      point.unit,
      point.frequency,
      point.intervalHours,
    ],
  );

export const selectRecords = (db, { pointId, ...page }) =>
  selectPage(
    db,
    {
      columns: RECORD_COLUMNS,
      from: "haccp_records",
      where: "$1::uuid IS NULL OR point_id = $1",
      values: [pointId],
      orderBy: ["recorded_at", "id"],
      descending: true,
    },
    page,
  );

export const insertRecord = (db, point, check, userId) =>
  db.one(
    `INSERT INTO haccp_records (point_id, point_name, min_value, max_value, unit,
       value, passed, corrective_action, user_id, recorded_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, coalesce($10, now()))
     RETURNING ${RECORD_COLUMNS}`,
    [
      point.id,
      point.name,
      point.minValue,
      point.maxValue,
      point.unit,
      check.value,
      check.passed,
      check.correctiveAction,
      userId,
      check.recordedAt,
    ],
  );

export const streamRecords = (db, pointId, consume) =>
  db.stream(
    `SELECT ${RECORD_COLUMNS} FROM haccp_records
     WHERE $1::uuid IS NULL OR point_id = $1 ORDER BY recorded_at, id`,
    [pointId],
    consume,
  );
