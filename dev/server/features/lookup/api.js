import { Router } from "express";
import { answer } from "../../http/answer.js";
import { lookUp, lookupQuery } from "./service.js";

export const lookupApi = (db) =>
  Router().get(
    "/lookup",
    answer((request) => lookUp(db, lookupQuery(request))),
  );
