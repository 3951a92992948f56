import { rooms } from '../../platform/realtime/rooms.js';
import { admitMembers } from '../members/roll.js';
import { invitedGroups } from './list.js';
import { signalInvites } from './sending.js';

/** Has the administrators' lists and these applicants' screens fetch again. */
export const signalRequests = ({ realtime }, tx, communityId, userIds) =>
  tx.afterCommit(() =>
    realtime.emit([rooms.admins(communityId), ...userIds.map(rooms.user)], 'join-requests:update', {
      communityId,
    }),
  );

/**
 * Lets in `people`, each `{userId, role, inviteId?, displayName?, groupIds?}`, under `lockCommunity`. Whichever way
 * they came, the member invites to their addresses are used up and give their groups, so that someone on
 * the roster who scans the QR code instead still gets their class's posts.
 */
export async function admitPeople(services, tx, communityId, people) {
  const byUser = new Map(
    people.map((person) => [person.userId, { displayName: '', groupIds: [], ...person }]),
  );
  const userIds = [...byUser.keys()];
  const invites = await tx.rows(
    `UPDATE invites i SET accepted_by = u.id
     FROM users u, unnest(ARRAY[u.email, u.phone]) AS address
     WHERE u.id = ANY($2) AND i.destination = address AND i.community_id = $1 AND i.accepted_by IS NULL
       AND (i.id = ANY($3) OR i.role = 'member')
     RETURNING u.id AS user_id, i.destination, i.display_name, ${invitedGroups('id')} AS group_ids`,
    [communityId, userIds, people.flatMap(({ inviteId }) => inviteId ?? [])],
  );
  for (const { userId, displayName, groupIds } of invites) {
    const person = byUser.get(userId);
    person.displayName ||= displayName;
    person.groupIds = [...new Set([...person.groupIds, ...groupIds])];
  }
  const memberships = await admitMembers(services, tx, communityId, [...byUser.values()]);

  // A request stays only while it asks for a group that its applicant still lacks.
  const answered = await tx.column(
    `DELETE FROM join_requests r USING memberships m
     WHERE r.community_id = $1 AND r.user_id = ANY($2) AND (m.user_id, m.community_id) = (r.user_id, $1)
       AND NOT EXISTS (
         SELECT g.id FROM join_request_groups JOIN groups g ON g.id = group_id
         WHERE request_id = r.id AND g.archived_at IS NULL
         EXCEPT SELECT group_id FROM membership_groups WHERE membership_id = m.id)
     RETURNING r.user_id`,
    [communityId, userIds],
  );
  if (answered.length > 0) signalRequests(services, tx, communityId, answered);
  if (invites.length > 0) await signalInvites(services, tx, communityId, invites);
  return memberships;
}
