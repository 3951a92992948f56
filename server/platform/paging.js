import { Refusal } from './refusal.js';

/** Gives the sort key that `pageOf` put in a cursor, checked by `keySchema`, or null for the first page. */
export function readCursor(cursor, keySchema) {
  if (!cursor) return null;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw new Refusal(400, 'bad_cursor');
  }
}

/** `rows` come from a query with `LIMIT limit + 1`; the extra row shows that another page follows. */
export function pageOf(rows, limit, keyOf) {
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit ? Buffer.from(JSON.stringify(keyOf(items.at(-1)))).toString('base64url') : null;
  return { items, nextCursor };
}
