import { randomUUID } from 'node:crypto';
import { lockCommunity } from '../../platform/communityLock.js';
import { pageByInstant } from '../../platform/paging.js';
import { Refusal } from '../../platform/refusal.js';
import { digest } from '../../platform/secrets.js';
import { logAction } from '../members/actionLog.js';
import { changeDirectory } from '../members/changes.js';
import { listPeople, markDeclined } from '../members/people.js';
import { admitPeople } from './admit.js';
import { INVITE_COLUMNS } from './list.js';
import { contactsWith, findHolders } from './listed.js';
import { signalInvites } from './sending.js';

const RECEIVED_COLUMNS = `${INVITE_COLUMNS}, c.name AS community_name,
  (SELECT display_name FROM memberships WHERE id = i.inviter_id) AS inviter_name,
  CASE WHEN i.accepted_by IS NOT NULL THEN 'accepted' WHEN i.expires_at <= now() THEN 'expired' ELSE 'pending' END AS status`;

const INVITES = 'invites i JOIN communities c ON c.id = i.community_id AND c.deleted_at IS NULL';

export const listMyInvites = ({ db, session, query }) =>
  pageByInstant(query, 'createdAt', (page) =>
    db.rows(
      `SELECT ${RECEIVED_COLUMNS} FROM ${INVITES} JOIN users u ON i.destination IN (u.email, u.phone)
       WHERE u.id = $4 AND i.accepted_by IS NULL AND i.expires_at > now()
         AND ($1::timestamptz IS NULL OR (i.created_at, i.id) < ($1, $2))
       ORDER BY i.created_at DESC, i.id DESC LIMIT $3`,
      [...page, session.userId],
    ),
  );

/** Enough for its owner to recognise the address, and too little for whoever was forwarded the link. */
export const hintAt = (destination) =>
  destination.includes('@') ? destination.replace(/^(.).*@/, '$1***@') : `***${destination.slice(-2)}`;

/** The caller's own invite, unless it has expired unused. */
async function findMyInvite(db, userId, { token, inviteId }) {
  const row = await db.one(
    `SELECT ${RECEIVED_COLUMNS}, i.destination IN (u.email, u.phone) AS is_mine,
       EXISTS (SELECT 1 FROM memberships WHERE user_id = u.id AND community_id = c.id AND status = 'active') AS already_member
     FROM ${INVITES}, users u
     WHERE u.id = $1 AND i.id = coalesce($2, (SELECT invite_id FROM invite_tokens WHERE token_hash = $3))`,
    [userId, inviteId, token && digest(token)],
  );
  if (!row || (inviteId && !row.isMine)) throw new Refusal(404, 'invite_unknown');
  const { isMine, ...invite } = row;
  if (!isMine) throw new Refusal(403, 'invite_for_other', { hint: hintAt(invite.destination) });
  if (invite.status === 'expired') throw new Refusal(409, 'invite_expired');
  return invite;
}

/** People keep their invitation as the way in, so a used one still leads a member to the community. */
export async function lookUpInvite({ db, session, body }) {
  const invite = await findMyInvite(db, session.userId, body);
  if (invite.status === 'accepted' && !invite.alreadyMember) throw new Refusal(409, 'invite_used');
  return invite;
}

/** Runs `work` on the caller's unused invite, in a transaction holding its community's lock. */
const withMyInvite = ({ db, session }, choice, work) =>
  db.transaction(async (tx) => {
    const { communityId } = await findMyInvite(tx, session.userId, choice);
    await lockCommunity(tx, communityId);
    // It may have been used, changed or revoked while this waited for the lock.
    const invite = await findMyInvite(tx, session.userId, choice);
    if (invite.status === 'accepted') throw new Refusal(409, 'invite_used');
    return work(tx, invite);
  });

export const acceptInvite = (context) =>
  withMyInvite(context, context.body, async (tx, { id, communityId, role }) => {
    const { userId } = context.session;
    const [membership] = await admitPeople(context, tx, communityId, [{ userId, role, inviteId: id }]);
    return membership;
  });

/**
 * Whoever declines stays on record as declined, so that the next import leaves them alone.
 * A member who turns down another role or group stays as they are.
 */
export async function recordDecline(services, tx, invite) {
  const { communityId, destination, displayName, membershipId } = invite;
  await tx.run('DELETE FROM invites WHERE id = $1', [invite.id]);
  await signalInvites(services, tx, communityId, [invite]);
  if (!membershipId && (await findHolders(tx, communityId, [destination])).has(destination)) return;
  const id = membershipId ?? randomUUID();
  await changeDirectory(services, tx, { communityId }, async (change) => {
    if (!membershipId)
      await listPeople(change, [
        { id, householdId: randomUUID(), displayName, ...contactsWith({}, destination) },
      ]);
    await markDeclined(change, id);
  });
  await logAction(tx, { id, communityId }, 'invite_declined', { subjectId: id });
}

export const declineInvite = (context) =>
  withMyInvite(context, context.params, (tx, invite) => recordDecline(context, tx, invite));
