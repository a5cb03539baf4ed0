import { z } from "zod";
import {
  CLOCK_TOLERANCE_MS,
  FUTURE_READING,
  readingForm,
  readingValues,
} from "../../../../src/shared/rules/readings.js";
import { checked, idOf } from "../../http/input.js";
import { orMissing, refuse } from "../../http/refusals.js";
import { digestOf } from "../../http/secrets.js";
import {
  insertReading,
  selectReading,
  selectSameReading,
  updateReading,
} from "./queries.js";

const readingId = z
  .string("A reading's id has 1 to 64 letters, digits or dashes.")
  .regex(/^[\w-]{1,64}$/);

const readingHead = z.object({
  id: readingId,
  batchId: idOf("batch"),
  tankId: idOf("tank"),
  takenAt: z.iso
    .datetime({ offset: true, error: "The time must be in ISO 8601 form." })
    .transform((text) => new Date(text))
    .refine((time) => time <= Date.now() + CLOCK_TOLERANCE_MS, FUTURE_READING)
    .refine((time) => time >= Date.UTC(2000), "The time is too long ago."),
});

const typedValues = readingForm();

export const findReading = async (db, id) =>
  orMissing(
    readingId.safeParse(id).success && (await selectReading(db, id)),
    "reading",
  );

/**
 * Stores a reading once, however often it is sent. The batch need not still be
 * in that tank: a reading can arrive days after it was taken.
 */
export const logReading = async (db, user, input) => {
  const sent = {
    ...checked(readingHead, input),
    ...checked(readingValues, input),
  };
  const fingerprint = digestOf(
    JSON.stringify([
      sent.batchId,
      sent.tankId,
      sent.takenAt,
      sent.gravitySG,
      sent.temperatureC,
      sent.pH,
      sent.note,
    ]),
  );
  const added = await insertReading(db, sent, user.id, fingerprint);
  const reading = added ?? (await selectSameReading(db, sent.id, fingerprint));
  if (!reading) {
    throw refuse.conflict(
      "The server already has this reading, with other values. Correct it in the full interface.",
    );
  }
  return { reading, isNew: Boolean(added) };
};

/** A reading typed into a web form, taken now unless the same form was sent before. */
export const logTypedReading = async (db, user, input) => {
  const { id } = checked(readingHead.pick({ id: true }), input);
  const takenAt =
    (await selectReading(db, id))?.takenAt ?? new Date().toISOString();
  return logReading(db, user, {
    ...input,
    ...checked(typedValues, input),
    takenAt,
  });
};

export const correctReading = (db, user, id, input) =>
  updateReading(db, id, checked(typedValues, input), user.id);
