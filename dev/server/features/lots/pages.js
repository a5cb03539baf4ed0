import { Router } from "express";
import { expiryBadge, showDate } from "../../../../src/shared/rules/dates.js";
import { showQuantity } from "../../../../src/shared/rules/numbers.js";
import { MAY } from "../../../../src/shared/rules/permissions.js";
import { lotRow } from "../../../../src/shared/rules/rows.js";
import { dotted } from "../../../../src/shared/rules/text.js";
import { pageQuery } from "../../http/input.js";
import { facts, list, search } from "../../web/blocks.js";
import { decimalField, formPage } from "../../web/forms.js";
import { page } from "../../web/render.js";
import { selectBatchesToPackage } from "../batches/queries.js";
import { productInput } from "../items/pages.js";
import { ledger } from "../stock/pages.js";
import { selectMovements } from "../stock/queries.js";
import { selectLots } from "./queries.js";
import { changeLot, findLot, lotsQuery, packageLot } from "./service.js";

const permission = MAY.adjustStock;

const LOT_FIELDS = [
  { name: "code", label: "Lot code" },
  { name: "bestBefore", label: "Best before", type: "date" },
  { name: "location", label: "Location" },
];

const packagingPage = async (db, { batchId }) => {
  const batches = await selectBatchesToPackage(db, batchId);
  const batchOptions = batches.map(({ id, code, recipeName }) => [
    id,
    dotted(code, recipeName),
  ]);
  return {
    title: "Package a lot",
    form: {
      submit: "Save lot",
      fields: [
        {
          name: "batchId",
          label: "Batch",
          value: batchId,
          options: [["", "None: bought in"], ...batchOptions],
        },
        await productInput(db),
        decimalField("quantity", "Quantity", {
          hint: "In the product's unit. It is added to stock.",
        }),
        ...LOT_FIELDS,
        {
          name: "emptiesTank",
          label: "The tank is now empty: mark the batch packaged",
          type: "checkbox",
        },
      ],
    },
  };
};

const lotsPage = async (db, query) => ({
  title: "Lots",
  subtitle:
    (query.itemId && "Of one item") || (query.batchId && "Of one batch"),
  actions: [
    {
      label: "Package a lot",
      path: `/lots/new?batchId=${query.batchId ?? ""}`,
      permission,
    },
  ],
  blocks: [
    search("Code, product or location", query.q),
    list(await selectLots(db, query), {
      empty: query.q ? "No lot matches." : "No lots yet.",
      row: lotRow,
      section: "/lots",
    }),
  ],
});

const lotPage = async (db, request) => {
  const { id, item, ...lot } = await findLot(db, request.params.id);
  return {
    title: `Lot ${lot.code}`,
    subtitle: item.name,
    badge: expiryBadge(lot.bestBefore),
    actions: [
      { label: "Label", path: `/lots/${id}/label` },
      {
        label: "Adjust stock",
        path: `/items/${item.id}/adjust?lotId=${id}`,
        permission,
      },
      { label: "Edit lot", path: `/lots/${id}/edit`, permission },
    ],
    blocks: [
      facts([
        ["Left", showQuantity(lot.quantity, item.unit)],
        ["Best before", lot.bestBefore && showDate(lot.bestBefore)],
        ["Location", lot.location],
        ["Product", item.name, `/items/${item.id}`],
        ["Batch", lot.batchCode, `/batches/${lot.batchId}`],
        ["Filled into", "Kegs of this lot", `/kegs?lotId=${id}`],
      ]),
      ledger(
        await selectMovements(db, { lotId: id }, pageQuery(request)),
        item.unit,
      ),
    ],
  };
};

export const lotPages = (db) =>
  Router()
    .use(
      formPage("/lots/new", {
        permission,
        describe: (none, request) => packagingPage(db, lotsQuery(request)),
        save: async (none, { user, body }) =>
          `/lots/${(await packageLot(db, user, body)).id}`,
      }),
      formPage("/lots/:id/edit", {
        permission,
        load: ({ params }) => findLot(db, params.id),
        describe: (lot) => ({
          title: "Edit lot",
          subtitle: lot.item.name,
          form: { fields: LOT_FIELDS, values: lot, submit: "Save lot" },
        }),
        save: async (lot, { body }) => {
          await changeLot(db, lot.id, body);
          return `/lots/${lot.id}`;
        },
      }),
    )
    .get(
      "/lots",
      page((request) => lotsPage(db, lotsQuery(request))),
    )
    .get(
      "/lots/:id",
      page((request) => lotPage(db, request)),
    );
