import { LIMITS } from '../domain/limits';
import { addEndpoints, api, itemsOf, onSuccess, paged, patchQuery, selectProfile } from './api';
import { selectSavedHistory } from './offline/savedRooms';
import { messageStored } from './outbox';
import { socket } from './socket';

const MESSAGES_PER_PAGE = 30;

const patchRoom = ({ communityId, roomId }, change) =>
  patchQuery('rooms', { communityId }, (rooms) => {
    for (const room of itemsOf(rooms)) if (room.id === roomId) change(room);
  });

const NO_HISTORY = { pages: [{ items: [], nextCursor: null }], pageParams: [''] };

/** Changes a room's messages. One that no screen holds is brought back first, so that the device's copy follows. */
const patchHistory =
  ({ communityId, roomId }, change) =>
  (dispatch, getState) => {
    const [state, arg] = [getState(), { communityId, roomId }];
    if (api.endpoints.messages.select(arg)(state).isUninitialized) {
      const rooms = itemsOf(api.endpoints.rooms.select({ communityId })(state).data);
      const isEmpty = rooms.some(({ id, lastMessage }) => id === roomId && !lastMessage);
      const value = selectSavedHistory(state, roomId) ?? (isEmpty && NO_HISTORY);
      if (value) dispatch(api.util.upsertQueryEntries([{ endpointName: 'messages', arg, value }]));
    }
    dispatch(patchQuery('messages', arg, change));
  };

/** The member has read a room as far as `position`, here or on another device. */
export const showRoomRead = (read) =>
  patchRoom(read, (room) => {
    if (!(room.lastMessage?.position > read.position)) Object.assign(room, { unread: false, unreadCount: 0 });
  });

const previewOf = ({ position, text, senderName, deleted }) => ({ position, text, senderName, deleted });

export const showDeletedMessage = (message) => (dispatch) => {
  dispatch(
    patchHistory(message, (history) => {
      for (const held of itemsOf(history)) if (held.id === message.id) Object.assign(held, message);
    }),
  );
  dispatch(
    patchRoom(message, (room) => {
      if (room.lastMessage?.position === message.position) room.lastMessage = previewOf(message);
    }),
  );
};

export const {
  useRoomsInfiniteQuery,
  useMessagesInfiniteQuery,
  useMarkRoomReadMutation,
  useDeleteMessageMutation,
} = addEndpoints((build) => ({
  rooms: build.infiniteQuery({
    ...paged(({ communityId }) => ({ communityId, url: '/rooms', params: { limit: LIMITS.maxPageSize } })),
    providesTags: ['Live', 'Community', 'Groups', 'Rooms'],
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
    query: ({ communityId, roomId, position }) => ({
      communityId,
      url: `/rooms/${roomId}/read`,
      method: 'post',
      params: { position },
    }),
    onQueryStarted: (read, { dispatch }) => dispatch(showRoomRead(read)),
    // A list that was already on its way would show the room as unread again.
    invalidatesTags: (_, error) => (error ? [] : ['Rooms']),
  }),
  deleteMessage: build.mutation({
    query: ({ communityId, roomId, id }) => ({
      communityId,
      url: `/rooms/${roomId}/messages/${id}`,
      method: 'delete',
    }),
    onQueryStarted: onSuccess((_, message) => showDeletedMessage(message)),
  }),
}));

/** How many messages wait in the member's rooms, besides the one that is open. */
export const useUnreadMessageCount = (communityId, openRoomId) =>
  itemsOf(useRoomsInfiniteQuery({ communityId }).currentData)
    .filter(({ id }) => id !== openRoomId)
    .reduce((sum, { unreadCount }) => sum + unreadCount, 0);

/** Shows a stored message. One's own arrives twice: as the broadcast and as the acknowledgement. */
export const receiveMessage = (message) => (dispatch, getState) => {
  const { communityId, clientId, position, senderMembershipId } = message;
  const profile = selectProfile(getState(), communityId);
  dispatch(
    patchHistory(message, (history) => {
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
      room.lastMessage = previewOf(message);
      room.unread = senderMembershipId !== profile?.id;
      room.unreadCount = room.unread ? room.unreadCount + 1 : 0;
    }),
  );
  dispatch(messageStored(clientId));
};

export function showReadCounts({ communityId, roomId, counts }) {
  const countOf = new Map(counts.map(({ id, readCount }) => [id, readCount]));
  return patchQuery('messages', { communityId, roomId }, (history) => {
    // Counts only rise, so an event that was overtaken changes nothing.
    for (const message of itemsOf(history))
      if (countOf.get(message.id) > (message.readCount ?? 0)) message.readCount = countOf.get(message.id);
  });
}

const NO_ROOM = { roomId: null };
let watched = NO_ROOM;

/** Tells the server whose read counts this app needs. Each new connection must be told again. */
export const tellWatchedRoom = () => void (socket.connected && socket.emit('room:watch', watched));

/** Asks for a room's read counts, back to `fromPosition`. Gives the function that stops them. */
export function watchRoom(shown) {
  watched = shown;
  tellWatchedRoom();
  return () => {
    if (watched !== shown) return;
    watched = NO_ROOM;
    tellWatchedRoom();
  };
}
