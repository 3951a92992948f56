import { mayDeleteMessage } from '../../../domain/policy.js';
import { asMember } from '../../platform/communityLock.js';
import { found, Refusal } from '../../platform/refusal.js';
import { logAction } from '../members/actionLog.js';
import { MESSAGE_COLUMNS } from './messages.js';
import { findRoom, listenersOf } from './rooms.js';
import { afterEarlierSends, findSentMessage } from './send.js';

async function empty({ realtime, storage, member }, tx, message) {
  if (message.deleted) return message;
  const { id, communityId, attachmentKey, senderMembershipId } = message;
  if (attachmentKey) await storage.remove(tx, communityId, [attachmentKey]);
  const emptied = await tx.one(
    `UPDATE messages msg SET text = '', has_attachment = false, deleted_at = now() WHERE id = $1
     RETURNING ${MESSAGE_COLUMNS}`,
    [id],
  );
  if (senderMembershipId !== member.id)
    await logAction(tx, member, 'message_deleted', { subjectId: senderMembershipId });
  tx.afterCommit(() => realtime.emit(listenersOf(message), 'message:delete', emptied));
  return emptied;
}

export const deleteMessage = asMember(async (context, tx) => {
  const { member, params } = context;
  await findRoom(tx, member, params.roomId);
  const message = found(
    await tx.one(`SELECT ${MESSAGE_COLUMNS} FROM messages msg WHERE id = $1 AND room_id = $2`, [
      params.messageId,
      params.roomId,
    ]),
  );
  if (!mayDeleteMessage(member, message)) throw new Refusal(403, 'not_own_message');
  return empty(context, tx, message);
});

const deleteIfStored = asMember(async (context, tx) => {
  const message = await findSentMessage(tx, context.member, context.payload.clientId);
  if (message) await empty(context, tx, message);
  return {};
});

/** A message that still shows as pending may have arrived all the same. */
export const cancelMessage = (context) =>
  afterEarlierSends(context.socket, async () =>
    deleteIfStored({ ...context, ...(await context.authorizeIn(context.payload.communityId)) }),
  );
