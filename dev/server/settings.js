import { existsSync } from "node:fs";
import { z } from "zod";
import { StartProblem } from "./startup.js";

const port = z.coerce
  .number("must be a port from 1 to 65535")
  .int()
  .min(1)
  .max(65535);

const environment = z.object({
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: "must look like postgres://user:password@localhost:5432/zwickel",
    })
    .default("postgres://localhost:5432/zwickel_dev"),
  SERVER_PORT: port.default(8080),
  APP_PORT: port.default(8081),
  BASE_PATH: z
    .string("must look like /brew")
    .regex(/^(\/[\w-]+)*$/)
    .default(""),
  TRUST_PROXY: z.string().optional(),
});

/** The settings from the environment, then from `.env`, then the defaults. */
export const readSettings = () => {
  if (existsSync(".env")) process.loadEnvFile();
  const given = Object.entries(process.env).filter(([, value]) => value !== "");
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    const [{ path, message }] = error.issues;
    throw new StartProblem(`The setting ${path} ${message}.`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    serverPort: data.SERVER_PORT,
    appPort: data.APP_PORT,
    basePath: data.BASE_PATH,
    trustProxy: data.TRUST_PROXY,
  };
};
