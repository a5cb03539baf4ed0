import { once } from "node:events";
import { isDatabaseDown } from "./database/connect.js";
import { prepareDatabase } from "./database/prepare.js";

/** Something that whoever ran the command can put right. */
export class StartProblem extends Error {}

const SET_ADDRESS =
  "set DATABASE_URL, in the environment or in .env, to an address like postgres://user:password@localhost:5432/zwickel_dev";

const explainDatabaseError = (error, url) => {
  const { host } = new URL(url);
  if (isDatabaseDown(error)) {
    return `PostgreSQL does not answer at ${host}. Start it, or ${SET_ADDRESS}`;
  }
  if (error.code?.startsWith("28") || /SASL|password/.test(error.message)) {
    return `PostgreSQL at ${host} refused the login. Give it a user that may create databases, and ${SET_ADDRESS}`;
  }
  if (error.code === "42501") {
    return `PostgreSQL at ${host} says: ${error.message}. Give this user the CREATEDB right, or ${SET_ADDRESS}`;
  }
  return null;
};

export const openDatabase = (url) =>
  prepareDatabase(url).catch((error) => {
    const explanation = explainDatabaseError(error, url);
    throw explanation ? new StartProblem(explanation) : error;
  });

/** `setting` names the variable that picks another port. */
export const listen = async (server, { port, onLan, setting }) => {
  const listener = server.listen(port, onLan ? undefined : "127.0.0.1");
  await once(listener, "listening").catch((error) => {
    const cause = { EADDRINUSE: "taken", EACCES: "not open to this user" }[
      error.code
    ];
    if (!cause) throw error;
    throw new StartProblem(
      `Port ${port} is ${cause}. Free it, or set ${setting} to another port.`,
    );
  });
  // Phones wait longer between requests than Node's 5 s, and reconnecting costs a round trip.
  listener.keepAliveTimeout = 120_000;
  return listener;
};

/** Runs a command, and ends it with one plain message if it cannot start. */
export const runCommand = (command) =>
  command().catch((error) => {
    const isPlain =
      error instanceof StartProblem ||
      error.code?.startsWith?.("ERR_PARSE_ARGS");
    console.error(isPlain ? error.message : error);
    process.exit(1);
  });
