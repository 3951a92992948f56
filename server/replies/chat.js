import { z } from 'zod';
import { count, each, fileFacts, flag, id, instant, object, pageOf, text } from './parts.js';

const message = object({
  ...each(id, 'id', 'communityId', 'roomId', 'clientId', 'senderMembershipId'),
  position: count,
  ...each(text, 'text', 'senderName'),
  attachmentKey: id.nullable(),
  ...each(flag, 'hasAttachment', 'deleted'),
  attachment: object(fileFacts).nullable(),
  createdAt: instant,
  readCount: count.optional(),
}).meta({ id: 'Message' });

export default {
  'GET C/rooms': pageOf(
    object({
      ...each(id, 'id', 'communityId'),
      groupId: id.nullable(),
      name: text,
      ...each(flag, 'archived', 'unread'),
      ...each(count, 'position', 'unreadCount'),
      lastMessage: object({ position: count, text, senderName: text, deleted: flag }).nullable(),
      deletedPositions: z.array(count),
    }),
  ),
  'GET C/rooms/:roomId/messages': pageOf(message),
  'POST C/rooms/:roomId/messages': message,
  'DELETE C/rooms/:roomId/messages/:messageId': message,
};
