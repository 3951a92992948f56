import { comparisonKey } from '../../../domain/text.js';
import { readDestination } from '../../platform/destination.js';
import { trustIfEntitled } from '../../platform/messages/allowance.js';
import { DAY } from '../../platform/rateLimits.js';
import { Refusal } from '../../platform/refusal.js';
import { digest } from '../../platform/secrets.js';
import { readAccount } from '../auth/account.js';
import { logAction } from '../members/actionLog.js';
import { createGroups } from '../members/groups.js';
import { admitMembers } from '../members/admission.js';
import { readCommunity } from './read.js';

// Each community brings its own storage and SMS allowance.
const REGISTRATIONS = { code: 'too_many_registrations', points: 50, seconds: DAY };

export async function mayRegister(context) {
  const allowlist = context.config.REGISTRATION_ALLOWLIST;
  if (!allowlist) return true;
  const { email, phone } = await readAccount(context);
  return allowlist.some((entry) =>
    entry.startsWith('@')
      ? email?.endsWith(comparisonKey(entry))
      : [email, phone].includes(readDestination(entry, context).destination),
  );
}

/** A form that was changed after a lost reply must not pass for saved. */
async function findEarlierTry(tx, key, contentDigest) {
  const { id, name, wasChanged } = await tx.one(
    'SELECT id, name, registration_digest <> $2 AS was_changed FROM communities WHERE registration_key = $1',
    [key, contentDigest],
  );
  if (wasChanged) throw new Refusal(409, 'already_registered', { name });
  return id;
}

export async function registerCommunity(context) {
  const { db, rateLimits, body } = context;
  const { userId } = context.session;
  if (!(await mayRegister(context))) throw new Refusal(403, 'registration_limited');
  const key = body.clientId && digest(`${userId} ${body.clientId}`);
  const contentDigest = key && digest(JSON.stringify(body));

  return db.transaction(async (tx) => {
    const communityId = await tx.value(
      `INSERT INTO communities (name, type, registration_key, registration_digest) VALUES ($1, $2, $3, $4)
       ON CONFLICT (registration_key) DO NOTHING RETURNING id`,
      [body.name, body.type, key, contentDigest],
    );
    if (!communityId) return readCommunity(tx, await findEarlierTry(tx, key, contentDigest), userId);
    await rateLimits.spend(tx, REGISTRATIONS, userId);
    await trustIfEntitled(context, tx, communityId);
    const [founder] = await admitMembers(context, tx, communityId, [{ userId, role: 'admin' }]);
    await createGroups(tx, communityId, body.groups);
    await logAction(tx, founder, 'community_registered', { name: body.name });
    return readCommunity(tx, communityId, userId);
  });
}
