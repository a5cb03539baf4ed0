import assert from "node:assert/strict";
import { test } from "node:test";
import { createTestClient, getCredentials } from "../support/testServer.js";
import { setUpServer } from "./support/setUpServer.js";
import { createWebClient } from "./support/webClient.js";

const { server, api, web } = await setUpServer();

const createTicketUrl = async (client) =>
  (await client.post("/web-tickets", { path: "/lots" })).body.url;

test("passwords and tokens are stored only as hashes", async () => {
  const [{ dump }] = await server.runSql(
    "SELECT string_agg(users::text || encode(token_hash, 'escape'), '') AS dump FROM users, sessions",
  );
  assert.match(dump, /scrypt\$/);
  assert.ok(!dump.includes(getCredentials("manager").password));
  assert.ok(!dump.includes(api.token));
});

test("ten failed sign-ins block that username only", async () => {
  const statuses = [];
  for (let attempt = 0; attempt < 11; attempt++) {
    statuses.push(
      (
        await server.anonymousClient.post("/sessions", {
          username: "unknown",
          password: "incorrect",
        })
      ).status,
    );
  }
  assert.deepEqual(statuses, [...Array(10).fill(401), 429]);
  assert.equal(
    (await server.anonymousClient.post("/sessions", getCredentials("brewer")))
      .status,
    201,
  );
});

test("twenty simultaneous correct sign-ins all succeed", async () => {
  const responses = await Promise.all(
    Array.from({ length: 20 }, () =>
      server.anonymousClient.post("/sessions", getCredentials("packaging")),
    ),
  );
  assert.deepEqual(
    responses.map(({ status }) => status),
    Array(20).fill(201),
  );
});

test("twenty simultaneous wrong passwords get ten attempts", async () => {
  const responses = await Promise.all(
    Array.from({ length: 20 }, () =>
      server.anonymousClient.post("/sessions", {
        username: "other",
        password: "incorrect",
      }),
    ),
  );
  assert.equal(responses.filter(({ status }) => status === 401).length, 10);
});

test("a ticket sets an HttpOnly cookie and redirects to its path", async () => {
  const { location, headers } = await createWebClient(server).getPage(
    await createTicketUrl(api),
  );
  assert.equal(location, "/lots");
  assert.match(headers.get("Set-Cookie"), /HttpOnly/);
});

test("a ticket works only once", async () => {
  const url = await createTicketUrl(api);
  await createWebClient(server).getPage(url);
  assert.equal(
    (await createWebClient(server).getPage(url)).location,
    "/sign-in",
  );
});

test("a ticket expires after 60 seconds", async () => {
  const url = await createTicketUrl(api);
  await server.runSql(
    "UPDATE web_tickets SET expires_at = expires_at - interval '60 seconds'",
  );
  assert.equal(
    (await createWebClient(server).getPage(url)).location,
    "/sign-in",
  );
});

test("a ticket cannot redirect to another origin", async () => {
  for (const path of [
    "//brew.example",
    "/\\brew.example",
    "https://brew.example",
  ]) {
    assert.equal((await api.post("/web-tickets", { path })).status, 422, path);
  }
});

test("signing out ends the web sessions made from the token", async () => {
  const apiClient = await server.signIn("brewer");
  const webClient = createWebClient(server);
  await webClient.getPage(await createTicketUrl(apiClient));
  assert.equal((await webClient.getPage("/lots")).status, 200);
  await apiClient.sendRequest("DELETE", "/sessions/current");
  assert.equal((await webClient.getPage("/lots")).location, "/sign-in");
});

test("a new password ends the user's sessions", async () => {
  const credentials = { username: "Jonas", password: "first password" };
  const { location } = await web.postForm("/users/new", {
    ...credentials,
    role: "brewer",
  });
  const { body } = await server.anonymousClient.post("/sessions", credentials);
  const client = createTestClient(server.url, body.token);
  assert.equal((await client.get("/tanks")).status, 200);
  await web.postForm(`${location}/edit`, {
    role: "brewer",
    isActive: "on",
    password: "second password",
  });
  assert.equal((await client.get("/tanks")).status, 401);
});

test("the last manager cannot be demoted", async () => {
  const [{ id }] = await server.runSql(
    "SELECT id FROM users WHERE role = 'manager'",
  );
  const { text } = await web.postForm(`/users/${id}/edit`, {
    role: "brewer",
    isActive: "on",
  });
  assert.match(text, /needs one active manager/);
});
