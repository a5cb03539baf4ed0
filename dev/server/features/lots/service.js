import { z } from "zod";
import {
  blankAsNull,
  checked,
  dateOf,
  finder,
  idOf,
  lineOfText,
  listQueryOf,
  requiredText,
  searchText,
  tickBox,
  typedAmount,
} from "../../http/input.js";
import { markBatchPackaged } from "../batches/queries.js";
import { productField, resolveProduct } from "../items/service.js";
import { adjustStock } from "../stock/service.js";
import { insertLot, selectLot, updateLot } from "./queries.js";

const lotForm = z.object({
  code: requiredText("The lot code", 40),
  bestBefore: blankAsNull(dateOf("The best-before date")),
  location: lineOfText("The location").default(""),
});

const packagingForm = lotForm.extend({
  product: productField,
  quantity: typedAmount("The quantity"),
  batchId: blankAsNull(idOf("batch")),
  emptiesTank: tickBox,
});

export const lotsQuery = listQueryOf({
  q: searchText,
  itemId: idOf("stock item"),
  batchId: idOf("batch"),
});

export const findLot = finder("lot", selectLot);

/** Makes a lot and books its quantity into stock. */
export const packageLot = (db, user, input) => {
  const { product, quantity, emptiesTank, ...lot } = checked(
    packagingForm,
    input,
  );
  return db.transaction(async (inside) => {
    const { id: itemId } = await resolveProduct(inside, product);
    const { id } = await insertLot(inside, { ...lot, itemId });
    const reason = lot.batchId ? "Packaged" : "Lot received";
    await adjustStock(inside, user, {
      itemId,
      lotId: id,
      delta: quantity,
      reason,
    });
    if (emptiesTank) await markBatchPackaged(inside, lot.batchId);
    return { id };
  });
};

export const changeLot = (db, id, input) =>
  updateLot(db, id, checked(lotForm, input));
