import { CODE } from '../../../domain/codes.js';
import { requireDestination } from '../../platform/destination.js';
import { queueCode } from '../../platform/messages/queue.js';
import { requireSmsLeftForCodes } from '../../platform/messages/smsCaps.js';
import { Refusal } from '../../platform/refusal.js';
import { digest } from '../../platform/secrets.js';
import {
  FROM_NETWORK,
  networkOf,
  TO_DESTINATION,
  TO_DESTINATION_FROM_NETWORK,
  WRONG_FROM_NETWORK,
} from './codeLimits.js';
import { describeCode, hashOf } from './codeMessage.js';

/** Tells whoever asked for a code from everyone else: by the app's random id, or else by network. */
const askerOf = ({ req, body: { clientId } }) =>
  digest(clientId ? `client ${clientId}` : `network ${networkOf(req)}`);

/** Queues a code, leaving earlier ones good. With `userId` it adds an address to that account, and cannot sign in. */
export async function requestCode(context, userId = null) {
  const { db, rateLimits, req, body, language } = context;
  const { channel, destination } = requireDestination(body.destination, context);
  const network = networkOf(req);
  // A refusal rolls every count back, so asking on past one's own limit costs nobody else anything.
  await db.transaction(async (tx) => {
    await rateLimits.spend(tx, TO_DESTINATION_FROM_NETWORK, `${network} ${destination}`);
    await rateLimits.spend(tx, TO_DESTINATION, destination);
    const codeId = await tx.value(
      `INSERT INTO codes (destination, user_id, asker_hash, expires_at)
       VALUES ($1, $2, $3, now() + make_interval(mins => $4)) RETURNING id`,
      [destination, userId, askerOf(context), CODE.minutes],
    );
    await queueCode(context, tx, 'sendCode', destination, { codeId, language });
    // Last, because many people wait for these rows.
    await rateLimits.spend(tx, FROM_NETWORK, network);
    if (channel === 'sms') await requireSmsLeftForCodes(context, tx);
  });
}

export const readCodeStatus = (context) =>
  describeCode(context, requireDestination(context.body.destination, context), askerOf(context));

// The try is counted before it is compared, so guesses sent at once get no more than guesses sent in turn.
// Five wrong tries end a code, except that other people's never cost its asker their own five.
const COUNT_TRY = `
  UPDATE codes SET tries = tries + 1, asker_tries = asker_tries + (asker_hash = $3)::int
  WHERE id IN (
    SELECT id FROM codes
    WHERE destination = $1 AND user_id IS NOT DISTINCT FROM $2 AND code_hash IS NOT NULL AND expires_at > now()
      AND CASE WHEN asker_hash = $3 THEN asker_tries ELSE tries END < ${CODE.tries}
    ORDER BY id FOR UPDATE)
  RETURNING id, earlier_hashes || code_hash AS hashes`;

/** Uses up the request's code, and in the same transaction runs `work(tx, {channel, destination})`. */
export async function redeemCode(context, userId, work) {
  const { db, rateLimits, req, body } = context;
  const proven = requireDestination(body.destination, context);
  const network = networkOf(req);
  await rateLimits.spend(db, WRONG_FROM_NETWORK, network);
  const tried = await db.rows(COUNT_TRY, [proven.destination, userId, askerOf(context)]);
  const match = tried.find(({ id, hashes }) => hashes.includes(hashOf(id, body.code)));
  if (!match) throw new Refusal(400, 'wrong_code');
  await rateLimits.refund(db, WRONG_FROM_NETWORK, network);
  return db.transaction(async (tx) => {
    const wasUnused = await tx.run('DELETE FROM codes WHERE id = $1', [match.id]);
    if (!wasUnused) throw new Refusal(400, 'wrong_code');
    return work(tx, proven);
  });
}

export const forgetExpiredCodes = ({ db }) => db.run('DELETE FROM codes WHERE expires_at < now()');
