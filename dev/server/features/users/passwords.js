import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

// One of OWASP's equivalent scrypt settings: 16 MiB for each hash.
const COST = { N: 2 ** 14, r: 8, p: 5 };

const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize(), salt, 32, cost);

export const hashPassword = async (password) => {
  const salt = randomBytes(16).toString("base64");
  const key = await derive(password, salt, COST);
  return ["scrypt", COST.N, COST.r, COST.p, salt, key.toString("base64")].join(
    "$",
  );
};

export const matchesHash = async (password, hash) => {
  const [, N, r, p, salt, key] = hash.split("$");
  const derived = await derive(password, salt, { N: +N, r: +r, p: +p });
  return timingSafeEqual(derived, Buffer.from(key, "base64"));
};
