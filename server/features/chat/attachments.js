import { lockAs } from '../../platform/communityLock.js';
import { found } from '../../platform/refusal.js';
import { MESSAGES_AN_HOUR } from './limit.js';
import { findRoom } from './rooms.js';
import { broadcastMessage, findSentMessage, insertMessage, requireOpenRoom } from './send.js';

export async function sendAttachment(context) {
  const { db, rateLimits, realtime, storage, session, member, body, req } = context;
  const { roomId } = context.params;
  await rateLimits.spend(db, MESSAGES_AN_HOUR, session.userId);
  return db.transaction(async (tx) => {
    // A retry waits here for the first try, and then finds its message.
    await lockAs(tx, member, 'member');
    const sent = await findSentMessage(tx, member, body.clientId);
    if (sent) return sent;
    await requireOpenRoom(tx, member, roomId);
    const file = await storage.keep(tx, member, 'chat', req.upload);
    const message = found(await insertMessage(tx, session, { ...body, roomId, attachmentKey: file.id }));
    tx.afterCommit(() => broadcastMessage(realtime, message));
    return message;
  });
}

export async function downloadAttachment({ db, storage, member, params: { roomId, messageId }, res }) {
  await findRoom(db, member, roomId);
  const fileId = await db.value('SELECT attachment_key FROM messages WHERE id = $1 AND room_id = $2', [
    messageId,
    roomId,
  ]);
  await storage.send(res, member.communityId, found(fileId));
}
