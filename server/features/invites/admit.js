import { rooms } from '../../platform/realtime/rooms.js';
import { admitMembers } from '../members/admission.js';
import { columnsOf } from '../members/changes.js';
import { sendMissedPosts } from './missedPosts.js';
import { signalInvites } from './sending.js';

/** Has the administrators' lists and these applicants' screens fetch again. */
export const signalRequests = ({ realtime }, tx, communityId, userIds) =>
  tx.afterCommit(() =>
    realtime.cue([rooms.admins(communityId), ...userIds.map(rooms.user)], 'join-requests:update', {
      communityId,
    }),
  );

const READ_THEIR_INVITES = `
  SELECT i.id, i.role, i.destination, i.display_name, i.membership_id, u.id AS user_id,
    ARRAY(SELECT group_id FROM invite_groups WHERE invite_id = i.id) AS group_ids,
    (SELECT status FROM memberships WHERE user_id = u.id AND community_id = $1) = 'active' AS is_member
  FROM users u, unnest(ARRAY[u.email, u.phone]) AS address, LATERAL (
    SELECT * FROM invites WHERE destination = address AND community_id = $1 AND accepted_by IS NULL LIMIT 1) i
  WHERE u.id = ANY($2) ORDER BY i.id = ANY($3) DESC, i.created_at, i.id`;

/**
 * Whichever way someone came, the member invitations to their addresses are used up, so that a parent on the roster
 * who scans the QR code instead still gets their class's posts. But nobody chose to be merged with a second entry.
 */
function usesUp(person, invite, takenIds) {
  if (invite.id === person.inviteId) return true;
  if (invite.role !== 'member') return false;
  if (!invite.membershipId || invite.membershipId === person.listedId) return true;
  return !person.listedId && !invite.isMember && !takenIds.has(invite.membershipId);
}

/** Lets in `people`, each `{userId, role, inviteId?, listedId?, displayName?, groupIds?}`, under `lockCommunity`. */
export async function admitPeople(services, tx, communityId, people) {
  const byUser = new Map(people.map((person) => [person.userId, { groupIds: [], ...person }]));
  const userIds = [...byUser.keys()];
  const chosenIds = people.flatMap(({ inviteId }) => inviteId ?? []);
  const listedIds = new Set(people.flatMap(({ listedId }) => listedId ?? []));
  const used = [];
  for (const invite of await tx.rows(READ_THEIR_INVITES, [communityId, userIds, chosenIds])) {
    const person = byUser.get(invite.userId);
    if (!usesUp(person, invite, listedIds)) continue;
    used.push(invite);
    person.listedId ??= invite.membershipId;
    person.displayName ||= invite.displayName;
    person.groupIds = [...person.groupIds, ...invite.groupIds];
  }
  await tx.run(
    `UPDATE invites i SET accepted_by = used.user_id
     FROM unnest($1::uuid[], $2::uuid[]) AS used (id, user_id) WHERE i.id = used.id`,
    columnsOf(used, 'id', 'userId'),
  );
  // A link that went to another address must not hand the member to a second account.
  const dropped = await tx.rows(
    'DELETE FROM invites WHERE membership_id = ANY($1) AND accepted_by IS NULL RETURNING destination',
    [[...byUser.values()].map(({ listedId }) => listedId)],
  );
  const invites = [...used, ...dropped];
  await tx.run('DELETE FROM declined_applicants WHERE community_id = $1 AND user_id = ANY($2)', [
    communityId,
    userIds,
  ]);
  const memberships = await admitMembers(services, tx, communityId, [...byUser.values()]);
  const idsOf = (some) => some.map(({ id }) => id);
  await sendMissedPosts(services, tx, communityId, {
    membershipIds: idsOf(memberships),
    listedIds: idsOf(memberships.filter(({ userId }) => byUser.get(userId).listedId)),
  });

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
