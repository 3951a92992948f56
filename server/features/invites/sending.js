import { LIMITS } from '../../../domain/limits.js';
import { dateFormat } from '../../../domain/time.js';
import { channelOf } from '../../platform/destination.js';
import { FAN_OUT } from '../../platform/lanes.js';
import { queueMessages } from '../../platform/messages/queue.js';
import { DAY } from '../../platform/rateLimits.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { digest, mintToken } from '../../platform/secrets.js';
import { translator } from '../../platform/translate.js';
import { FRESH_EXPIRY, linkTo } from './links.js';

const INVITES_A_DAY = { code: 'too_many_invites', points: LIMITS.invitesPerDay, seconds: DAY };
const LONGEST_PUT_OFF_SECONDS = 60;

const idsOf = (entries) => entries.map(({ id }) => id);

/** Has the administrators' lists, and the pickers of these invites' recipients, fetch again. */
export async function signalInvites({ realtime }, tx, communityId, invites) {
  const userIds = await tx.column('SELECT id FROM users WHERE email = ANY($1) OR phone = ANY($1)', [
    invites.map(({ destination }) => destination),
  ]);
  tx.afterCommit(() =>
    realtime.cue([rooms.admins(communityId), ...userIds.map(rooms.user)], 'invites:update', { communityId }),
  );
}

/** Refuses unless the caller's daily allowance has room for `count` invites, and uses none of it. */
export async function requireInviteAllowance({ rateLimits, session }, tx, count) {
  await rateLimits.spend(tx, INVITES_A_DAY, session.userId, count);
  await rateLimits.refund(tx, INVITES_A_DAY, session.userId, count);
}

async function queueInviteMessages(services, tx, communityId, invites) {
  await queueMessages(
    services,
    tx,
    'sendInvite',
    invites.map((invite) => ({ ...invite, communityId })),
  );
  await signalInvites(services, tx, communityId, invites);
}

/**
 * Counts the invites against the caller's daily allowance, and queues their messages. With `putOff`, those wait for
 * `sendPutOffInvites`, or for a minute should the server be stopped first.
 */
export async function queueInvites(context, tx, invites, { putOff } = {}) {
  if (invites.length === 0) return;
  await context.rateLimits.spend(tx, INVITES_A_DAY, context.session.userId, invites.length);
  const { communityId } = context.member;
  if (!putOff) return queueInviteMessages(context, tx, communityId, invites);
  const payload = { communityId, canWait: true, inviteIds: idsOf(invites) };
  await context.jobs.enqueue(tx, FAN_OUT, 'queuePutOffInvites', [payload], LONGEST_PUT_OFF_SECONDS);
}

export const sendPutOffInvites = ({ jobs }) => jobs.hurry(FAN_OUT, 'queuePutOffInvites');

export const queuePutOffInvites = (services, { communityId, inviteIds }, finish) =>
  services.db.longWork(() =>
    services.db.transaction(async (tx) => {
      const invites = await tx.rows(
        `SELECT id, destination FROM invites WHERE id = ANY($1) AND (queued AND accepted_by IS NULL) IS TRUE
         ORDER BY array_position($1, id)`,
        [inviteIds],
      );
      await queueInviteMessages(services, tx, communityId, invites);
      await finish(tx);
    }),
  );

function inviteMessage(
  { destination, role, language, expiresAt, communityId, name, timeZone },
  section,
  linkOf,
) {
  const t = translator(language);
  const expiry = dateFormat(language, { timeZone, dateStyle: 'long', timeStyle: 'short' }).format(expiresAt);
  const values = {
    community: name,
    role: t(`roles.${role}`),
    expiry,
    url: linkOf(''),
    declineUrl: linkOf('/decline'),
  };
  return {
    to: destination,
    fromName: name,
    subject: t(`${section}.subject`, values),
    text: t(`${section}.${channelOf(destination)}`, { ...values, context: role }),
    communityId,
  };
}

/** An invitation's days run from when it is sent, however long it is held up. This gives those of `ids`, or all, more. */
export const renewUnsentInvites = ({ db }, ids) =>
  db.run(
    `UPDATE invites SET expires_at = ${FRESH_EXPIRY} WHERE id IN (
       SELECT id FROM invites
       WHERE ($1::uuid[] IS NULL OR id = ANY($1)) AND queued AND accepted_by IS NULL
         AND expires_at < ${FRESH_EXPIRY} - interval '1 hour'
       FOR NO KEY UPDATE SKIP LOCKED)`,
    [ids],
  );

/** For each of these invites that is still open, a message in the words of `section`, with a link of its own. */
export async function composeInvitations({ config, db }, ids, section) {
  const tokens = ids.map(() => mintToken());
  const invites = await db.rows(
    `WITH live AS (
       SELECT i.id, i.destination, i.role, i.expires_at, i.community_id, c.name, c.time_zone,
         coalesce((SELECT language FROM users WHERE email = i.destination OR phone = i.destination), i.language) AS language
       FROM invites i JOIN communities c ON c.id = i.community_id AND c.deleted_at IS NULL
       WHERE i.id = ANY($1) AND i.accepted_by IS NULL AND (i.queued OR i.expires_at > now())
       FOR KEY SHARE OF i
     ), minted AS (
       INSERT INTO invite_tokens (token_hash, invite_id)
       SELECT token_hash, id FROM unnest($1::uuid[], $2::text[]) AS token (id, token_hash) JOIN live USING (id))
     SELECT * FROM live`,
    [ids, tokens.map((token) => digest(token))],
  );
  return ids.map((id, index) => {
    const invite = invites.find((each) => each.id === id);
    return (
      invite && inviteMessage(invite, section, (page) => linkTo(config, `invite/${tokens[index]}${page}`))
    );
  });
}

async function compose(services, payloads) {
  await renewUnsentInvites(services, idsOf(payloads));
  return composeInvitations(services, idsOf(payloads), 'inviteMessage');
}

// Should its deleted community come back, a dropped one shows as expired rather than as sent.
const settle = (services, tx, results) =>
  tx.run(
    `UPDATE invites i SET queued = false,
       undeliverable_reason = CASE job.outcome WHEN 'dropped' THEN undeliverable_reason ELSE job.failure END,
       expires_at = CASE job.outcome WHEN 'dropped' THEN least(expires_at, now()) ELSE expires_at END
     FROM unnest($1::uuid[], $2::text[], $3::text[]) AS job (id, outcome, failure) WHERE i.id = job.id`,
    [
      results.map(({ payload }) => payload.id),
      results.map(({ outcome }) => outcome),
      results.map(({ failure }) => failure),
    ],
  );

async function stillOwed(db, payloads) {
  const unsent = new Set(
    await db.column('SELECT id FROM invites WHERE id = ANY($1) AND queued AND accepted_by IS NULL', [
      idsOf(payloads),
    ]),
  );
  return payloads.filter(({ id }) => unsent.has(id));
}

export const sendInvite = { compose, settle, stillOwed };
