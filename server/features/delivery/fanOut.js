import { randomUUID } from 'node:crypto';
import { isPressing } from '../../../domain/delivery.js';
import { queueMessages } from '../../platform/queueMessages.js';
import { reachChanged } from './live.js';
import { isDue, RECIPIENTS } from './recipients.js';
import { headline, WORDING_COLUMNS } from './wording.js';

/** Has a post sent out. It costs the request one insert, however many people that will reach. */
export const startRound = ({ jobs }, tx, post, occasion, { exceptGroupIds = [] } = {}) =>
  jobs.enqueue(
    tx,
    'fan_out',
    'fanOutPost',
    [{ roundId: randomUUID(), postId: post.id, occasion, exceptGroupIds }],
    {
      priority: Number(isPressing(post)),
    },
  );

// Nobody is told twice that a post is new, and someone who first hears of it through an edit is told it is new.
const QUEUE_DELIVERIES = `
  INSERT INTO deliveries AS d (community_id, post_id, membership_id, queued_round_id, occasion)
  SELECT p.community_id, p.id, m.id, $2, CASE $3::text WHEN 'edited' THEN 'new' ELSE $3 END
  FROM ${RECIPIENTS}
  WHERE p.id = $1 AND ${isDue('$3')}
    AND NOT EXISTS (SELECT FROM membership_groups WHERE membership_id = m.id AND group_id = ANY($4))
  ORDER BY m.id
  ON CONFLICT (post_id, membership_id) DO UPDATE SET queued_round_id = $2, occasion = $3
  WHERE $3 <> 'new' OR (d.outcome IS NULL AND d.queued_round_id IS NULL)
  RETURNING membership_id AS id,
    (SELECT coalesce(u.email, u.phone)
     FROM memberships m JOIN users u ON u.id = m.user_id WHERE m.id = d.membership_id) AS destination,
    occasion`;

async function queueRound(services, tx, post, { roundId, postId, occasion, exceptGroupIds }) {
  const isFirstRun = await tx.run(
    'INSERT INTO delivery_rounds (id, post_id, occasion) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [roundId, postId, occasion],
  );
  if (!isFirstRun) return [];
  const queued = await tx.rows(QUEUE_DELIVERIES, [postId, roundId, occasion, exceptGroupIds]);
  await queueMessages(services, tx, 'deliverPost', queued, {
    urgent: isPressing(post),
    details: { roundId, postId },
  });
  return queued;
}

async function sendPush({ db, push }, post, queued) {
  const { communityId, postId, communityName } = post;
  const data = { communityId, postId, urgent: isPressing(post) };
  for (const occasion of new Set(queued.map((delivery) => delivery.occasion))) {
    const audiences = await db.rows(
      `SELECT u.language, array_agg(u.id) AS user_ids FROM ${RECIPIENTS} JOIN users u ON u.id = m.user_id
       WHERE p.id = $1 AND m.id = ANY($2) AND ($3 OR s.push IS NOT false) GROUP BY u.language`,
      [postId, queued.filter((each) => each.occasion === occasion).map((each) => each.id), data.urgent],
    );
    for (const { language, userIds } of audiences)
      await push.send(userIds, communityName, headline(post, { language, occasion }), data);
  }
}

export async function fanOutPost(services, round) {
  const { db } = services;
  const post = await db.one(
    `SELECT ${WORDING_COLUMNS}, p.anonymous FROM posts p JOIN communities c ON c.id = p.community_id WHERE p.id = $1`,
    [round.postId],
  );
  if (!post) return;
  const queued = await db.transaction((tx) => queueRound(services, tx, post, round));
  reachChanged(services, post);
  await sendPush(services, post, queued);
}
