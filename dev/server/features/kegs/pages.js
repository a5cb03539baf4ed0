import { Router } from "express";
import { showQuantity } from "../../../../src/shared/rules/numbers.js";
import { MAY } from "../../../../src/shared/rules/permissions.js";
import { kegRow } from "../../../../src/shared/rules/rows.js";
import { KEG_STATES, stateBadge } from "../../../../src/shared/rules/states.js";
import { facts, labelled, list } from "../../web/blocks.js";
import { decimalField, editorPages } from "../../web/forms.js";
import { page } from "../../web/render.js";
import { selectKegs } from "./queries.js";
import { findKeg, kegsQuery, saveKeg } from "./service.js";

const permission = MAY.adjustStock;

const kegFields = (keg) => [
  { name: "code", label: "Keg code" },
  decimalField("sizeL", "Size (L)"),
  { name: "state", label: "State", options: labelled(KEG_STATES) },
  {
    name: "lotCode",
    label: "Lot code",
    value: keg?.lot?.code,
    hint: "The lot that a filled keg holds.",
  },
];

const kegsPage = async (db, query) => ({
  title: "Kegs",
  subtitle: query.lotId && "Of one lot",
  actions: [{ label: "New keg", path: "/kegs/new", permission }],
  blocks: [
    list(await selectKegs(db, query), {
      empty: "No kegs yet.",
      row: kegRow,
      section: "/kegs",
    }),
  ],
});

const kegPage = ({ id, lot, ...keg }) => ({
  title: `Keg ${keg.code}`,
  badge: stateBadge(keg.state),
  actions: [
    { label: "Edit keg", path: `/kegs/${id}/edit`, permission },
    { label: "Label", path: `/kegs/${id}/label` },
  ],
  blocks: [
    facts([
      ["Size", showQuantity(keg.sizeL, "L")],
      ["Lot", lot?.code, `/lots/${lot?.id}`],
      ["Product", lot?.item.name, `/items/${lot?.itemId}`],
    ]),
  ],
});

export const kegPages = (db) =>
  Router()
    .use(
      editorPages(db, "/kegs", {
        noun: "keg",
        permission,
        find: findKeg,
        fields: kegFields,
        save: saveKeg,
      }),
    )
    .get(
      "/kegs",
      page((request) => kegsPage(db, kegsQuery(request))),
    )
    .get(
      "/kegs/:id",
      page(async ({ params }) => kegPage(await findKeg(db, params.id))),
    );
