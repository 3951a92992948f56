import { chosenLeaderIds, existsNextYear } from '../../../domain/newYear.js';
import { asDialled } from '../../../domain/text.js';
import { Refusal } from '../../platform/refusal.js';
import { digest } from '../../platform/secrets.js';
import { requireLiveGroups } from '../members/groups.js';
import { activeAmong } from '../members/membership.js';
import { requireAccounts } from '../members/people.js';
import { readDirectory } from './directory.js';
import { foreseeNewYear } from './foresee.js';
import { readYearsBegun } from './outlook.js';

const idsOf = (some) => some.map(({ id }) => id);
const named = ({ id, displayName }) => ({ id, displayName });
const withGroups = ({ id, displayName, role, groupIds, reason }) => ({
  id,
  displayName,
  role,
  groupIds,
  reason,
});

async function checkPlan(tx, { id, communityId }, plan) {
  if (plan.leaverIds.includes(id)) throw new Refusal(400, 'new_year_removes_self');
  const destinationIds = plan.moves.flatMap(({ toGroupId }) => toGroupId ?? []);
  const ledIds = plan.leaders.map(({ groupId }) => groupId);
  await requireLiveGroups(tx, communityId, [
    ...plan.archiveGroupIds,
    ...plan.leaverGroupIds,
    ...plan.disregardedGroupIds,
    ...plan.moves.map(({ groupId }) => groupId),
    ...destinationIds,
    ...ledIds,
  ]);
  if (![...destinationIds, ...ledIds].every((groupId) => existsNextYear(plan, groupId)))
    throw new Refusal(400, 'unknown_group');

  const appointedIds = [...plan.newAdminIds, ...chosenLeaderIds(plan)];
  const activeIds = new Set(
    await activeAmong(tx, communityId, [
      ...plan.leaverIds,
      ...plan.keptIds,
      ...plan.retiringAdminIds,
      ...appointedIds,
    ]),
  );
  if (!appointedIds.every((memberId) => activeIds.has(memberId))) throw new Refusal(400, 'unknown_member');
  await requireAccounts(tx, appointedIds);
}

/** What is addressed to the groups that are archived, and the recruitment places of those who go. */
async function readLooseEnds(tx, communityId, plan, { leavers, staying, leavingChildren }) {
  const values = [communityId, plan.archiveGroupIds];
  const heldPosts = await tx.rows(
    `SELECT id, title FROM posts WHERE community_id = $1 AND published_at IS NULL AND retracted_at IS NULL
       AND id IN (SELECT post_id FROM post_groups WHERE group_id = ANY($2)) ORDER BY scheduled_for, id`,
    values,
  );
  const joinLinks = await tx.rows(
    `SELECT l.id, g.name AS group_name FROM join_links l JOIN groups g ON g.id = l.group_id
     WHERE l.community_id = $1 AND l.group_id = ANY($2) AND l.revoked_at IS NULL ORDER BY g.position`,
    values,
  );
  const applicantIds = await tx.column(
    `SELECT respondent_id FROM responses WHERE post_id = ANY(ARRAY(
       SELECT id FROM posts WHERE community_id = $1 AND type = 'recruitment' AND is_open(status, deadline)
         AND is_out(published_at, retracted_at)))`,
    [communityId],
  );
  const goneIds = new Set([
    ...idsOf([...leavers, ...leavingChildren]),
    ...leavers.map((one) => one.householdId),
  ]);
  for (const { householdId } of staying) goneIds.delete(householdId);
  return { heldPosts, joinLinks, freedPlaces: applicantIds.filter((id) => goneIds.has(id)).length };
}

/** How many children go from each group to each other, in the community's order. */
function countMoves(groups, children) {
  const names = new Map(groups.map(({ id, name }) => [id, name]));
  const moves = new Map();
  for (const { from, to } of children.flatMap((child) => child.moves))
    if (to)
      moves.set(from, { from: names.get(from), to: names.get(to), count: (moves.get(from)?.count ?? 0) + 1 });
  return groups.flatMap(({ id }) => moves.get(id) ?? []);
}

function wordInvitations(groups, { leavers, staying, endingInvitations, lastingInvitations }) {
  const members = new Map([...leavers, ...staying].map((member) => [member.id, member]));
  const worded = ({ id, membershipId, displayName, destination }) => ({
    id,
    displayName: members.get(membershipId)?.displayName || displayName || asDialled(destination),
  });
  return {
    ending: endingInvitations.map(worded),
    lasting: lastingInvitations.map((invite) => {
      const groupIds = [...invite.nextGroupIds, ...(members.get(invite.membershipId)?.nextGroupIds ?? [])];
      return {
        ...worded(invite),
        groupNames: groups.filter(({ id }) => groupIds.includes(id)).map(({ name }) => name),
      };
    }),
  };
}

/** What `plan` would do now: the `preview` to show, and what is `foreseen` in full for carrying it out. */
export async function previewNewYear(tx, actor, plan) {
  const { communityId } = actor;
  const { yearsBegun, lastYear } = await readYearsBegun(tx, communityId);
  if ((plan.yearsBegun ?? yearsBegun) !== yearsBegun) throw new Refusal(409, 'new_year_already_started');
  await checkPlan(tx, actor, plan);
  const directory = await readDirectory(tx, communityId);
  const foreseen = foreseeNewYear(plan, directory, actor.id);
  if (foreseen.admins.length === 0) throw new Refusal(409, 'last_admin');

  const { groups } = directory;
  const counted = (children) => children.filter(({ isCounted }) => isCounted);
  const stayingChildren = counted(foreseen.stayingChildren);
  const looseEnds = await readLooseEnds(tx, communityId, plan, foreseen);
  const preview = {
    lastYear,
    leavers: foreseen.leavers.map(withGroups),
    spared: foreseen.spared.map(withGroups),
    admins: foreseen.admins.map(withGroups),
    ungrouped: foreseen.ungrouped.map(named),
    stayingCount: foreseen.staying.length,
    askedCount: foreseen.staying.filter(({ hasAccount }) => hasAccount).length,
    movedListedCount: foreseen.staying.filter(({ addedGroupIds }) => addedGroupIds.length > 0).length,
    archivedGroups: groups
      .filter(({ id }) => plan.archiveGroupIds.includes(id))
      .map(({ id, name, selfJoin }) => ({ id, name, selfJoin })),
    children: {
      leaving: counted(foreseen.leavingChildren).map(named),
      moves: countMoves(groups, stayingChildren),
      withoutClass: stayingChildren.filter(({ losesClass }) => losesClass).map(named),
    },
    leaders: foreseen.leaders.map(({ group, people }) => ({
      groupId: group.id,
      groupName: group.name,
      people: people.map(named),
    })),
    invitations: wordInvitations(groups, foreseen),
    ...looseEnds,
    scheduledPosts: looseEnds.heldPosts.length,
  };

  // Differs as soon as the run would do something that was not shown, or another new year has begun.
  const shown = [
    preview.leavers,
    preview.admins,
    preview.children.leaving,
    preview.children.withoutClass,
    preview.invitations.ending,
    foreseen.lastingInvitations.filter(({ moves }) => moves.length > 0),
    preview.heldPosts,
    preview.joinLinks,
    ...preview.leaders.map(({ people }) => people),
  ].map((some) => idsOf(some).sort());
  const previewKey = digest(JSON.stringify([yearsBegun, plan, shown, preview.children.moves]));
  return { preview: { ...preview, previewKey }, foreseen: { ...foreseen, groups } };
}
