import { DELIVERY_STATES } from '../../../domain/delivery.js';
import { NO_GROUP } from '../../../domain/groups.js';
import { statement } from '../../platform/database/statement.js';
import { aimedGroupsOf } from '../results/countedPost.js';
import { isOnList, pageByReading } from '../results/lists.js';
import { respondentsOf, rowOfAdults } from '../results/respondents.js';
import { countUnlisted } from '../results/tally.js';
import { listInvitees } from './invitees.js';
import { lastRemindedAt } from './reminders.js';

/**
 * A post's respondents, each with the `state` of the message to them. A household or child has been reached
 * if either adult has. Until the first round has been worked out, everyone with an account counts as queued.
 */
function withDeliveries(post, bind) {
  const postId = `${bind(post.id)}::uuid`;
  const order = `outcome IS DISTINCT FROM 'sent', queued_round_id IS NULL, outcome`;
  const delivery = rowOfAdults(post, { table: 'deliveries', postId, who: 'who', order });
  return `(
    SELECT who.*, CASE WHEN latest.queued_round_id IS NULL THEN latest.failure END AS failure,
      CASE WHEN reach <> 'account' THEN reach
        WHEN latest.queued_round_id IS NOT NULL THEN 'queued'
        WHEN ${Boolean(post.publishedAt)} AND NOT EXISTS (SELECT FROM delivery_rounds WHERE post_id = ${postId})
          THEN 'queued'
        ELSE coalesce(latest.outcome, 'not_sent') END AS state
    FROM ${respondentsOf(post, bind)} who LEFT JOIN LATERAL ${delivery} latest ON true)`;
}

const countReaders = (post) =>
  statement(
    (bind) => `
    WITH people AS (SELECT group_ids, read_at, state FROM ${withDeliveries(post, bind)} who)
    SELECT count(*) AS audience_size, count(read_at) AS read, count(*) - count(read_at) AS unread,
      json_build_object(${DELIVERY_STATES.map((state) => `'${state}', count(*) FILTER (WHERE state = '${state}')`)})
        AS deliveries,
      json_build_object(
        'invited', count(*) FILTER (WHERE state = 'invited'), 'paper', count(*) FILTER (WHERE state = 'paper'),
        'waiting', count(*) FILTER (WHERE state IN ('invited', 'paper') AND read_at IS NULL)) AS without_account,
      (SELECT json_object_agg(coalesce(group_id::text, '${NO_GROUP}'), counts) FROM (
        SELECT group_id, json_build_object('audienceSize', count(*), 'read', count(read_at)) AS counts
        FROM people LEFT JOIN unnest(group_ids) group_id
          ON group_id = ANY(${bind(post.groups.map(({ id }) => id))}::uuid[])
        GROUP BY group_id) counted) AS by_group
    FROM people`,
  );

export async function readReach(db, post) {
  const { byGroup, ...counts } = await db.one(...countReaders(post));
  const aimed = aimedGroupsOf(post);
  const held = [...post.groups, { id: NO_GROUP, name: null }].filter(({ id }) => byGroup?.[id]);
  return {
    ...counts,
    scope: post.scope,
    invited: await countUnlisted(db, post),
    remindedAt: await lastRemindedAt(db, post),
    groups: (aimed.length > 0 ? aimed : held).map((group) => ({
      ...group,
      audienceSize: 0,
      read: 0,
      ...byGroup?.[group.id],
    })),
  };
}

export function listRecipients(db, post, { show, ...query }) {
  if (show === 'invited') return post.scope ? { items: [], nextCursor: null } : listInvitees(db, post, query);
  const isUndelivered = show === 'undelivered';
  const rowsOf = (bind) => `
    SELECT respondent_id AS id, sort_key, state, failure FROM ${withDeliveries(post, bind)} who
    WHERE ${isOnList(post, bind, { ...query, list: isUndelivered ? 'all' : show })}
      AND ${isUndelivered ? `state <> 'sent'` : 'true'}`;
  return pageByReading(db, post, query, rowsOf, ({ person }, { id, state, failure }) => {
    const { email = null, phone = null } = person.adults.find((adult) => adult.email ?? adult.phone) ?? {};
    return { id, ...person, state, failure, email, phone };
  });
}
