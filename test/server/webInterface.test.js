import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpServer } from "./support/setUpServer.js";

const { api, web } = await setUpServer();

test("a form without its CSRF token is rejected", async () => {
  const { status } = await web.getPage("/tanks/new", {
    method: "POST",
    body: new URLSearchParams({ name: "FV9", capacityL: "100" }),
  });
  assert.equal(status, 403);
});

test("pages have a same-origin content security policy", async () => {
  assert.match(
    (await web.getPage("/")).headers.get("Content-Security-Policy"),
    /^default-src 'self';/,
  );
});

test("markup in a name is escaped in lists, titles and inputs", async () => {
  const { location } = await web.postForm("/tanks/new", {
    name: '"><b>FV9',
    capacityL: "100",
  });
  for (const path of ["/tanks", location, `${location}/edit`, "/batches/new"]) {
    const { text } = await web.getPage(path);
    assert.match(text, /&quot;&gt;&lt;b&gt;FV9/, path);
    assert.doesNotMatch(text, /<b>/, path);
  }
});

test("a rejected form keeps the input and names the cause", async () => {
  const { text } = await web.postForm("/tanks/new", {
    name: "Horizontal 1",
    capacityL: "1,250",
  });
  assert.match(text, /value="Horizontal 1"/);
  assert.match(text, /can be read two ways\. Type 1250 or 1\.25/);
});

test("a tank holds one batch at a time", async () => {
  const tank = await api.findByName("/tanks", "FV2");
  const { status } = await web.postForm("/batches/new", {
    code: "B-9",
    recipeName: "Helles",
    status: "fermenting",
    tankId: tank.id,
    brewDate: "2027-01-01",
  });
  assert.equal(status, 409);
});

test("CSV exports escape text that a spreadsheet would run as a formula", async () => {
  const point = await api.findByName("/haccp/points", "Cold store temperature");
  await api.post("/haccp/records", {
    pointId: point.id,
    value: -1.5,
    correctiveAction: "=1+1;=2+2",
  });
  const { text } = await web.getPage("/downloads/haccp.csv");
  assert.ok(text.includes(`,-1.5,"°C",,4,yes,"'=1+1;'=2+2",`), text);
});

test("a label renders for a code with markup and non-ASCII letters", async () => {
  const { location } = await web.postForm("/kegs/new", {
    code: "Faß <1> & ☃",
    sizeL: "30",
    state: "empty",
  });
  const { headers } = await web.getPage(`/downloads${location}/label.png`);
  assert.equal(headers.get("Content-Type"), "image/png");
});
