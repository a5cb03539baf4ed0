import { z } from "zod";
import { thinCurve } from "../../../../src/shared/rules/fermentation.js";
import { BATCH_STATUSES } from "../../../../src/shared/rules/states.js";
import {
  blankAsNull,
  checked,
  dateOf,
  finder,
  idOf,
  listQueryOf,
  oneOf,
  requiredText,
} from "../../http/input.js";
import { selectCurve } from "../readings/queries.js";
import { selectBatch, upsertBatch } from "./queries.js";

const status = oneOf("The status", BATCH_STATUSES);

const batchForm = z.object({
  code: requiredText("The batch code", 40),
  recipeName: requiredText("The recipe"),
  status,
  tankId: blankAsNull(idOf("tank")),
  brewDate: dateOf("The brew date"),
});

export const batchesQuery = listQueryOf({ status });

export const findBatch = finder("batch", selectBatch);

export const findCurve = async (db, id) => {
  const batch = await findBatch(db, id);
  return { points: thinCurve(await selectCurve(db, batch.id)) };
};

export const saveBatch = (db, id, input) => {
  const batch = checked(batchForm, input);
  const hasLeftTank = ["packaged", "closed"].includes(batch.status);
  return upsertBatch(db, id, hasLeftTank ? { ...batch, tankId: null } : batch);
};
