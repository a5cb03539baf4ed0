import { doubleCsrf } from "csrf-csrf";
import {
  DOWNLOADS_PATH,
  SIGN_IN_PATH,
} from "../../../../src/shared/rules/webPaths.js";
import { goTo } from "../../web/render.js";
import { requireBearer } from "./guards.js";
import { userOfToken } from "./service.js";

const SESSION_COOKIE = "zwickel_session";

export const setSessionCookie = (response, { token }) =>
  response.cookie(SESSION_COOKIE, token, {
    httpOnly: true,
    sameSite: "lax",
    secure: response.req.secure,
  });

export const clearSessionCookie = (response) =>
  response.clearCookie(SESSION_COOKIE);

export const protectForms = (secret) =>
  doubleCsrf({
    getSecret: () => secret,
    getSessionIdentifier: ({ cookies }) =>
      JSON.stringify(cookies[SESSION_COOKIE] ?? ""),
    getCsrfTokenFromRequest: ({ body }) => body?.formToken,
    cookieName: "zwickel_form",
    cookieOptions: { sameSite: "lax", secure: false },
  }).doubleCsrfProtection;

export const requireWebSession = (db) => async (request, response, next) => {
  // The app fetches a download itself, with its token, to hand it to the share sheet.
  if (request.path.startsWith(DOWNLOADS_PATH) && request.get("Authorization")) {
    return requireBearer(db)(request, response, next);
  }
  request.user = await userOfToken(db, "web", request.cookies[SESSION_COOKIE]);
  return request.user ? next() : goTo(response, SIGN_IN_PATH);
};
