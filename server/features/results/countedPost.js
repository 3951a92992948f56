import { prepared } from '../../platform/database/queries.js';
import { found, Refusal } from '../../platform/refusal.js';
import { canSee } from '../posts/audience.js';
import { liveRollGroups } from './roll.js';

export const AUDIENCE_COLUMNS = `p.community_id, p.audience_all,
  ARRAY(SELECT group_id FROM post_groups WHERE post_id = p.id) AS audience_group_ids`;

const COUNTED_POST = prepared(`
  SELECT p.id, p.type, p.title, p.options, p.anonymous, ${AUDIENCE_COLUMNS},
    coalesce((SELECT groups FROM frozen_results WHERE post_id = p.id), ${liveRollGroups('p')}) AS groups
  FROM posts p, memberships m WHERE p.id = $1 AND m.id = $2 AND ${canSee('p', 'm')}`);

/** What results and exports need of a post, with the `groups` that its roll may mention. */
export const findCountedPost = async (db, member, postId) =>
  found(await db.one(COUNTED_POST, [postId, member.id]));

/** Guards everything that tells of people or groups. */
export function requireNamed(post) {
  if (post.anonymous) throw new Refusal(403, 'anonymous_results');
  return post;
}
