import { selectPage } from "../../database/paging.js";

const COLUMNS = `id, username, role, is_active AS "isActive"`;

export const selectUsers = (db, page) =>
  selectPage(
    db,
    { columns: COLUMNS, from: "users", orderBy: ["lower(username)", "id"] },
    page,
  );

export const selectUser = (db, id) =>
  db.one(`SELECT ${COLUMNS} FROM users WHERE id = $1`, [id]);

export const selectLogin = (db, username) =>
  db.one(
    `SELECT ${COLUMNS}, password_hash AS "passwordHash"
     FROM users WHERE lower(username) = lower($1) AND is_active`,
    [username],
  );

export const lockActiveManagers = (db) =>
  db.all(
    "SELECT id FROM users WHERE role = 'manager' AND is_active ORDER BY id FOR NO KEY UPDATE",
  );

export const insertUser = (db, { username, role, passwordHash }) =>
  db.one(
    `INSERT INTO users (username, role, password_hash) VALUES ($1, $2, $3)
     RETURNING ${COLUMNS}`,
    [username, role, passwordHash],
  );

export const updateUser = (db, id, { role, isActive, passwordHash }) =>
  db.all(
    `UPDATE users
     SET role = $2, is_active = $3, password_hash = coalesce($4, password_hash)
     WHERE id = $1`,
    [id, role, isActive, passwordHash],
  );
