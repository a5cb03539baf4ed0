import { Router } from "express";
import { MAY } from "../../../../src/shared/rules/permissions.js";
import { answer } from "../../http/answer.js";
import { pageQuery } from "../../http/input.js";
import { allow } from "../users/roles.js";
import { selectPoints, selectRecords } from "./queries.js";
import { findPoint, recordCheck, recordsQuery } from "./service.js";

export const haccpApi = (db) =>
  Router()
    .get(
      "/haccp/points",
      answer((request) => selectPoints(db, pageQuery(request))),
    )
    .get(
      "/haccp/points/:id",
      answer(({ params }) => findPoint(db, params.id)),
    )
    .get(
      "/haccp/records",
      answer((request) => selectRecords(db, recordsQuery(request))),
    )
    .post(
      "/haccp/records",
      allow(MAY.recordHaccp),
      answer(
        ({ user, body, headers }) =>
          recordCheck(db, user, body, headers["idempotency-key"]),
        201,
      ),
    );
