import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import Ajv from "ajv/dist/2020.js";
import addFormats from "ajv-formats";
import { parse as parseYaml } from "yaml";
import { listApiRoutes } from "../support/routes.js";
import { getCredentials } from "../support/testServer.js";
import { setUpServer } from "./support/setUpServer.js";

const { server, api } = await setUpServer();
const { paths, components } = parseYaml(
  readFileSync("docs/openapi.yaml", "utf8"),
);
const ajv = addFormats(new Ajv({ strict: false }));

const routes = [
  { method: "GET", template: "/health", path: "/health" },
  {
    method: "POST",
    template: "/sessions",
    path: "/sessions",
    createBody: () => getCredentials("brewer"),
  },
  ...(await listApiRoutes(server)),
].map((route) => ({
  ...route,
  specPath: route.template.replace(/\?.*/, "").replace(/\{\w+\}/, "{id}"),
}));

const assertMatchesSchema = (value, { content }) => {
  const isValid = ajv.validate(
    { ...content["application/json"].schema, components },
    value,
  );
  assert.ok(isValid, JSON.stringify(ajv.errors));
};

for (const { method, path, specPath, createBody } of routes) {
  test(`${method} ${specPath} matches docs/openapi.yaml`, async () => {
    const { requestBody, responses } = paths[specPath][method.toLowerCase()];
    if (createBody) assertMatchesSchema(createBody(), requestBody);
    const { status, body } = await api.sendRequest(
      method,
      path,
      createBody?.(),
    );
    assertMatchesSchema(body, responses[status]);
  });
}

test("an error matches docs/openapi.yaml", async () => {
  assertMatchesSchema(
    (await api.post("/readings", {})).body,
    components.responses.Error,
  );
});

test("docs/openapi.yaml lists no other operations", () => {
  const documented = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const expected = [
    ...routes.map(({ method, specPath }) => `${method} ${specPath}`),
    "DELETE /sessions/current",
  ];
  assert.deepEqual(documented.sort(), expected.sort());
});
