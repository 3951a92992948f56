import { LIMITS } from '../../../domain/limits.js';
import { dateFormat } from '../../../domain/time.js';
import { channelOf } from '../../platform/destination.js';
import { tryToSend } from '../../platform/messenger.js';
import { queueMessages } from '../../platform/queueMessages.js';
import { DAY } from '../../platform/rateLimits.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { digest, mintToken } from '../../platform/secrets.js';
import { translator } from '../../platform/translate.js';
import { linkTo } from './links.js';

const INVITES_A_DAY = { code: 'too_many_invites', points: LIMITS.invitesPerDay, seconds: DAY };

/** Has the administrators' lists, and the pickers of these invites' recipients, fetch again. */
export async function signalInvites({ realtime }, tx, communityId, invites) {
  const userIds = await tx.column('SELECT id FROM users WHERE email = ANY($1) OR phone = ANY($1)', [
    invites.map(({ destination }) => destination),
  ]);
  tx.afterCommit(() =>
    realtime.emit([rooms.admins(communityId), ...userIds.map(rooms.user)], 'invites:update', { communityId }),
  );
}

/** Counts the invites against the caller's daily allowance, and queues their messages. */
export async function queueInvites(context, tx, invites) {
  if (invites.length === 0) return;
  await context.rateLimits.spend(tx, INVITES_A_DAY, context.session.userId, invites.length);
  await queueMessages(context, tx, 'sendInvite', invites);
  await signalInvites(context, tx, context.member.communityId, invites);
}

function inviteMessage({ destination, role, language, expiresAt, communityId, name, timeZone }, url) {
  const t = translator(language);
  const expiry = dateFormat(language, { timeZone, dateStyle: 'long', timeStyle: 'short' }).format(expiresAt);
  const values = { community: name, role: t(`roles.${role}`), url, expiry };
  return {
    to: destination,
    subject: t('inviteMessage.subject', values),
    text: t(`inviteMessage.${channelOf(destination)}`, values),
    communityId,
  };
}

export async function sendInvite({ config, db, messenger }, { id }, attempt) {
  const token = mintToken();
  const invite = await db.one(
    `WITH live AS (
       SELECT i.id, i.destination, i.role, i.expires_at, i.community_id, c.name, c.time_zone,
         coalesce((SELECT language FROM users WHERE email = i.destination OR phone = i.destination), i.language) AS language
       FROM invites i JOIN communities c ON c.id = i.community_id AND c.deleted_at IS NULL
       WHERE i.id = $1 AND i.accepted_by IS NULL AND i.expires_at > now()
       FOR KEY SHARE OF i
     ), minted AS (INSERT INTO invite_tokens (token_hash, invite_id) SELECT $2, id FROM live)
     SELECT * FROM live`,
    [id, digest(token)],
  );
  if (!invite) {
    // Should its deleted community come back, this shows as expired rather than as sent.
    await db.run('UPDATE invites SET queued = false, expires_at = least(expires_at, now()) WHERE id = $1', [
      id,
    ]);
    return;
  }
  const reason = await tryToSend(
    messenger,
    inviteMessage(invite, linkTo(config, `invite/${token}`)),
    attempt,
  );
  await db.run('UPDATE invites SET queued = false, undeliverable_reason = $2 WHERE id = $1', [id, reason]);
}
