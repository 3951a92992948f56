import { RESTORE_DAYS } from '../../../domain/communities.js';
import { PICKER_PATH } from '../../../domain/picker.js';
import { isSameText } from '../../../domain/text.js';
import { ACTIVE_MEMBERSHIPS } from '../../platform/access.js';
import { queueMessages } from '../../platform/messages/queue.js';
import { pageByInstant } from '../../platform/paging.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { found, Refusal } from '../../platform/refusal.js';
import { translator } from '../../platform/translate.js';
import { logAction } from '../members/actionLog.js';
import { lockCommunity } from '../../platform/communityLock.js';
import { readCommunity } from './read.js';

export const PURGE_AT = `c.deleted_at + interval '${RESTORE_DAYS} days'`;

/**
 * Joins as `m` and `c`: the deleted communities that can still be restored, with their administrators.
 * The time is the statement's, since a purge may have begun while the transaction waited for its lock.
 */
const RESTORERS = `(memberships m JOIN communities c
  ON c.id = m.community_id AND m.status = 'active' AND m.role = 'admin' AND ${PURGE_AT} > statement_timestamp())`;

async function setDeleted({ realtime }, tx, actor, deleted) {
  const { communityId } = actor;
  await tx.run('UPDATE communities SET deleted_at = CASE WHEN $2 THEN now() END WHERE id = $1', [
    communityId,
    deleted,
  ]);
  await logAction(tx, actor, deleted ? 'community_deleted' : 'community_restored');
  const userIds = await tx.column(
    `SELECT user_id FROM memberships WHERE community_id = $1 AND status = 'active'`,
    [communityId],
  );
  tx.afterCommit(async () => {
    await realtime.recheck(userIds);
    realtime.cue(userIds.map(rooms.user), 'membership:update', { communityId });
  });
}

/** Otherwise the time to undo could pass before the other administrators noticed. */
async function tellOtherAdmins(services, tx, member) {
  const others = await tx.rows(
    `SELECT m.id, m.community_id, coalesce(u.email, u.phone) AS destination
     FROM ${RESTORERS} JOIN users u ON u.id = m.user_id WHERE c.id = $1 AND m.id <> $2`,
    [member.communityId, member.id],
  );
  await queueMessages(services, tx, 'sendDeletionNotice', others, { confirmed: true });
}

export async function composeDeletionNotice({ config, db }, { id: membershipId }) {
  const admin = await db.one(
    `SELECT coalesce(u.email, u.phone) AS to, u.language, c.name, m.community_id
     FROM ${RESTORERS} JOIN users u ON u.id = m.user_id WHERE m.id = $1`,
    [membershipId],
  );
  if (!admin) return null;
  const { to, language, name, communityId } = admin;
  const word = (part) =>
    translator(language)(`deletionNotice.${part}`, {
      name,
      days: RESTORE_DAYS,
      url: config.PUBLIC_URL + PICKER_PATH,
    });
  return { to, communityId, subject: word('subject'), text: word('text') };
}

export async function deleteCommunity(context, tx) {
  const { member, session, body } = context;
  const { name } = await readCommunity(tx, member.communityId, session.userId);
  if (!isSameText(body.name, name)) throw new Refusal(400, 'wrong_community_name');
  await setDeleted(context, tx, member, true);
  await tellOtherAdmins(context, tx, member);
}

export const listDeletedCommunities = ({ db, session, query }) =>
  pageByInstant(query, 'deletedAt', (page) =>
    db.rows(
      `SELECT c.id, c.name, c.type, c.deleted_at, ${PURGE_AT} AS purge_at,
         (SELECT count(*) FROM memberships WHERE community_id = c.id AND status = 'active' AND role = 'admin') = 1
           AS is_only_admin
       FROM ${RESTORERS}
       WHERE m.user_id = $1 AND ($2::timestamptz IS NULL OR (c.deleted_at, c.id) > ($2, $3))
       ORDER BY c.deleted_at, c.id LIMIT $4`,
      [session.userId, ...page],
    ),
  );

export function restoreCommunity(context) {
  const { communityId } = context.params;
  const { userId } = context.session;
  return context.db.transaction(async (tx) => {
    await lockCommunity(tx, communityId);
    const findAdminIn = (memberships) =>
      tx.one(
        `SELECT m.id, m.community_id FROM ${memberships} WHERE c.id = $1 AND m.user_id = $2 AND m.role = 'admin'`,
        [communityId, userId],
      );
    // A repeat, or a second administrator, finds it restored already.
    if (!(await findAdminIn(ACTIVE_MEMBERSHIPS)))
      await setDeleted(context, tx, found(await findAdminIn(RESTORERS)), false);
    return readCommunity(tx, communityId, userId);
  });
}
