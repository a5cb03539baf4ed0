import { z } from "zod";
import {
  haccpCheckValues,
  passesLimits,
} from "../../../../src/shared/rules/haccp.js";
import {
  checked,
  finder,
  idOf,
  lineOfText,
  listQueryOf,
  oneOf,
  requiredText,
  typedNumberOrBlank,
} from "../../http/input.js";
import { writeOnce } from "../repeats/service.js";
import { insertRecord, selectPoint, upsertPoint } from "./queries.js";

const HOURS_BY_FREQUENCY = {
  Daily: 24,
  Hourly: 1,
  "Every 4 hours": 4,
  "Every 8 hours": 8,
  "Twice a day": 12,
  Weekly: 7 * 24,
  "Every 30 days": 30 * 24,
  "Each run": null,
};

export const FREQUENCIES = Object.keys(HOURS_BY_FREQUENCY);

const pointForm = z.object({
  name: requiredText("The name"),
  minValue: typedNumberOrBlank,
  maxValue: typedNumberOrBlank,
  unit: lineOfText("The unit", 20).default(""),
  frequency: oneOf("The frequency", FREQUENCIES),
});

const ofPoint = z.object({ pointId: idOf("control point") });

export const recordsQuery = listQueryOf(ofPoint.shape);

export const findPoint = finder("control point", selectPoint);

export const savePoint = (db, id, input) => {
  const point = checked(pointForm, input);
  const intervalHours = HOURS_BY_FREQUENCY[point.frequency];
  return upsertPoint(db, id, { ...point, intervalHours });
};

export const recordCheck = (db, user, input, key) =>
  writeOnce(db, { user, kind: "haccp", key }, async (inside) => {
    const point = await findPoint(inside, checked(ofPoint, input).pointId);
    const check = checked(haccpCheckValues(point), input);
    const passed = passesLimits(point, check.value);
    return insertRecord(inside, point, { ...check, passed }, user.id);
  });
