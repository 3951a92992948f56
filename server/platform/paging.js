import { z } from 'zod';
import { id, instant, text } from '../../domain/fields.js';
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

const INSTANT_KEY = z.tuple([instant, id]);
// Normalising can make a name's key many times longer than the name.
const NAME_KEY = z.tuple([text(1000), id]);

// In these two, `read` takes three values for its SQL: the key and id to go on from, null at first, and the LIMIT.

/** A page of rows sorted by the instant in `field`, and then by id. */
export async function pageByInstant({ cursor, limit }, field, read) {
  const after = readCursor(cursor, INSTANT_KEY) ?? [null, null];
  return pageOf(await read([...after, limit + 1]), limit, (row) => [row[field], row.id]);
}

/** A page of people sorted by `nameKey`, which is left out of the items, and then by id. */
export async function pageByName({ cursor, limit }, read) {
  const after = readCursor(cursor, NAME_KEY) ?? [null, null];
  const { items, nextCursor } = pageOf(await read([...after, limit + 1]), limit, (row) => [
    row.nameKey,
    row.id,
  ]);
  return { items: items.map(({ nameKey, ...person }) => person), nextCursor };
}
