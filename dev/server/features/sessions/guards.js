import { refuse } from "../../http/refusals.js";
import { userOfToken } from "./service.js";

export const requireBearer = (db) => async (request, response, next) => {
  const token = /^Bearer (\S+)$/i.exec(request.get("Authorization"))?.[1];
  request.user = await userOfToken(db, "api", token);
  next(request.user ? undefined : refuse.signedOut());
};
