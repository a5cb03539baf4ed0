// A long run: QUEUE_READINGS=10000 npm run test:app -- queueModel
import { setTimeout as sleep } from "node:timers/promises";
import { signOut } from "@features/signIn/services/session";
import { createRandom } from "../support/random";
import { setUpServer } from "./support/setUpServer";
import { createSimulatedPhone, FAULTS } from "./support/simulatedPhone";

const READING_COUNT = Number(process.env.QUEUE_READINGS ?? 300);
const SEED = process.env.QUEUE_SEED ?? "1";
const USERNAMES = ["brewer", "manager"];
const FAULT_PROBABILITY = 0.3;

const context = setUpServer();

test(
  `${READING_COUNT} readings survive random faults with seed ${SEED}`,
  async () => {
    const { server, tank } = context;
    const actionRandom = createRandom(`${SEED} actions`);
    const faultRandom = createRandom(`${SEED} faults`);
    const phone = await createSimulatedPhone(server.url, "brewer");
    // The model: each confirmed save, identified by its note and not by the id under test.
    const expectedRows = [];

    phone.handleRequest = (forwardRequest) => {
      const handleRequest = faultRandom.getBoolean(FAULT_PROBABILITY)
        ? faultRandom.pickItem(Object.values(FAULTS))
        : FAULTS.none;
      return handleRequest(forwardRequest);
    };

    const saveReading = async () => {
      const row = {
        note: `model ${String(expectedRows.length).padStart(6, "0")}`,
        username: phone.runtime.sessionStore.getSession().username,
      };
      await phone.saveReading(tank, { note: row.note });
      expectedRows.push(row);
      // Not awaited, so that later actions interleave with the send.
      phone.flushQueue();
    };
    const requeueEntries = () =>
      Promise.all(
        phone.getEntries().map(phone.runtime.readingQueue.requeueEntry),
      );
    const weightedActions = [
      [50, saveReading],
      [20, () => sleep(actionRandom.getFloat(0, 8))],
      [20, phone.flushQueue],
      [5, phone.restartApp],
      [1, () => server.runSql("DELETE FROM sessions")],
      [1, () => signOut(phone.runtime)],
      [1, requeueEntries],
    ];
    const actions = weightedActions.flatMap(([weight, action]) =>
      Array(weight).fill(action),
    );

    while (expectedRows.length < READING_COUNT) {
      if (phone.runtime.sessionStore.getSession())
        await actionRandom.pickItem(actions)();
      else await phone.signIn(actionRandom.pickItem(USERNAMES)).catch(() => {});
    }

    phone.handleRequest = FAULTS.none;
    await phone.restartApp();
    await requeueEntries();
    for (const username of USERNAMES) {
      await phone.signIn(username);
      await phone.flushQueue();
    }

    const actualRows = await server.runSql(
      "SELECT note, username FROM readings JOIN users ON users.id = user_id WHERE note LIKE 'model %' ORDER BY note",
    );
    expect(actualRows).toEqual(expectedRows);
    expect(phone.getEntries()).toEqual([]);
  },
  120_000 + 100 * READING_COUNT,
);
