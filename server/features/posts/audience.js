import { LIMITS } from '../../../domain/limits.js';
import { mayAddress } from '../../../domain/policy.js';
import { MIN_ANONYMOUS_AUDIENCE } from '../../../domain/posts.js';
import { prepared } from '../../platform/database/queries.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { Refusal } from '../../platform/refusal.js';

// Setting a post's audience, and checking it. Who is in it is written once, in migrations/022_audience.sql.

/** The socket rooms that hold a published post's audience. */
export const audienceRooms = ({ communityId, audienceAll, audienceGroupIds, audienceMemberIds = [] }) =>
  audienceAll
    ? [rooms.community(communityId)]
    : [...audienceGroupIds.map(rooms.group), ...audienceMemberIds.map(rooms.member)];

const ADD_GROUPS = prepared(`
  INSERT INTO post_groups (community_id, post_id, group_id)
  SELECT community_id, $2, id FROM groups WHERE community_id = $1 AND id = ANY($3) AND archived_at IS NULL`);

const ADD_MEMBERS = `
  INSERT INTO post_members (community_id, post_id, membership_id)
  SELECT m.community_id, $2, m.id
  FROM unnest($3::uuid[]) chosen (id), LATERAL (SELECT * FROM memberships WHERE id = chosen.id OFFSET 0) m
  WHERE m.community_id = $1 AND m.status = 'active'`;

/** Addresses the post to these live groups and active members as well. */
export async function addAudience(tx, { communityId }, postId, groupIds, memberIds) {
  const addAll = async (sql, ids, refusal) => {
    if (ids.length > 0 && (await tx.run(sql, [communityId, postId, ids])) < ids.length)
      throw new Refusal(400, refusal);
  };
  await addAll(ADD_GROUPS, groupIds, 'unknown_group');
  await addAll(ADD_MEMBERS, memberIds, 'unknown_recipient');
}

export async function dropAudience(tx, postId, groupIds, memberIds) {
  await tx.run('DELETE FROM post_groups WHERE post_id = $1 AND group_id = ANY($2)', [postId, groupIds]);
  await tx.run('DELETE FROM post_members WHERE post_id = $1 AND membership_id = ANY($2)', [
    postId,
    memberIds,
  ]);
}

export const hasArchivedGroup = (tx, post) =>
  tx.value('SELECT EXISTS (SELECT FROM groups WHERE id = ANY($1) AND archived_at IS NOT NULL)', [
    post.audienceGroupIds,
  ]);

export function requireMayAddress(member, content) {
  if (!mayAddress(member, content)) throw new Refusal(403, 'outside_own_groups');
}

// Brothers and sisters have one voter between them, so they count once.
const COUNT_ANSWERERS = `
  SELECT count(DISTINCT CASE WHEN $2 = 'member' THEN respondent_id ELSE household_id END) FROM post_respondents($1)`;

/** Why the post could not be answered as it is meant to be, if so. */
export async function whyUnanswerable(tx, { id, anonymous, answerPer }) {
  if (!anonymous && answerPer !== 'child') return undefined;
  const answerers = await tx.value(COUNT_ANSWERERS, [id, answerPer]);
  if (anonymous) return answerers < MIN_ANONYMOUS_AUDIENCE ? 'too_few_voters' : undefined;
  return answerers === 0 ? 'no_children_addressed' : undefined;
}

// More than enough rows to find three voters, even if each of them votes for several children.
const COUNT_FIRST_VOTERS = prepared(`
  SELECT count(DISTINCT coalesce(saved_by, membership_id))
  FROM (SELECT * FROM responses WHERE post_id = $1 LIMIT ${MIN_ANONYMOUS_AUDIENCE * LIMITS.childrenPerHousehold}) cast_first`);

/**
 * Whether so many have left an anonymous vote that its counts would give a new ballot away. Someone who has voted
 * and stayed is counted twice, since the answer would otherwise show whether those who left had voted.
 */
export async function hasTooFewVotersLeft(tx, { id, answerPer }) {
  const voters = await tx.value(COUNT_FIRST_VOTERS, [id]);
  if (voters >= MIN_ANONYMOUS_AUDIENCE) return false;
  return voters + (await tx.value(COUNT_ANSWERERS, [id, answerPer])) < MIN_ANONYMOUS_AUDIENCE;
}

export async function requireAnswerable(tx, post) {
  const reason = await whyUnanswerable(tx, post);
  if (reason) throw new Refusal(400, reason, { min: MIN_ANONYMOUS_AUDIENCE });
}

/** Those who join its groups later will still find it, so an author may send it all the same. */
export const reachesNobody = async (db, post) =>
  !post.audienceAll && !(await db.value(prepared('SELECT true FROM post_audience($1) LIMIT 1'), [post.id]));
