import { lockCommunity } from '../../platform/communityLock.js';
import { channelOf } from '../../platform/destination.js';
import { Refusal } from '../../platform/refusal.js';
import { digest } from '../../platform/secrets.js';
import { ensureAccount } from '../auth/account.js';
import { countIfWrong } from '../auth/wrongLinks.js';
import { hintAt, recordDecline } from './accept.js';
import { admitPeople } from './admit.js';

// What the holder of an invitation's link can do without signing in. None of it gives a session.

const READ_BY_TOKEN = `
  SELECT i.id, i.community_id, c.name AS community_name, i.destination, i.role, i.language, i.membership_id,
    i.display_name, i.expires_at, c.time_zone, i.accepted_by,
    CASE WHEN i.accepted_by IS NULL THEN CASE WHEN i.expires_at > now() THEN 'pending' ELSE 'expired' END
      WHEN EXISTS (SELECT FROM memberships WHERE user_id = i.accepted_by AND community_id = c.id AND status = 'active')
      THEN 'accepted' ELSE 'used' END AS status
  FROM invite_tokens t JOIN invites i ON i.id = t.invite_id
  JOIN communities c ON c.id = i.community_id AND c.deleted_at IS NULL
  WHERE t.token_hash = $1`;

export const readByToken = (db, token) => db.one(READ_BY_TOKEN, [digest(token)]);

const tryToken = (context, token) => countIfWrong(context, readByToken(context.db, token));

/** Runs `work(tx, invite)` under the community's lock. It may have been used, changed or revoked meanwhile. */
async function withInvite(context, token, work) {
  const seen = await tryToken(context, token);
  return context.db.transaction(async (tx) => {
    if (seen) await lockCommunity(tx, seen.communityId);
    return work(tx, seen && (await readByToken(tx, token)));
  });
}

function describe(invite) {
  if (!invite) throw new Refusal(404, 'invite_unknown');
  const { communityId, communityName, destination, role, language, status, expiresAt } = invite;
  if (status === 'used') throw new Refusal(409, 'invite_used');
  const [hint, channel] = [hintAt(destination), channelOf(destination)];
  return {
    communityId,
    communityName,
    hint,
    channel,
    role,
    language,
    status,
    expiresAt,
    timeZone: invite.timeZone,
    needsSignIn: role === 'admin',
    needsName: !invite.membershipId && !invite.displayName,
  };
}

/** Names the community and the masked address, and changes nothing. `context` is a request's, here and below. */
export const peekAtInvite = async (context, token) => describe(await tryToken(context, token));

/** Joins in one press: holding the link proves the address. Gives what `peekAtInvite` would give afterwards. */
export const confirmInvite = (context, token, displayName) =>
  withInvite(context, token, async (tx, invite) => {
    const shown = describe(invite);
    if (shown.status === 'accepted') return shown;
    if (shown.needsSignIn) throw new Refusal(403, 'invite_needs_sign_in');
    if (shown.status === 'expired') throw new Refusal(409, 'invite_expired');
    const { id: inviteId, destination, communityId } = invite;
    const userId = await ensureAccount(tx, { channel: shown.channel, destination }, context.language);
    await admitPeople(context, tx, communityId, [{ userId, role: 'member', inviteId, displayName }]);
    return { ...shown, status: 'accepted' };
  });

/** An expired link can still decline. A dead one has nothing left to decline, so a repeat succeeds. */
export const declineByToken = (context, token) =>
  withInvite(context, token, async (tx, invite) => {
    if (!invite) return;
    if (['accepted', 'used'].includes(invite.status)) throw new Refusal(409, 'invite_used');
    await recordDecline(context, tx, invite);
  });
