import { Router } from "express";
import { answer } from "../../http/answer.js";
import { selectLots } from "./queries.js";
import { findLot, lotsQuery } from "./service.js";

export const lotsApi = (db) =>
  Router()
    .get(
      "/lots",
      answer((request) => selectLots(db, lotsQuery(request))),
    )
    .get(
      "/lots/:id",
      answer(({ params }) => findLot(db, params.id)),
    );
