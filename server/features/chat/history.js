import { z } from 'zod';
import { pageOf, readCursor } from '../../platform/paging.js';
import { MESSAGE_COLUMNS, newestMessages } from './messages.js';
import { moveReadMark } from './readMarks.js';
import { findRoom } from './rooms.js';

/** Asking for the newest page opens the room. The app peeks, since it also fetches rooms that are out of sight. */
export async function listMessages(context) {
  const { db, member } = context;
  const { roomId } = context.params;
  const { cursor, limit, peek } = context.query;
  const room = await findRoom(db, member, roomId);
  const before = readCursor(cursor, z.int());
  const messages = await newestMessages(db, MESSAGE_COLUMNS, { roomId, before, limit: limit + 1 });
  if (!cursor && !peek && messages.length > 0) await moveReadMark(context, room, messages[0].position);
  return pageOf(messages, limit, (message) => message.position);
}
