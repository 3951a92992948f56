import { z } from 'zod';
import { comparisonKey } from '../../../domain/text.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { DAY } from '../../platform/rateLimits.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { found } from '../../platform/refusal.js';

export const NOTICES_A_DAY = { code: 'too_many_notices', points: 1000, seconds: DAY };

const COLUMNS = `n.id, n.position, n.community_id, n.sender_membership_id, n.reason, n.target_name, n.date, n.time,
  n.note, n.checked, n.created_at,
  (SELECT display_name FROM memberships WHERE id = n.sender_membership_id) AS sender_name`;

function tellThoseConcerned(realtime, event, notice) {
  realtime.emit([rooms.admins(notice.communityId), rooms.member(notice.senderMembershipId)], event, notice);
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

export async function sendNotice({ db, rateLimits, realtime, member, body }) {
  await rateLimits.spend(db, NOTICES_A_DAY, member.id);
  const { clientId, reason, targetName, date, time, note } = body;
  // The update changes nothing; it makes a retry return the notice stored the first time.
  const notice = await db.one(
    `INSERT INTO notices AS n
       (community_id, sender_membership_id, client_id, reason, target_name, target_key, date, time, note)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (sender_membership_id, client_id) DO UPDATE SET client_id = n.client_id
     RETURNING ${COLUMNS}`,
    [
      member.communityId,
      member.id,
      clientId,
      reason,
      targetName,
      comparisonKey(targetName),
      date,
      time,
      note,
    ],
  );
  return tellThoseConcerned(realtime, 'notice:new', notice);
}

export async function checkNotice({ db, realtime, member, params, body }) {
  const notice = await db.one(
    `UPDATE notices n SET checked = $3 WHERE n.id = $1 AND n.community_id = $2 RETURNING ${COLUMNS}`,
    [params.noticeId, member.communityId, body.checked],
  );
  return tellThoseConcerned(realtime, 'notice:update', found(notice));
}

/** Notices name children and their illnesses, so only what the totals by reason need is kept. */
export const blankNotices = (services, tx, { membershipIds }) =>
  tx.run(
    `UPDATE notices SET target_name = '', target_key = '', note = '' WHERE sender_membership_id = ANY($1)`,
    [membershipIds],
  );
