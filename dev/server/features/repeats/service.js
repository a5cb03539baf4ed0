import { refuse } from "../../http/refusals.js";
import { claimKey, storeAnswer } from "./queries.js";

/** Runs `write` in a transaction, unless this user's key was answered before. */
export const writeOnce = (db, { user, kind, key }, write) => {
  if (key === undefined) return db.transaction(write);
  if (typeof key !== "string" || !/^[ -~]{1,200}$/.test(key)) {
    throw refuse.malformed("An Idempotency-Key has 1 to 200 ASCII characters.");
  }
  return db.transaction(async (inside) => {
    const claim = [inside, user.id, `${kind} ${key}`];
    const earlier = await claimKey(...claim);
    if (earlier.answer) return earlier.answer;
    const answer = await write(inside);
    await storeAnswer(...claim, answer);
    return answer;
  });
};
