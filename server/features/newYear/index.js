import { confirmedNewYear, newYearPlan } from '../../../domain/newYear.js';
import { lockAs } from '../../platform/communityLock.js';
import { Refusal } from '../../platform/refusal.js';
import { carryOut } from './carryOut.js';
import { readOutlook } from './outlook.js';
import { previewNewYear } from './preview.js';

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

    const { preview, foreseen } = await previewNewYear(tx, member, plan);
    if (preview.previewKey !== previewKey) throw new Refusal(409, 'preview_outdated');
    const outcome = await carryOut(context, tx, member, plan, foreseen);
    await tx.run(
      'INSERT INTO new_years (community_id, actor_id, preview_key, outcome) VALUES ($1, $2, $3, $4)',
      [...key, outcome],
    );
    return outcome;
  });
}

const routes = [
  {
    method: 'get',
    path: '/new-year',
    access: 'admin',
    summary: "Read when the last new year began, and where each group's people would go in the next",
    handle: readOutlook,
  },
  {
    method: 'post',
    path: '/new-year/preview',
    access: 'admin',
    summary: 'Show what a new year would change',
    body: newYearPlan,
    handle: async ({ db, member, body }) =>
      (await db.snapshot((tx) => previewNewYear(tx, member, body))).preview,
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
