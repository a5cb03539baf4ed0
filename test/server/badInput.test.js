import assert from "node:assert/strict";
import { test } from "node:test";
import {
  listApiRoutes,
  listDownloads,
  listWebPages,
} from "../support/routes.js";
import { getCredentials } from "../support/testServer.js";
import { setUpServer } from "./support/setUpServer.js";

const { server, api, web } = await setUpServer();
const apiRoutes = await listApiRoutes(server);
const pages = [
  ...(await listWebPages(server)),
  ...(await listDownloads(server)),
];
const postRoutes = [
  ...apiRoutes.filter(({ method }) => method === "POST"),
  { path: "/sessions", createBody: () => getCredentials("brewer") },
];

const encodeCursor = (...keys) =>
  Buffer.from(keys.join("\0")).toString("base64url");

const INVALID_VALUES = [
  {},
  [],
  true,
  "text\0text",
  "\ud800",
  "x".repeat(5000),
  1e300,
];
const INVALID_IDS = [
  "0",
  "%00",
  "%zz",
  "'",
  "00000000-0000-0000-0000-000000000000",
];
const INVALID_QUERIES = [
  "limit=0",
  "limit=501",
  "limit=x",
  "limit=1&limit=2",
  "cursor=x",
  "cursor=%00",
  `cursor=${encodeCursor("x", "y")}`,
  `cursor=${encodeCursor("x", "y", "z")}`,
];

const assertClientError = ({ status }, description) =>
  assert.ok(status >= 400 && status < 500, `${description} returned ${status}`);

const postRawBody = (path, body) =>
  fetch(`${server.url}/api${path}`, {
    method: "POST",
    body,
    headers: {
      "Content-Type": "application/json",
      Authorization: `Bearer ${api.token}`,
    },
  });

const listInvalidPaths = (routes) =>
  routes
    .filter(({ template }) => template.includes("/{"))
    .flatMap(({ template }) =>
      INVALID_IDS.map((id) => template.replace(/\{\w+\}/g, id)),
    );

for (const { path, createBody } of postRoutes) {
  test(`POST ${path} rejects an invalid value in each field`, async () => {
    for (const name of Object.keys(createBody())) {
      for (const value of INVALID_VALUES) {
        const response = await api.post(path, {
          ...createBody(),
          [name]: value,
        });
        assertClientError(
          response,
          `${name} = ${JSON.stringify(value).slice(0, 20)}`,
        );
        assert.match(response.body.message, /^[A-Zp].*\.$/);
      }
    }
  });

  test(`POST ${path} returns 400 for a body that is not a JSON object`, async () => {
    for (const body of [
      "{",
      "null",
      "[]",
      "[".repeat(10_000) + "]".repeat(10_000),
    ]) {
      assert.equal(
        (await postRawBody(path, body)).status,
        400,
        body.slice(0, 20),
      );
    }
  });

  test(`POST ${path} returns 413 for an oversized body`, async () => {
    assert.equal(
      (await postRawBody(path, JSON.stringify({ note: "x".repeat(100_000) })))
        .status,
      413,
    );
  });
}

test("every list returns 400 for an invalid limit or cursor", async () => {
  for (const { path } of apiRoutes.filter(({ isList }) => isList)) {
    for (const query of INVALID_QUERIES)
      assert.equal(
        (await api.get(`${path}?${query}`)).status,
        400,
        `${path}?${query}`,
      );
  }
});

test("every filter returns 400 for a NUL byte", async () => {
  const filters = [
    "/items?q",
    "/lots?q",
    "/lots?itemId",
    "/lots?batchId",
    "/kegs?lotId",
    "/orders?status",
    "/batches?status",
    "/haccp/records?pointId",
    "/lookup?code",
    "/lookup?code=x&also",
  ];
  for (const filter of filters)
    assert.equal((await api.get(`${filter}=a%00b`)).status, 400, filter);
});

test("every API route rejects an invalid id", async () => {
  for (const path of listInvalidPaths(apiRoutes))
    assertClientError(await api.get(path), path);
});

test("every page rejects an invalid id", async () => {
  for (const path of listInvalidPaths(pages))
    assertClientError(await web.getPage(path), path);
});

test("no page fails on an invalid query string", async () => {
  for (const { path } of pages) {
    const { status } = await web.getPage(
      `${path}?q=%00&cursor=x&batchId=x&tankId=a&tankId=b&lotId=%00&pointId=x`,
    );
    assert.ok(status === 200 || status === 400, `${path} returned ${status}`);
  }
});

test("every form rejects NUL bytes and repeated fields", async () => {
  for (const { path } of pages.filter(({ postRoles }) => postRoles)) {
    const { text } = await web.getPage(path);
    const names = [
      ...text.matchAll(/<(?:input|select)[^>]* name="(\w+)"/g),
    ].map(([, name]) => name);
    assertClientError(
      await web.postForm(
        path,
        names.map((name) => [name, "a\0b"]),
      ),
      path,
    );
    assertClientError(
      await web.postForm(
        path,
        [...names, ...names].map((name) => [name, "1"]),
      ),
      path,
    );
  }
});
