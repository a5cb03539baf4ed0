import { serve, wantsLan } from "./serve.js";
import { readSettings } from "./settings.js";
import { openDatabase, runCommand } from "./startup.js";
import { selectUsers } from "./features/users/queries.js";

await runCommand(async () => {
  const onLan = wantsLan();
  const settings = readSettings();
  const db = await openDatabase(settings.databaseUrl);
  const { name, port } = await serve({ ...settings, db, onLan });

  console.log(`${name} is at http://localhost:${port}${settings.basePath}`);
  if (!onLan)
    console.log("Only this computer can reach it. Add `-- --lan` for phones.");
  if ((await selectUsers(db)).items.length === 0) {
    console.log(
      "Nobody can sign in yet. Run: npm run server:add-manager -- NAME",
    );
  }
});
