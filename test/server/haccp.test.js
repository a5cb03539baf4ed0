import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpServer } from "./support/setUpServer.js";

const { server, api, web } = await setUpServer();
const coldStore = await api.findByName(
  "/haccp/points",
  "Cold store temperature",
);

test("the server sets passed, by and recordedAt itself", async () => {
  const { body } = await api.post("/haccp/records", {
    pointId: coldStore.id,
    value: 6,
    correctiveAction: "Closed the door",
    passed: true,
    by: "brewer",
    recordedAt: "2001-01-01T00:00:00Z",
  });
  assert.deepEqual([body.passed, body.by], [false, "manager"]);
  assert.doesNotMatch(body.recordedAt, /^2001/);
});

test("a failed check without a corrective action is rejected", async () => {
  assert.equal(
    (await api.post("/haccp/records", { pointId: coldStore.id, value: 6 }))
      .status,
    422,
  );
});

test("a record keeps the limits that applied when it was made", async () => {
  const point = await api.findByName("/haccp/points", "Caustic strength");
  await web.postForm(`/haccp/${point.id}/edit`, {
    name: point.name,
    frequency: "Daily",
    maxValue: "1",
  });
  const { body } = await api.get(`/haccp/points/${point.id}`);
  assert.deepEqual(
    [body.maxValue, body.lastRecord.maxValue, body.lastRecord.passed],
    [1, 3, true],
  );
});

test("the schema rejects changes to records", async () => {
  await assert.rejects(
    server.runSql("UPDATE haccp_records SET unit = ''"),
    /cannot be changed/,
  );
  await assert.rejects(
    server.runSql("DELETE FROM haccp_records"),
    /cannot be changed/,
  );
});
