import { randomUUID } from 'node:crypto';
import { comparisonKey } from '../../../domain/text.js';
import { idForCreate } from '../../platform/clientIds.js';
import { readDestination } from '../../platform/destination.js';
import { found, Refusal } from '../../platform/refusal.js';
import { logAction } from '../members/actionLog.js';
import { requireLiveGroups } from '../members/groups.js';
import { reachOf } from '../members/membership.js';
import { FRESH_EXPIRY } from './links.js';
import { IS_WORTH_RESENDING, readInvite, STATUS } from './list.js';
import { queueInvites, signalInvites } from './sending.js';

/** Adds groups to `invites`, each `{id, groupIds}`. */
export const addInvitedGroups = (tx, communityId, invites) =>
  tx.run(
    `INSERT INTO invite_groups (community_id, invite_id, group_id)
     SELECT $1, * FROM unnest($2::uuid[], $3::uuid[]) ON CONFLICT DO NOTHING`,
    [
      communityId,
      invites.flatMap(({ id, groupIds }) => groupIds.map(() => id)),
      invites.flatMap(({ groupIds }) => groupIds),
    ],
  );

/**
 * Invites `people`, each `{destination, displayName?, groupIds?, membershipId?, id?}`. An address's open invite is
 * renewed with this role. `sending` holds the options of `queueInvites`.
 */
export async function invitePeople(context, tx, role, people, sending) {
  const { member, language } = context;
  const names = people.map(({ displayName = '' }) => displayName);
  // The list puts invites of one instant in falling order of id, so these keep the roster's order.
  const ids = people
    .map(() => randomUUID())
    .sort()
    .reverse();
  const invites = await tx.rows(
    `INSERT INTO invites AS i (community_id, inviter_id, role, language, expires_at, destination, display_name, name_key, id,
       membership_id)
     SELECT $1, $2, $3, $4, ${FRESH_EXPIRY}, * FROM unnest($5::text[], $6::text[], $7::text[], $8::uuid[], $9::uuid[])
     ON CONFLICT (destination, community_id) WHERE accepted_by IS NULL DO UPDATE SET
       inviter_id = $2, role = $3, language = $4, expires_at = excluded.expires_at, created_at = now(),
       display_name = coalesce(nullif(excluded.display_name, ''), i.display_name),
       name_key = coalesce(nullif(excluded.name_key, ''), i.name_key),
       queued = true, queued_at = now(), undeliverable_reason = NULL
     RETURNING id, destination`,
    [
      member.communityId,
      member.id,
      role,
      language,
      people.map(({ destination }) => destination),
      names,
      names.map(comparisonKey),
      people.map(({ id }, place) => id ?? ids[place]),
      people.map(({ membershipId }) => membershipId),
    ],
  );
  const groupsOf = new Map(people.map(({ destination, groupIds = [] }) => [destination, groupIds]));
  const grouped = invites.map(({ id, destination }) => ({ id, groupIds: groupsOf.get(destination) }));
  await addInvitedGroups(tx, member.communityId, grouped);
  await queueInvites(context, tx, invites, sending);
  return invites;
}

/** An address or number in its stored form, or a refusal that is also shown beside the field. */
export function requireInvitable(context, typed) {
  const { destination, problem } = readDestination(typed, context);
  if (problem)
    throw Object.assign(new Refusal(400, problem), {
      fields: { destination: context.t(`errors.${problem}`) },
    });
  return destination;
}

// Of one household's adults who share the address, the first is invited.
const FIND_LISTED = `
  SELECT (array_agg(id ORDER BY status, listing_order))[1] FROM memberships m
  WHERE $2 IN (listed_email, listed_phone) AND community_id = $1 AND status <> 'removed'
  HAVING count(DISTINCT household_id) = 1 AND bool_and(${reachOf('m')} = 'paper')
    AND NOT EXISTS (SELECT FROM invites WHERE destination = $2 AND community_id = $1 AND accepted_by IS NULL)
    AND NOT EXISTS (
      SELECT FROM users u JOIN memberships held ON held.user_id = u.id
      WHERE $2 IN (u.email, u.phone) AND held.community_id = $1)`;

/**
 * The listed member whom a new invitation to this address is for, and who would otherwise be entered a second time.
 * It takes the place of one that has lapsed at their other contact.
 */
async function claimListed(context, tx, destination) {
  const { communityId } = context.member;
  const membershipId = await tx.value(FIND_LISTED, [communityId, destination]);
  if (!membershipId) return null;
  const lapsed = await tx.rows(
    'DELETE FROM invites WHERE membership_id = $1 AND accepted_by IS NULL RETURNING destination',
    [membershipId],
  );
  if (lapsed.length > 0) await signalInvites(context, tx, communityId, lapsed);
  return membershipId;
}

// Without a client id, only its coming so soon tells a repeat from a wish to send the invitation again.
const FIND_REPEATED = `
  SELECT id FROM invites WHERE id = $1 AND $2
  UNION ALL
  SELECT id FROM invites WHERE destination = $3 AND community_id = $4 AND accepted_by IS NULL AND resend_id = $1
    AND ($2 OR created_at > now() - interval '10 minutes' AND expires_at > now() AND undeliverable_reason IS NULL)`;

export async function inviteOne(context, tx) {
  const { member, body } = context;
  const destination = requireInvitable(context, body.destination);
  // With the whole body, so that a form changed after a lost reply is sent again.
  const requestId = idForCreate(member.id, JSON.stringify(body));
  const hasClientId = Boolean(body.clientId);
  const earlierId = await tx.value(FIND_REPEATED, [requestId, hasClientId, destination, member.communityId]);
  if (earlierId) return readInvite(tx, earlierId);
  const membershipId = await claimListed(context, tx, destination);
  await requireLiveGroups(tx, member.communityId, body.groupIds);
  const [{ id }] = await invitePeople(context, tx, body.role, [
    { ...body, id: hasClientId ? requestId : undefined, destination, membershipId },
  ]);
  // An invitation that this renewed has kept its own id.
  await tx.run('UPDATE invites SET resend_id = $2 WHERE id = $1', [id, requestId]);
  await logAction(tx, member, `${body.role}_invited`);
  return readInvite(tx, id);
}

// Chooses one open invite by $2, or those of the status $3, or all.
const CHOSEN = `i.community_id = $1 AND i.accepted_by IS NULL
  AND ($2::uuid IS NULL OR i.id = $2) AND ($3::text IS NULL OR ${STATUS} = $3)`;

async function changeInvites({ member, params: { inviteId }, body }, tx, { sql, action, followUp }) {
  const invites = await tx.rows(`${sql} RETURNING id, destination`, [
    member.communityId,
    inviteId,
    body?.status,
  ]);
  const count = invites.length;
  if (count > (body?.count ?? count)) throw new Refusal(409, 'stale');
  if (inviteId && count === 0) {
    found(
      await tx.value('SELECT id FROM invites WHERE community_id = $1 AND id = $2', [
        member.communityId,
        inviteId,
      ]),
    );
    throw new Refusal(409, 'invite_used');
  }
  await followUp(invites);
  if (count > 0) await logAction(tx, member, action, { count });
  return { count };
}

const RENEW = `UPDATE invites i
  SET expires_at = ${FRESH_EXPIRY}, queued = true, queued_at = now(), undeliverable_reason = NULL`;

export const renewInvite = async (context, tx, inviteId) =>
  queueInvites(context, tx, await tx.rows(`${RENEW} WHERE id = $1 RETURNING id, destination`, [inviteId]));

export async function resendInvites(context, tx) {
  const { clientId } = context.body;
  const count = await tx.value(
    'SELECT count(*) FROM invites WHERE community_id = $1 AND resend_id = $2 AND id = coalesce($3, id)',
    [context.member.communityId, clientId, context.params.inviteId],
  );
  if (count > 0) return { count };
  return changeInvites(context, tx, {
    sql: `${RENEW} WHERE ${CHOSEN} AND (i.id = $2 OR ${IS_WORTH_RESENDING})`,
    action: 'invites_resent',
    async followUp(invites) {
      await tx.run('UPDATE invites SET resend_id = $2 WHERE id = ANY($1)', [
        invites.map(({ id }) => id),
        clientId,
      ]);
      await queueInvites(context, tx, invites);
    },
  });
}

export const revokeInvites = (context, tx) =>
  changeInvites(context, tx, {
    sql: `DELETE FROM invites i WHERE ${CHOSEN}`,
    action: 'invites_revoked',
    followUp: (invites) => signalInvites(context, tx, context.member.communityId, invites),
  });

/** Voids the invites to those just removed, and the administrator invites from those no longer administrators. */
export async function voidInvites(services, tx, { communityId, membershipIds }) {
  const voided = await tx.rows(
    `DELETE FROM invites WHERE community_id = $1 AND accepted_by IS NULL AND (
       destination = ANY(ARRAY(
         SELECT unnest(ARRAY[u.email, u.phone]) FROM memberships m JOIN users u ON u.id = m.user_id
         WHERE m.id = ANY($2) AND m.status = 'removed'))
       OR membership_id = ANY(ARRAY(SELECT id FROM memberships WHERE id = ANY($2) AND status = 'removed'))
       OR role = 'admin' AND inviter_id = ANY(ARRAY(
         SELECT id FROM memberships WHERE id = ANY($2) AND (status = 'removed' OR role <> 'admin'))))
     RETURNING destination`,
    [communityId, membershipIds],
  );
  if (voided.length > 0) await signalInvites(services, tx, communityId, voided);
}

/** Otherwise someone who was appointed while an invitation was open could undo their demotion with it. */
export async function voidAdminInvitesTo(services, tx, { communityId, membershipIds }) {
  const voided = await tx.rows(
    `DELETE FROM invites WHERE community_id = $1 AND accepted_by IS NULL AND role = 'admin' AND destination = ANY(ARRAY(
       SELECT unnest(ARRAY[u.email, u.phone]) FROM memberships m JOIN users u ON u.id = m.user_id WHERE m.id = ANY($2)))
     RETURNING destination`,
    [communityId, membershipIds],
  );
  if (voided.length > 0) await signalInvites(services, tx, communityId, voided);
}

/** Unused invitations hold a name and an address, which go with the account. */
export async function eraseInvites(services, tx, { userId }) {
  const erased = await tx.rows(
    `DELETE FROM invites i USING users u WHERE u.id = $1 AND i.destination IN (u.email, u.phone) AND i.accepted_by IS NULL
     RETURNING i.community_id, i.destination`,
    [userId],
  );
  for (const invite of erased) await signalInvites(services, tx, invite.communityId, [invite]);
}
