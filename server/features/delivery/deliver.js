import { prepared } from '../../platform/database/queries.js';
import { groupBy } from '../../platform/grouping.js';
import { mintLinks } from '../links/tokens.js';
import { reachChanged } from './live.js';
import { createWording, readWording } from './wording.js';

const keysOf = (payloads) =>
  ['postId', 'id', 'roundId'].map((key) => payloads.map((payload) => payload[key]));

// Leaves out whoever has left the audience, and everyone once the post is retracted or the community deleted.
// A reminder that is no longer needed is still owed, as news, to someone who has had nothing.
// OFFSET 0 keeps each a lookup by key, whatever the planner believes of a post that it has no statistics for.
const FIND_DUE = prepared(`
  SELECT job.place - 1 AS index, r.destination, r.language, r.takes_messages,
    CASE WHEN r.is_needed THEN d.occasion ELSE 'new' END AS occasion
  FROM unnest($1::uuid[], $2::uuid[], $3::uuid[]) WITH ORDINALITY AS job (post_id, membership_id, round_id, place),
    LATERAL (
      SELECT occasion, outcome FROM deliveries
      WHERE post_id = job.post_id AND membership_id = job.membership_id AND queued_round_id = job.round_id OFFSET 0) d,
    LATERAL (
      SELECT destination, language, takes_messages,
        CASE d.occasion WHEN 'unread' THEN unread WHEN 'unanswered' THEN unanswered
          WHEN 'edited' THEN d.outcome = 'sent' END AS is_needed
      FROM post_recipients WHERE post_id = job.post_id AND membership_id = job.membership_id OFFSET 0) r
  WHERE r.is_needed OR d.outcome IS NULL OR d.occasion IN ('new', 'edited') AND d.outcome <> 'sent'`);

// A dropped message leaves what became of the one before it, and so does mail that is turned off after a first.
// A later round may have taken the row while this message was on its way.
const SETTLE = prepared(`
  UPDATE deliveries d SET queued_round_id = nullif(d.queued_round_id, job.round_id),
    outcome = CASE WHEN job.outcome = 'opted_out' AND d.outcome = 'sent' THEN 'sent'
      ELSE coalesce(job.outcome, d.outcome) END,
    failure = CASE WHEN job.outcome IS NULL THEN d.failure ELSE job.failure END
  FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::text[], $5::text[])
    AS job (post_id, membership_id, round_id, outcome, failure)
  WHERE d.post_id = job.post_id AND d.membership_id = job.membership_id AND d.membership_id = ANY($2)`);

/** Words each member's message from the post as it stands now, with a personal link of its own. */
async function compose(services, payloads) {
  const { db } = services;
  const due = await db.rows(FIND_DUE, keysOf(payloads));
  const messages = payloads.map(() => null);
  if (due.length === 0) return messages;
  const posts = await readWording(db, [...new Set(payloads.map(({ postId }) => postId))]);
  const recipients = [];
  for (const recipient of due) {
    const { id: membershipId, postId } = payloads[recipient.index];
    const post = posts.find((each) => each.postId === postId);
    if (!post) continue;
    if (recipient.takesMessages)
      recipients.push({ ...recipient, post, postId, membershipId, communityId: post.communityId });
    else messages[recipient.index] = { post, isOptedOut: true };
  }
  const links = await mintLinks(services, recipients);
  const word = createWording();
  recipients.forEach((recipient, place) => {
    const { index, post, communityId, destination } = recipient;
    messages[index] = { post, communityId, to: destination, ...word(post, recipient, links[place]) };
  });
  return messages;
}

const storedOutcome = ({ message, outcome }) =>
  message?.isOptedOut ? 'opted_out' : outcome === 'dropped' ? null : outcome;

async function settle(services, db, results) {
  // An UPDATE applies only one of several changes to a row.
  for (const ofRound of groupBy(results, ({ payload }) => payload.roundId).values()) {
    const payloads = ofRound.map(({ payload }) => payload);
    await db.run(SETTLE, [
      ...keysOf(payloads),
      ofRound.map(storedOutcome),
      ofRound.map(({ failure }) => failure),
    ]);
    const [post] = ofRound[0].message
      ? [ofRound[0].message.post]
      : await readWording(db, [payloads[0].postId]);
    if (post) reachChanged(services, post);
  }
}

const stillOwed = async (db, payloads) =>
  (await db.rows(FIND_DUE, keysOf(payloads))).map(({ index }) => payloads[index]);

export const deliverPost = { compose, settle, dropsSettled: true, stillOwed };
