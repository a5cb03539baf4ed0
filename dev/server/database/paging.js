import { refuse } from "../http/refusals.js";

export const PAGE_SIZE = 50;
export const LARGEST_PAGE = 500;

const badCursor = () => refuse.malformed("That cursor is not from this list.");

// A cursor is the last row's sort keys. No key can hold NUL, so it parts them.
const writeCursor = (keys) =>
  Buffer.from(keys.join("\0")).toString("base64url");
const readCursor = (cursor) =>
  Buffer.from(cursor, "base64url").toString().split("\0");

/**
 * One page of a list, by its sort keys and not by offset: the last page costs
 * what the first does, and rows added meanwhile shift nothing.
 * `orderBy` must end in a unique column.
 */
export const selectPage = async (
  db,
  { columns, from, where = "true", values = [], orderBy, descending = false },
  { cursor, limit = PAGE_SIZE } = {},
) => {
  const after = cursor ? readCursor(cursor) : [];
  if (cursor && after.length !== orderBy.length) throw badCursor();
  const places = after.map((_, index) => `$${values.length + index + 2}`);

  const rows = await db
    .all(
      `SELECT ${columns}, ARRAY[${orderBy.map((key) => `(${key})::text`)}] AS keys
       FROM ${from}
       WHERE (${where})
       ${cursor ? `AND (${orderBy}) ${descending ? "<" : ">"} (${places})` : ""}
       ORDER BY ${orderBy.map((key) => (descending ? `${key} DESC` : key))}
       LIMIT $${values.length + 1}`,
      [...values, limit + 1, ...after],
    )
    .catch((error) => {
      const isBadValue = error.code?.startsWith("22");
      throw cursor && isBadValue ? badCursor() : error;
    });

  return {
    items: rows.slice(0, limit).map(({ keys, ...item }) => item),
    nextCursor: rows.length > limit ? writeCursor(rows[limit - 1].keys) : null,
  };
};
