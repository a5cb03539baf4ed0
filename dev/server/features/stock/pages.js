import { showMoment } from "../../../../src/shared/rules/dates.js";
import { showQuantity } from "../../../../src/shared/rules/numbers.js";
import { MAY } from "../../../../src/shared/rules/permissions.js";
import {
  ADJUSTMENT_REASONS,
  adjustmentValues,
} from "../../../../src/shared/rules/stock.js";
import { dotted } from "../../../../src/shared/rules/text.js";
import { checked, typedClearly } from "../../http/input.js";
import { list } from "../../web/blocks.js";
import { formPage, onceField } from "../../web/forms.js";
import { findItem } from "../items/service.js";
import { selectLots } from "../lots/queries.js";
import { adjustStock } from "./service.js";

const typedAdjustment = adjustmentValues.extend({
  delta: typedClearly.pipe(adjustmentValues.shape.delta),
});

export const ledger = (movements, unit) =>
  list(movements, {
    heading: "Stock ledger",
    empty: "No stock has moved yet.",
    row: ({ delta, reason, movedAt, by, lotCode }) => ({
      title: reason,
      detail: dotted(showMoment(movedAt), by, lotCode),
      value: `${delta > 0 ? "+" : ""}${showQuantity(delta, unit)}`,
    }),
  });

const adjustmentFields = (item, lots, lotId) => [
  onceField(),
  {
    name: "delta",
    label: `Change (${item.unit})`,
    hint: "Start with a minus to remove stock.",
    autofocus: true,
  },
  { name: "reason", label: "Reason", suggestions: ADJUSTMENT_REASONS },
  lots.length > 0 && {
    name: "lotId",
    label: "Lot",
    value: lotId,
    hint: "Without a lot, a removal takes stock outside lots first, then the earliest best-before.",
    options: [
      ["", "No particular lot"],
      ...lots.map(({ id, code, quantity }) => [
        id,
        dotted(code, showQuantity(quantity, item.unit)),
      ]),
    ],
  },
];

export const stockPages = (db) =>
  formPage("/items/:id/adjust", {
    permission: MAY.adjustStock,
    load: ({ params }) => findItem(db, params.id),
    describe: async (item, { query }) => {
      const lots = await selectLots(db, { itemId: item.id });
      return {
        title: "Adjust stock",
        subtitle: dotted(
          item.name,
          `${showQuantity(item.onHand, item.unit)} on hand`,
        ),
        form: {
          fields: adjustmentFields(item, lots.items, query.lotId),
          submit: "Save adjustment",
        },
      };
    },
    save: async (item, { user, body }) => {
      const change = checked(typedAdjustment, body);
      await adjustStock(
        db,
        user,
        { ...change, itemId: item.id, lotId: body.lotId || null },
        body.once,
      );
      return `/items/${item.id}`;
    },
  });
