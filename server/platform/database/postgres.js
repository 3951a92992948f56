import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import copyStreams from 'pg-copy-streams';
import { prepared } from './queries.js';

// Compiling a query just in time takes longer than any of ours takes to run.
export const PLANNER_OPTIONS = '-c jit=off';

export const postgresEngine = (connectionString) => ({
  poolOptions: { connectionString, max: 10, keepAlive: true, options: PLANNER_OPTIONS },
  manyRows: (tx, sql, values) => tx.rows(prepared(sql), values),
  copyOut: (tx, table, file) =>
    pipeline(tx.connection.query(copyStreams.to(`COPY ${table} TO STDOUT`)), createWriteStream(file)),
  copyIn: (tx, table, file) =>
    pipeline(createReadStream(file), tx.connection.query(copyStreams.from(`COPY ${table} FROM STDIN`))),
});
