import { Router } from "express";
import { SIGN_IN_PATH } from "../../../../src/shared/rules/webPaths.js";
import { formPage } from "../../web/forms.js";
import { goTo } from "../../web/render.js";
import { selectBrewery } from "../brewery/queries.js";
import { clearSessionCookie, setSessionCookie } from "./cookies.js";
import { deleteSession } from "./queries.js";
import { redeemTicket, signIn } from "./service.js";

export const signInPages = (db, signInLimits) =>
  Router()
    .get("/enter/:ticket", async ({ params }, response) => {
      const session = await redeemTicket(db, params.ticket);
      // Cleared, so that a bad ticket never falls back on the last user's session.
      if (!session) return goTo(clearSessionCookie(response), SIGN_IN_PATH);
      goTo(setSessionCookie(response, session), session.path);
    })
    .post(SIGN_IN_PATH, signInLimits)
    .use(
      formPage(SIGN_IN_PATH, {
        load: () => selectBrewery(db),
        describe: (brewery) => ({
          title: "Sign in",
          subtitle: brewery.name,
          form: {
            submit: "Sign in",
            fields: [
              { name: "username", label: "Username", autocomplete: "username" },
              {
                name: "password",
                label: "Password",
                type: "password",
                autocomplete: "current-password",
              },
            ],
          },
        }),
        save: async (brewery, { body, res: response }) => {
          setSessionCookie(response, await signIn(db, "web", body));
          return "/";
        },
      }),
    );

export const signOutPage = (db) =>
  Router().post("/sign-out", async ({ user }, response) => {
    await deleteSession(db, user.sessionHash);
    goTo(clearSessionCookie(response), SIGN_IN_PATH);
  });
