import { comparisonKey } from '../../../../domain/text.js';
import { pageByInstant } from '../../../platform/paging.js';
import { DAY } from '../../../platform/rateLimits.js';
import { found, Refusal } from '../../../platform/refusal.js';
import { lockCommunity } from '../../../platform/communityLock.js';
import { liveGroupsAmong } from '../../members/membership.js';
import { signalRequests } from '../admit.js';

const REQUESTS_A_DAY = { code: 'too_many_join_requests', points: 20, seconds: DAY };

const askedGroups = (column) =>
  liveGroupsAmong('SELECT group_id FROM join_request_groups WHERE request_id = r.id', column);

export const REQUEST_COLUMNS = `r.id, r.community_id, r.display_name, r.status, r.created_at,
  ${askedGroups('id')} AS group_ids, ${askedGroups('name')} AS group_names`;

const SELECT_MINE = `SELECT ${REQUEST_COLUMNS}, c.name AS community_name
  FROM join_requests r JOIN communities c ON c.id = r.community_id AND c.deleted_at IS NULL`;

const findMyRequest = (db, userId, communityId) =>
  db.one(`${SELECT_MINE} WHERE r.user_id = $1 AND r.community_id = $2`, [userId, communityId]);

export const listMyRequests = ({ db, session, query }) =>
  pageByInstant(query, 'createdAt', (page) =>
    db.rows(
      `${SELECT_MINE} WHERE r.user_id = $4 AND ($1::timestamptz IS NULL OR (r.created_at, r.id) < ($1, $2))
       ORDER BY r.created_at DESC, r.id DESC LIMIT $3`,
      [...page, session.userId],
    ),
  );

/** `joined` says that the caller already has all that the link offers. */
async function findLink(db, userId, token) {
  const link = await db.one(
    `SELECT l.community_id, c.name AS community_name, g.id AS group_id, g.name AS group_name,
       l.revoked_at IS NOT NULL OR l.group_id IS DISTINCT FROM g.id AS has_ended,
       l.expires_at <= now() AS expired, m.display_name,
       m.id IS NOT NULL AND (g.id IS NULL OR EXISTS (
         SELECT 1 FROM membership_groups WHERE membership_id = m.id AND group_id = g.id)) AS joined
     FROM join_links l LEFT JOIN groups g ON g.id = l.group_id AND g.archived_at IS NULL
     JOIN communities c ON c.id = l.community_id AND c.deleted_at IS NULL
     LEFT JOIN memberships m ON m.user_id = $1 AND m.community_id = c.id AND m.status = 'active'
     WHERE l.token = $2`,
    [userId, token],
  );
  if (!link) throw new Refusal(404, 'join_link_unknown');
  return link;
}

const covers = (request, { groupId }) => Boolean(request) && (!groupId || request.groupIds.includes(groupId));

/** Someone who asked in time can go on waiting at the link after it expires or is revoked. */
export async function lookUpLink({ db, session: { userId }, body }) {
  const [{ hasEnded, ...link }, earlier] = await db.atOneMoment(async (tx) => {
    const seen = await findLink(tx, userId, body.token);
    return [seen, await findMyRequest(tx, userId, seen.communityId)];
  });
  const request = covers(earlier, link) ? earlier : null;
  if (hasEnded && !link.joined && !request) throw new Refusal(404, 'join_link_unknown');
  if (link.expired && !link.joined && !request) throw new Refusal(409, 'join_link_expired');
  return {
    ...link,
    expired: link.expired || hasEnded,
    displayName: link.displayName ?? earlier?.displayName ?? '',
    request,
  };
}

export const askToJoin = (context) =>
  context.db.transaction(async (tx) => {
    const { userId } = context.session;
    const { token, displayName } = context.body;
    const { communityId } = await findLink(tx, userId, token);
    await lockCommunity(tx, communityId);
    const link = await findLink(tx, userId, token);
    if (link.hasEnded) throw new Refusal(404, 'join_link_unknown');
    if (link.joined) throw new Refusal(409, 'join_already_member');
    if (link.expired) throw new Refusal(409, 'join_link_expired');

    const earlier = await findMyRequest(tx, userId, communityId);
    const waiting = earlier?.status === 'waiting' ? earlier : null;
    if (covers(waiting, link) && waiting.displayName === displayName) return waiting;
    await context.rateLimits.spend(tx, REQUESTS_A_DAY, userId);

    // A changed request gets a new id, so an approval grants only what the administrator saw.
    await tx.run('DELETE FROM join_requests WHERE user_id = $1 AND community_id = $2', [userId, communityId]);
    await tx.run(
      `WITH asked AS (
         INSERT INTO join_requests (community_id, user_id, display_name, name_key) VALUES ($1, $2, $3, $5) RETURNING id)
       INSERT INTO join_request_groups (community_id, request_id, group_id)
       SELECT $1, asked.id, g.id FROM asked, groups g WHERE g.id = ANY($4)`,
      [
        communityId,
        userId,
        displayName,
        [link.groupId, ...(waiting?.groupIds ?? [])],
        comparisonKey(displayName),
      ],
    );
    signalRequests(context, tx, communityId, [userId]);
    return findMyRequest(tx, userId, communityId);
  });

export const withdrawRequest = (context) =>
  context.db.transaction(async (tx) => {
    const { userId } = context.session;
    const communityId = await tx.value(
      'DELETE FROM join_requests WHERE id = $1 AND user_id = $2 RETURNING community_id',
      [context.params.joinRequestId, userId],
    );
    signalRequests(context, tx, found(communityId), [userId]);
  });
