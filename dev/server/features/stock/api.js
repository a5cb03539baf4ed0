import { Router } from "express";
import { MAY } from "../../../../src/shared/rules/permissions.js";
import { answer } from "../../http/answer.js";
import { allow } from "../users/roles.js";
import { adjustStock } from "./service.js";

export const stockApi = (db) =>
  Router().post(
    "/stock-adjustments",
    allow(MAY.adjustStock),
    answer(
      ({ user, body, headers }) =>
        adjustStock(db, user, body, headers["idempotency-key"]),
      201,
    ),
  );
