import { pageByInstant } from '../../../platform/paging.js';
import { Refusal } from '../../../platform/refusal.js';
import { logAction, logForEach } from '../../members/actionLog.js';
import { asAdmin } from '../../../platform/communityLock.js';
import { admitPeople, signalRequests } from '../admit.js';
import { REQUEST_COLUMNS } from './applying.js';
import { queueForMembers } from './messages.js';

export const listRequests = ({ db, member, query }) =>
  pageByInstant(query, 'createdAt', (page) =>
    db.rows(
      `SELECT ${REQUEST_COLUMNS}, coalesce(u.email, u.phone) AS destination,
         (SELECT status FROM memberships WHERE user_id = u.id AND community_id = $4) AS membership_status,
         (SELECT max(display_name) FROM invites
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

export const approveRequests = decide(async (context, tx, requests) => {
  const { member } = context;
  const people = requests.map(({ userId, displayName, groupIds }) => ({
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
