import { Router } from "express";
import { answer } from "../../http/answer.js";
import { selectItems } from "./queries.js";
import { findItem, itemsQuery } from "./service.js";

export const itemsApi = (db) =>
  Router()
    .get(
      "/items",
      answer((request) => selectItems(db, itemsQuery(request))),
    )
    .get(
      "/items/:id",
      answer(({ params }) => findItem(db, params.id)),
    );
