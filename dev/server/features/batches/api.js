import { Router } from "express";
import { answer } from "../../http/answer.js";
import { selectBatches } from "./queries.js";
import { batchesQuery, findBatch, findCurve } from "./service.js";

export const batchesApi = (db) =>
  Router()
    .get(
      "/batches",
      answer((request) => selectBatches(db, batchesQuery(request))),
    )
    .get(
      "/batches/:id",
      answer(({ params }) => findBatch(db, params.id)),
    )
    .get(
      "/batches/:id/curve",
      answer(({ params }) => findCurve(db, params.id)),
    );
