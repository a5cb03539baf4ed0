import { Router } from "express";
import { answer } from "../../http/answer.js";
import { pageQuery } from "../../http/input.js";
import { selectTanks } from "./queries.js";

export const tanksApi = (db) =>
  Router().get(
    "/tanks",
    answer((request) => selectTanks(db, pageQuery(request))),
  );
