import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import copyStreams from 'pg-copy-streams';

/** pg refuses COPY on a pipelined connection, so the rest of this transaction waits for each reply. */
function startCopy({ client }, stream) {
  client.pipeline = false;
  return client.query(stream);
}

export const postgresEngine = (connectionString) => ({
  poolOptions: {
    connectionString,
    max: 10,
    keepAlive: true,
    // Compiling a query just in time takes longer than any of ours takes to run.
    // This is no start-up option, since PgBouncer refuses those.
    onConnect: (client) => client.query('SET jit = off'),
  },
  longWorkAtOnce: 5,
  copyOut: (tx, table, file) =>
    pipeline(startCopy(tx, copyStreams.to(`COPY ${table} TO STDOUT`)), createWriteStream(file)),
  copyIn: (tx, table, file) =>
    pipeline(createReadStream(file), startCopy(tx, copyStreams.from(`COPY ${table} FROM STDIN`))),
});
