import { Router } from "express";
import { selectBrewery } from "./queries.js";

export const healthApi = (db) =>
  Router().get("/health", async (request, response) => {
    const { id, name } = await selectBrewery(db);
    response.json({ serverId: id, name, apiVersion: 1, time: new Date() });
  });
