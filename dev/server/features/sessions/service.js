import dayjs from "dayjs";
import { z } from "zod";
import { checked, requiredText } from "../../http/input.js";
import { refuse } from "../../http/refusals.js";
import { digestOf, newSecret } from "../../http/secrets.js";
import { hashPassword, matchesHash } from "../users/passwords.js";
import { selectLogin } from "../users/queries.js";
import { PERMISSIONS_BY_ROLE } from "../users/roles.js";
import {
  deleteExpired,
  insertSession,
  insertTicket,
  selectSessionUser,
  takeTicket,
} from "./queries.js";

const SESSION_DAYS = { api: 30, web: 1 };

export const loginName = requiredText("The username", 200);

const login = z.object({
  username: loginName,
  password: z.string("The password is needed.").min(1),
});

const ticketRequest = z.object({
  path: z
    .string("The path must be a page on this server, such as /batches.")
    .max(500)
    // A browser takes both //host and /\host for another server.
    .regex(/^\/(?!\/)[\w\-/?=&%+.~*]*$/)
    .default("/"),
});

const openSession = async (db, session) => {
  const token = newSecret();
  await insertSession(db, { ...session, tokenHash: digestOf(token) });
  return { token, expiresAt: session.expiresAt };
};

/** `kind` is "api" for a bearer token and "web" for a cookie. */
export const signIn = async (db, kind, input) => {
  const { username, password } = checked(login, input);
  const user = await selectLogin(db, username);
  // An unknown name costs one hash too, so the time taken gives no names away.
  if (!user) await hashPassword(password);
  if (!user || !(await matchesHash(password, user.passwordHash))) {
    throw refuse.wrongLogin();
  }
  await deleteExpired(db);
  const expiresAt = dayjs().add(SESSION_DAYS[kind], "day").toDate();
  return {
    ...(await openSession(db, { userId: user.id, kind, expiresAt })),
    username: user.username,
    permissions: PERMISSIONS_BY_ROLE[user.role],
  };
};

export const userOfToken = async (db, kind, token) =>
  typeof token === "string"
    ? selectSessionUser(db, digestOf(token), kind)
    : undefined;

export const issueTicket = async (db, { sessionHash }, input) => {
  const { path } = checked(ticketRequest, input);
  const ticket = newSecret();
  await insertTicket(db, { ticketHash: digestOf(ticket), sessionHash, path });
  return { url: `/enter/${ticket}` };
};

/** Spends a ticket on a web session that ends with the session it came from. */
export const redeemTicket = (db, ticket) =>
  db.transaction(async (inside) => {
    const granted = await takeTicket(inside, digestOf(ticket));
    if (!granted) return null;
    const session = await openSession(inside, { ...granted, kind: "web" });
    return { ...session, path: granted.path };
  });
