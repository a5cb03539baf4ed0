import { Router } from "express";
import { showQuantity } from "../../../../src/shared/rules/numbers.js";
import { MAY } from "../../../../src/shared/rules/permissions.js";
import { itemRow } from "../../../../src/shared/rules/rows.js";
import { lowStockBadge } from "../../../../src/shared/rules/stock.js";
import { pageQuery } from "../../http/input.js";
import { facts, list, search } from "../../web/blocks.js";
import { decimalField, editorPages } from "../../web/forms.js";
import { page } from "../../web/render.js";
import { ledger } from "../stock/pages.js";
import { selectMovements } from "../stock/queries.js";
import { selectItems, selectRecentItemNames } from "./queries.js";
import { findItem, itemsQuery, saveItem } from "./service.js";

const permission = MAY.adjustStock;

const ITEM_FIELDS = [
  { name: "name", label: "Name" },
  { name: "sku", label: "SKU" },
  {
    name: "barcode",
    label: "Barcode",
    hint: "The EAN or UPC on the pack, if it has one.",
  },
  {
    name: "unit",
    label: "Unit",
    suggestions: ["bottles", "cans", "kegs", "kg", "g", "L", "pieces"],
  },
  decimalField("minLevel", "Minimum", {
    hint: "Below this it shows on Today as low stock.",
  }),
];

/** Typed with suggestions, since a list of every item would not fit a phone. */
export const productInput = async (db) => ({
  name: "product",
  label: "Product",
  hint: "Its name, SKU or barcode.",
  suggestions: await selectRecentItemNames(db),
});

const itemsPage = async (db, query) => ({
  title: "Inventory",
  actions: [{ label: "New item", path: "/items/new", permission }],
  blocks: [
    search("Name, SKU or barcode", query.q),
    list(await selectItems(db, query), {
      empty: query.q ? "No item matches." : "No items yet.",
      row: itemRow,
      section: "/items",
    }),
  ],
});

const itemPage = async (db, request) => {
  const item = await findItem(db, request.params.id);
  return {
    title: item.name,
    subtitle: item.sku,
    badge: lowStockBadge(item),
    actions: [
      { label: "Adjust stock", path: `/items/${item.id}/adjust`, permission },
      { label: "Edit item", path: `/items/${item.id}/edit`, permission },
    ],
    blocks: [
      facts([
        ["On hand", showQuantity(item.onHand, item.unit)],
        ["Minimum", showQuantity(item.minLevel, item.unit)],
        ["Barcode", item.barcode],
        ["Kept as", "Lots of this item", `/lots?itemId=${item.id}`],
      ]),
      ledger(
        await selectMovements(db, { itemId: item.id }, pageQuery(request)),
        item.unit,
      ),
    ],
  };
};

export const itemPages = (db) =>
  Router()
    .use(
      editorPages(db, "/items", {
        noun: "item",
        permission,
        find: findItem,
        fields: () => ITEM_FIELDS,
        save: saveItem,
      }),
    )
    .get(
      "/items",
      page((request) => itemsPage(db, itemsQuery(request))),
    )
    .get(
      "/items/:id",
      page((request) => itemPage(db, request)),
    );
