import { signOut } from "@features/signIn/services/session";
import { setUpServer } from "./support/setUpServer";
import { createSimulatedPhone, FAULTS } from "./support/simulatedPhone";

const context = setUpServer();
let phone;

const saveReading = (overrides) => phone.saveReading(context.tank, overrides);

const selectAuthors = async (reading) => {
  const rows = await context.server.runSql(
    "SELECT username FROM readings JOIN users ON users.id = user_id WHERE readings.id = $1",
    [reading.id],
  );
  return rows.map(({ username }) => username);
};

const setReadingFault = (handleRequest) => {
  phone.handleRequest = (forwardRequest, { url }) =>
    url.endsWith("/readings")
      ? handleRequest(forwardRequest)
      : forwardRequest();
};

const expectDelivery = async (reading) => {
  phone.handleRequest = FAULTS.none;
  await phone.flushQueue();
  expect(await selectAuthors(reading)).toEqual(["brewer"]);
  expect(phone.getEntries()).toEqual([]);
};

beforeEach(async () => {
  phone = await createSimulatedPhone(context.server.url, "brewer");
});

afterEach(() => jest.restoreAllMocks());

test.each([
  "lostResponse",
  "loginPage",
  "truncatedBody",
  "foreignJson",
  "serverError",
])("a reading stays queued after a %s", async (faultName) => {
  const reading = await saveReading();
  setReadingFault(FAULTS[faultName]);
  await phone.flushQueue();
  expect(phone.getEntries()).toMatchObject([{ state: "queued", attempts: 1 }]);
  await expectDelivery(reading);
});

test("a kill while sending leads to one reading", async () => {
  const reading = await saveReading();
  await new Promise((resolve) => {
    setReadingFault((forwardRequest) =>
      forwardRequest().then(phone.restartApp).then(resolve),
    );
    phone.flushQueue();
  });
  expect(phone.getEntries()).toHaveLength(1);
  await expectDelivery(reading);
});

test("ten starts offline use up no attempts", async () => {
  const reading = await saveReading();
  phone.handleRequest = FAULTS.droppedRequest;
  for (let launch = 0; launch < 10; launch++) {
    await phone.restartApp();
    await phone.flushQueue();
  }
  expect(phone.getEntries()).toMatchObject([{ state: "queued", attempts: 0 }]);
  await expectDelivery(reading);
});

test("five failed attempts mark a reading as failed and keep it", async () => {
  await saveReading();
  setReadingFault(FAULTS.serverError);
  for (let attempt = 0; attempt < 7; attempt++) await phone.flushQueue();
  await phone.restartApp();
  expect(phone.getEntries()).toMatchObject([
    { state: "failed", attempts: 5, lastError: "The server ran into a fault." },
  ]);
});

test("a rejected reading does not block the next two", async () => {
  const readings = [
    await saveReading({ pH: 14 }),
    await saveReading(),
    await saveReading(),
  ];
  await phone.flushQueue();
  expect(await Promise.all(readings.map(selectAuthors))).toEqual([
    [],
    ["brewer"],
    ["brewer"],
  ]);
  expect(phone.getEntries()).toMatchObject([
    { state: "failed", lastError: "pH must be between 2.0 and 8.0." },
  ]);
});

test("a 401 keeps the reading until its user signs in again", async () => {
  const reading = await saveReading();
  await context.server.runSql(
    "DELETE FROM sessions USING users WHERE users.id = user_id AND username = 'brewer'",
  );
  await phone.flushQueue();
  expect(phone.runtime.sessionStore.getSession()).toBeNull();
  await phone.signIn("brewer");
  await expectDelivery(reading);
});

test("a reading is never sent under another user's name", async () => {
  const reading = await saveReading();
  await signOut(phone.runtime);
  await phone.signIn("manager");
  await phone.flushQueue();
  expect(await selectAuthors(reading)).toEqual([]);
  await phone.signIn("brewer");
  await expectDelivery(reading);
});

test("a clock that is 20 minutes fast still gives the true time", async () => {
  const getTrueTime = Date.now;
  jest.spyOn(Date, "now").mockImplementation(() => getTrueTime() + 20 * 60_000);
  await phone.runtime.apiClient.checkConnection();
  await phone.restartApp();
  const reading = await saveReading();
  expect(Math.abs(Date.parse(reading.takenAt) - getTrueTime())).toBeLessThan(
    60_000,
  );
  await expectDelivery(reading);
});

test("a reading keeps its tank when the batch has moved", async () => {
  const { server, api } = context;
  const tank = await api.findByName("/tanks", "FV1");
  const { id } = await phone.saveReading(tank);
  await server.runSql(
    "UPDATE batches SET tank_id = (SELECT id FROM tanks WHERE name = 'BT2') WHERE id = $1",
    [tank.currentBatchId],
  );
  await phone.flushQueue();
  expect((await api.findByName("/tanks", "BT2")).lastReading).toMatchObject({
    id,
    tankId: tank.id,
  });
});

test("a correction made during a send is not dropped", async () => {
  const reading = await saveReading();
  setReadingFault(async (forwardRequest) => {
    phone.handleRequest = FAULTS.none;
    await saveReading({ ...reading, gravitySG: 1.03 });
    return forwardRequest();
  });
  await phone.flushQueue();
  expect(phone.getEntries()).toMatchObject([
    { state: "failed", reading: { gravitySG: 1.03 } },
  ]);
});

test("an entry in storage format 1 is sent", async () => {
  const { api, tank } = context;
  const { serverId } = (await api.get("/health")).body;
  const reading = {
    id: "format-1",
    tankId: tank.id,
    batchId: tank.currentBatchId,
    takenAt: "2026-01-07T09:00:00.000Z",
    gravitySG: 1.02,
    temperatureC: null,
    pH: null,
    note: "",
  };
  const data = {
    serverId,
    username: "brewer",
    reading,
    tankLabel: "FV2",
    attempts: 0,
    lastError: null,
    state: "queued",
  };
  phone.storage.set("reading.format-1", JSON.stringify({ version: 1, data }));
  await phone.restartApp();
  await expectDelivery(reading);
});

test("a corrupt entry is counted and left in storage", async () => {
  const reading = await saveReading();
  phone.storage.set("reading.corrupt", '{"version":1,"da');
  await phone.restartApp();
  await expectDelivery(reading);
  expect(phone.runtime.readingQueue.getState().unreadableCount).toBe(1);
  expect(phone.storage.has("reading.corrupt")).toBe(true);
});
