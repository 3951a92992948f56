import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { isPressing } from '../../../domain/delivery.js';
import { groupBy } from '../../platform/grouping.js';
import { FAN_OUT } from '../../platform/lanes.js';
import { queueMessages } from '../../platform/messages/queue.js';
import { reachChanged } from './live.js';
import { headline, readWording } from './wording.js';

// The first messages leave, and other communities' work gets in, while the rest are still being queued.
const PIECE = 250;
const LONGEST_REST_MS = 1000;
const REMINDERS = ['unread', 'unanswered'];

/**
 * Has a post sent out. It costs the request one job, however many people that will reach.
 * `limits` may have `membershipIds` and `exceptGroupIds`. With `evenIfTried`, a post is new to all who were never sent it.
 */
export const startRound = ({ jobs }, tx, post, occasion, limits = {}) =>
  jobs.enqueue(tx, FAN_OUT, 'fanOutPost', [
    {
      roundId: randomUUID(),
      postId: post.id,
      communityId: post.communityId,
      canWait: !isPressing(post),
      occasion,
      ...limits,
    },
  ]);

// Nobody is told twice that a post is new, and someone who first hears of it through an edit is told it is new.
// A reminder adds nothing to a message that is still waiting.
const QUEUE_PIECE = `
  WITH due AS MATERIALIZED (
    SELECT community_id, membership_id, user_id, language, destination, takes_messages, takes_push
    FROM post_recipients r
    WHERE post_id = $1 AND ($4::uuid IS NULL OR membership_id > $4) AND ($5::uuid[] IS NULL OR membership_id = ANY($5))
      AND CASE $3::text WHEN 'unread' THEN unread WHEN 'unanswered' THEN unanswered ELSE true END
      AND NOT EXISTS (SELECT FROM membership_groups WHERE membership_id = r.membership_id AND group_id = ANY($6))
    ORDER BY membership_id LIMIT ${PIECE}
  ), queued AS (
    INSERT INTO deliveries AS d (community_id, post_id, membership_id, queued_round_id, occasion)
    SELECT community_id, $1, membership_id, $2, CASE $3 WHEN 'edited' THEN 'new' ELSE $3 END FROM due
    ON CONFLICT (post_id, membership_id) DO UPDATE SET queued_round_id = $2, occasion = $3
    WHERE CASE $3
        WHEN 'new' THEN d.outcome IS NULL AND d.queued_round_id IS NULL OR $7 AND d.outcome IS DISTINCT FROM 'sent'
        WHEN 'edited' THEN true
        ELSE d.queued_round_id IS NULL OR d.occasion NOT IN ('new', 'edited') END
      AND (SELECT takes_messages FROM post_recipients WHERE post_id = $1 AND membership_id = d.membership_id)
    RETURNING membership_id, occasion, outcome
  )
  SELECT membership_id AS id, community_id, user_id, language, destination, takes_push,
    queued.occasion IS NOT NULL AS is_queued, coalesce(queued.occasion, $3) AS occasion, queued.outcome
  FROM due LEFT JOIN queued USING (membership_id) ORDER BY membership_id`;

/** Queues the round's next piece, and gives its people. A round that was cut short carries on where it stopped. */
async function queuePiece(services, tx, post, round) {
  const { roundId, postId, occasion, membershipIds, exceptGroupIds = [], evenIfTried = false } = round;
  const { finished, queuedUpTo } = await tx.one(
    `INSERT INTO delivery_rounds AS r (id, post_id, occasion, finished) VALUES ($1, $2, $3, false)
     ON CONFLICT (id) DO UPDATE SET finished = r.finished RETURNING finished, queued_up_to`,
    [roundId, postId, occasion],
  );
  if (finished) return [];
  const values = [postId, roundId, occasion, queuedUpTo, membershipIds, exceptGroupIds, evenIfTried];
  const people = await tx.rows(QUEUE_PIECE, values);
  await tx.run('UPDATE delivery_rounds SET queued_up_to = $2, finished = $3 WHERE id = $1', [
    roundId,
    people.at(-1)?.id,
    people.length < PIECE,
  ]);
  const queued = people.filter(({ isQueued }) => isQueued);
  const isSecondCopy = ({ outcome }) => REMINDERS.includes(occasion) && outcome === 'sent';
  for (const [canWait, recipients] of groupBy(queued, isSecondCopy))
    await queueMessages(services, tx, 'deliverPost', recipients, {
      urgent: isPressing(post),
      confirmed: true,
      canWait,
      details: { roundId, postId },
    });
  return people;
}

async function sendPush({ push }, post, people) {
  const { communityId, postId, communityName } = post;
  const data = { communityId, postId, urgent: isPressing(post) };
  const told = people.filter(
    ({ takesPush, isQueued, occasion }) => takesPush && (isQueued || occasion !== 'new'),
  );
  for (const alike of groupBy(told, ({ language, occasion }) => language + occasion).values())
    await push.send(
      alike.map(({ userId }) => userId),
      communityName,
      headline(post, alike[0]),
      data,
    );
}

export async function fanOutPost(services, round) {
  const { db } = services;
  for (;;) {
    const [post] = await readWording(db, [round.postId]);
    if (!post) return;
    const startedAt = Date.now();
    const people = await db.transaction((tx) => queuePiece(services, tx, post, round));
    reachChanged(services, post);
    await sendPush(services, post, people);
    if (people.length < PIECE) return;
    // Without a rest, each of anyone else's queries would wait for a whole piece on the embedded database.
    await sleep(Math.min(2 * (Date.now() - startedAt), LONGEST_REST_MS));
  }
}

async function tellOfEdit(
  services,
  tx,
  { post, notifyAgain, addedGroupIds, addedMemberIds = [], madeUrgent },
) {
  if (notifyAgain) return startRound(services, tx, post, 'edited');
  if (addedGroupIds.length > 0) {
    const exceptGroupIds = post.audienceGroupIds.filter((id) => !addedGroupIds.includes(id));
    await startRound(services, tx, post, 'new', { exceptGroupIds });
  }
  if (addedMemberIds.length > 0)
    await startRound(services, tx, post, 'new', { membershipIds: addedMemberIds });
  if (!madeUrgent) return;
  // It now goes to those whose mail is off, and what still waits moves to the urgent lane.
  const membershipIds = await tx.column(
    `SELECT membership_id FROM deliveries WHERE post_id = $1 AND (outcome IS NULL OR outcome = 'opted_out')`,
    [post.id],
  );
  await startRound(services, tx, post, 'new', { membershipIds, evenIfTried: true });
}

export const fanOutHooks = {
  postPublished: (services, tx, { post }) => startRound(services, tx, post, 'new'),
  postEdited: tellOfEdit,
};
