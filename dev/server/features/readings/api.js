import { Router } from "express";
import { MAY } from "../../../../src/shared/rules/permissions.js";
import { answer } from "../../http/answer.js";
import { pageQuery } from "../../http/input.js";
import { findBatch } from "../batches/service.js";
import { allow } from "../users/roles.js";
import { selectReadings } from "./queries.js";
import { logReading } from "./service.js";

export const readingsApi = (db) =>
  Router()
    .get(
      "/batches/:id/readings",
      answer(async (request) => {
        const batch = await findBatch(db, request.params.id);
        return selectReadings(db, batch.id, pageQuery(request));
      }),
    )
    .post(
      "/readings",
      allow(MAY.logReadings),
      async ({ user, body }, response) => {
        const { reading, isNew } = await logReading(db, user, body);
        response.status(isNew ? 201 : 200).json(reading);
      },
    );
