import { canRemind } from '../../../domain/delivery.js';
import { isTimeToRemind, MINUTES_BETWEEN_REMINDERS } from '../../../domain/reminders.js';
import { isFull } from '../../../domain/tally.js';
import { asLeader, lockCommunity } from '../../platform/communityLock.js';
import { statement } from '../../platform/database/statement.js';
import { Refusal } from '../../platform/refusal.js';
import { startRound } from '../delivery/fanOut.js';
import { logAction } from '../members/actionLog.js';
import { findCountedPost, readCountedPost } from '../results/countedPost.js';
import { isOnList } from '../results/lists.js';
import { respondentsOf } from '../results/respondents.js';
import { countRespondents } from '../results/tally.js';

const LIST_OF = { unread: 'unread', unanswered: 'non-responders' };

export const lastRemindedAt = (db, { id, scope }) =>
  db.value(
    'SELECT max(created_at) FROM reminders WHERE post_id = $1 AND coalesce(group_ids && $2::uuid[], true)',
    [id, scope],
  );

/** Whom reminders of this kind have just covered: everyone, or some leaders' groups. */
async function recentlyCovered(tx, post, who) {
  const recent = await tx.rows(
    `SELECT group_ids, ceil($3::integer - date_part('epoch', now() - created_at) / 60) AS minutes_left FROM reminders
     WHERE post_id = $1 AND who = $2 AND created_at > now() - make_interval(mins => $3::integer)`,
    [post.id, who, MINUTES_BETWEEN_REMINDERS],
  );
  const groupIds = recent.flatMap((reminder) => reminder.groupIds ?? []);
  return {
    groupIds,
    coversAll:
      recent.some((reminder) => !reminder.groupIds) ||
      Boolean(post.scope?.every((id) => groupIds.includes(id))),
    minutes: Math.max(1, ...recent.map(({ minutesLeft }) => minutesLeft)),
  };
}

/**
 * The adults to remind are taken from the list that the sender sees, so the two cannot disagree. A push reaches
 * only a running app, so someone with mail off is sent one, but is not in the `count`.
 */
async function findDue(tx, post, who, exceptGroupIds) {
  const listed = await tx.column(
    ...statement(
      (bind) => `
      SELECT adult_ids FROM ${respondentsOf(post, bind)} who
      WHERE ${isOnList(post, bind, { list: LIST_OF[who] })} AND NOT group_ids && ${bind(exceptGroupIds)}::uuid[]`,
    ),
  );
  const recipients = await tx.rows(
    `SELECT membership_id AS id, takes_messages, CASE $2::text WHEN 'unread' THEN unread ELSE unanswered END AS is_due
     FROM post_recipients WHERE post_id = $1`,
    [post.id, who],
  );
  const onList = new Set(listed.flat());
  const due = recipients.filter(({ id, isDue }) => isDue && onList.has(id));
  const reachable = new Set(recipients.filter(({ takesMessages }) => takesMessages).map(({ id }) => id));
  return {
    membershipIds: due.map(({ id }) => id),
    count: due.filter(({ takesMessages }) => takesMessages).length,
    unreachable: listed.filter((adultIds) => !adultIds.some((id) => reachable.has(id))).length,
  };
}

// Compared before and after moving someone, an anonymous vote's figures would show whether they had voted.
const replyFor = (post, { count, unreachable }) =>
  post.anonymous ? { count: null, unreachable: null } : { count, unreachable };

async function send(services, tx, post, { who, due, clientId, beforeDeadline = false }) {
  const { count, unreachable } = replyFor(post, due);
  await tx.run(
    `INSERT INTO reminders (community_id, post_id, client_id, who, group_ids, before_deadline, reminded, unreachable)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [post.communityId, post.id, clientId, who, post.scope, beforeDeadline, count, unreachable],
  );
  await startRound(services, tx, post, who, { membershipIds: due.membershipIds });
}

const hasNoPlaceLeft = async (tx, post) =>
  post.type === 'recruitment' && isFull(post, (await countRespondents(tx, { ...post, scope: null })).total);

export const remind = asLeader(async (context, tx) => {
  const { member, params } = context;
  const { who, clientId } = context.body;
  const post = await findCountedPost(tx, member, params.postId);
  const firstReply = await tx.one(
    `SELECT reminded AS count, unreachable FROM reminders
     WHERE post_id = $1 AND client_id = $2 AND who = $3 AND group_ids IS NOT DISTINCT FROM $4`,
    [post.id, clientId, who, post.scope],
  );
  if (firstReply) return firstReply;

  if (!canRemind(post, who)) throw new Refusal(409, 'cannot_remind');
  if (who === 'unanswered' && (await hasNoPlaceLeft(tx, post))) throw new Refusal(409, 'full');
  const { coversAll, groupIds, minutes } = await recentlyCovered(tx, post, who);
  if (coversAll) throw new Refusal(429, 'reminded_recently', { minutes });

  const due = await findDue(tx, post, who, groupIds);
  if (post.anonymous || due.membershipIds.length > 0) {
    await send(context, tx, post, { who, due, clientId });
    await logAction(tx, member, 'post_reminded', { title: post.title });
  } else if (groupIds.length > 0 && (await findDue(tx, post, who, [])).membershipIds.length > 0) {
    throw new Refusal(429, 'reminded_recently', { minutes });
  }
  return replyFor(post, due);
});

// The day before a deadline begins less than 49 hours ahead of it, even where the clocks change.
const AWAITING_REMINDER = `
  SELECT p.id, p.community_id, p.deadline, p.published_at, c.time_zone
  FROM posts p JOIN communities c ON c.id = p.community_id AND c.deleted_at IS NULL
  WHERE p.remind_before_deadline AND p.status = 'open' AND p.type <> 'announcement'
    AND p.published_at IS NOT NULL AND p.retracted_at IS NULL
    AND p.deadline BETWEEN $1 AND $1::timestamptz + interval '49 hours' AND ($2::uuid IS NULL OR p.id = $2)
    AND NOT EXISTS (SELECT FROM reminders WHERE post_id = p.id AND before_deadline)`;

/** Every process runs this. Each post is looked at again under its community's lock, so only one sends. */
export async function remindBeforeDeadlines(services, now) {
  const duePosts = async (db, postId) =>
    (await db.rows(AWAITING_REMINDER, [now, postId])).filter((post) => isTimeToRemind(post, now));
  for (const { id, communityId } of await duePosts(services.db, null)) {
    await services.db.transaction(async (tx) => {
      await lockCommunity(tx, communityId);
      if ((await duePosts(tx, id)).length === 0) return;
      const post = await readCountedPost(tx, id);
      if (await hasNoPlaceLeft(tx, post)) return;
      const { coversAll, groupIds } = await recentlyCovered(tx, post, 'unanswered');
      const due = coversAll
        ? { membershipIds: [], count: 0, unreachable: 0 }
        : await findDue(tx, post, 'unanswered', groupIds);
      await send(services, tx, post, { who: 'unanswered', due, beforeDeadline: true });
    });
  }
}
