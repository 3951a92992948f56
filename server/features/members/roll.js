import { LIMITS } from '../../../domain/limits.js';
import { comparisonKey } from '../../../domain/text.js';
import { Refusal } from '../../platform/refusal.js';
import { logForEach } from './actionLog.js';
import { changeMemberships } from './changes.js';
import { MEMBERSHIP_COLUMNS } from './membership.js';
import { placeInGroups } from './placements.js';

/** Refuses ids from another community, and leaves out people who have gone since they were chosen. */
export async function activeAmong(db, communityId, membershipIds) {
  const known = await db.rows('SELECT id, status FROM memberships WHERE community_id = $1 AND id = ANY($2)', [
    communityId,
    membershipIds,
  ]);
  if (known.length < new Set(membershipIds).size) throw new Refusal(400, 'unknown_member');
  return known.filter(({ status }) => status === 'active').map(({ id }) => id);
}

/** Refuses unless the active members and `newcomers` more fit in one community. */
export async function requireRoomOnRoll(db, communityId, newcomers = 0) {
  const size = await db.value(
    `SELECT count(*) FROM memberships WHERE community_id = $1 AND status = 'active'`,
    [communityId],
  );
  if (size + newcomers > LIMITS.membersPerCommunity)
    throw new Refusal(409, 'too_many_members', { max: LIMITS.membersPerCommunity });
}

/** A deleted community needs none, so that its last administrator can go on to delete their account. */
async function requireAnAdmin(tx, communityId) {
  const isInOrder = await tx.value(
    `SELECT deleted_at IS NOT NULL
       OR EXISTS (SELECT 1 FROM memberships WHERE community_id = $1 AND status = 'active' AND role = 'admin')
     FROM communities WHERE id = $1`,
    [communityId],
  );
  if (!isInOrder) throw new Refusal(409, 'last_admin');
}

// The statement's parts all see the roll as it stood before it, which is how `before` tells who is new.
// A returning member keeps none of their old groups, archived ones included: only the new invite speaks for them.
const ADMIT = `
  WITH given AS (
    SELECT DISTINCT ON (user_id) * FROM unnest($2::uuid[], $3::text[], $4::text[], $5::text[])
      AS person (user_id, role, display_name, name_key)
    ORDER BY user_id, role = 'admin' DESC
  ), before AS (
    SELECT id, role, status FROM memberships WHERE community_id = $1 AND user_id = ANY($2)
  ), forgotten AS (
    DELETE FROM membership_groups WHERE membership_id IN (SELECT id FROM before WHERE status = 'removed')
  ), admitted AS (
    INSERT INTO memberships AS m (community_id, user_id, role, display_name, name_key)
    SELECT $1, user_id, role, display_name, name_key FROM given
    ON CONFLICT (user_id, community_id) DO UPDATE SET
      status = 'active',
      role = CASE WHEN m.status = 'active' AND m.role = 'admin' THEN 'admin' ELSE excluded.role END,
      profile_complete = m.profile_complete AND m.status = 'active',
      asked_to_regroup = m.asked_to_regroup AND m.status = 'active',
      joined_at = CASE m.status WHEN 'active' THEN m.joined_at ELSE now() END,
      (display_name, name_key) = (
        SELECT CASE WHEN stays THEN m.display_name ELSE excluded.display_name END,
          CASE WHEN stays THEN m.name_key ELSE excluded.name_key END
        FROM (SELECT excluded.name_key = '' OR (m.status = 'active' AND m.name_key <> '') AS stays) own_name)
    RETURNING m.id, m.user_id, m.role
  ), logged AS (
    INSERT INTO action_log (community_id, actor_id, subject_id, action)
    SELECT $1, id, id, CASE admitted.role WHEN 'admin' THEN 'joined_as_admin' ELSE 'joined_as_member' END
    FROM admitted LEFT JOIN before USING (id)
    WHERE before.status IS DISTINCT FROM 'active' OR before.role <> admitted.role
  )
  SELECT id, user_id FROM admitted`;

/**
 * Makes `people` (`{userId, role, displayName, groupIds}`) active members and gives their memberships.
 * Someone already active keeps their name and gains the groups. Groups archived since are left out.
 */
export async function admitMembers(services, tx, communityId, people) {
  const names = people.map((person) => person.displayName ?? '');
  const membershipIds = await changeMemberships(services, tx, communityId, async () => {
    const admitted = await tx.rows(ADMIT, [
      communityId,
      people.map((person) => person.userId),
      people.map((person) => person.role ?? 'member'),
      names,
      names.map(comparisonKey),
    ]);
    await requireRoomOnRoll(tx, communityId);

    const idsByUser = new Map(admitted.map(({ id, userId }) => [userId, id]));
    const add = people.flatMap(({ userId, groupIds = [] }) =>
      groupIds.map((groupId) => [idsByUser.get(userId), groupId]),
    );
    await placeInGroups(tx, { communityId }, { add });
    return [...new Set(people.map((person) => idsByUser.get(person.userId)))];
  });
  return tx.rows(
    `SELECT ${MEMBERSHIP_COLUMNS} FROM unnest($1::uuid[]) WITH ORDINALITY AS given (id, place)
     JOIN memberships m USING (id) ORDER BY place`,
    [membershipIds],
  );
}

/** Ends memberships of `actor`'s community, refusing if no administrator would remain. */
export const removeMembers = (services, tx, actor, membershipIds) =>
  changeMemberships(services, tx, actor.communityId, async () => {
    const removedIds = await tx.column(
      `UPDATE memberships SET status = 'removed'
       WHERE community_id = $1 AND id = ANY($2) AND status = 'active' RETURNING id`,
      [actor.communityId, membershipIds],
    );
    await requireAnAdmin(tx, actor.communityId);
    await logForEach(
      tx,
      actor,
      'member_removed',
      removedIds.filter((id) => id !== actor.id),
    );
    if (removedIds.includes(actor.id)) await logForEach(tx, actor, 'member_left', [actor.id]);
    return removedIds;
  });

/** Gives members of `actor`'s community a role, refusing if no administrator would remain. */
export const setRole = (services, tx, actor, membershipIds, role) =>
  changeMemberships(services, tx, actor.communityId, async () => {
    const changedIds = await tx.column(
      `UPDATE memberships SET role = $3
       WHERE community_id = $1 AND id = ANY($2) AND status = 'active' AND role <> $3 RETURNING id`,
      [actor.communityId, membershipIds, role],
    );
    await requireAnAdmin(tx, actor.communityId);
    await logForEach(tx, actor, role === 'admin' ? 'member_promoted' : 'member_demoted', changedIds);
    return changedIds;
  });
