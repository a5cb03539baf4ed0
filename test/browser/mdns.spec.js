import { execFileSync, spawnSync } from "node:child_process";
import { expect, test } from "./support/fixtures.js";

const NAMESPACE_FLAGS = ["--map-root-user", "--net"];

test.skip(
  spawnSync("unshare", [...NAMESPACE_FLAGS, "ip", "link"]).status !== 0,
  "Requires Linux network namespaces and iproute2.",
);

test("a service found over real mDNS is listed on Connect", async ({
  app,
  appServer,
}) => {
  const output = execFileSync(
    "unshare",
    [...NAMESPACE_FLAGS, process.execPath, "test/support/browseMdns.js"],
    { timeout: 30_000 },
  );
  appServer.setServices([JSON.parse(output)]);
  await app.openApp();
  await expect(app.getButton("Riverbank 10.77.0.1:8080")).toBeVisible();
});
