import { once } from "node:events";
import { createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { getBrowserAppOptions } from "./browserApp.js";
import { spawnExpo } from "./expo.js";
import { loadSampleIfEmpty } from "./sample/load.js";
import { serve, wantsLan } from "./server/serve.js";
import { readSettings } from "./server/settings.js";
import { listen, openDatabase, runCommand } from "./server/startup.js";

// On a port conflict Expo prompts, or moves to a port that the server's CORS list lacks.
const assertPortIsFree = async (port) => {
  const probe = await listen(createServer(), { port, setting: "APP_PORT" });
  await once(probe.close(), "close");
};

const waitUntilResponding = async (url) => {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(250);
};

await runCommand(async () => {
  const onLan = wantsLan();
  const { databaseUrl, serverPort, appPort } = readSettings();
  const db = await openDatabase(databaseUrl);
  await loadSampleIfEmpty(db);
  const { name, port } = await serve({
    db,
    serverPort,
    onLan,
    browserApp: getBrowserAppOptions(appPort),
  });
  await assertPortIsFree(appPort);

  const localServices = [{ name, port, addresses: ["127.0.0.1"] }];
  const expo = spawnExpo(
    ["start", "dev", "--web", "--localhost", "--port", appPort],
    {
      env: { LOCAL_SERVICES: JSON.stringify(localServices) },
    },
  );
  expo.on("exit", (exitCode) => process.exit(exitCode ?? 0));
  process.on("exit", () => expo.kill());

  await waitUntilResponding(`http://localhost:${appPort}`);
  console.log(`
Zwickel is running. Ctrl-C ends it.

  App      http://localhost:${appPort}
  Server   http://localhost:${port}${onLan ? ", and advertised on this network" : ""}
  Logins   dev/README.md
`);
});
