import { memoize } from '../../../domain/memoize.js';
import { ACTIVE_MEMBERSHIPS } from '../../platform/access.js';
import { prepared } from '../../platform/database/queries.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { newestMessages } from './messages.js';
import { admits, findRoom, listenersOf } from './rooms.js';

/** How many of a room's newest messages a socket hears of, unless it says how far back it shows them. */
const USUAL_COUNTS = 30;
const MOST_COUNTS = 1000;

const MOVE_MARK = prepared(`
  WITH earlier AS (SELECT position FROM read_marks WHERE membership_id = $2 AND room_id = $1)
  INSERT INTO read_marks (community_id, room_id, membership_id, position)
  SELECT r.community_id, r.room_id, $2, r.position
  FROM (SELECT * FROM messages WHERE room_id = $1 AND position <= $3 ORDER BY position DESC LIMIT 1) r
  WHERE ${admits('$2')} AND EXISTS (SELECT FROM ${ACTIVE_MEMBERSHIPS} WHERE m.id = $2)
  ON CONFLICT (membership_id, room_id) DO UPDATE SET position = excluded.position, last_read_at = now()
  WHERE read_marks.position < excluded.position
  RETURNING position, coalesce((TABLE earlier), 0) AS earlier_position`);

/** Marks a room read as far as `upTo`, or to its end. */
export async function moveReadMark({ db, realtime, member }, { communityId, id: roomId }, upTo) {
  const moved = await db.one(MOVE_MARK, [roomId, member.id, upTo ?? Number.MAX_SAFE_INTEGER]);
  if (!moved) return;
  realtime.emit([rooms.member(member.id)], 'room:read', { communityId, roomId, position: moved.position });
  realtime.signal('roomRead', { communityId, roomId, after: moved.earlierPosition });
}

export async function markRoomRead(context) {
  const { db, member, params, query } = context;
  await moveReadMark(context, await findRoom(db, member, params.roomId), query.position);
}

/** It needs no check, since it only narrows what the socket's rooms already let it hear. */
export function watchRoom({ socket, payload }) {
  socket.data.watched = payload;
  return {};
}

const needsCounts = ({ data: { watched } }, roomId) => !watched || watched.roomId === roomId;
const oldestShownBy = ({ data: { watched } }) => watched?.fromPosition;

async function sendReadCounts({ db, realtime }, room, after) {
  const { communityId, roomId } = room;
  const listeners = realtime.socketsIn(listenersOf(room)).filter((socket) => needsCounts(socket, roomId));
  if (listeners.length === 0) return;
  const oldestShown = Math.min(...new Set(listeners.map((socket) => oldestShownBy(socket) ?? Infinity)));
  const read = (limit, from) => newestMessages(db, 'msg.id, msg.position', { roomId, limit, after: from });
  let changed = await read(USUAL_COUNTS, after);
  if (changed[USUAL_COUNTS - 1]?.position > oldestShown)
    changed = await read(MOST_COUNTS, Math.max(after, oldestShown - 1));

  // Sockets that show as much share a payload, which is then encoded once.
  const payloadFrom = memoize((fromPosition) => {
    const counts = changed
      .filter(({ position }, place) => (fromPosition ? position >= fromPosition : place < USUAL_COUNTS))
      .map(({ id, readCount }) => ({ id, readCount }));
    return counts.length > 0 && { communityId, roomId, counts };
  });
  realtime.emitToEach(
    listenersOf(room),
    'read:update',
    (socket) => needsCounts(socket, roomId) && payloadFrom(oldestShownBy(socket)),
  );
}

const changesByServer = new WeakMap();

/** However many open a room, and through whichever process, a socket hears of them once a second. */
export function gatherReadCounts(services, { after, ...room }) {
  const { realtime } = services;
  const { roomId } = room;
  if (!changesByServer.has(realtime)) changesByServer.set(realtime, new Map());
  const changedAfter = changesByServer.get(realtime);
  changedAfter.set(roomId, Math.min(after, changedAfter.get(roomId) ?? after));
  realtime.gather(`read:update ${roomId}`, [roomId], () => {
    const earliest = changedAfter.get(roomId);
    changedAfter.delete(roomId);
    return sendReadCounts(services, room, earliest);
  });
}
