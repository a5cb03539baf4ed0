import { once } from "node:events";
import { createServer } from "node:http";
import { MAX_CACHE_CHARACTERS } from "@shared/libs/queryCache";
import { setUpServer } from "./support/setUpServer";
import { createSimulatedPhone, FAULTS } from "./support/simulatedPhone";

const context = setUpServer();
let phone;

/** Makes another brewery server answer at the saved address. Returns the requests it gets. */
const replaceServer = () => {
  const requests = [];
  phone.handleRequest = async (forwardRequest, request) => {
    requests.push(request);
    return Response.json({
      serverId: "other",
      name: "Other",
      apiVersion: 1,
      time: new Date(),
    });
  };
  return requests;
};

beforeEach(async () => {
  phone = await createSimulatedPhone(context.server.url, "brewer");
});

afterEach(() => jest.useRealTimers());

test("after a start, another server at the saved address never gets the token", async () => {
  const requests = replaceServer();
  await phone.restartApp();
  await expect(phone.runtime.apiClient.get("/tanks")).rejects.toThrow(
    "Can't reach the server",
  );
  expect(requests.map(({ url }) => url)).toEqual([
    `${context.server.url}/api/health`,
  ]);
  expect(JSON.stringify(requests)).not.toContain(
    phone.runtime.sessionStore.getSession().token,
  );
});

test("a request waits for a health check that is still pending", async () => {
  const requests = replaceServer();
  phone.runtime.apiClient.checkConnection();
  await expect(phone.runtime.apiClient.get("/tanks")).rejects.toThrow(
    "Can't reach the server",
  );
  expect(requests).toHaveLength(1);
});

test("another server at the saved address never gets the password", async () => {
  const requests = replaceServer();
  await expect(phone.signIn("brewer")).rejects.toThrow(
    "Can't reach the server",
  );
  expect(requests).toHaveLength(1);
});

test.each(["loginPage", "truncatedBody", "foreignJson"])(
  "a %s fails the health check",
  async (faultName) => {
    phone.handleRequest = FAULTS[faultName];
    expect(await phone.runtime.apiClient.checkConnection()).toMatchObject({
      hasResponse: true,
    });
  },
);

test("a redirect is not followed", async () => {
  const redirector = createServer((request, response) =>
    response
      .writeHead(307, { Location: context.server.url + request.url })
      .end(),
  );
  await once(redirector.listen(0, "127.0.0.1").unref(), "listening");
  const healthCheck = phone.runtime.httpClient.checkHealth({
    url: `http://127.0.0.1:${redirector.address().port}`,
  });
  await expect(healthCheck).rejects.toMatchObject({ hasResponse: true });
  redirector.close();
});

test("the persisted cache stays under its cap and keeps pinned queries", async () => {
  jest.useFakeTimers();
  const { queryClient, startPersisting } = phone.runtime.queryCache;
  startPersisting();
  await queryClient.prefetchQuery({
    queryKey: ["pinned"],
    queryFn: () => "x".repeat(100_000),
    meta: { isPinned: true },
  });
  for (let index = 0; index < 20; index++) {
    await jest.advanceTimersByTimeAsync(1000);
    queryClient.setQueryData([index], "x".repeat(100_000));
  }
  await jest.advanceTimersByTimeAsync(1000);
  expect(phone.storage.get("cache").length).toBeLessThan(MAX_CACHE_CHARACTERS);
  expect(
    JSON.parse(phone.storage.get("cache")).data.queries.map(
      ({ queryKey }) => queryKey[0],
    ),
  ).toEqual(["pinned", 19, 18, 17, 16]);
});
