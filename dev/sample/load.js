import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import dayjs from "dayjs";
import { passesLimits } from "../../src/shared/rules/haccp.js";
import { saveBatch } from "../server/features/batches/service.js";
import { updateBreweryName } from "../server/features/brewery/queries.js";
import { insertRecord } from "../server/features/haccp/queries.js";
import { findPoint, savePoint } from "../server/features/haccp/service.js";
import { saveItem } from "../server/features/items/service.js";
import { saveKeg } from "../server/features/kegs/service.js";
import { packageLot } from "../server/features/lots/service.js";
import {
  addLine,
  deliverOrder,
  saveOrder,
} from "../server/features/orders/service.js";
import { logReading } from "../server/features/readings/service.js";
import { adjustStock } from "../server/features/stock/service.js";
import { saveTank } from "../server/features/tanks/service.js";
import { selectUsers } from "../server/features/users/queries.js";
import { addUser } from "../server/features/users/service.js";
import { dailyReadings } from "./fermentation.js";
import * as sample from "./records.js";

const accounts = JSON.parse(
  readFileSync(new URL("accounts.json", import.meta.url)),
);

const dateIn = (days) => dayjs().add(days, "day").format("YYYY-MM-DD");

// The services take what a form would send, which is all text.
const typed = (record) =>
  Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, String(value)]),
  );

const loadCellar = async (db, brewer) => {
  const tankIds = {};
  for (const [name, capacityL] of Object.entries(sample.TANKS)) {
    tankIds[name] = (await saveTank(db, null, typed({ name, capacityL }))).id;
  }
  const batchIds = {};
  for (const batch of sample.BATCHES) {
    const tankId = tankIds[batch.tank];
    const { id: batchId } = await saveBatch(db, null, {
      ...batch,
      tankId,
      recipeName: batch.recipe,
      brewDate: dateIn(-batch.daysAgo),
    });
    batchIds[batch.code] = batchId;
    const readings = tankId
      ? dailyReadings(sample.RECIPES[batch.recipe], batch)
      : [];
    for (const reading of readings) {
      const note = reading === readings.at(-2) ? batch.note : "";
      await logReading(db, brewer, {
        ...reading,
        id: randomUUID(),
        batchId,
        tankId,
        note,
      });
    }
  }
  return batchIds;
};

const loadStock = async (db, packer, batchIds) => {
  for (const { loose, ...item } of sample.ITEMS) {
    const { id: itemId } = await saveItem(db, null, typed(item));
    if (loose)
      await adjustStock(db, packer, {
        itemId,
        delta: loose,
        reason: "Stock count",
      });
  }
  for (const lot of sample.LOTS) {
    await packageLot(db, packer, {
      ...typed(lot),
      batchId: batchIds[lot.batch],
      bestBefore: dateIn(lot.daysLeft),
    });
  }
  for (const keg of sample.KEGS) await saveKeg(db, null, typed(keg));
};

const loadOrders = async (db, packer) => {
  for (const { customerLabel, status, daysAgo, lines } of sample.ORDERS) {
    const isDelivered = status === "delivered";
    const { id } = await saveOrder(db, null, {
      customerLabel,
      dueDate: dateIn(-daysAgo),
      status: isDelivered ? "picked" : status,
    });
    for (const [product, qty] of Object.entries(lines))
      await addLine(db, id, typed({ product, qty }));
    if (isDelivered) await deliverOrder(db, packer, id);
  }
};

const loadHaccp = async (db, brewer) => {
  for (const {
    values,
    action,
    everyHours,
    checkedHoursAgo,
    ...fields
  } of sample.CONTROL_POINTS) {
    const point = await findPoint(
      db,
      (await savePoint(db, null, typed(fields))).id,
    );
    for (const [stepsBack, value] of values.toReversed().entries()) {
      const passed = passesLimits(point, value);
      const recordedAt = dayjs()
        .subtract(checkedHoursAgo + stepsBack * everyHours, "hour")
        .toDate();
      await insertRecord(
        db,
        point,
        { value, passed, recordedAt, correctiveAction: passed ? null : action },
        brewer.id,
      );
    }
  }
};

/** Adds the sample's users, and gives them by role. */
export const loadAccounts = async (db) => {
  const users = {};
  for (const account of accounts)
    users[account.role] = await addUser(db, account);
  return users;
};

/** Loads the sample brewery, unless the database already has a user. */
export const loadSampleIfEmpty = (database) =>
  database.transaction(async (db) => {
    if ((await selectUsers(db)).items.length > 0) return;
    const { brewer, packaging } = await loadAccounts(db);
    await updateBreweryName(db, sample.BREWERY_NAME);
    await loadStock(db, packaging, await loadCellar(db, brewer));
    await loadOrders(db, packaging);
    await loadHaccp(db, brewer);
  });
