// Every API route and web page, with the roles that may use it and valid example input.
import { randomUUID } from "node:crypto";
import { ROLES } from "./testServer.js";

const CELLAR_ROLES = ["brewer", "manager"];
const ORDER_ROLES = ["packaging", "manager"];
const MANAGER_ROLES = ["manager"];

const selectExampleIds = async (server) => {
  const [ids] = await server.runSql(`
    SELECT batches.id AS batch, batches.tank_id AS tank, line.order_id AS order, line.item_id AS item,
      (SELECT id FROM readings LIMIT 1) AS reading,
      (SELECT id FROM lots LIMIT 1) AS lot,
      (SELECT code FROM lots LIMIT 1) AS "lotCode",
      (SELECT id FROM kegs LIMIT 1) AS keg,
      (SELECT id FROM haccp_points LIMIT 1) AS point,
      (SELECT id FROM users WHERE role = 'brewer' LIMIT 1) AS user
    FROM batches,
      (SELECT * FROM order_lines JOIN orders ON orders.id = order_id WHERE status = 'open' LIMIT 1) line
    WHERE fills_tank LIMIT 1`);
  return ids;
};

/** Replaces each {name} in a route's `template` with the id of an existing record. */
const resolveRoutes = (routes, ids) =>
  routes.map((route) => ({
    method: "GET",
    roles: ROLES,
    ...route,
    path: route.template.replace(/\{(\w+)\}/g, (_, name) => ids[name]),
  }));

/** Returns the API routes that need a session, except signing out. */
export const listApiRoutes = async (server) => {
  const ids = await selectExampleIds(server);
  return resolveRoutes(
    [
      { template: "/attention", isList: true },
      { template: "/tanks", isList: true },
      { template: "/batches", isList: true },
      { template: "/batches/{batch}" },
      { template: "/batches/{batch}/readings", isList: true },
      { template: "/batches/{batch}/curve" },
      { template: "/lookup?code={lotCode}" },
      { template: "/lots", isList: true },
      { template: "/lots/{lot}" },
      { template: "/kegs", isList: true },
      { template: "/kegs/{keg}" },
      { template: "/items", isList: true },
      { template: "/items/{item}" },
      { template: "/orders", isList: true, roles: ORDER_ROLES },
      { template: "/orders/{order}", roles: ORDER_ROLES },
      { template: "/haccp/points", isList: true },
      { template: "/haccp/points/{point}" },
      { template: "/haccp/records", isList: true },
      {
        method: "POST",
        template: "/readings",
        roles: CELLAR_ROLES,
        createBody: () => ({
          id: randomUUID(),
          batchId: ids.batch,
          tankId: ids.tank,
          takenAt: new Date().toISOString(),
          gravitySG: 1.02,
          temperatureC: 18,
          pH: 4.4,
          note: "",
        }),
      },
      {
        method: "POST",
        template: "/stock-adjustments",
        createBody: () => ({
          itemId: ids.item,
          lotId: null,
          delta: 1,
          reason: "Stock count",
        }),
      },
      {
        method: "POST",
        template: "/haccp/records",
        createBody: () => ({
          pointId: ids.point,
          value: 3,
          correctiveAction: "Checked again",
        }),
      },
      {
        method: "POST",
        template: "/web-tickets",
        createBody: () => ({ path: "/" }),
      },
    ],
    ids,
  );
};

/** Returns the pages that need a session. `postRoles` may submit the page's form. */
export const listWebPages = async (server) => {
  const defineForm = (template, roles = ROLES) => ({
    template,
    roles,
    postRoles: roles,
  });
  return resolveRoutes(
    [
      { template: "/" },
      { template: "/tanks" },
      { template: "/tanks/{tank}", postRoles: CELLAR_ROLES },
      defineForm("/tanks/new", CELLAR_ROLES),
      defineForm("/tanks/{tank}/edit", CELLAR_ROLES),
      { template: "/batches" },
      { template: "/batches/{batch}" },
      defineForm("/batches/new", CELLAR_ROLES),
      defineForm("/batches/{batch}/edit", CELLAR_ROLES),
      defineForm("/readings/{reading}", CELLAR_ROLES),
      { template: "/items" },
      { template: "/items/{item}" },
      defineForm("/items/new"),
      defineForm("/items/{item}/edit"),
      defineForm("/items/{item}/adjust"),
      { template: "/lots" },
      { template: "/lots/{lot}" },
      { template: "/lots/{lot}/label" },
      defineForm("/lots/new"),
      defineForm("/lots/{lot}/edit"),
      { template: "/kegs" },
      { template: "/kegs/{keg}" },
      { template: "/kegs/{keg}/label" },
      defineForm("/kegs/new"),
      defineForm("/kegs/{keg}/edit"),
      { template: "/orders", roles: ORDER_ROLES },
      defineForm("/orders/new", ORDER_ROLES),
      defineForm("/orders/{order}", ORDER_ROLES),
      defineForm("/orders/{order}/edit", ORDER_ROLES),
      defineForm("/orders/{order}/lines/{item}", ORDER_ROLES),
      { template: "/haccp" },
      defineForm("/haccp/{point}"),
      defineForm("/haccp/new", MANAGER_ROLES),
      defineForm("/haccp/{point}/edit", MANAGER_ROLES),
      { template: "/users", roles: MANAGER_ROLES },
      { template: "/users/{user}", roles: MANAGER_ROLES },
      defineForm("/users/new", MANAGER_ROLES),
      defineForm("/users/{user}/edit", MANAGER_ROLES),
      defineForm("/brewery", MANAGER_ROLES),
    ],
    await selectExampleIds(server),
  );
};

export const listDownloads = async (server) =>
  resolveRoutes(
    [
      { template: "/downloads/readings.csv" },
      { template: "/downloads/haccp.csv" },
      { template: "/downloads/lots/{lot}/label.png" },
      { template: "/downloads/kegs/{keg}/label.png" },
    ],
    await selectExampleIds(server),
  );
