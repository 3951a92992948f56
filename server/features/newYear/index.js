import { confirmedNewYear, newYearPlan } from '../../../domain/newYear.js';
import { postInput } from '../../../domain/postInputs.js';
import { lockAs } from '../../platform/communityLock.js';
import { Refusal } from '../../platform/refusal.js';
import { logAction } from '../members/actionLog.js';
import { changeDirectory } from '../members/changes.js';
import {
  createGroups,
  orderGroups,
  readLiveGroups,
  setArchived,
  tellGroupsChanged,
} from '../members/groups.js';
import { removeMembers, setRole } from '../members/people.js';
import { createPost } from '../posts/publish.js';
import { previewNewYear } from './preview.js';

/** Each fresh group takes the name, kind and place of the one it follows, and nothing else. */
async function turnOverGroups(change, { archiveGroupIds, renewGroups }) {
  const { tx, communityId } = change;
  const groups = await readLiveGroups(tx, communityId);
  await setArchived(change, archiveGroupIds, true);
  if (renewGroups) {
    const old = groups.filter((group) => archiveGroupIds.includes(group.id));
    const fresh = await createGroups(tx, communityId, old);
    await orderGroups(
      tx,
      communityId,
      groups.map((group) => (fresh[old.indexOf(group)] ?? group).id),
    );
  }
}

const askToRegroup = (tx, communityId) =>
  tx.column(
    `UPDATE memberships SET profile_complete = false, asked_to_regroup = true
     WHERE community_id = $1 AND status = 'active' AND profile_complete RETURNING id`,
    [communityId],
  );

async function carryOut(services, tx, actor, plan, preview) {
  const { communityId } = actor;
  await changeDirectory(services, tx, actor, async (change) => {
    await setRole(change, plan.newAdminIds, 'admin');
    const leaverIds = preview.leavers.map(({ id }) => id);
    await removeMembers(
      change,
      leaverIds.filter((id) => plan.leaverIds.includes(id)),
    );
    await removeMembers(change, leaverIds, 'graduated');
    await turnOverGroups(change, plan);
    if (plan.askToRegroup) change.note({ adults: await askToRegroup(tx, communityId) });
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
  await changeDirectory(services, tx, actor, (change) => setRole(change, plan.retiringAdminIds, 'member'));

  const outcome = { archived: preview.archivedGroups.length, removed: preview.leavers.length };
  await logAction(tx, actor, 'new_year_started', outcome);
  return outcome;
}

function startNewYear(context) {
  const { db, member } = context;
  const { previewKey, ...plan } = context.body;
  const key = [member.communityId, member.id, previewKey];
  return db.transaction(async (tx) => {
    const caller = await lockAs(tx, member, 'member');
    const earlier = await tx.value(
      'SELECT outcome FROM new_years WHERE community_id = $1 AND actor_id = $2 AND preview_key = $3',
      key,
    );
    if (earlier) return earlier;
    if (!caller.isAdmin) throw new Refusal(403, 'admin_only');

    const preview = await previewNewYear(tx, member, plan);
    if (preview.previewKey !== previewKey) throw new Refusal(409, 'preview_outdated');
    const outcome = await carryOut(context, tx, member, plan, preview);
    await tx.run(
      'INSERT INTO new_years (community_id, actor_id, preview_key, outcome) VALUES ($1, $2, $3, $4)',
      [...key, outcome],
    );
    return outcome;
  });
}

const routes = [
  {
    method: 'post',
    path: '/new-year/preview',
    access: 'admin',
    summary: 'Show what a new year would change',
    body: newYearPlan,
    handle: ({ db, member, body }) => db.snapshot((tx) => previewNewYear(tx, member, body)),
  },
  {
    method: 'post',
    path: '/new-year',
    // The handler checks the role, since someone who repeats the request may have just handed theirs over.
    access: 'member',
    summary: 'Start a new year as previewed (administrators only; safe to repeat)',
    body: confirmedNewYear,
    handle: startNewYear,
  },
];

export default { routes };
