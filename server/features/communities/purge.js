import { lockCommunity } from '../../platform/communityLock.js';
import { PURGE_AT } from './deletion.js';

/**
 * About the most rows that one transaction deletes, with those that follow by cascade: a tenth of a second's work on
 * the embedded database. With much smaller pieces, most of the time goes on commits and rests.
 */
const ROWS_PER_PIECE = 20_000;
// A person or a household is looked for in dozens of tables, however little they did.
const MOST_PARENTS_PER_PIECE = 25;

const DUE = `SELECT id FROM communities c WHERE c.deleted_at IS NOT NULL AND ${PURGE_AT} <= now()`;

/**
 * What can be large, in the order of deletion. All else goes with one of these, or with the community itself.
 * A post can have a read, a delivery, an answer and a frozen name for each member.
 */
function partsOf({ members, posts }, rowsPerPiece) {
  const withEach = (others) =>
    Math.min(MOST_PARENTS_PER_PIECE, Math.ceil(rowsPerPiece / (4 * Math.max(others, 1))));
  return [
    // Posts of one time have their rows on the same pages, which are then read and logged once.
    { table: 'posts', order: 'ORDER BY feed_position', atOnce: withEach(members) },
    { table: 'messages', where: 'room_id = ANY(ARRAY(SELECT id FROM chat_rooms WHERE community_id = $1))' },
    { table: 'notices' },
    { table: 'action_log' },
    { table: 'invites', atOnce: rowsPerPiece / 20 },
    // The index entries of their deleted rows are still there to be stepped over.
    { table: 'memberships', atOnce: withEach(posts) },
    { table: 'households', atOnce: MOST_PARENTS_PER_PIECE },
  ];
}

/** Deletes in many short transactions, so that other communities carry on. A stop halfway is taken up next time. */
async function purge({ db, storage, signal }, communityId, rowsPerPiece) {
  const inPiece = (work) => {
    signal?.throwIfAborted();
    return db.longWork(() =>
      db.transaction(async (tx) => {
        await lockCommunity(tx, communityId);
        // It may have been restored, or purged by another process, while we waited.
        return (await tx.value(`${DUE} AND id = $1`, [communityId])) && work(tx);
      }),
    );
  };
  const size = await db.one(
    `SELECT (SELECT count(*) FROM memberships WHERE community_id = $1) AS members,
       (SELECT count(*) FROM posts WHERE community_id = $1) AS posts`,
    [communityId],
  );
  await inPiece((tx) => storage.removeCommunity(tx, communityId));
  for (const { table, where = 'community_id = $1', order = '', atOnce = rowsPerPiece } of partsOf(
    size,
    rowsPerPiece,
  )) {
    const some = `DELETE FROM ${table} WHERE id = ANY(ARRAY(SELECT id FROM ${table} WHERE ${where} ${order} LIMIT $2))`;
    while (await inPiece((tx) => tx.run(some, [communityId, atOnce])));
  }
  await inPiece((tx) => tx.run('DELETE FROM communities WHERE id = $1', [communityId]));
}

export async function purgeDeletedCommunities(services, rowsPerPiece = ROWS_PER_PIECE) {
  for (const communityId of await services.db.column(DUE)) await purge(services, communityId, rowsPerPiece);
}
