import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import copyStreams from 'pg-copy-streams';

// Compiling a query just in time takes longer than any of ours takes to run, and our cursors are read to the end.
export const PLANNER_OPTIONS = '-c jit=off -c cursor_tuple_fraction=1';

export const postgresEngine = (connectionString) => ({
  poolOptions: { connectionString, max: 10, keepAlive: true, options: PLANNER_OPTIONS },
  copyOut: (tx, table, file) =>
    pipeline(tx.connection.query(copyStreams.to(`COPY ${table} TO STDOUT`)), createWriteStream(file)),
  copyIn: (tx, table, file) =>
    pipeline(createReadStream(file), tx.connection.query(copyStreams.from(`COPY ${table} FROM STDIN`))),
});
