import { ACTIVE_MEMBERSHIPS } from '../../platform/access.js';
import { pageByInstant } from '../../platform/paging.js';
import { Refusal } from '../../platform/refusal.js';

const COMMUNITY_COLUMNS = `c.id, c.name, c.type, c.time_zone, c.fiscal_start_month, c.storage_used_bytes,
  c.storage_limit_bytes, c.leaders_see_contacts, c.revision, c.created_at, m.role`;

export async function readCommunity(db, communityId, userId) {
  const community = await db.one(
    `SELECT ${COMMUNITY_COLUMNS} FROM ${ACTIVE_MEMBERSHIPS} WHERE c.id = $1 AND m.user_id = $2`,
    [communityId, userId],
  );
  if (!community) throw new Refusal(403, 'not_member');
  return community;
}

export const listCommunities = ({ db, session, query }) =>
  pageByInstant(query, 'joinedAt', (page) =>
    db.rows(
      `SELECT ${COMMUNITY_COLUMNS}, m.joined_at, unread_count(c.id, m.id) FROM ${ACTIVE_MEMBERSHIPS}
       WHERE m.user_id = $1 AND ($2::timestamptz IS NULL OR (m.joined_at, c.id) > ($2, $3))
       ORDER BY m.joined_at, c.id LIMIT $4`,
      [session.userId, ...page],
    ),
  );

export const readSetup = ({ db, member }) =>
  db.one(
    `SELECT EXISTS (SELECT FROM groups WHERE community_id = $1 AND archived_at IS NULL) AS has_groups,
       EXISTS (SELECT FROM invites WHERE community_id = $1)
         OR EXISTS (SELECT FROM join_links WHERE community_id = $1)
         OR EXISTS (SELECT FROM memberships WHERE community_id = $1 AND status = 'active' AND id <> $2)
         AS has_invited`,
    [member.communityId, member.id],
  );
