import { api, itemsOf } from '../api';

const MOST_ROOMS = 20;

/** The device's copy of a room's newest messages, if it has one. */
export const selectSavedHistory = (state, roomId) =>
  Object.values(state.savedQueries.entries).find(
    ({ endpointName, originalArgs }) => endpointName === 'messages' && originalArgs.roomId === roomId,
  )?.data;

function isBehind(saved, { lastMessage, deletedPositions = [] }) {
  const messages = itemsOf(saved);
  return (
    !(messages[0]?.position >= lastMessage.position) ||
    messages.some(({ position, deleted }) => !deleted && deletedPositions.includes(position))
  );
}

/** Fetches the rooms that changed while the app was away, so that offline each has what its preview shows. */
export const saveChangedRooms = {
  predicate: (action) => Boolean(api.endpoints.rooms?.matchFulfilled(action)),
  async effect({ payload }, { dispatch, getState, signal, cancelActiveListeners }) {
    cancelActiveListeners();
    const busiest = itemsOf(payload)
      .filter(({ lastMessage }) => lastMessage)
      .sort((a, b) => b.lastMessage.position - a.lastMessage.position)
      .slice(0, MOST_ROOMS);
    for (const room of busiest) {
      if (signal.aborted) return;
      if (!isBehind(selectSavedHistory(getState(), room.id), room)) continue;
      const asked = { communityId: room.communityId, roomId: room.id };
      const { error } = await dispatch(
        api.endpoints.messages.initiate(asked, { subscribe: false, forceRefetch: true }),
      );
      if (error) return;
    }
  },
};
