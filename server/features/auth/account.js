import { found, Refusal } from '../../platform/refusal.js';
import { redeemCode } from './codes.js';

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

/** That another account has the address is told only to someone who has proved that it is theirs. */
export const saveDestination = (context) =>
  redeemCode(context, context.session.userId, (tx, { channel, destination }) =>
    saveColumn(tx, context.session.userId, COLUMN_OF[channel], destination),
  );

export const removeDestination = ({ db, session }, column) => saveColumn(db, session.userId, column, null);
