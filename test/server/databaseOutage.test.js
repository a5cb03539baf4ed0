import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { test } from "node:test";
import pg from "pg";
import { readSettings } from "../../dev/server/settings.js";
import { setUpServer } from "./support/setUpServer.js";

/** Starts a TCP proxy to PostgreSQL, so that an outage does not affect other databases. */
const startDatabaseProxy = async (databaseUrl) => {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith("/")
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();
  let isDown = false;

  const proxy = createServer((socket) => {
    if (isDown) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, "127.0.0.1").unref(), "listening");

  const runDuringOutage = async (action) => {
    isDown = true;
    sockets.forEach((socket) => socket.destroy());
    try {
      return await action();
    } finally {
      isDown = false;
    }
  };
  const proxyUrl = Object.assign(new URL(databaseUrl), {
    host: `127.0.0.1:${proxy.address().port}`,
    search: "",
  });
  return { postgresUrl: proxyUrl.href, runDuringOutage };
};

const { postgresUrl, runDuringOutage } = await startDatabaseProxy(
  readSettings().databaseUrl,
);
const { api, web } = await setUpServer({ postgresUrl });

test("the API returns 503 during an outage and recovers after it", async () => {
  const { status, body } = await runDuringOutage(() => api.get("/tanks"));
  assert.deepEqual([status, body.code], [503, "database_down"]);
  assert.equal((await api.get("/tanks")).status, 200);
});

test("pages explain an outage", async () => {
  const { text } = await runDuringOutage(() => web.getPage("/tanks"));
  assert.match(text, /cannot reach its database/);
});

test("adjustments interrupted by an outage are each booked once on retry", async () => {
  const item = await api.findByCode("MALT-MUN");
  const keys = Array.from({ length: 20 }, () => randomUUID());
  const postAdjustment = (key) =>
    api.post(
      "/stock-adjustments",
      { itemId: item.id, delta: 1, reason: "Stock count" },
      { "Idempotency-Key": key },
    );

  const firstAttempts = keys.map(postAdjustment);
  await Promise.race(firstAttempts);
  const responses = await runDuringOutage(() => Promise.all(firstAttempts));
  for (const { status } of responses)
    assert.ok(status === 201 || status === 503, `status ${status}`);

  await Promise.all(keys.map(postAdjustment));
  assert.equal((await api.findByCode("MALT-MUN")).onHand, item.onHand + 20);
});
