import compression from "compression";
import cors from "cors";
import express from "express";
import helmet from "helmet";
import { createApi } from "./createApi.js";
import { createWebInterface } from "./createWebInterface.js";
import { selectBrewery } from "./features/brewery/queries.js";
import { createSignInLimits } from "./features/sessions/signInLimits.js";

const securityHeaders = (framingOrigins) =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'", ...framingOrigins],
      },
    },
    xFrameOptions: false,
    // These need https, and a brewery's own network is mostly plain http.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });

const noStore = (request, response, next) => {
  response.set("Cache-Control", "no-store");
  next();
};

/**
 * `browserApp` is for the app when it runs in a browser: the `origins` that may
 * call and frame this server, and a `pageScript` file for every page to load.
 */
export const createServer = async ({
  db,
  basePath = "",
  trustProxy = false,
  browserApp,
}) => {
  const { formSecret } = await selectBrewery(db);
  const parts = { db, formSecret, signInLimits: createSignInLimits() };
  const origins = browserApp?.origins ?? [];

  const server = express().set("trust proxy", trustProxy).set("etag", false);
  Object.assign(server.locals, {
    basePath,
    hasPageScript: Boolean(browserApp),
  });
  server.use(securityHeaders(origins), compression(), noStore);
  if (browserApp) {
    server.use(
      cors({
        origin: origins,
        maxAge: 7200,
        exposedHeaders: "Content-Disposition",
      }),
    );
    server.get(`${basePath}/assets/page.js`, (request, response) => {
      response.removeHeader("Cache-Control");
      response.sendFile(browserApp.pageScript, {
        maxAge: "1h",
        dotfiles: "allow",
      });
    });
  }
  return server
    .use(`${basePath}/api`, createApi(parts))
    .use(basePath || "/", createWebInterface(parts));
};
