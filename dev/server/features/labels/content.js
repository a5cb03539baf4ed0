import dayjs from "dayjs";
import { toGtin14 } from "../../../../src/shared/rules/codes.js";
import { showDate } from "../../../../src/shared/rules/dates.js";
import { showQuantity } from "../../../../src/shared/rules/numbers.js";

// GS1's characters for a lot, less the brackets that part this notation.
const GS1_LOT = /^[!"%&'*-?A-Z_a-z]{1,20}$/;

const gs1Of = ({ code, item, bestBefore }) => {
  const gtin = toGtin14(item.barcode ?? "");
  if (!gtin || !GS1_LOT.test(code)) return null;
  const date = bestBefore ? `(15)${dayjs(bestBefore).format("YYMMDD")}` : "";
  return `(01)${gtin}${date}(10)${code}`;
};

export const lotLabel = (lot) => ({
  code: lot.code,
  heading: lot.item.name,
  gs1: gs1Of(lot),
  lines: [
    lot.bestBefore && `Best before ${showDate(lot.bestBefore)}`,
    lot.batchCode && `Batch ${lot.batchCode}`,
  ].filter(Boolean),
});

// A keg's label outlasts its fillings, so it says nothing of the beer.
export const kegLabel = (keg) => ({
  code: keg.code,
  heading: "Keg",
  lines: [showQuantity(keg.sizeL, "L")],
});
