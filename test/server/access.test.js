import assert from "node:assert/strict";
import { test } from "node:test";
import {
  listApiRoutes,
  listDownloads,
  listWebPages,
} from "../support/routes.js";
import { ROLES } from "../support/testServer.js";
import { setUpServer } from "./support/setUpServer.js";
import {
  createSignedInWebClient,
  createWebClient,
} from "./support/webClient.js";

const { server, api } = await setUpServer();
const apiRoutes = await listApiRoutes(server);
const pages = [
  ...(await listWebPages(server)),
  ...(await listDownloads(server)),
];
const forms = pages.filter(({ postRoles }) => postRoles);

for (const role of ROLES) {
  test(`${role} can use exactly the role's API routes`, async () => {
    const client = await server.signIn(role);
    for (const { method, path, roles, createBody } of apiRoutes) {
      const { status } = await client.sendRequest(method, path, createBody?.());
      const successStatus = method === "POST" ? 201 : 200;
      assert.equal(
        status,
        roles.includes(role) ? successStatus : 403,
        `${method} ${path}`,
      );
    }
  });

  test(`${role} can open exactly the role's pages`, async () => {
    const client = await createSignedInWebClient(server, role);
    for (const { path, roles } of pages) {
      assert.equal(
        (await client.getPage(path)).status,
        roles.includes(role) ? 200 : 403,
        path,
      );
    }
  });

  test(`${role} can submit exactly the role's forms`, async () => {
    const client = await createSignedInWebClient(server, role);
    for (const { path, postRoles } of forms) {
      // An empty form passes the permission check and then fails validation.
      const { status } = await client.postForm(path, {});
      const expectedStatuses = postRoles.includes(role) ? [400, 422] : [403];
      assert.ok(
        expectedStatuses.includes(status),
        `POST ${path} returned ${status}`,
      );
    }
  });
}

test("every API route returns 401 without a token", async () => {
  for (const { method, path, createBody } of [
    ...apiRoutes,
    { method: "DELETE", path: "/sessions/current" },
  ]) {
    const { status, headers } = await server.anonymousClient.sendRequest(
      method,
      path,
      createBody?.(),
    );
    assert.equal(status, 401, `${method} ${path}`);
    assert.equal(headers.get("WWW-Authenticate"), null);
  }
});

test("every page and form redirects to sign-in without a session", async () => {
  const client = createWebClient(server);
  for (const { path } of pages)
    assert.equal((await client.getPage(path)).location, "/sign-in", path);
  for (const { path } of forms)
    assert.equal((await client.postForm(path, {})).location, "/sign-in", path);
});

test("a brewer cannot deliver an order", async () => {
  const [order] = await api.getItems("/orders?status=open");
  const client = await createSignedInWebClient(server, "brewer");
  assert.equal(
    (await client.postForm(`/orders/${order.id}/deliver`, {})).status,
    403,
  );
});

test("the attention list shows orders only to roles that may see them", async () => {
  const hasDueOrder = async (client) =>
    (await client.getItems("/attention")).some(
      ({ kind }) => kind === "order_due",
    );
  assert.equal(await hasDueOrder(api), true);
  assert.equal(await hasDueOrder(await server.signIn("brewer")), false);
});
