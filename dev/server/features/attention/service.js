import { showQuantity } from "../../../../src/shared/rules/numbers.js";
import { MAY } from "../../../../src/shared/rules/permissions.js";
import { countOf } from "../../../../src/shared/rules/text.js";
import { may } from "../users/roles.js";
import { selectAttention } from "./queries.js";

const DETAILS = {
  reading_due: (recipeName) => recipeName,
  haccp_due: () => "HACCP check",
  order_due: (lines) => countOf(Number(lines), "line"),
  low_stock: (onHand, minLevel, unit) =>
    `${showQuantity(Number(onHand), unit)} left, minimum ${showQuantity(Number(minLevel), unit)}`,
};

/** What is due that this user can deal with, most urgent first. */
export const listAttention = async (db, user, page) => {
  const { items, nextCursor } = await selectAttention(db, {
    ...page,
    withOrders: may(user, MAY.seeOrders),
    withReadings: may(user, MAY.logReadings),
  });
  return {
    items: items.map(({ facts, ...item }) => ({
      ...item,
      detail: DETAILS[item.kind](...facts),
    })),
    nextCursor,
  };
};
