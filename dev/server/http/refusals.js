import { isDatabaseDown } from "../database/connect.js";

export const LARGEST_BODY_KB = 32;

/** An answer of "no", with a message that is fit to show. */
export class Refusal extends Error {
  constructor(status, code, message, fields) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

const refusal =
  (status, code, usualMessage) =>
  (message = usualMessage, fields = undefined) =>
    new Refusal(status, code, message, fields);

export const refuse = {
  malformed: refusal(400, "malformed", "The server cannot read this request."),
  signedOut: refusal(
    401,
    "signed_out",
    "Your session has ended. Sign in again.",
  ),
  wrongLogin: refusal(401, "wrong_login", "Wrong username or password."),
  forbidden: refusal(403, "forbidden", "Your role is not allowed to do this."),
  staleForm: refusal(
    403,
    "stale_form",
    "This form has expired. Open it again.",
  ),
  missing: refusal(404, "not_found", "There is nothing at this address."),
  conflict: refusal(409, "conflict"),
  tooLarge: refusal(
    413,
    "too_large",
    `A request can hold at most ${LARGEST_BODY_KB} kB.`,
  ),
  breaksRule: refusal(422, "breaks_rule"),
  tooManyTries: refusal(429, "too_many_tries"),
  fault: refusal(
    500,
    "server_fault",
    "The server ran into a fault. Try again.",
  ),
  databaseDown: refusal(
    503,
    "database_down",
    "The server cannot reach its database. Try again in a moment.",
  ),
};

export const refuseField = (field, message, kind = refuse.breaksRule) =>
  kind(message, { [field]: message });

export const orMissing = (record, noun) => {
  if (!record) throw refuse.missing(`That ${noun} is not on record.`);
  return record;
};

const taken = (field, what) => [
  field,
  `${what} is already in use.`,
  refuse.conflict,
];

const BROKEN_CONSTRAINTS = new Map(
  Object.entries({
    users_username: taken("username", "That username"),
    tanks_name: taken("name", "That tank name"),
    batches_code: taken("code", "That batch code"),
    batches_one_per_tank: taken("tankId", "That tank"),
    items_sku: taken("sku", "That SKU"),
    items_barcode: taken("barcode", "That barcode"),
    lots_code: taken("code", "That lot code"),
    kegs_code: taken("code", "That keg code"),
    haccp_points_name: taken("name", "That name"),
    order_lines_pkey: [
      "product",
      "That product is already on this order.",
      refuse.conflict,
    ],
    batches_need_tank: ["tankId", "A batch with this status needs a tank."],
    known_batch: ["batchId", "That batch is not on record."],
    known_tank: ["tankId", "That tank is not on record."],
    items_countable: ["delta", "That would be more stock than can be counted."],
    kegs_need_lot: ["lotCode", "A filled keg needs a lot."],
    haccp_limits_in_order: ["maxValue", "The maximum is below the minimum."],
  }),
);

/** The refusal that stands for any error, wherever it was thrown. */
export const asRefusal = (error) => {
  if (error instanceof Refusal) return error;
  const broken = BROKEN_CONSTRAINTS.get(error.constraint);
  if (broken) return refuseField(...broken);
  if (error.code === "EBADCSRFTOKEN") return refuse.staleForm();
  if (error.status === 413) return refuse.tooLarge();
  if (error.status >= 400 && error.status < 500) return refuse.malformed();
  if (isDatabaseDown(error)) return refuse.databaseDown();
  console.error(error);
  return refuse.fault();
};

/** The last handlers of a router: `send(response, refusal)` words the answer. */
export const answerRefusals = (send) => [
  () => {
    throw refuse.missing();
  },
  (error, request, response, next) =>
    response.headersSent ? next(error) : send(response, asRefusal(error)),
];

export const sendRefusalAsJson = (
  response,
  { status, code, message, fields },
) => response.status(status).json({ code, message, fields });
