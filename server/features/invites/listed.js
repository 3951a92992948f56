import { channelOf } from '../../platform/destination.js';
import { columnsOf } from '../members/changes.js';
import { INVITE_REACHES } from '../members/membership.js';
import { placeAdults } from '../members/placements.js';
import { invitePeople } from './manage.js';
import { signalInvites } from './sending.js';

// A listed member's contacts are theirs to keep. An invitation is one try at reaching them there.
//
// `(…) IS TRUE` keeps the planner off an index that it takes to be nearly empty, as it is before a first roster.
// It would read that index whole for each person; roster/longRoster.test.js counts the rows.

/**
 * Someone's contacts once `destination` takes the place of `replaced`, by default the one that invitations go to:
 * their address, or else their number. Null clears both.
 */
export function contactsWith({ email = null, phone = null }, destination, replaced = email ?? phone) {
  if (!destination) return { email: null, phone: null };
  return {
    email: email === replaced ? null : email,
    phone: phone === replaced ? null : phone,
    [channelOf(destination) === 'sms' ? 'phone' : 'email']: destination,
  };
}

const DROP_MISADDRESSED = `
  DELETE FROM invites i USING memberships m
  WHERE m.id = ANY($1) AND i.membership_id = m.id AND i.accepted_by IS NULL
    AND i.destination IS DISTINCT FROM m.listed_email AND i.destination IS DISTINCT FROM m.listed_phone
  RETURNING i.destination`;

/** Each is `{id, email, phone}`, with null for none. Links that went to a contact they no longer have die. */
export async function replaceContacts(change, people) {
  if (people.length === 0) return;
  const { services, tx, communityId } = change;
  const columns = columnsOf(people, 'id', 'email', 'phone');
  await tx.run(
    `UPDATE memberships m SET listed_email = given.email, listed_phone = given.phone
     FROM unnest($1::uuid[], $2::text[], $3::text[]) AS given (id, email, phone) WHERE m.id = given.id`,
    columns,
  );
  const dropped = await tx.rows(DROP_MISADDRESSED, [columns[0]]);
  if (dropped.length > 0) await signalInvites(services, tx, communityId, dropped);
  change.note({ adults: columns[0] });
}

/**
 * Who has each of these destinations in the community, as a map to `{membershipId, inviteId, hasLapsed}`: a member's
 * account, a listed member's unused invitation, or a bare one.
 */
export async function findHolders(db, communityId, destinations) {
  const holders = await db.rows(
    `SELECT given.destination, invite.id AS invite_id, coalesce(account.id, invite.membership_id) AS membership_id,
       account.id IS NOT NULL AS is_member, invite.has_lapsed
     FROM unnest($2::text[]) AS given (destination)
     LEFT JOIN LATERAL (
       SELECT id, membership_id, NOT ${INVITE_REACHES} AS has_lapsed FROM invites
       WHERE destination = given.destination AND (community_id = $1) IS TRUE AND accepted_by IS NULL LIMIT 1) invite ON true
     LEFT JOIN LATERAL (
       SELECT id, status FROM memberships WHERE (community_id = $1) IS TRUE
         AND user_id = (SELECT id FROM users WHERE given.destination IN (email, phone)) LIMIT 1
     ) account ON account.status = 'active'
     WHERE invite.id IS NOT NULL OR account.id IS NOT NULL`,
    [communityId, destinations],
  );
  return new Map(holders.map((holder) => [holder.destination, holder]));
}

/** Bare invitations, each `{inviteId, membershipId}`, become those members' own, and hand over their groups. */
export async function adoptInvites(change, adoptions) {
  if (adoptions.length === 0) return;
  const given = await change.tx.rows(
    `WITH adopted AS (
       UPDATE invites i SET membership_id = given.membership_id, display_name = '', name_key = ''
       FROM unnest($1::uuid[], $2::uuid[]) AS given (id, membership_id) WHERE i.id = given.id
       RETURNING i.id, i.membership_id)
     DELETE FROM invite_groups USING adopted WHERE invite_id = adopted.id RETURNING membership_id, group_id`,
    columnsOf(adoptions, 'inviteId', 'membershipId'),
  );
  const add = given.map(({ membershipId, groupId }) => [membershipId, groupId]);
  await placeAdults(change, { add, imported: true });
}

const READ_UNINVITED = `
  SELECT m.id AS membership_id, coalesce(m.listed_email, m.listed_phone) AS destination
  FROM unnest($1::uuid[]) WITH ORDINALITY AS given (id, place), LATERAL (
    SELECT * FROM memberships WHERE id = given.id LIMIT 1) m
  WHERE m.user_id IS NULL AND m.status = 'active' AND coalesce(m.listed_email, m.listed_phone) IS NOT NULL
    AND (SELECT count(*) FROM invites WHERE membership_id = m.id AND (accepted_by IS NULL) IS TRUE) = 0
  ORDER BY place`;

/**
 * Invites those of the listed members who have a contact and no unused invitation, and gives the ids of those to whom
 * a message goes. A contact is invited once: for the first who has it, and not if it is a member's. A bare invitation
 * to it becomes theirs, with no new message unless it has lapsed. `change.services` is the context of an
 * administrator's request.
 */
export async function inviteListed(change, membershipIds, sending) {
  const { services, tx, communityId } = change;
  const candidates = await tx.rows(READ_UNINVITED, [membershipIds]);
  const holders = await findHolders(tx, communityId, ...columnsOf(candidates, 'destination'));
  const [toInvite, toAdopt] = [[], []];
  for (const person of candidates) {
    const holder = holders.get(person.destination);
    if (holder?.membershipId) continue;
    if (holder) toAdopt.push({ ...holder, ...person });
    if (!holder || holder.hasLapsed) toInvite.push(person);
    holders.set(person.destination, person);
  }
  await adoptInvites(change, toAdopt);
  if (toInvite.length > 0) await invitePeople(services, tx, 'member', toInvite, sending);
  change.note({ affected: [...toInvite, ...toAdopt].map(({ membershipId }) => membershipId) });
  return toInvite.map(({ membershipId }) => membershipId);
}

/** The entry that stays takes over the other's invitation, if it is listed and has none. Otherwise the links die. */
export async function mergeInvites(services, tx, { communityId, kind, merges }) {
  if (kind !== 'member') return;
  for (const { fromId, intoId } of merges) {
    await tx.run(
      `UPDATE invites i SET membership_id = kept.id FROM memberships kept
       WHERE i.membership_id = $1 AND kept.id = $2 AND (i.accepted_by IS NOT NULL OR kept.user_id IS NULL
         AND coalesce(kept.listed_email, kept.listed_phone, i.destination) = i.destination)`,
      [fromId, intoId],
    );
    await dropInvites(services, tx, { communityId, membershipIds: [fromId] });
  }
}

export async function dropInvites(services, tx, { communityId, membershipIds }) {
  const dropped = await tx.rows('DELETE FROM invites WHERE membership_id = ANY($1) RETURNING destination', [
    membershipIds,
  ]);
  if (dropped.length > 0) await signalInvites(services, tx, communityId, dropped);
}
