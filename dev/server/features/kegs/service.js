import { z } from "zod";
import { KEG_STATES } from "../../../../src/shared/rules/states.js";
import {
  checked,
  finder,
  idOf,
  lineOfText,
  listQueryOf,
  oneOf,
  requiredText,
  typedAmount,
} from "../../http/input.js";
import { refuseField } from "../../http/refusals.js";
import { selectLotsByCode } from "../lots/queries.js";
import { selectKeg, upsertKeg } from "./queries.js";

const kegForm = z.object({
  code: requiredText("The keg code", 40),
  sizeL: typedAmount("The size"),
  state: oneOf("The state", KEG_STATES),
  lotCode: lineOfText("The lot code", 40).default(""),
});

export const kegsQuery = listQueryOf({ lotId: idOf("lot") });

export const findKeg = finder("keg", selectKeg);

const lotIdIn = async (db, { state, lotCode }) => {
  if (!lotCode || state === "empty" || state === "cleaning") return null;
  const [lot] = await selectLotsByCode(db, [lotCode]);
  if (!lot) throw refuseField("lotCode", "No lot has that code.");
  return lot.id;
};

export const saveKeg = async (db, id, input) => {
  const keg = checked(kegForm, input);
  return upsertKeg(db, id, { ...keg, lotId: await lotIdIn(db, keg) });
};
