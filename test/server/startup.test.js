import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { after, test } from "node:test";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer({ seedData: "none" });
after(server.stopServer);

const getStartupError = (env) =>
  spawnSync(process.execPath, ["dev/server/start.js"], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl, ...env },
    encoding: "utf8",
    timeout: 30_000,
  }).stderr.trim();

test("an unreachable PostgreSQL gives one plain message", () => {
  assert.match(
    getStartupError({ DATABASE_URL: "postgres://127.0.0.1:1/zwickel" }),
    /^PostgreSQL does not answer at 127\.0\.0\.1:1\. Start it.*$/,
  );
});

test("a rejected database login gives one plain message", () => {
  const url = Object.assign(new URL(server.databaseUrl), {
    username: "zwickel_unknown_role",
  });
  assert.match(
    getStartupError({ DATABASE_URL: url.href }),
    /^PostgreSQL at \S+ refused the login\..*$/,
  );
});

test("a port in use gives one plain message", () => {
  assert.equal(
    getStartupError({ SERVER_PORT: server.port }),
    `Port ${server.port} is taken. Free it, or set SERVER_PORT to another port.`,
  );
});
