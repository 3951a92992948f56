import { asAdmin } from '../../../platform/communityLock.js';
import { pageByInstant } from '../../../platform/paging.js';
import { Refusal } from '../../../platform/refusal.js';
import { logAction, logForEach } from '../../members/actionLog.js';
import { liveGroups } from '../../members/membership.js';
import { admitPeople, signalRequests } from '../admit.js';
import { invitedName } from '../list.js';
import { REQUEST_COLUMNS } from './applying.js';
import { queueDeclines, queueForMembers } from './messages.js';

// Listed members whom applicant `u` may be: by a contact, or by the name on request `r`, which anyone could type.
const LISTED_MATCHES = `(
  SELECT coalesce(json_agg(matches), '[]') FROM (
    SELECT m.id, m.display_name AS "displayName", ${liveGroups('m', 'name')} AS "groupNames",
      CASE WHEN u.email = m.listed_email OR u.phone = m.listed_phone THEN 'contact' ELSE 'name' END AS by
    FROM memberships m WHERE m.user_id IS NULL AND m.status <> 'removed' AND m.id = ANY(ARRAY(
      SELECT id FROM memberships WHERE listed_email = u.email OR listed_phone = u.phone
      UNION SELECT id FROM memberships WHERE community_id = r.community_id AND name_key = r.name_key AND status = 'active'))
      AND (m.community_id = r.community_id) IS TRUE
    ORDER BY by, m.listing_order LIMIT 5) matches)`;

export const listRequests = ({ db, member, query }) =>
  pageByInstant(query, 'createdAt', (page) =>
    db.rows(
      `SELECT ${REQUEST_COLUMNS}, coalesce(u.email, u.phone) AS destination,
         (SELECT status FROM memberships WHERE user_id = u.id AND community_id = $4) AS membership_status,
         (SELECT declined_at FROM declined_applicants WHERE user_id = u.id AND community_id = $4) AS declined_at,
         ${LISTED_MATCHES} AS listed_matches,
         (SELECT max(${invitedName('display_name')}) FROM invites i
          WHERE destination IN (u.email, u.phone) AND community_id = $4 AND accepted_by IS NULL) AS invited_name
       FROM join_requests r JOIN users u ON u.id = r.user_id
       WHERE r.community_id = $4 AND r.status = 'waiting' AND ($1::timestamptz IS NULL OR (r.created_at, r.id) > ($1, $2))
       ORDER BY r.created_at, r.id LIMIT $3`,
      [...page, member.communityId],
    ),
  );

/** Requests that were withdrawn or decided meanwhile are passed over; `count` says how many were left. */
const decide = (work) =>
  asAdmin(async (context, tx) => {
    const requests = await tx.rows(
      `SELECT ${REQUEST_COLUMNS}, r.user_id FROM join_requests r
       WHERE r.community_id = $1 AND r.id = ANY($2) AND r.status = 'waiting' FOR UPDATE`,
      [context.member.communityId, context.body.requestIds],
    );
    if (requests.length === 0) throw new Refusal(400, 'join_requests_gone');
    await work(context, tx, requests);
    return { count: requests.length };
  });

/** Each listed member can be given one account, and only while they have none. */
async function requireListed(tx, communityId, listedIds) {
  const count = await tx.value(
    `SELECT count(*) FROM memberships WHERE community_id = $1 AND id = ANY($2) AND user_id IS NULL AND status <> 'removed'`,
    [communityId, listedIds],
  );
  if (count < listedIds.length) throw new Refusal(400, 'not_listed');
}

export const approveRequests = decide(async (context, tx, requests) => {
  const { member, body } = context;
  await requireListed(
    tx,
    member.communityId,
    requests.flatMap(({ id }) => body.attach[id] ?? []),
  );
  const people = requests.map(({ id, userId, displayName, groupIds }) => ({
    listedId: body.attach[id],
    userId,
    displayName,
    groupIds,
    role: 'member',
  }));
  const membershipIds = (await admitPeople(context, tx, member.communityId, people)).map(({ id }) => id);
  await logForEach(tx, member, 'join_request_approved', membershipIds);
  await queueForMembers(context, tx, 'sendApproval', membershipIds);
});

export const declineRequests = decide(async (context, tx, requests) => {
  const { member } = context;
  const userIds = await tx.column(
    `UPDATE join_requests SET status = 'declined' WHERE id = ANY($1) RETURNING user_id`,
    [requests.map(({ id }) => id)],
  );
  await tx.run(
    `INSERT INTO declined_applicants (community_id, user_id) SELECT $1, unnest($2::uuid[])
     ON CONFLICT (user_id, community_id) DO UPDATE SET declined_at = now()`,
    [member.communityId, userIds],
  );
  await queueDeclines(
    context,
    tx,
    requests.map(({ id }) => id),
  );
  await logAction(tx, member, 'join_requests_declined', { count: requests.length });
  signalRequests(context, tx, member.communityId, userIds);
});

/** Otherwise approving a removed member's request for another group would let them back in. */
export async function voidRequests(services, tx, { communityId, membershipIds }) {
  const userIds = await tx.column(
    `DELETE FROM join_requests r USING memberships m
     WHERE m.id = ANY($1) AND m.status = 'removed' AND (r.user_id, r.community_id) = (m.user_id, m.community_id)
     RETURNING r.user_id`,
    [membershipIds],
  );
  if (userIds.length > 0) signalRequests(services, tx, communityId, userIds);
}
