import { finished } from "node:stream/promises";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { refuse } from "../../http/refusals.js";
import { loginName } from "./service.js";

const WINDOW_MINUTES = 15;
const MAX_FAILURES_PER_ACCOUNT = 10;
const MAX_FAILURES_PER_ADDRESS = 100;

const getAddressKey = (request) => ipKeyGenerator(request.ip);

const getAccountKey = (request) => {
  const username = loginName.safeParse(request.body?.username).data;
  return `${getAddressKey(request)} ${username?.toLowerCase()}`;
};

const createFailureLimit = (limit, keyGenerator) =>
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

// express-rate-limit counts a request as failed until it succeeds. Running one account's
// requests in sequence keeps simultaneous correct sign-ins under the limit.
const createAccountQueue = () => {
  const lastResponses = new Map();
  return async (request, response, next) => {
    const key = getAccountKey(request);
    const previousResponse = lastResponses.get(key);
    const ownResponse = Promise.allSettled([
      previousResponse,
      finished(response),
    ]).then(() => {
      if (lastResponses.get(key) === ownResponse) lastResponses.delete(key);
    });
    lastResponses.set(key, ownResponse);
    await previousResponse;
    if (!response.closed) next();
  };
};

/** Creates middleware that limits failed sign-ins. The API and the web form share one instance. */
export const createSignInLimits = () => [
  createAccountQueue(),
  createFailureLimit(MAX_FAILURES_PER_ACCOUNT, getAccountKey),
  createFailureLimit(MAX_FAILURES_PER_ADDRESS, getAddressKey),
];
