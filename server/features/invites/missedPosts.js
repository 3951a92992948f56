import { groupBy } from '../../platform/grouping.js';
import { startRound } from '../delivery/fanOut.js';

const MOST_PROMISED = 10;

const IS_RECENT = `published_at > now() - interval '30 days'`;
const openPostsTo = (membershipId) => `
  SELECT id, community_id, type, urgent, published_at FROM posts
  WHERE community_id = $1 AND status = 'open' AND is_open(status, deadline)
    AND EXISTS (SELECT FROM post_recipients WHERE post_id = posts.id AND membership_id = ${membershipId} OFFSET 0)`;

// A question without a deadline may have been left open for years.
const CLAIM_MISSED_POSTS = `
  WITH noted AS (
    UPDATE invites i SET noted_at = NULL FROM memberships m
    WHERE m.id = ANY($2) AND i.accepted_by = m.user_id AND i.community_id = $1 AND i.noted_at IS NOT NULL
    RETURNING m.id AS membership_id, i.created_at, i.noted_post_ids)
  SELECT promised.*, noted.membership_id FROM noted, LATERAL (
    ${openPostsTo('noted.membership_id')} AND ${IS_RECENT}
      AND (published_at >= noted.created_at OR id = ANY(noted.noted_post_ids))
    ORDER BY published_at DESC LIMIT ${MOST_PROMISED}) promised
  UNION
  SELECT asked.*, listed.id FROM unnest($3::uuid[]) AS listed (id), LATERAL (
    ${openPostsTo('listed.id')} AND type <> 'announcement' AND (deadline IS NOT NULL OR ${IS_RECENT})) asked
  ORDER BY published_at`;

/**
 * Sends newcomers what they missed: the latest posts that a note said were waiting and, to those who were counted
 * before they had an account, every question that is still open.
 */
export async function sendMissedPosts(services, tx, communityId, { membershipIds, listedIds }) {
  const missed = await tx.rows(CLAIM_MISSED_POSTS, [communityId, membershipIds, listedIds]);
  for (const ofPost of groupBy(missed, ({ id }) => id).values())
    await startRound(services, tx, ofPost[0], 'new', {
      membershipIds: ofPost.map(({ membershipId }) => membershipId),
    });
}
