import { z } from "zod";
import { toGtin14 } from "../../../../src/shared/rules/codes.js";
import {
  blankAsNull,
  checked,
  finder,
  lineOfText,
  listQueryOf,
  requiredText,
  searchText,
  typedNumberOrBlank,
} from "../../http/input.js";
import { refuseField } from "../../http/refusals.js";
import {
  selectItem,
  selectItemsByCode,
  selectItemsNamed,
  upsertItem,
} from "./queries.js";

const barcode = lineOfText("The barcode", 60)
  // The digits under an EAN are printed in groups, and get typed that way.
  .overwrite((code) =>
    /^[\d ]+$/.test(code) ? code.replaceAll(" ", "") : code,
  )
  .refine(
    (code) => !/^\d{12,14}$/.test(code) || toGtin14(code),
    "The barcode's last digit does not match the others. Check for a typing slip.",
  );

const itemForm = z.object({
  name: requiredText("The name"),
  sku: requiredText("The SKU", 40),
  barcode: blankAsNull(barcode),
  unit: requiredText("The unit", 20),
  minLevel: typedNumberOrBlank
    .transform((level) => level ?? 0)
    .refine((level) => !(level < 0), "The minimum cannot be below 0."),
});

export const itemsQuery = listQueryOf({ q: searchText });

export const findItem = finder("item", selectItem);

export const saveItem = (db, id, input) =>
  upsertItem(db, id, checked(itemForm, input));

export const productField = requiredText("The product");

/** The item that a form's "product" field means, by its name, SKU or barcode. */
export const resolveProduct = async (db, text) => {
  const named = await selectItemsNamed(db, text);
  const found = named.length ? named : await selectItemsByCode(db, [text]);
  if (found.length === 1) return found[0];
  throw refuseField(
    "product",
    found.length
      ? "Several items go by that name. Type the SKU instead."
      : "No item has that name, SKU or barcode.",
  );
};
