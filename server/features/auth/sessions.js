import { openSession, sessionIsLive } from '../../platform/access.js';
import { ensureAccount } from './account.js';
import { redeemCode } from './codes.js';

/** The first sign-in with an address makes its account. */
export const signIn = (context) =>
  redeemCode(context, null, async (tx, proven) => {
    const userId = await ensureAccount(tx, proven, context.language);
    return { token: await openSession(tx, userId), userId };
  });

export async function signOut({ db, realtime, session }) {
  await db.run('DELETE FROM sessions WHERE id = $1', [session.id]);
  await realtime.recheck([session.userId]);
}

export async function signOutEverywhere({ db, announce, realtime, session: { userId } }) {
  await db.transaction(async (tx) => {
    // Codes go first: this waits for a sign-in that is under way, whose session then goes with the rest.
    await tx.run(
      `DELETE FROM codes c USING users u
       WHERE u.id = $1 AND (c.user_id = u.id OR c.destination IN (u.email, u.phone))`,
      [userId],
    );
    await tx.run('DELETE FROM sessions WHERE user_id = $1', [userId]);
    await announce(tx, 'accessRevoked', { userId });
  });
  await realtime.recheck([userId]);
}

export const forgetIdleSessions = ({ db }) =>
  db.run(`DELETE FROM sessions s WHERE NOT ${sessionIsLive('s')}`);
