import { Router } from "express";
import { showMoment } from "../../../../src/shared/rules/dates.js";
import { MAY } from "../../../../src/shared/rules/permissions.js";
import { showReading } from "../../../../src/shared/rules/readings.js";
import { dotted } from "../../../../src/shared/rules/text.js";
import { idOf, queryOf } from "../../http/input.js";
import { list } from "../../web/blocks.js";
import { sendCsv } from "../../web/csv.js";
import { decimalField, formPage } from "../../web/forms.js";
import { selectCorrections, streamReadings } from "./queries.js";
import { correctReading, findReading } from "./service.js";

export const READING_FIELDS = [
  decimalField("gravitySG", "Gravity (SG)", { autofocus: true }),
  // A full keyboard, because the iPhone's number pad has no minus.
  { name: "temperatureC", label: "Temperature (°C)" },
  decimalField("pH", "pH"),
  { name: "note", label: "Note" },
];

const CSV_COLUMNS = {
  takenAt: "Taken at (UTC)",
  batch: "Batch",
  recipe: "Recipe",
  tank: "Tank",
  gravitySG: "Gravity (SG)",
  temperatureC: "Temperature (°C)",
  pH: "pH",
  note: "Note",
  by: "By",
  corrected: "Corrected",
};

const exportQuery = queryOf({ batchId: idOf("batch").optional() });

const correctionRow = (earlier) => ({
  title: dotted(showReading(earlier), earlier.note),
  detail: dotted(`Corrected by ${earlier.by}`, showMoment(earlier.correctedAt)),
});

export const readingPages = (db) =>
  Router()
    .get("/downloads/readings.csv", (request, response) =>
      streamReadings(
        db,
        exportQuery(request).batchId,
        sendCsv(response, "readings", CSV_COLUMNS),
      ),
    )
    .use(
      formPage("/readings/:id", {
        permission: MAY.logReadings,
        load: ({ params }) => findReading(db, params.id),
        describe: async (reading) => ({
          title: "Correct reading",
          subtitle: dotted(showMoment(reading.takenAt), reading.by),
          form: {
            fields: READING_FIELDS,
            // As a string, so that the form does not pad 1.068 to 1.0680.
            values: { ...reading, gravitySG: reading.gravitySG?.toString() },
            submit: "Save correction",
          },
          below: [
            list(
              { items: await selectCorrections(db, reading.id) },
              {
                heading: "Earlier values",
                empty: "This reading has not been corrected.",
                row: correctionRow,
              },
            ),
          ],
        }),
        save: async (reading, { user, body }) => {
          await correctReading(db, user, reading.id, body);
          return `/batches/${reading.batchId}`;
        },
      }),
    );
