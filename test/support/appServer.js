import { once } from "node:events";
import express from "express";
import { WEB_APP_DIRECTORY } from "./exportWebApp.js";

/** Serves the exported app on a free loopback port, with the list for its discovery stand-in. */
export const startAppServer = async () => {
  let services = [];
  const listener = express()
    .get("/discovery.json", (request, response) => response.json(services))
    .use(express.static(WEB_APP_DIRECTORY))
    .listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address();

  return {
    port,
    url: `http://localhost:${port}`,
    setServices: (nextServices) => {
      services = nextServices;
    },
    stopServer: () => listener.close().closeAllConnections(),
  };
};
