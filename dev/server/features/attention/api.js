import { Router } from "express";
import { answer } from "../../http/answer.js";
import { pageQuery } from "../../http/input.js";
import { listAttention } from "./service.js";

export const attentionApi = (db) =>
  Router().get(
    "/attention",
    answer((request) => listAttention(db, request.user, pageQuery(request))),
  );
