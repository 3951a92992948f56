import { ABANDONED_MINUTES } from './disk.js';

/** The record of bytes that no stored file owns. Whoever gets to a row first decides: keep, or erase. */
export function createLooseFiles(db, disk) {
  async function eraseAll(files) {
    if (files.length === 0) return;
    const outcomes = await Promise.allSettled(files.map(disk.erase));
    const erased = files.filter((_, index) => outcomes[index].status === 'fulfilled');
    await db.run('DELETE FROM loose_files WHERE id = ANY($1)', [erased.map(({ id }) => id)]);
    if (erased.length < files.length) throw outcomes.find(({ reason }) => reason).reason;
  }

  // Marking a row first means that no upload can be kept while its bytes are being erased.
  const condemn = (condition, values) =>
    db.rows(
      `UPDATE loose_files SET due_at = '-infinity' WHERE ${condition} RETURNING id, community_id`,
      values,
    );

  return {
    note: ({ id, communityId }) =>
      db.run(
        'INSERT INTO loose_files (id, community_id, due_at) VALUES ($1, $2, now() + make_interval(mins => $3))',
        [id, communityId, ABANDONED_MINUTES],
      ),
    claim: (tx, id) => tx.run('DELETE FROM loose_files WHERE id = $1 AND due_at > now()', [id]),
    erase: async (ids) => eraseAll(await condemn('id = ANY($1)', [ids])),
    eraseDue: async () =>
      eraseAll(
        await condemn('id IN (SELECT id FROM loose_files WHERE due_at <= now() FOR UPDATE SKIP LOCKED)'),
      ),
  };
}
