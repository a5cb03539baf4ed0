import { z } from "zod";
import {
  checked,
  finder,
  requiredText,
  typedAmount,
  typedNumberOrBlank,
} from "../../http/input.js";
import { selectTank, upsertTank } from "./queries.js";

const tankForm = z.object({
  name: requiredText("The name", 40),
  capacityL: typedAmount("The capacity"),
  roundPosition: typedNumberOrBlank,
});

export const findTank = finder("tank", selectTank);

export const saveTank = (db, id, input) =>
  upsertTank(db, id, checked(tankForm, input));
