import { z } from 'zod';
import { comparisonKey } from '../../../domain/text.js';
import { asAdmin, asMember } from '../../platform/communityLock.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { DAY } from '../../platform/rateLimits.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { found, Refusal } from '../../platform/refusal.js';
import { changesTo } from '../../platform/revision.js';
import { queueNoticeMail } from './mail.js';

export const NOTICES_A_DAY = { code: 'too_many_notices', points: 1000, seconds: DAY };

const COLUMNS = `n.id, n.position, n.community_id, n.sender_membership_id, n.reason, n.target_name, n.date, n.time,
  n.note, n.checked, n.created_at, n.child_id, n.withdrawn_at, n.revision,
  (SELECT display_name FROM memberships WHERE id = n.sender_membership_id) AS sender_name`;

function tellThoseConcerned({ realtime }, tx, event, notice) {
  const concerned = [rooms.admins(notice.communityId), rooms.member(notice.senderMembershipId)];
  tx.afterCommit(() => realtime.emit(concerned, event, notice));
  return notice;
}

export async function listNotices({ db, member, query: { cursor, limit, mine, unchecked } }) {
  const [owner, ownerId] =
    member.isAdmin && !mine ? ['community_id', member.communityId] : ['sender_membership_id', member.id];
  const notices = await db.rows(
    `SELECT ${COLUMNS} FROM notices n
     WHERE n.${owner} = $1 AND n.position < $2 ${unchecked ? 'AND NOT n.checked' : ''}
     ORDER BY n.position DESC LIMIT $3`,
    [ownerId, readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER, limit + 1],
  );
  return pageOf(notices, limit, (notice) => notice.position);
}

export const noticesDated = (db, communityId, { from, to }) =>
  db.rows(
    `SELECT ${COLUMNS} FROM notices n
     WHERE n.community_id = $1 AND n.date BETWEEN $2 AND $3 ORDER BY n.date, n.position`,
    [communityId, from, to],
  );

export const countUnchecked = ({ db, member }) =>
  member.isAdmin
    ? db.one('SELECT count(*) FROM notices WHERE community_id = $1 AND NOT checked', [member.communityId])
    : { count: 0 };

const childrenOf = (db, { householdId }) =>
  db.rows(
    `SELECT id, name FROM children WHERE household_id = $1 AND status = 'active' ORDER BY sort_key, id`,
    [householdId],
  );

export const listOwnChildren = async ({ db, member }) => ({
  items: await childrenOf(db, member),
  nextCursor: null,
});

async function nameOfChild(tx, member, childId) {
  const child = (await childrenOf(tx, member)).find(({ id }) => id === childId);
  if (!child) throw new Refusal(400, 'not_own_child');
  return child.name;
}

/** A notice that was corrected after a lost reply must pass neither for sent, nor for the only one. */
function asRepeat(earlier, { childId = null, targetName, reason, date, time = null, note }) {
  const fields = { reason, date, time, note, ...(childId ? { childId } : { targetName }) };
  if (Object.keys(changesTo(earlier, fields)).length > 0) throw new Refusal(409, 'notice_already_sent');
  return earlier;
}

export const sendNotice = asMember(async (context, tx) => {
  const { rateLimits, member, body } = context;
  const { clientId, childId, reason, date, time, note } = body;
  const sentBefore = await tx.one(
    `SELECT ${COLUMNS} FROM notices n WHERE n.sender_membership_id = $1 AND n.client_id = $2`,
    [member.id, clientId],
  );
  if (sentBefore) return asRepeat(sentBefore, body);

  await rateLimits.spend(tx, NOTICES_A_DAY, member.id);
  const name = childId ? await nameOfChild(tx, member, childId) : body.targetName;
  const notice = await tx.one(
    `INSERT INTO notices AS n
       (community_id, sender_membership_id, client_id, child_id, reason, target_name, target_key, date, time, note)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING ${COLUMNS}`,
    [member.communityId, member.id, clientId, childId, reason, name, comparisonKey(name), date, time, note],
  );
  await queueNoticeMail(context, tx, notice, 'new');
  return tellThoseConcerned(context, tx, 'notice:new', notice);
});

const findNotice = async ({ member, params }, tx) =>
  found(
    await tx.one(`SELECT ${COLUMNS} FROM notices n WHERE n.id = $1 AND n.community_id = $2`, [
      params.noticeId,
      member.communityId,
    ]),
  );

/** The mark leaves the revision as it is, which only says whether the checker had seen a withdrawal. */
export const checkNotice = asAdmin(async (context, tx) => {
  const notice = await findNotice(context, tx);
  const { checked } = changesTo(notice, context.body);
  if (checked === undefined) return notice;
  await tx.run('UPDATE notices SET checked = $2 WHERE id = $1', [notice.id, checked]);
  return tellThoseConcerned(context, tx, 'notice:update', { ...notice, checked });
});

/** The administrators may have acted on the notice, so it stays, and waits to be checked again. */
export const withdrawNotice = asMember(async (context, tx) => {
  const notice = await findNotice(context, tx);
  found(notice.senderMembershipId === context.member.id);
  if (notice.withdrawnAt) return notice;
  const withdrawn = await tx.one(
    `UPDATE notices n SET withdrawn_at = now(), checked = false, revision = revision + 1
     WHERE n.id = $1 RETURNING ${COLUMNS}`,
    [notice.id],
  );
  await queueNoticeMail(context, tx, withdrawn, 'withdrawn');
  return tellThoseConcerned(context, tx, 'notice:update', withdrawn);
});

/** Notices name children and their illnesses, so only what the totals by reason need is kept. */
export const blankNotices = (services, tx, { membershipIds, childIds }) =>
  tx.run(
    `UPDATE notices SET child_id = NULL, target_name = '', target_key = '', note = '' WHERE id IN (
       SELECT id FROM notices WHERE sender_membership_id = ANY($1) OR child_id = ANY($2)
       UNION
       SELECT n.id FROM children c JOIN memberships parent USING (household_id)
       JOIN notices n ON n.sender_membership_id = parent.id AND n.child_id IS NULL AND n.target_key = c.name_key
       WHERE c.id = ANY($2) AND c.name_key <> '')`,
    [membershipIds, childIds],
  );

export async function followMergedChildren(services, tx, { kind, merges }) {
  if (kind !== 'child') return;
  await tx.run(
    `UPDATE notices SET child_id = into_id FROM unnest($1::uuid[], $2::uuid[]) AS merges (from_id, into_id)
     WHERE child_id = from_id`,
    [merges.map(({ fromId }) => fromId), merges.map(({ intoId }) => intoId)],
  );
}
