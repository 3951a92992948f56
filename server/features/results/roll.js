import { isTargeted } from '../posts/audience.js';

// A post's roll is the people whom it counts. `post` names a row of `posts` in the caller's SQL.

/** An archived group still shows in the results of the posts that were aimed at it. */
const showsIn = (post, group) => `(${group}.archived_at IS NULL
  OR ${group}.id IN (SELECT group_id FROM post_groups WHERE post_id = ${post}.id))`;

// `NOT IN` is hashed once for the whole roll, where a join would run again for each person.
const groupIdsOfPerson = (post) => `ARRAY(
  SELECT group_id FROM membership_groups WHERE membership_id = person.id AND NOT ${post}.anonymous
    AND group_id NOT IN (
      SELECT id FROM groups hidden WHERE community_id = ${post}.community_id AND NOT ${showsIn(post, 'hidden')}))`;

const groupNamesOfPerson = (post) => `ARRAY(
  SELECT shown.name FROM membership_groups link JOIN groups shown ON shown.id = link.group_id
  WHERE link.membership_id = person.id AND NOT ${post}.anonymous AND ${showsIn(post, 'shown')}
  ORDER BY shown.position, shown.id)`;

export const liveRoll = (post) => `
  SELECT person.id AS membership_id,
    CASE WHEN ${post}.anonymous THEN '' ELSE person.display_name END AS display_name,
    CASE WHEN ${post}.anonymous THEN '' ELSE person.name_key END AS name_key,
    ${groupIdsOfPerson(post)} AS group_ids, ${groupNamesOfPerson(post)} AS group_names,
    person.role, person.joined_at
  FROM memberships person
  WHERE person.community_id = ${post}.community_id AND (${isTargeted(post, 'person')}
    OR person.id IN (SELECT membership_id FROM responses WHERE post_id = ${post}.id)
    OR person.id IN (SELECT membership_id FROM anonymous_audiences WHERE post_id = ${post}.id))`;

/**
 * For `FROM posts p, LATERAL ${rollOf('p')} roll`: rows of `membership_id, display_name, name_key, group_ids,
 * group_names, role, joined_at`, as they are now or as they stood at the close. An anonymous vote's have
 * no names or groups. The names are in the community's order, and the ids in none.
 */
export const rollOf = (post) => `(${liveRoll(post)} AND ${post}.status = 'open'
  UNION ALL
  SELECT membership_id, display_name, name_key, group_ids, group_names, role, joined_at
  FROM frozen_rolls WHERE post_id = ${post}.id AND ${post}.status = 'closed')`;

/** Post $1 as `p`, with its roll as `roll`. */
export const POST_ROLL = `posts p JOIN LATERAL ${rollOf('p')} roll ON p.id = $1`;

/**
 * Each person's row for the post, to LEFT JOIN to `POST_ROLL`. The planner expects one row for a new post,
 * and with a plain join would scan them all for each person.
 */
export const ownRowIn = (table) =>
  `LATERAL (SELECT * FROM ${table} WHERE post_id = $1 AND membership_id = roll.membership_id LIMIT 1)`;

/** The `[{id, name}]` of every group that an open post's roll may mention. */
export const liveRollGroups = (post) => `(
  SELECT coalesce(jsonb_agg(jsonb_build_object('id', shown.id, 'name', shown.name)
    ORDER BY shown.position, shown.id), '[]')
  FROM groups shown WHERE shown.community_id = ${post}.community_id AND ${showsIn(post, 'shown')})`;
