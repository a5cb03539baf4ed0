import { showQuantity } from "../../../../src/shared/rules/numbers.js";
import {
  addQuantities,
  adjustmentValues,
} from "../../../../src/shared/rules/stock.js";
import { checked, idOf } from "../../http/input.js";
import { orMissing, refuse, refuseField } from "../../http/refusals.js";
import { lockItem } from "../items/queries.js";
import { selectLot } from "../lots/queries.js";
import { writeOnce } from "../repeats/service.js";
import { insertMovement, selectLotsInStock } from "./queries.js";

const adjustment = adjustmentValues.extend({
  itemId: idOf("stock item"),
  lotId: idOf("lot").nullable().default(null),
});

const totalOf = (sources) =>
  sources.reduce((total, { quantity }) => addQuantities(total, quantity), 0);

/** Where an item's stock lies: its lots, earliest best-before first, and the rest. */
const sourcesOf = async (db, item) => {
  const lots = await selectLotsInStock(db, item.id);
  const quantity = addQuantities(item.onHand, -totalOf(lots));
  return { lots, loose: { lotId: null, quantity } };
};

const drawFrom = async (db, sources, quantity, movement) => {
  let wanted = quantity;
  for (const { lotId, quantity: held } of sources) {
    const taken = Math.min(wanted, held);
    if (taken > 0)
      await insertMovement(db, { ...movement, lotId, delta: -taken });
    wanted = addQuantities(wanted, -taken);
  }
};

const refuseBelowZero = (held, delta, unit, where) => {
  if (addQuantities(held, delta) >= 0) return;
  throw refuseField(
    "delta",
    `Stock cannot go below 0: only ${showQuantity(held, unit)} ${where}.`,
  );
};

/** A removal that names no lot takes loose stock first, then the oldest lots. */
export const adjustStock = (db, user, input, key) =>
  writeOnce(db, { user, kind: "stock", key }, async (inside) => {
    const change = checked(adjustment, input);
    const { itemId, lotId, delta } = change;
    const movement = { ...change, userId: user.id };
    const item = orMissing(await lockItem(inside, itemId), "item");
    refuseBelowZero(item.onHand, delta, item.unit, "on hand");

    if (lotId) {
      const lot = await selectLot(inside, lotId);
      if (lot?.itemId !== item.id) {
        throw refuseField("lotId", `That is not a lot of ${item.name}.`);
      }
      refuseBelowZero(lot.quantity, delta, item.unit, `in lot ${lot.code}`);
    }
    if (lotId || delta > 0) {
      await insertMovement(inside, movement);
    } else {
      const { lots, loose } = await sourcesOf(inside, item);
      await drawFrom(inside, [loose, ...lots], -delta, movement);
    }
    return { ...change, onHand: addQuantities(item.onHand, delta) };
  });

/** Takes stock for a customer: the oldest lots first, and never an expired one. */
export const shipStock = async (db, user, { itemId, qty }, reason) => {
  const item = await lockItem(db, itemId);
  const { lots, loose } = await sourcesOf(db, item);
  const sources = [...lots.filter(({ isExpired }) => !isExpired), loose];
  if (totalOf(sources) < qty) {
    const held = showQuantity(totalOf(sources), item.unit);
    throw refuse.breaksRule(
      `Not enough ${item.name}: only ${held} in stock and in date.`,
    );
  }
  await drawFrom(db, sources, qty, { itemId, reason, userId: user.id });
};
