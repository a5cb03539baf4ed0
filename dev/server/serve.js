import { parseArgs } from "node:util";
import { advertise } from "./advertise.js";
import { createServer } from "./createServer.js";
import { selectBrewery } from "./features/brewery/queries.js";
import { listen } from "./startup.js";

export const wantsLan = () =>
  parseArgs({ options: { lan: { type: "boolean", default: false } } }).values
    .lan;

/** Serves the brewery until the process is told to end. */
export const serve = async ({ serverPort, onLan, ...parts }) => {
  const listener = await listen(await createServer(parts), {
    port: serverPort,
    onLan,
    setting: "SERVER_PORT",
  });
  const { port } = listener.address();
  const { name } = await selectBrewery(parts.db);
  const stopAdvertising = onLan ? advertise({ name, port }) : null;

  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, async () => {
      await stopAdvertising?.();
      process.exit();
    });
  }
  return { name, port };
};
