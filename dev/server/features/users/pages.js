import { Router } from "express";
import { MAY } from "../../../../src/shared/rules/permissions.js";
import { showState } from "../../../../src/shared/rules/text.js";
import { pageQuery } from "../../http/input.js";
import { facts, labelled, list } from "../../web/blocks.js";
import { editorPages } from "../../web/forms.js";
import { page } from "../../web/render.js";
import { selectUsers } from "./queries.js";
import { allow, ROLES } from "./roles.js";
import { findUser, saveUser } from "./service.js";

const accessBadge = ({ isActive }) =>
  isActive ? null : { label: "Cannot sign in", tone: "muted" };

const userFields = (user) => [
  !user && { name: "username", label: "Username" },
  { name: "role", label: "Role", options: labelled(ROLES) },
  {
    name: "password",
    label: user ? "New password" : "Password",
    type: "password",
    autocomplete: "new-password",
    hint: user
      ? "Leave it blank to keep the password. A new one signs the user out everywhere."
      : "At least 10 characters.",
  },
  user && {
    name: "isActive",
    label: `${user.username} can sign in`,
    type: "checkbox",
  },
];

export const userPages = (db) =>
  Router()
    .use("/users", allow(MAY.manageUsers))
    .use(
      editorPages(db, "/users", {
        noun: "user",
        find: findUser,
        fields: userFields,
        save: saveUser,
      }),
    )
    .get(
      "/users",
      page(async (request) => ({
        title: "Users",
        actions: [
          { label: "New user", path: "/users/new" },
          { label: "Brewery name", path: "/brewery" },
        ],
        blocks: [
          list(await selectUsers(db, pageQuery(request)), {
            empty: "No more users.",
            row: (user) => ({
              title: user.username,
              detail: showState(user.role),
              badge: accessBadge(user),
              path: `/users/${user.id}`,
            }),
          }),
        ],
      })),
    )
    .get(
      "/users/:id",
      page(async ({ params }) => {
        const user = await findUser(db, params.id);
        return {
          title: user.username,
          badge: accessBadge(user),
          actions: [{ label: "Edit user", path: `/users/${user.id}/edit` }],
          blocks: [facts([["Role", showState(user.role)]])],
        };
      }),
    );
