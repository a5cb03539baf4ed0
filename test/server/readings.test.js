import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { setUpServer } from "./support/setUpServer.js";

const { api, web } = await setUpServer();
const tank = await api.findByName("/tanks", "FV2");

const createReading = (overrides) => ({
  id: randomUUID(),
  tankId: tank.id,
  batchId: tank.currentBatchId,
  takenAt: new Date().toISOString(),
  gravitySG: 1.02,
  ...overrides,
});
const postReading = async (reading) =>
  (await api.post("/readings", reading)).status;
const getFutureTime = (minutes) =>
  new Date(Date.now() + minutes * 60_000).toISOString();

test("ten simultaneous copies of a reading create it once", async () => {
  const reading = createReading();
  const statuses = await Promise.all(
    Array.from({ length: 10 }, () => postReading(reading)),
  );
  assert.deepEqual(statuses.sort(), [...Array(9).fill(200), 201]);
});

test("the same id with other values is a conflict", async () => {
  const reading = createReading();
  await postReading(reading);
  assert.equal(await postReading({ ...reading, gravitySG: 1.03 }), 409);
});

test("takenAt may be at most 5 minutes ahead", async () => {
  assert.equal(
    await postReading(createReading({ takenAt: getFutureTime(4) })),
    201,
  );
  assert.equal(
    await postReading(createReading({ takenAt: getFutureTime(6) })),
    422,
  );
});

test("a value out of range is reported for its field", async () => {
  const { body } = await api.post(
    "/readings",
    createReading({ gravitySG: 1.5 }),
  );
  assert.deepEqual(body.fields, {
    gravitySG: "SG must be between 0.990 and 1.200.",
  });
});

test("a resend after a correction returns the corrected reading", async () => {
  const reading = createReading();
  await postReading(reading);
  await web.postForm(`/readings/${reading.id}`, { gravitySG: "1,021" });
  const { status, body } = await api.post("/readings", reading);
  assert.deepEqual([status, body.gravitySG], [200, 1.021]);
});

test("a correction keeps the earlier values", async () => {
  const reading = createReading({ gravitySG: 1.077 });
  await postReading(reading);
  await web.postForm(`/readings/${reading.id}`, { gravitySG: "1.021" });
  assert.match(
    (await web.getPage(`/readings/${reading.id}`)).text,
    /1\.077.*Corrected by manager/s,
  );
});

test("a web form submitted twice stores one reading", async () => {
  const fields = {
    once: randomUUID(),
    batchId: tank.currentBatchId,
    gravitySG: "1088",
  };
  await web.postForm(`/tanks/${tank.id}`, fields);
  await web.postForm(`/tanks/${tank.id}`, fields);
  const readings = await api.getItems(
    `/batches/${tank.currentBatchId}/readings`,
  );
  assert.equal(
    readings.filter(({ gravitySG }) => gravitySG === 1.088).length,
    1,
  );
});
