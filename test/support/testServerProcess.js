// The child process of `startTestServer`. It drops its database when the parent disconnects.
import { randomUUID } from "node:crypto";
import { getBrowserAppOptions } from "../../dev/browserApp.js";
import { loadAccounts, loadSampleIfEmpty } from "../../dev/sample/load.js";
import { createServer } from "../../dev/server/createServer.js";
import {
  dropDatabase,
  siblingDatabase,
} from "../../dev/server/database/prepare.js";
import { readSettings } from "../../dev/server/settings.js";
import { listen, openDatabase, runCommand } from "../../dev/server/startup.js";

await runCommand(async () => {
  const { seedData, appPort, basePath, postgresUrl } = JSON.parse(
    process.argv[2],
  );
  const databaseUrl = siblingDatabase(
    postgresUrl ?? readSettings().databaseUrl,
    `zwickel_test_${randomUUID().slice(0, 8)}`,
  );
  const db = await openDatabase(databaseUrl);
  const dropAndExit = () =>
    dropDatabase(databaseUrl).finally(() => process.exit());
  for (const eventName of ["disconnect", "SIGINT", "SIGTERM"])
    process.once(eventName, dropAndExit);

  if (seedData === "sample") await loadSampleIfEmpty(db);
  if (seedData === "accounts") await loadAccounts(db);
  const server = await createServer({
    db,
    basePath,
    browserApp: appPort && getBrowserAppOptions(appPort),
  });
  const listener = await listen(server, { port: 0 });

  process.on("message", ({ id, sql, values }) =>
    db.all(sql, values).then(
      (rows) => process.send({ id, rows }),
      (error) => process.send({ id, errorMessage: error.message }),
    ),
  );
  process.send({ port: listener.address().port, databaseUrl });
});
