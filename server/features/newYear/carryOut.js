import { postInput } from '../../../domain/postInputs.js';
import { signalRequests } from '../invites/admit.js';
import { addInvitedGroups } from '../invites/manage.js';
import { signalInvites } from '../invites/sending.js';
import { logAction } from '../members/actionLog.js';
import { changeDirectory } from '../members/changes.js';
import { placeChildren, removeChildren, updateChildren } from '../members/children.js';
import { createGroups, orderGroups, setArchived, tellGroupsChanged } from '../members/groups.js';
import { setLeaders } from '../members/leaders.js';
import { removeMembers, setRole } from '../members/people.js';
import { pairsOf, placeAdults } from '../members/placements.js';
import { createPost } from '../posts/publish.js';

const idsOf = (some) => some.map(({ id }) => id);

/** Each fresh group takes the name, kind and place of the one it follows. Gives their ids by the old ones'. */
async function turnOverGroups(change, { archiveGroupIds, renewGroups }, groups) {
  const { tx, communityId } = change;
  await setArchived(change, archiveGroupIds, true);
  if (!renewGroups) return new Map();
  const old = groups.filter((group) => archiveGroupIds.includes(group.id));
  const fresh = await createGroups(tx, communityId, old);
  const successors = new Map(old.map(({ id }, place) => [id, fresh[place].id]));
  await orderGroups(
    tx,
    communityId,
    groups.map(({ id }) => successors.get(id) ?? id),
  );
  return successors;
}

async function sendOff(change, { leavers, leavingChildren }) {
  await removeMembers(change, idsOf(leavers.filter(({ graduates }) => !graduates)));
  await removeMembers(change, idsOf(leavers.filter(({ graduates }) => graduates)), 'graduated');
  await removeChildren(change, idsOf(leavingChildren));
}

/** The places count as imported, so that a roster which says otherwise replaces them. */
async function moveUp(change, { staying, stayingChildren }, nextIdOf) {
  const pairs = (people) =>
    people.flatMap(({ id, addedGroupIds }) => pairsOf([id], addedGroupIds.map(nextIdOf)));
  await placeChildren(change, { add: pairs(stayingChildren), imported: true });
  await placeAdults(change, { add: pairs(staying), imported: true });
  const numbered = stayingChildren.filter(({ changesClass, number }) => changesClass && number !== null);
  await updateChildren(
    change,
    numbered.map(({ id }) => ({ id, number: null })),
  );
}

async function settleInvitations(
  { services, tx, communityId },
  { endingInvitations, lastingInvitations },
  nextIdOf,
) {
  const moved = lastingInvitations.filter(({ moves }) => moves.length > 0);
  await tx.run('DELETE FROM invites WHERE id = ANY($1)', [idsOf(endingInvitations)]);
  await addInvitedGroups(
    tx,
    communityId,
    moved.map(({ id, addedGroupIds }) => ({ id, groupIds: addedGroupIds.map(nextIdOf) })),
  );
  await signalInvites(services, tx, communityId, [...endingInvitations, ...moved]);
}

/** A printed code names its group, so it leads to the successor of that name, as do the requests made through it. */
async function handOnJoinLinks({ services, tx, communityId }, successors) {
  const userIds = await tx.column(
    `WITH successors AS (SELECT * FROM unnest($1::uuid[], $2::uuid[]) AS given (old_id, new_id)),
     links AS (UPDATE join_links SET group_id = new_id FROM successors WHERE group_id = old_id),
     asked AS (UPDATE join_request_groups SET group_id = new_id FROM successors WHERE group_id = old_id RETURNING request_id)
     SELECT user_id FROM join_requests WHERE id IN (TABLE asked)`,
    [[...successors.keys()], [...successors.values()]],
  );
  if (userIds.length > 0) signalRequests(services, tx, communityId, userIds);
}

const askToRegroup = (tx, communityId, exceptId) =>
  tx.column(
    `UPDATE memberships SET profile_complete = false, asked_to_regroup = true, revision = revision + 1
     WHERE community_id = $1 AND status = 'active' AND profile_complete AND id IS DISTINCT FROM $2 RETURNING id`,
    [communityId, exceptId],
  );

function handOverLeading(change, { leaders }, nextIdOf) {
  const [add, remove] = [[], []];
  for (const { group, heldIds, people } of leaders) {
    const ids = idsOf(people);
    add.push(...pairsOf(ids, [nextIdOf(group.id)]));
    remove.push(...pairsOf(heldIds, [group.id]).filter(([id]) => !ids.includes(id)));
  }
  return setLeaders(change, { add, remove });
}

/** Does what was `foreseen` of `plan`, and gives the outcome. */
export async function carryOut(services, tx, actor, plan, foreseen) {
  const { communityId } = actor;
  const nextIdOf = await changeDirectory(services, tx, actor, async (change) => {
    await setRole(change, plan.newAdminIds, 'admin');
    await sendOff(change, foreseen);
    const successors = await turnOverGroups(change, plan, foreseen.groups);
    const successorOf = (groupId) => successors.get(groupId) ?? groupId;
    await moveUp(change, foreseen, successorOf);
    await settleInvitations(change, foreseen, successorOf);
    await handOnJoinLinks(change, successors);
    // Whoever goes on to import the roster is not led away from it.
    if (plan.askToRegroup)
      change.note({ affected: await askToRegroup(tx, communityId, plan.awaitsRoster ? actor.id : null) });
    return successorOf;
  });
  tellGroupsChanged(services, tx, communityId);
  // After the leavers have gone, so that it does not reach them, and while its author is still an administrator.
  if (plan.announcement)
    await createPost(
      services,
      tx,
      actor,
      postInput.parse({ ...plan.announcement, type: 'announcement', audienceAll: true }),
    );
  // Parents have followed their children by now, so leading a child's class does not make it the parent's own.
  await changeDirectory(services, tx, actor, async (change) => {
    await handOverLeading(change, foreseen, nextIdOf);
    await setRole(change, plan.retiringAdminIds, 'member');
  });

  const outcome = { archived: plan.archiveGroupIds.length, removed: foreseen.leavers.length };
  await logAction(tx, actor, 'new_year_started', outcome);
  return outcome;
}
