import { Router } from "express";
import { MAY } from "../../../../src/shared/rules/permissions.js";
import { answer } from "../../http/answer.js";
import { allow } from "../users/roles.js";
import { selectOrders } from "./queries.js";
import { findOrder, ordersQuery } from "./service.js";

export const ordersApi = (db) =>
  Router()
    .use("/orders", allow(MAY.seeOrders))
    .get(
      "/orders",
      answer((request) => selectOrders(db, ordersQuery(request))),
    )
    .get(
      "/orders/:id",
      answer(({ params }) => findOrder(db, params.id)),
    );
