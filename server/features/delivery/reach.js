import { DELIVERY_STATES } from '../../../domain/delivery.js';
import { NO_GROUP } from '../../../domain/groups.js';
import { pageByName } from '../../platform/paging.js';
import { countInvitees } from '../invites/pending.js';
import { findCountedPost, requireNamed } from '../results/countedPost.js';
import { ownRowIn, POST_ROLL, rollOf } from '../results/roll.js';
import { listInvitees } from './invitees.js';

const ROLL = `${POST_ROLL}
  LEFT JOIN ${ownRowIn('post_reads')} r ON true LEFT JOIN ${ownRowIn('deliveries')} d ON true`;

// Until the first round has been worked out, everyone counts as queued.
const STATE = `CASE WHEN d.queued_round_id IS NOT NULL THEN 'queued'
  WHEN p.published_at IS NOT NULL AND NOT EXISTS (SELECT FROM delivery_rounds WHERE post_id = $1) THEN 'queued'
  ELSE coalesce(d.outcome, 'not_sent') END`;

const COUNTS = `
  WITH people AS (SELECT roll.group_ids, r.read_at, ${STATE} AS state FROM ${ROLL})
  SELECT count(*) AS audience_size, count(read_at) AS read, count(*) - count(read_at) AS unread,
    json_build_object(${DELIVERY_STATES.map((state) => `'${state}', count(*) FILTER (WHERE state = '${state}')`)})
      AS deliveries,
    (SELECT json_object_agg(coalesce(group_id::text, '${NO_GROUP}'), counts) FROM (
      SELECT group_id, json_build_object('audienceSize', count(*), 'read', count(read_at)) AS counts
      FROM people LEFT JOIN unnest(group_ids) group_id ON true GROUP BY group_id) counted) AS by_group,
    (SELECT invited FROM frozen_results WHERE post_id = $1) AS invited,
    (SELECT max(created_at) FROM delivery_rounds WHERE post_id = $1 AND occasion IN ('unread', 'unanswered'))
      AS reminded_at
  FROM people`;

export async function readReach({ db, member, params }) {
  const post = requireNamed(await findCountedPost(db, member, params.postId));
  const { byGroup, invited, ...counts } = await db.one(COUNTS, [post.id]);
  const groups = [...post.groups, { id: NO_GROUP, name: null }]
    .filter(({ id }) => (post.audienceAll ? byGroup?.[id] : post.audienceGroupIds.includes(id)))
    .map((group) => ({ ...group, audienceSize: 0, read: 0, ...byGroup?.[group.id] }));
  return { ...counts, invited: invited ?? (await countInvitees(db, post)), groups };
}

const FILTERS = {
  all: 'true',
  read: 'r.read_at IS NOT NULL',
  unread: 'r.read_at IS NULL',
  undelivered: `${STATE} <> 'sent'`,
};

// Groups and addresses are looked up for the page alone. Someone who has left keeps their address to themselves.
const recipientsSql = (show) => `
  SELECT page.*, who.display_name, who.group_names, u.email, u.phone
  FROM (
    SELECT roll.membership_id AS id, roll.name_key, r.read_at, ${STATE} AS state,
      CASE WHEN d.queued_round_id IS NULL THEN d.failure END AS failure
    FROM ${ROLL}
    WHERE ${FILTERS[show]} AND ($2::text IS NULL OR (roll.name_key, roll.membership_id) > ($2, $3::uuid))
      AND ($5::text IS NULL OR $5 = ANY(coalesce(nullif(roll.group_ids::text[], '{}'), '{${NO_GROUP}}')))
    ORDER BY name_key, id LIMIT $4
  ) page
  JOIN posts p ON p.id = $1
  JOIN LATERAL (SELECT * FROM ${rollOf('p')} roll WHERE roll.membership_id = page.id LIMIT 1) who ON true
  LEFT JOIN memberships m ON m.id = page.id AND m.status = 'active'
  LEFT JOIN users u ON u.id = m.user_id
  ORDER BY page.name_key, page.id`;

export async function listRecipients({ db, member, params, query }) {
  const post = requireNamed(await findCountedPost(db, member, params.postId));
  if (query.show === 'invited') return listInvitees(db, post, query);
  return pageByName(query, (page) => db.rows(recipientsSql(query.show), [post.id, ...page, query.groupId]));
}
