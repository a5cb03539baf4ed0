import { z } from "zod";
import {
  checked,
  finder,
  oneOf,
  requiredText,
  tickBox,
} from "../../http/input.js";
import { refuseField } from "../../http/refusals.js";
import { deleteSessionsOf } from "../sessions/queries.js";
import { hashPassword } from "./passwords.js";
import {
  insertUser,
  lockActiveManagers,
  selectUser,
  updateUser,
} from "./queries.js";
import { ROLES } from "./roles.js";

const role = oneOf("The role", ROLES);
const password = z
  .string("A password needs 10 to 200 characters.")
  .min(10)
  .max(200);

const newUser = z.object({
  username: requiredText("The username", 40),
  role,
  password,
});

// A username never changes: unsent readings on phones are filed under it.
const changedUser = z.object({
  role,
  isActive: tickBox,
  password: z.preprocess((text) => text || null, password.nullable()),
});

export const findUser = finder("user", selectUser);

export const addUser = async (db, input) => {
  const { password, ...user } = checked(newUser, input);
  return insertUser(db, {
    ...user,
    passwordHash: await hashPassword(password),
  });
};

const changeUser = async (db, id, input) => {
  const { password, ...user } = checked(changedUser, input);
  const passwordHash = password && (await hashPassword(password));
  await db.transaction(async (inside) => {
    const managers = await lockActiveManagers(inside);
    const staysManager = user.role === "manager" && user.isActive;
    if (!staysManager && managers.every((manager) => manager.id === id)) {
      throw refuseField("role", "The brewery needs one active manager.");
    }
    await updateUser(inside, id, { ...user, passwordHash });
    if (password || !user.isActive) await deleteSessionsOf(inside, id);
  });
  return { id };
};

export const saveUser = (db, id, input) =>
  id ? changeUser(db, id, input) : addUser(db, input);
