import { memoize } from '../../../domain/memoize.js';
import { digest } from '../secrets.js';

export const camelCase = memoize((column) => column.replace(/_(.)/g, (_, letter) => letter.toUpperCase()));

function toObjects({ fields, rows }) {
  const names = fields.map((field) => camelCase(field.name));
  // Copying a blank row keeps wide rows in V8's fast layout. A copy made by spreading would get a layout of its own
  // as soon as a caller added a field, which slows every later read of it.
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return rows.map((values) => {
    const row = Object.assign({}, blank);
    for (let column = 0; column < names.length; column++) row[names[column]] = values[column];
    return row;
  });
}

/** Marks SQL on a hot path, so that each connection plans it once. */
export const prepared = memoize((text) => ({ name: digest(text), text }));

/** The query methods of the pool and of a transaction. Rows come back with camelCase keys. */
export function queriesOn(connection) {
  const query = (sql, values) =>
    connection.query({ ...(typeof sql === 'string' ? { text: sql } : sql), values, rowMode: 'array' });
  const rows = async (sql, values) => toObjects(await query(sql, values));
  return {
    connection,
    rows,
    one: async (sql, values) => (await rows(sql, values))[0],
    column: async (sql, values) => (await query(sql, values)).rows.map(([first]) => first),
    value: async (sql, values) => (await query(sql, values)).rows[0]?.[0],
    /** Gives the number of rows changed. */
    run: async (sql, values) => (await query(sql, values)).rowCount,
    /** For a statement whose outcome the caller does not read. */
    send: async (sql, values) => void (await query(sql, values)),
  };
}
