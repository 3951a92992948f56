import { readDestination, requireDestination } from '../../platform/destination.js';
import { found, Refusal } from '../../platform/refusal.js';
import { redeemCode, requestCode } from './codes.js';

const COLUMN_OF = { email: 'email', sms: 'phone' };

const ACCOUNT = 'id, email, phone, language';
const REFUSAL_OF = {
  users_email_key: 'destination_taken',
  users_phone_key: 'destination_taken',
  users_check: 'last_destination',
};

async function saveColumn(db, userId, column, value) {
  try {
    return found(
      await db.one(`UPDATE users SET ${column} = $2 WHERE id = $1 RETURNING ${ACCOUNT}`, [userId, value]),
    );
  } catch (error) {
    throw error.constraint in REFUSAL_OF ? new Refusal(409, REFUSAL_OF[error.constraint]) : error;
  }
}

/** Gives the id of the account with this address, making one if there is none. */
export function ensureAccount(db, { channel, destination }, language = 'ja') {
  const column = COLUMN_OF[channel];
  return db.value(
    `INSERT INTO users (${column}, language) VALUES ($1, $2)
     ON CONFLICT (${column}) DO UPDATE SET language = users.language RETURNING id`,
    [destination, language],
  );
}

export const readAccount = async ({ db, session }) =>
  found(await db.one(`SELECT ${ACCOUNT} FROM users WHERE id = $1`, [session.userId]));

export const saveLanguage = ({ db, session, body }) =>
  saveColumn(db, session.userId, 'language', body.language);

/** Keeps an address that was typed in place of a number from replacing the account's own, and the reverse. */
function requireKind(context) {
  const { kind, destination } = context.body;
  const { channel, problem } = readDestination(destination, context);
  if (kind === 'phone' && (channel === 'email' || problem === 'not_an_address'))
    throw new Refusal(400, 'not_a_number');
  if (kind === 'email' && channel !== 'email') throw new Refusal(400, 'not_an_address');
}

export function requestDestinationCode(context) {
  requireKind(context);
  return requestCode(context, context.session.userId);
}

/** Links that went to the earlier address or number stop working, as someone else may have it now. */
async function replaceDestination({ announce, session: { userId } }, tx, column, destination) {
  const earlier = await tx.value(`SELECT ${column} FROM users WHERE id = $1 FOR NO KEY UPDATE`, [userId]);
  const account = await saveColumn(tx, userId, column, destination);
  if (earlier && earlier !== destination) await announce(tx, 'accessRevoked', { userId });
  return account;
}

/** That another account has the address is told only to someone who has proved that it is theirs. */
export async function saveDestination(context) {
  requireKind(context);
  const account = await readAccount(context);
  // A repeat after a lost reply finds its code used up, and nothing left to change.
  if (
    [account.email, account.phone].includes(requireDestination(context.body.destination, context).destination)
  )
    return account;
  return redeemCode(context, context.session.userId, (tx, { channel, destination }) =>
    replaceDestination(context, tx, COLUMN_OF[channel], destination),
  );
}

export const removeDestination = (context, column) =>
  context.db.transaction((tx) => replaceDestination(context, tx, column, null));
