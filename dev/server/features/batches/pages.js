import dayjs from "dayjs";
import { Router } from "express";
import { showDate } from "../../../../src/shared/rules/dates.js";
import { MAY } from "../../../../src/shared/rules/permissions.js";
import {
  batchRow,
  buildReadingRow,
} from "../../../../src/shared/rules/rows.js";
import {
  BATCH_STATUSES,
  stateBadge,
} from "../../../../src/shared/rules/states.js";
import { dotted } from "../../../../src/shared/rules/text.js";
import { pageQuery } from "../../http/input.js";
import { facts, labelled, list, statusFilter } from "../../web/blocks.js";
import { editorPages } from "../../web/forms.js";
import { page } from "../../web/render.js";
import { selectReadings } from "../readings/queries.js";
import { selectTankChoices } from "../tanks/queries.js";
import { may } from "../users/roles.js";
import { selectBatches } from "./queries.js";
import { batchesQuery, findBatch, saveBatch } from "./service.js";

const permission = MAY.logReadings;

const batchFields = (tanks, tankId) => [
  { name: "code", label: "Batch code" },
  { name: "recipeName", label: "Recipe" },
  {
    name: "status",
    label: "Status",
    options: labelled(BATCH_STATUSES),
    value: tankId && "fermenting",
  },
  {
    name: "tankId",
    label: "Tank",
    value: tankId,
    hint: "Choose another tank to move the batch. It takes readings while it is brewing, fermenting or conditioning.",
    options: [
      ["", "No tank"],
      ...tanks.map(({ id, name, batchCode }) => [
        id,
        dotted(name, batchCode && `holds ${batchCode}`),
      ]),
    ],
  },
  {
    name: "brewDate",
    label: "Brew date",
    type: "date",
    value: dayjs().format("YYYY-MM-DD"),
  },
];

const batchesPage = async (db, query) => ({
  title: "Batches",
  actions: [
    { label: "New batch", path: "/batches/new", permission },
    { label: "Export readings", path: "/downloads/readings.csv" },
  ],
  blocks: [
    statusFilter(BATCH_STATUSES, query.status),
    list(await selectBatches(db, query), {
      empty: "No batches here yet.",
      row: batchRow,
      section: "/batches",
    }),
  ],
});

const batchPage = async (db, request) => {
  const { id, ...batch } = await findBatch(db, request.params.id);
  return {
    title: batch.recipeName,
    subtitle: batch.code,
    badge: stateBadge(batch.status),
    actions: [
      { label: "Edit batch", path: `/batches/${id}/edit`, permission },
      {
        label: "Package",
        path: `/lots/new?batchId=${id}`,
        permission: MAY.adjustStock,
      },
      {
        label: "Export readings",
        path: `/downloads/readings.csv?batchId=${id}`,
      },
    ],
    blocks: [
      facts([
        ["Tank", batch.tankName, `/tanks/${batch.tankId}`],
        ["Brew date", showDate(batch.brewDate)],
        ["Packaged as", "Lots of this batch", `/lots?batchId=${id}`],
      ]),
      list(await selectReadings(db, id, pageQuery(request)), {
        heading: "Readings",
        empty: "No readings yet.",
        row: (reading) => ({
          ...buildReadingRow(reading),
          path: may(request.user, permission) && `/readings/${reading.id}`,
        }),
      }),
    ],
  };
};

export const batchPages = (db) =>
  Router()
    .use(
      editorPages(db, "/batches", {
        noun: "batch",
        permission,
        find: findBatch,
        fields: async (batch, { query }) =>
          batchFields(await selectTankChoices(db), query.tankId),
        save: saveBatch,
      }),
    )
    .get(
      "/batches",
      page((request) => batchesPage(db, batchesQuery(request))),
    )
    .get(
      "/batches/:id",
      page((request) => batchPage(db, request)),
    );
