import { prepared, queriesOn } from './queries.js';

/**
 * Puts statements on the wire without waiting for earlier ones. They still run in order, and after a failure the
 * database refuses the rest, so all who wait for a later reply are given that first failure.
 */
function openPipeline(client) {
  let failure;
  let isOpen = true;
  client.pipeline = true;
  return {
    async query(request, values) {
      // Work that goes on beside a refusal would otherwise write outside the transaction, or into another's.
      if (!isOpen) throw new Error('The transaction has ended.');
      if (failure) throw failure;
      const reply = await client.query(request, values).catch((error) => void (failure ??= error));
      if (failure) throw failure;
      return reply;
    },
    close: () => (isOpen = false),
  };
}

function createTx(client, pipeline, followUps) {
  const queries = queriesOn(pipeline);
  return {
    ...queries,
    client,
    /** Does not wait for the reply. A failure is thrown by the next statement that is waited for, or the commit. */
    async send(sql, values) {
      const sent = queries.send(sql, values).catch(() => {});
      if (!client.pipeline) await sent;
    },
    manyRows: (sql, values) => queries.rows(prepared(sql), values),
    afterCommit: (followUp) => followUps.push(followUp),
  };
}

/** Gives `transaction(work)`. Inside `work`, use only `tx`: the embedded engine's one connection is taken. */
export const createTransactions = (pool, log) =>
  async function transaction(work, opening = 'BEGIN') {
    const client = await pool.connect();
    const pipeline = openPipeline(client);
    const followUps = [];
    const tx = createTx(client, pipeline, followUps);
    let result;
    try {
      await tx.send(opening);
      result = await work(tx);
      const committed = tx.run('COMMIT');
      pipeline.close();
      await committed;
      client.release();
    } catch (error) {
      pipeline.close();
      await client.query('ROLLBACK').then(() => client.release(), client.release);
      throw error;
    }
    for (const followUp of followUps) {
      try {
        await followUp();
      } catch (err) {
        log.error({ err }, 'step after commit failed');
      }
    }
    return result;
  };
