import { z } from "zod";
import { ORDER_STATUSES } from "../../../../src/shared/rules/states.js";
import {
  checked,
  dateOf,
  finder,
  listQueryOf,
  oneOf,
  requiredText,
  typedAmount,
  typedNumberOrBlank,
} from "../../http/input.js";
import { refuse } from "../../http/refusals.js";
import { productField, resolveProduct } from "../items/service.js";
import { shipStock } from "../stock/service.js";
import {
  deleteLine,
  insertLine,
  lockOrder,
  selectOrder,
  upsertOrder,
} from "./queries.js";

/** Delivery moves stock, so it is a step of its own and not a choice in the form. */
export const CHOSEN_STATUSES = ORDER_STATUSES.filter(
  (status) => status !== "delivered",
);

const orderForm = z.object({
  customerLabel: requiredText("The customer"),
  dueDate: dateOf("The due date"),
  status: oneOf("The status", CHOSEN_STATUSES).default("open"),
});

const newLine = z.object({
  product: productField,
  qty: typedAmount("The quantity"),
});

const changedLine = z.object({
  qty: typedNumberOrBlank.pipe(
    z.number("Enter the quantity, or 0 to remove the line.").min(0),
  ),
});

export const ordersQuery = listQueryOf({
  status: oneOf("The status", ORDER_STATUSES),
});

export const findOrder = finder("order", selectOrder);

const whileUndelivered = (db, id, change) =>
  db.transaction(async (inside) => {
    const order = await lockOrder(inside, id);
    if (order?.status === "delivered") {
      throw refuse.conflict("This order has been delivered and cannot change.");
    }
    return change(inside);
  });

export const saveOrder = (db, id, input) => {
  const order = checked(orderForm, input);
  return whileUndelivered(db, id, (inside) => upsertOrder(inside, id, order));
};

export const addLine = async (db, id, input) => {
  const { product, qty } = checked(newLine, input);
  const item = await resolveProduct(db, product);
  await whileUndelivered(db, id, (inside) =>
    insertLine(inside, id, item.id, qty),
  );
};

export const changeLine = (db, id, itemId, input) => {
  const { qty } = checked(changedLine, input);
  return whileUndelivered(db, id, async (inside) => {
    await deleteLine(inside, id, itemId);
    if (qty > 0) await insertLine(inside, id, itemId, qty);
  });
};

export const deliverOrder = (db, user, id) =>
  whileUndelivered(db, id, async (inside) => {
    const order = await selectOrder(inside, id);
    if (order.status === "cancelled")
      throw refuse.conflict("This order is cancelled.");
    if (order.lines.length === 0)
      throw refuse.breaksRule("This order has no lines.");
    // Always in one order, so that two deliveries cannot wait on each other's locks.
    const lines = order.lines.toSorted((a, b) =>
      a.itemId.localeCompare(b.itemId),
    );
    for (const line of lines) {
      await shipStock(
        inside,
        user,
        line,
        `Delivered to ${order.customerLabel}`,
      );
    }
    await upsertOrder(inside, id, { ...order, status: "delivered" });
  });
