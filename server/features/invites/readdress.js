import { idForCreate } from '../../platform/clientIds.js';
import { found, Refusal } from '../../platform/refusal.js';
import { logAction } from '../members/actionLog.js';
import { changeDirectory } from '../members/changes.js';
import { readInvite } from './list.js';
import { contactsWith, findHolders, replaceContacts } from './listed.js';
import { invitePeople, requireInvitable } from './manage.js';
import { signalInvites } from './sending.js';

const READ_INVITE = `
  SELECT i.id, i.destination, i.role, i.display_name, i.membership_id, i.accepted_by,
    m.listed_email AS email, m.listed_phone AS phone,
    ARRAY(SELECT group_id FROM invite_groups WHERE invite_id = i.id) AS group_ids
  FROM invites i LEFT JOIN memberships m ON m.id = i.membership_id WHERE i.community_id = $1 AND i.id = $2`;

/**
 * Sends an unused invitation to another address, with its name, role and groups. It becomes a new invitation, so that
 * neither the old links nor a message still on its way have any bearing on it.
 */
export async function readdressInvite(context, tx) {
  const { member, params, body } = context;
  const { communityId } = member;
  const destination = requireInvitable(context, body.destination);
  const id = idForCreate(params.inviteId, destination);
  if (await tx.one(READ_INVITE, [communityId, id])) return readInvite(tx, id);

  const old = found(await tx.one(READ_INVITE, [communityId, params.inviteId]));
  if (old.acceptedBy) throw new Refusal(409, 'invite_used');
  if (old.destination === destination) throw new Refusal(400, 'destination_unchanged');
  const holder = (await findHolders(tx, communityId, [destination])).get(destination);
  if (holder) throw new Refusal(409, holder.isMember ? 'destination_joined' : 'destination_invited');

  await tx.run('DELETE FROM invites WHERE id = $1', [old.id]);
  await signalInvites(context, tx, communityId, [old]);
  if (old.membershipId) {
    await changeDirectory(context, tx, member, (change) =>
      replaceContacts(change, [{ id: old.membershipId, ...contactsWith(old, destination, old.destination) }]),
    );
  }
  await invitePeople(context, tx, old.role, [{ ...old, id, destination }]);
  await logAction(tx, member, 'invite_readdressed');
  return readInvite(tx, id);
}
