import { Router } from "express";
import { deleteSession } from "./queries.js";
import { issueTicket, signIn } from "./service.js";

export const signInApi = (db, signInLimits) =>
  Router().post("/sessions", signInLimits, async ({ body }, response) => {
    response.status(201).json(await signIn(db, "api", body));
  });

export const sessionsApi = (db) =>
  Router()
    .delete("/sessions/current", async ({ user }, response) => {
      await deleteSession(db, user.sessionHash);
      response.status(204).end();
    })
    .post("/web-tickets", async ({ user, body }, response) => {
      response.status(201).json(await issueTicket(db, user, body));
    });
