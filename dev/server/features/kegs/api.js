import { Router } from "express";
import { answer } from "../../http/answer.js";
import { selectKegs } from "./queries.js";
import { findKeg, kegsQuery } from "./service.js";

export const kegsApi = (db) =>
  Router()
    .get(
      "/kegs",
      answer((request) => selectKegs(db, kegsQuery(request))),
    )
    .get(
      "/kegs/:id",
      answer(({ params }) => findKeg(db, params.id)),
    );
