import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import pg from "pg";
import { connectDatabase } from "./connect.js";

const UNKNOWN_DATABASE = "3D000";

/** The address of another database on the same PostgreSQL server. */
export const siblingDatabase = (url, name) =>
  Object.assign(new URL(url), { pathname: name }).href;

const administer = async (url, statementFor) => {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  const admin = connectDatabase(siblingDatabase(url, "postgres"));
  await admin.all(statementFor(pg.escapeIdentifier(name))).finally(admin.close);
};

const createDatabase = (url) =>
  administer(
    url,
    (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
  );

export const dropDatabase = (url) =>
  administer(url, (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);

const migrate = (db) =>
  db.withClient((dbClient) =>
    runner({
      dbClient,
      dir: fileURLToPath(new URL("migrations", import.meta.url)),
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      log: () => {},
    }),
  );

/** Connects, after creating the database if it is missing and migrating it. */
export const prepareDatabase = async (url) => {
  const db = connectDatabase(url);
  await migrate(db).catch(async (error) => {
    if (error.code !== UNKNOWN_DATABASE) throw error;
    await createDatabase(url);
    await migrate(db);
  });
  return db;
};
