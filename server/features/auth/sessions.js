import { openSession, sessionIsLive } from '../../platform/access.js';
import { ensureAccount } from './account.js';
import { redeemCode } from './codes.js';
import { clearOwnCookies } from './sessionCookies.js';

/** The first sign-in with an address makes its account. */
export const signIn = (context) =>
  redeemCode(context, null, async (tx, proven) => {
    const userId = await ensureAccount(tx, proven, context.language);
    return { token: await openSession(tx, userId), userId };
  });

export async function signOut(context) {
  const { db, realtime, session } = context;
  clearOwnCookies(context);
  await db.run('DELETE FROM sessions WHERE id = $1', [session.id]);
  await realtime.recheck([session.userId]);
}

export async function signOutEverywhere(context) {
  const { db, announce, realtime } = context;
  const { userId } = context.session;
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
  clearOwnCookies(context);
  await realtime.recheck([userId]);
}

export const forgetIdleSessions = ({ db }) =>
  db.run(`DELETE FROM sessions s WHERE NOT ${sessionIsLive('s')}`);
