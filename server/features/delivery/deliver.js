import { isPressing } from '../../../domain/delivery.js';
import { prepared } from '../../platform/database/queries.js';
import { tryToSend } from '../../platform/messenger.js';
import { reachChanged } from './live.js';
import { isDue, RECIPIENTS } from './recipients.js';
import { WORDING_COLUMNS, wordMessage } from './wording.js';

const THIS_DELIVERY = 'd.post_id = $1 AND d.membership_id = $2 AND d.queued_round_id = $3';

// Finds nothing once the member has left the audience, the post is retracted or the community deleted.
// A reminder that is no longer needed may have taken the place of the first message, which is still owed.
const FIND_DUE = prepared(`
  SELECT ${WORDING_COLUMNS}, u.email, u.phone, u.language, s.messages IS false AS opted_out,
    CASE WHEN ${isDue('d.occasion')} THEN d.occasion ELSE 'new' END AS occasion
  FROM deliveries d JOIN ${RECIPIENTS} ON p.id = d.post_id AND m.id = d.membership_id
  JOIN users u ON u.id = m.user_id
  WHERE ${THIS_DELIVERY} AND (d.outcome IS NULL OR ${isDue('d.occasion')})`);

// Without an outcome the message was dropped, and what became of the one before it stands.
const SETTLE = prepared(`
  UPDATE deliveries d SET queued_round_id = NULL, outcome = coalesce($4::text, outcome),
    failure = CASE WHEN $4 IS NULL THEN failure ELSE $5 END
  WHERE ${THIS_DELIVERY}
  RETURNING community_id, post_id, (SELECT anonymous FROM posts WHERE id = d.post_id)`);

async function send({ config, messenger }, { occasion, email, phone, language, optedOut, ...post }, attempt) {
  if (optedOut && !isPressing(post)) return { outcome: 'opted_out' };
  const message = {
    to: email ?? phone,
    communityId: post.communityId,
    ...wordMessage(post, { occasion, email, language }, config.PUBLIC_URL),
  };
  const failure = await tryToSend(messenger, message, attempt);
  return { outcome: failure ? 'failed' : 'sent', failure };
}

/** Sends one member the post as it stands now. */
export async function deliverPost(services, { id: membershipId, postId, roundId }, attempt) {
  const key = [postId, membershipId, roundId];
  const due = await services.db.one(FIND_DUE, key);
  const { outcome, failure } = due ? await send(services, due, attempt) : {};
  const settled = await services.db.one(SETTLE, [...key, outcome, failure]);
  if (settled) reachChanged(services, settled);
}
