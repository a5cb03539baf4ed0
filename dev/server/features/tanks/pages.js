import { Router } from "express";
import { showAge, showDue } from "../../../../src/shared/rules/dates.js";
import { showQuantity } from "../../../../src/shared/rules/numbers.js";
import { MAY } from "../../../../src/shared/rules/permissions.js";
import { showReading } from "../../../../src/shared/rules/readings.js";
import { tankBadge } from "../../../../src/shared/rules/states.js";
import { dotted } from "../../../../src/shared/rules/text.js";
import { pageQuery } from "../../http/input.js";
import { facts, list, notice } from "../../web/blocks.js";
import {
  decimalField,
  editorPages,
  formPage,
  onceField,
} from "../../web/forms.js";
import { page } from "../../web/render.js";
import { READING_FIELDS } from "../readings/pages.js";
import { logTypedReading } from "../readings/service.js";
import { selectTanks } from "./queries.js";
import { findTank, saveTank } from "./service.js";

const permission = MAY.logReadings;

const TANK_FIELDS = [
  { name: "name", label: "Name" },
  decimalField("capacityL", "Capacity (L)"),
  decimalField("roundPosition", "Place in the round", {
    hint: "Tanks are listed, and walked with Next tank, in this order. Blank puts it last.",
  }),
];

const showLastReading = ({ lastReading }) =>
  lastReading && dotted(showReading(lastReading), showAge(lastReading.takenAt));

const tankRow = (tank) => ({
  title: dotted(tank.name, tank.currentBatch?.recipeName),
  detail: showLastReading(tank) ?? showQuantity(tank.capacityL, "L"),
  badge: tankBadge(tank),
  path: `/tanks/${tank.id}`,
});

const tankPage = (tank) => {
  const batch = tank.currentBatch;
  return {
    title: tank.name,
    subtitle: batch ? dotted(batch.recipeName, batch.code) : "No batch",
    badge: tankBadge(tank),
    actions: [
      !batch && {
        label: "New batch",
        path: `/batches/new?tankId=${tank.id}`,
        permission,
      },
      { label: "Edit tank", path: `/tanks/${tank.id}/edit`, permission },
    ],
    form: batch && {
      heading: "Add reading",
      submit: "Save reading",
      fields: [
        onceField(),
        { name: "batchId", type: "hidden", value: batch.id },
        ...READING_FIELDS,
      ],
    },
    below: [
      facts([
        ["Batch", batch?.code, `/batches/${batch?.id}`],
        ["Last reading", showLastReading(tank)],
        ["Next reading", tank.readingDueAt && showDue(tank.readingDueAt)],
        ["Capacity", showQuantity(tank.capacityL, "L")],
      ]),
    ],
  };
};

export const tankPages = (db) =>
  Router()
    .get(
      "/tanks",
      page(async (request) => ({
        title: "Tanks",
        actions: [{ label: "New tank", path: "/tanks/new", permission }],
        blocks: [
          request.query.saved && notice("Reading saved."),
          list(await selectTanks(db, pageQuery(request)), {
            empty: "No tanks yet.",
            row: tankRow,
          }),
        ],
      })),
    )
    .use(
      editorPages(db, "/tanks", {
        noun: "tank",
        permission,
        find: findTank,
        fields: () => TANK_FIELDS,
        save: saveTank,
      }),
      formPage("/tanks/:id", {
        permission,
        viewPermission: null,
        load: ({ params }) => findTank(db, params.id),
        describe: tankPage,
        save: async (tank, { user, body }) => {
          await logTypedReading(db, user, {
            ...body,
            id: body.once,
            tankId: tank.id,
          });
          return "/tanks?saved=1";
        },
      }),
    );
