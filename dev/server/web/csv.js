import { pipeline } from "node:stream/promises";
import { stringify } from "csv-stringify";
import dayjs from "dayjs";

// A spreadsheet set to split on semicolons or tabs ignores quotes in mid-cell,
// so a formula after one of those needs the same mark as one at the start.
const BURIED_FORMULA = /([;\t\r\n][\s"]*)(?=[=+\-@])/g;

/** Streams rows as a download. `columns` maps each row's keys to their headings. */
export const sendCsv = (response, name, columns) => (rows) =>
  pipeline(
    rows,
    stringify({
      columns,
      header: true,
      bom: true,
      record_delimiter: "windows",
      quoted_string: true,
      escape_formulas: true,
      cast: {
        boolean: (value) => (value ? "yes" : "no"),
        string: (text) => text.replace(BURIED_FORMULA, "$1'"),
      },
    }),
    response.attachment(`${name}-${dayjs().format("YYYY-MM-DD")}.csv`),
  );
