import { randomBytes } from "node:crypto";
import { parseArgs } from "node:util";
import { addUser } from "./features/users/service.js";
import { asRefusal } from "./http/refusals.js";
import { readSettings } from "./settings.js";
import { openDatabase, runCommand, StartProblem } from "./startup.js";

await runCommand(async () => {
  const username = parseArgs({ allowPositionals: true }).positionals.join(" ");
  if (!username)
    throw new StartProblem("Usage: npm run server:add-manager -- NAME");

  const db = await openDatabase(readSettings().databaseUrl);
  // Made here and not taken as an argument, which would stay in the shell's history.
  const password = randomBytes(12).toString("base64url");
  const user = await addUser(db, { username, password, role: "manager" }).catch(
    (error) => {
      throw new StartProblem(asRefusal(error).message);
    },
  );
  await db.close();

  console.log(`Username: ${user.username}\nPassword: ${password}`);
  console.log(
    "It is shown only now. Change it under Users in the web interface.",
  );
});
