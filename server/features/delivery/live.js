import { rooms } from '../../platform/realtime/rooms.js';

const GATHER_MS = 300;
const waiting = new Set();

/** Has administrators' screens read a post's reach again, once for each burst of deliveries. */
export function reachChanged({ realtime }, { communityId, postId, anonymous }) {
  // Even the event's arrival would say that somebody had not voted.
  if (anonymous || waiting.has(postId)) return;
  waiting.add(postId);
  setTimeout(() => {
    waiting.delete(postId);
    realtime.emit([rooms.admins(communityId)], 'reach:update', { communityId, postId });
  }, GATHER_MS).unref();
}
