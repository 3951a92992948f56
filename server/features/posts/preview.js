import { scopeOf } from '../../../domain/policy.js';
import { pageByName } from '../../platform/paging.js';
import { Refusal } from '../../platform/refusal.js';
import { countInvitees } from '../invites/pending.js';
import { liveGroups, reachOf } from '../members/membership.js';
import { requireMayAddress } from './audience.js';

// Archived groups and former members pass, since a post that is being corrected may have gone to them.
const SAVE_TRIAL = `
  WITH trial AS (
    INSERT INTO posts (community_id, author_id, type, title, answer_per, audience_all, to_chosen_people)
    VALUES ($1, $2, 'survey', '', 'child', $3, true) RETURNING id
  ), aimed AS (
    INSERT INTO post_groups (community_id, post_id, group_id)
    SELECT $1, trial.id, g.id FROM trial, groups g WHERE g.community_id = $1 AND g.id = ANY($4) RETURNING 1
  ), chosen AS (
    INSERT INTO post_members (community_id, post_id, membership_id)
    SELECT $1, trial.id, m.id FROM trial, memberships m WHERE m.community_id = $1 AND m.id = ANY($5) RETURNING 1
  )
  SELECT id, (SELECT count(*) FROM aimed) AS groups, (SELECT count(*) FROM chosen) AS people FROM trial`;

const COUNT = `
  WITH adults AS MATERIALIZED (
    SELECT household_id, has_account,
      CASE WHEN has_account THEN 'account' ELSE (SELECT ${reachOf('m')} FROM memberships m WHERE id = membership_id) END AS reach
    FROM post_audience($1)
  ), households AS (
    SELECT bool_or(has_account) AS has_account, count(*) FILTER (WHERE is_child) AS children
    FROM (SELECT household_id, has_account, false AS is_child FROM adults
      UNION ALL SELECT household_id, false, true FROM post_respondents($1)) people
    GROUP BY household_id
  )
  SELECT * FROM (
    SELECT count(*) AS members, count(*) FILTER (WHERE reach = 'account') AS recipients,
      count(*) FILTER (WHERE reach = 'invited') AS invited, count(*) FILTER (WHERE reach = 'paper') AS paper
    FROM adults
  ) by_reach, (
    SELECT count(*) AS households, coalesce(sum(children), 0) AS children,
      count(*) FILTER (WHERE NOT has_account) AS households_left_out,
      coalesce(sum(children) FILTER (WHERE NOT has_account), 0) AS children_left_out,
      EXISTS (
        SELECT FROM memberships WHERE community_id = $2 AND status = 'active' GROUP BY household_id HAVING count(*) > 1
      ) AS has_shared_households
    FROM households
  ) by_household`;

const LIST = `
  SELECT m.id, page.name_key, m.display_name, ${reachOf('m')} AS reach, ${liveGroups('m', 'id')} AS group_ids
  FROM (
    SELECT id, sort_key AS name_key FROM post_audience($1), LATERAL (
      SELECT id, sort_key FROM memberships WHERE id = membership_id OFFSET 0) person
    WHERE $2::text IS NULL OR (sort_key, id) > ($2, $3) ORDER BY sort_key, id LIMIT $4
  ) page JOIN memberships m USING (id) ORDER BY page.name_key, m.id`;

async function describe(tx, postId, { member, body, query }) {
  const { communityId } = member;
  const { householdsLeftOut, childrenLeftOut, hasSharedHouseholds, ...counts } = await tx.one(COUNT, [
    postId,
    communityId,
  ]);
  const { items, nextCursor } = await pageByName(query, (page) => tx.rows(LIST, [postId, ...page]));
  const scope = scopeOf(member);
  const inScope = (groupId) => !scope || scope.includes(groupId);
  return {
    ...counts,
    invitees: scope ? 0 : await countInvitees(tx, { communityId, ...body }),
    leftOutIfAnonymous: {
      member: counts.invited + counts.paper,
      household: householdsLeftOut,
      child: childrenLeftOut,
    },
    answerPer: ['member', hasSharedHouseholds && 'household', counts.children > 0 && 'child'].filter(Boolean),
    items: items.map((person) => ({ ...person, groupIds: person.groupIds.filter(inScope) })),
    nextCursor,
  };
}

/** Asks the audience rules themselves, about a trial post that is rolled back, so a preview cannot differ from them. */
export function previewAudience(context) {
  const { db, member, body } = context;
  const { audienceAll, audienceGroupIds, audienceMemberIds } = body;
  if (audienceAll || audienceGroupIds.length > 0 || audienceMemberIds.length > 0)
    requireMayAddress(member, body);
  return db.transaction(async (tx) => {
    await tx.run('SAVEPOINT trial');
    const trial = await tx.one(SAVE_TRIAL, [
      member.communityId,
      member.id,
      audienceAll,
      audienceGroupIds,
      audienceMemberIds,
    ]);
    if (trial.groups < audienceGroupIds.length) throw new Refusal(400, 'unknown_group');
    if (trial.people < audienceMemberIds.length) throw new Refusal(400, 'unknown_member');
    const preview = await describe(tx, trial.id, context);
    await tx.run('ROLLBACK TO trial');
    return preview;
  });
}
