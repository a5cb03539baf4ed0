import { Router } from "express";
import { haccpCheckForm } from "../../../../src/shared/rules/haccp.js";
import { MAY } from "../../../../src/shared/rules/permissions.js";
import { checkRow, pointRow } from "../../../../src/shared/rules/rows.js";
import { checked, pageQuery } from "../../http/input.js";
import { list } from "../../web/blocks.js";
import { sendCsv } from "../../web/csv.js";
import { editorPages, formPage, onceField } from "../../web/forms.js";
import { page } from "../../web/render.js";
import { selectPoints, selectRecords, streamRecords } from "./queries.js";
import {
  findPoint,
  FREQUENCIES,
  recordCheck,
  recordsQuery,
  savePoint,
} from "./service.js";

const permission = MAY.manageControlPoints;

const POINT_FIELDS = [
  { name: "name", label: "Name" },
  { name: "minValue", label: "Minimum", hint: "Blank if there is none." },
  {
    name: "maxValue",
    label: "Maximum",
    hint: "Blank if there is none. Earlier records keep the limits they were made under.",
  },
  {
    name: "unit",
    label: "Unit",
    suggestions: ["°C", "ppm", "%", "pH", "PU", "bar"],
  },
  {
    name: "frequency",
    label: "Frequency",
    options: FREQUENCIES.map((name) => [name, name]),
  },
];

const CSV_COLUMNS = {
  recordedAt: "Recorded at (UTC)",
  pointName: "Control point",
  value: "Value",
  unit: "Unit",
  minValue: "Minimum",
  maxValue: "Maximum",
  passed: "Passed",
  correctiveAction: "Corrective action",
  by: "By",
};

const pointsPage = async (db, query) => ({
  title: "HACCP",
  actions: [
    { label: "New control point", path: "/haccp/new", permission },
    { label: "Export records", path: "/downloads/haccp.csv" },
  ],
  blocks: [
    list(await selectPoints(db, query), {
      empty: "No control points yet.",
      row: pointRow,
      section: "/haccp",
    }),
  ],
});

const pointPage = async (db, point, query) => {
  const { title, detail, badge } = pointRow(point);
  return {
    title,
    subtitle: detail,
    badge,
    actions: [
      {
        label: "Edit control point",
        path: `/haccp/${point.id}/edit`,
        permission,
      },
      {
        label: "Export records",
        path: `/downloads/haccp.csv?pointId=${point.id}`,
      },
    ],
    form: {
      heading: "Record check",
      submit: "Save check",
      fields: [
        onceField(),
        {
          name: "value",
          label: "Measured value",
          hint: "A record cannot be changed once it is saved.",
        },
        {
          name: "correctiveAction",
          label: "Corrective action",
          hint: "Needed if the value is outside the limits.",
        },
      ],
    },
    below: [
      list(await selectRecords(db, { ...query, pointId: point.id }), {
        heading: "History",
        empty: "No checks yet.",
        row: checkRow,
      }),
    ],
  };
};

export const haccpPages = (db) =>
  Router()
    .get(
      "/haccp",
      page((request) => pointsPage(db, pageQuery(request))),
    )
    .get("/downloads/haccp.csv", (request, response) =>
      streamRecords(
        db,
        recordsQuery(request).pointId,
        sendCsv(response, "haccp-records", CSV_COLUMNS),
      ),
    )
    .use(
      editorPages(db, "/haccp", {
        noun: "control point",
        permission,
        find: findPoint,
        fields: () => POINT_FIELDS,
        save: savePoint,
      }),
      formPage("/haccp/:id", {
        permission: MAY.recordHaccp,
        viewPermission: null,
        load: ({ params }) => findPoint(db, params.id),
        describe: (point, request) => pointPage(db, point, pageQuery(request)),
        save: async (point, { user, body }) => {
          const check = checked(haccpCheckForm(point), body);
          await recordCheck(
            db,
            user,
            { ...check, pointId: point.id },
            body.once,
          );
          return `/haccp/${point.id}`;
        },
      }),
    );
