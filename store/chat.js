import { LIMITS } from '../domain/limits';
import { addEndpoints, itemsOf, paged, patchQuery, selectProfile } from './api';
import { messageUnqueued } from './outbox';

const MESSAGES_PER_PAGE = 30;

const patchRoom = ({ communityId, roomId }, change) =>
  patchQuery('rooms', { communityId }, (rooms) => {
    for (const room of itemsOf(rooms)) if (room.id === roomId) change(room);
  });

export const { useRoomsInfiniteQuery, useMessagesInfiniteQuery, useMarkRoomReadMutation } = addEndpoints(
  (build) => ({
    rooms: build.infiniteQuery({
      ...paged(({ communityId }) => ({ communityId, url: '/rooms', params: { limit: LIMITS.maxPageSize } })),
      providesTags: ['Live', 'Community', 'Groups'],
    }),
    messages: build.infiniteQuery({
      ...paged(({ communityId, roomId }) => ({
        communityId,
        url: `/rooms/${encodeURIComponent(roomId)}/messages`,
        params: { limit: MESSAGES_PER_PAGE, peek: true },
      })),
      providesTags: ['Live'],
    }),
    markRoomRead: build.mutation({
      query: ({ communityId, roomId }) => ({ communityId, url: `/rooms/${roomId}/read`, method: 'post' }),
      onQueryStarted: (opened, { dispatch }) =>
        dispatch(patchRoom(opened, (room) => Object.assign(room, { unread: false, unreadCount: 0 }))),
    }),
  }),
);

/** How many messages wait in the member's rooms, besides the one that is open. */
export const useUnreadMessageCount = (communityId, openRoomId) =>
  itemsOf(useRoomsInfiniteQuery({ communityId }).currentData)
    .filter(({ id }) => id !== openRoomId)
    .reduce((sum, { unreadCount }) => sum + unreadCount, 0);

/** Shows a stored message. One's own arrives twice: as the broadcast and as the acknowledgement. */
export const receiveMessage = (message) => (dispatch, getState) => {
  const { communityId, roomId, clientId, position, text, senderName, senderMembershipId } = message;
  const profile = selectProfile(getState(), communityId);
  dispatch(
    patchQuery('messages', { communityId, roomId }, (history) => {
      if (itemsOf(history).some(({ id }) => id === message.id)) return;
      const [{ items, nextCursor }] = history.pages;
      const place = items.findIndex((other) => other.position < position);
      if (place >= 0) items.splice(place, 0, message);
      // A resent message may belong to a page that is not loaded yet.
      else if (!nextCursor) items.push(message);
    }),
  );
  dispatch(
    patchRoom(message, (room) => {
      if (room.lastMessage?.position >= position) return;
      room.lastMessage = { position, text, senderName };
      room.unread = senderMembershipId !== profile?.id;
      room.unreadCount = room.unread ? room.unreadCount + 1 : 0;
    }),
  );
  dispatch(messageUnqueued(clientId));
};

export function showReadCounts({ communityId, roomId, counts }) {
  const countOf = new Map(counts.map(({ id, readCount }) => [id, readCount]));
  return patchQuery('messages', { communityId, roomId }, (history) => {
    // Counts only rise, so an event that was overtaken changes nothing.
    for (const message of itemsOf(history))
      if (countOf.get(message.id) > (message.readCount ?? 0)) message.readCount = countOf.get(message.id);
  });
}
