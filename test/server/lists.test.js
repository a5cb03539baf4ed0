import assert from "node:assert/strict";
import { test } from "node:test";
import { listApiRoutes } from "../support/routes.js";
import { setUpServer } from "./support/setUpServer.js";

const { server, api } = await setUpServer();
const listRoutes = (await listApiRoutes(server)).filter(({ isList }) => isList);

const searchItems = async (text) =>
  (await api.getItems(`/items?q=${encodeURIComponent(text)}`)).map(
    ({ name }) => name,
  );

for (const { template, path } of listRoutes) {
  test(`paging ${template} returns every record once, in order`, async () => {
    const pagedItems = [];
    let cursor = "";
    while (cursor !== null) {
      const { body } = await api.get(`${path}?limit=2&cursor=${cursor}`);
      pagedItems.push(...body.items);
      cursor = body.nextCursor;
    }
    assert.ok(pagedItems.length > 2);
    assert.deepEqual(pagedItems, await api.getItems(`${path}?limit=500`));
  });
}

test("the attention list starts with the most overdue item and ends with low stock", async () => {
  const titles = (await api.getItems("/attention")).map(({ title }) => title);
  assert.deepEqual(
    [titles[0], titles[1], titles.at(-1)],
    ["Reading on FV2", "Cold store temperature", "Pilsner malt"],
  );
});

test("search ignores case, accents and extra spaces", async () => {
  assert.deepEqual(await searchItems("  HALLERTAUER   mittelfruh "), [
    "Hallertauer Mittelfrüh",
  ]);
});

test("search treats % as a literal character", async () => {
  assert.deepEqual(await searchItems("%"), ["Peracetic acid 5 %"]);
});

test("responses forbid caching", async () => {
  assert.equal(
    (await api.get("/tanks")).headers.get("Cache-Control"),
    "no-store",
  );
});
