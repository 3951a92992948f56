import { createHmac, randomBytes } from 'node:crypto';
import { CODE } from '../../../domain/codes.js';
import { oneByOne } from '../../platform/messages/queue.js';
import { readFaults } from '../../platform/messages/pause.js';
import { digest } from '../../platform/secrets.js';
import { translator } from '../../platform/translate.js';

export const hashOf = (codeId, code) => digest(`${codeId} ${code}`);

// A slow gateway may deliver a try that we gave up on. So this process gives every try the same code,
// by a key that is stored nowhere, and a code that another process minted stays good.
const KEY = randomBytes(32);
const mintCode = (codeId) =>
  String(createHmac('sha256', KEY).update(codeId).digest().readUIntBE(0, 6) % 10 ** CODE.digits).padStart(
    CODE.digits,
    '0',
  );

async function compose({ db }, { codeId, language }) {
  const code = mintCode(codeId);
  const waiting = await db.one(
    `UPDATE codes SET code_hash = $2,
       earlier_hashes = array_remove(array_remove(earlier_hashes || code_hash, NULL), $2)
     WHERE id = $1 AND expires_at > now() RETURNING destination, user_id`,
    [codeId, hashOf(codeId, code)],
  );
  if (!waiting) return null;
  const t = translator(language);
  return {
    to: waiting.destination,
    subject: t('codeMessage.subject'),
    text: t(waiting.userId ? 'codeMessage.add' : 'codeMessage.signIn', { code, minutes: CODE.minutes }),
  };
}

async function settle({ log }, tx, results) {
  for (const { payload, outcome, failure } of results) {
    if (outcome === 'dropped') continue;
    await tx.run('UPDATE codes SET outcome = $2, failure = $3 WHERE id = $1', [
      payload.codeId,
      outcome,
      failure,
    ]);
    if (failure) log.warn({ reason: failure }, 'code not sent');
  }
}

export const sendCode = { compose: oneByOne(compose), settle };

/** What became of the latest code that this asker had sent to a destination. Accounts play no part in it. */
export async function describeCode({ db, messenger }, { channel, destination }, askerHash) {
  const code = await db.one(
    `SELECT outcome, failure FROM codes WHERE destination = $1 AND asker_hash = $2 AND expires_at > now()
     ORDER BY expires_at DESC LIMIT 1`,
    [destination, askerHash],
  );
  if (!code) return { state: 'unknown', reason: null };
  if (code.outcome === 'failed') return { state: 'refused', reason: code.failure };
  const isPrinted = channel === 'email' ? messenger.printsMail : messenger.printsSms;
  if (isPrinted || code.outcome) return { state: isPrinted ? 'printed' : 'sent', reason: null };
  // Why the gateway is at fault is for administrators to know.
  const isHeld = (await readFaults(db)).some((fault) => fault.channel === channel);
  return { state: isHeld ? 'held' : 'sending', reason: null };
}
