import { getLookupKeys } from "./lookupKeys";

const getItemId = ({ kind, record }) => {
  if (kind === "item") return record.id;
  return kind === "lot" ? record.itemId : record.lot?.itemId;
};

/** Returns the most specific of `matches` for `code`, with a `warning` if its parts conflict. */
const selectBestMatch = (code, matches) => {
  const keys = getLookupKeys(code);
  const findMatches = (lookupKeys, kind) =>
    lookupKeys.flatMap((key) =>
      matches.filter(
        (match) => match.code === key && (!kind || match.kind === kind),
      ),
    );

  const [exactMatch] = [
    ...findMatches(keys.exact),
    ...findMatches(keys.keg, "keg"),
  ];
  if (exactMatch) return exactMatch;

  // A GTIN must match the barcode. A SKU with the same digits is a coincidence.
  const products = findMatches(
    [...keys.product, ...keys.unitProduct],
    "item",
  ).filter((match) => match.record.barcode === match.code);
  const belongsToProduct = (match) =>
    products.some((product) => product.refId === getItemId(match));
  const [product] = products;
  const [lot] = findMatches(keys.lot, "lot");

  // A bottle's serial can equal a keg's code, so the keg must also hold that product and lot.
  const keg = findMatches(keys.serial, "keg").find(
    (match) =>
      belongsToProduct(match) &&
      (keys.lot.length === 0 || match.record.lotId === lot?.refId),
  );
  if (keg) return keg;
  if (lot && (keys.product.length === 0 || belongsToProduct(lot))) return lot;

  if (product && lot) {
    return {
      ...product,
      warning: `Lot ${lot.record.code} belongs to ${lot.record.item.name}, not to this product. Check the label.`,
    };
  }
  if (lot) {
    return {
      ...lot,
      warning: `The label's product number, ${keys.product[0]}, is not on record for ${lot.record.item.name}. Check that this is the same product.`,
    };
  }
  if (product && keys.lot.length > 0) {
    return { ...product, warning: `Lot ${keys.lot[0]} is not on record.` };
  }
  return product;
};

/** Whether `specific` implies `general`: a keg implies its lot, and both imply their product. */
const impliesMatch = (specific, general) => {
  if (specific.kind === general.kind) return false;
  if (general.kind === "item") return getItemId(specific) === general.refId;
  return specific.record.lotId === general.refId;
};

/**
 * Reduces the server's `matches` to the distinct records that the scanned `codes`
 * identify. Each result lists its own `codes`. With several results the user must choose.
 */
export const selectMatches = (codes, matches) => {
  const matchesById = new Map();
  for (const code of codes) {
    const match = selectBestMatch(code, matches);
    if (!match) continue;
    const previous = matchesById.get(match.refId) ?? { codes: [] };
    matchesById.set(match.refId, {
      ...previous,
      ...match,
      codes: [...previous.codes, code],
    });
  }
  const candidates = [...matchesById.values()];
  return candidates.filter(
    (match) =>
      match.warning || !candidates.some((other) => impliesMatch(other, match)),
  );
};
