import dayjs from "dayjs";
import { Router } from "express";
import { showDate } from "../../../../src/shared/rules/dates.js";
import { showQuantity } from "../../../../src/shared/rules/numbers.js";
import { MAY } from "../../../../src/shared/rules/permissions.js";
import { orderRow } from "../../../../src/shared/rules/rows.js";
import {
  ORDER_STATUSES,
  stateBadge,
} from "../../../../src/shared/rules/states.js";
import { orMissing } from "../../http/refusals.js";
import { labelled, list, statusFilter } from "../../web/blocks.js";
import { decimalField, editorPages, form, formPage } from "../../web/forms.js";
import { goTo, page } from "../../web/render.js";
import { productInput } from "../items/pages.js";
import { allow } from "../users/roles.js";
import { selectOrders } from "./queries.js";
import {
  addLine,
  changeLine,
  CHOSEN_STATUSES,
  deliverOrder,
  findOrder,
  ordersQuery,
  saveOrder,
} from "./service.js";

const orderFields = (order) => [
  { name: "customerLabel", label: "Customer" },
  {
    name: "dueDate",
    label: "Due date",
    type: "date",
    value: dayjs().format("YYYY-MM-DD"),
  },
  order && {
    name: "status",
    label: "Status",
    options: labelled(CHOSEN_STATUSES),
  },
];

const ordersPage = async (db, query) => ({
  title: "Orders",
  actions: [{ label: "New order", path: "/orders/new" }],
  blocks: [
    statusFilter(ORDER_STATUSES, query.status),
    list(await selectOrders(db, query), {
      empty: "No orders here yet.",
      row: orderRow,
      section: "/orders",
    }),
  ],
});

const orderPage = async (db, { id, status, lines, ...order }) => {
  const isUnfinished = status === "open" || status === "picked";
  return {
    title: order.customerLabel,
    subtitle: `Due ${showDate(order.dueDate)}`,
    badge: stateBadge(status),
    actions: [
      status !== "delivered" && {
        label: "Edit order",
        path: `/orders/${id}/edit`,
      },
    ],
    above: [
      list(
        { items: lines },
        {
          heading: "Lines",
          empty: "No lines yet.",
          row: ({ itemId, name, qty, unit }) => ({
            title: name,
            value: showQuantity(qty, unit),
            path: isUnfinished
              ? `/orders/${id}/lines/${itemId}`
              : `/items/${itemId}`,
          }),
        },
      ),
      isUnfinished &&
        lines.length > 0 &&
        form({
          action: `/orders/${id}/deliver`,
          fields: [],
          submit: "Deliver and take from stock",
        }),
    ],
    form: isUnfinished && {
      heading: "Add a line",
      submit: "Add line",
      fields: [await productInput(db), decimalField("qty", "Quantity")],
    },
  };
};

const linePage = (db) =>
  formPage("/orders/:id/lines/:itemId", {
    load: async ({ params }) => {
      const { lines } = await findOrder(db, params.id);
      return orMissing(
        lines.find(({ itemId }) => itemId === params.itemId),
        "line",
      );
    },
    describe: (line) => ({
      title: line.name,
      form: {
        values: line,
        submit: "Save line",
        fields: [
          decimalField("qty", `Quantity (${line.unit})`, {
            hint: "0 removes the line.",
          }),
        ],
      },
    }),
    save: async (line, { params, body }) => {
      await changeLine(db, params.id, line.itemId, body);
      return `/orders/${params.id}`;
    },
  });

export const orderPages = (db) =>
  Router()
    .use("/orders", allow(MAY.seeOrders))
    .get(
      "/orders",
      page((request) => ordersPage(db, ordersQuery(request))),
    )
    .post("/orders/:id/deliver", async ({ user, params }, response) => {
      const { id } = await findOrder(db, params.id);
      await deliverOrder(db, user, id);
      goTo(response, `/orders/${id}`);
    })
    .use(
      linePage(db),
      editorPages(db, "/orders", {
        noun: "order",
        find: findOrder,
        fields: orderFields,
        save: saveOrder,
      }),
      formPage("/orders/:id", {
        load: ({ params }) => findOrder(db, params.id),
        describe: (order) => orderPage(db, order),
        save: async ({ id }, { body }) => {
          await addLine(db, id, body);
          return `/orders/${id}`;
        },
      }),
    );
