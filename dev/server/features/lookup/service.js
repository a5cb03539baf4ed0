import { z } from "zod";
import {
  LONGEST_CODE,
  MOST_CODES_PER_LOOKUP,
} from "../../../../src/shared/rules/codes.js";
import { freeText } from "../../../../src/shared/rules/text.js";
import { queryOf } from "../../http/input.js";
import { selectItemsByCode } from "../items/queries.js";
import { selectKegsByCode } from "../kegs/queries.js";
import { selectLotsByCode } from "../lots/queries.js";

const scannedCode = freeText("The code", LONGEST_CODE);

export const lookupQuery = queryOf({
  code: z.string("Give a code to look up.").pipe(scannedCode),
  also: z.preprocess(
    (codes) => [codes ?? []].flat(),
    z
      .array(scannedCode)
      .max(
        MOST_CODES_PER_LOOKUP - 1,
        `A lookup takes at most ${MOST_CODES_PER_LOOKUP} codes.`,
      ),
  ),
});

/** The best match for `code`, and in `matches` every match for it and for `also`. */
export const lookUp = async (db, { code, also }) => {
  const codes = [code, ...also];
  const [lots, kegs, items] = await Promise.all(
    [selectLotsByCode, selectKegsByCode, selectItemsByCode].map((select) =>
      select(db, codes),
    ),
  );
  const byPrecedence = [
    ["lot", lots, "code"],
    ["keg", kegs, "code"],
    ["item", items, "barcode"],
    ["item", items, "sku"],
  ];
  const matches = codes.flatMap((asked) =>
    byPrecedence.flatMap(([kind, records, field]) =>
      records
        .filter(
          (record) => record[field]?.toLowerCase() === asked.toLowerCase(),
        )
        .map((record) => ({ code: asked, kind, refId: record.id, record })),
    ),
  );
  const best = matches.find((match) => match.code === code);
  return { code, kind: "none", refId: null, record: null, ...best, matches };
};
