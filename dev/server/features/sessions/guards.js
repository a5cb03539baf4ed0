import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { refuse } from "../../http/refusals.js";
import { loginName, userOfToken } from "./service.js";

const WINDOW_MINUTES = 15;

const failureLimit = (limit, keyGenerator) =>
  rateLimit({
    windowMs: WINDOW_MINUTES * 60_000,
    limit,
    keyGenerator,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (request, response) => response.statusCode !== 401,
    handler: (request, response, next) =>
      next(
        refuse.tooManyTries(
          `Too many wrong passwords. Try again in ${WINDOW_MINUTES} minutes.`,
        ),
      ),
  });

const addressOf = (request) => ipKeyGenerator(request.ip);
const nameOf = ({ body }) =>
  loginName.safeParse(body?.username).data?.toLowerCase();

/** One count of failed sign-ins, for the API and the web form to share. */
export const createSignInLimits = () => [
  failureLimit(10, (request) => `${addressOf(request)} ${nameOf(request)}`),
  failureLimit(100, addressOf),
];

export const requireBearer = (db) => async (request, response, next) => {
  const token = /^Bearer (\S+)$/i.exec(request.get("Authorization"))?.[1];
  request.user = await userOfToken(db, "api", token);
  next(request.user ? undefined : refuse.signedOut());
};
