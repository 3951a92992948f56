import { isFulfilled, isPending } from '@reduxjs/toolkit';
import { api } from '../api';
import { membershipLost } from '../communityMemory';
import { queriesForgotten } from './savedQueries';

/** Drops the queries whose arguments match, from the device and from memory. */
function purgeQueries({ dispatch, getState }, matches) {
  const saved = Object.entries(getState().savedQueries.entries);
  dispatch(
    queriesForgotten(saved.filter(([, entry]) => matches(entry.originalArgs ?? {})).map(([key]) => key)),
  );
  for (const { endpointName, originalArgs, data } of api.util.selectAllQueryEntries(getState())) {
    // An entry without data has nothing to leak, and its screen would only ask again at once.
    if (data !== undefined && matches(originalArgs ?? {}))
      dispatch(api.util.removeQueryData(endpointName, originalArgs));
  }
}

export const purgeLostCommunity = {
  actionCreator: membershipLost,
  effect: ({ payload }, store) => purgeQueries(store, ({ communityId }) => communityId === payload),
};

/**
 * Calls `onGone` for each saved id that a complete list from the server no longer holds.
 * Only ids saved before the list was asked for count, since the user may join something meanwhile.
 */
const whenGoneFromList = (endpointName, { idOf, onGone }) => ({
  predicate: (action) => Boolean(api.endpoints[endpointName]?.matchPending(action)),
  async effect({ meta: { arg, requestId } }, store) {
    const saved = Object.values(store.getState().savedQueries.entries);
    const ids = new Set(
      saved.map(({ originalArgs }) => idOf(originalArgs ?? {}, arg.originalArgs)).filter(Boolean),
    );
    const [outcome] = await store.take(
      (action) => action.meta?.requestId === requestId && !isPending(action),
    );
    if (!isFulfilled(outcome)) return;
    const pages = outcome.payload.pages ?? [outcome.payload];
    if (pages.at(-1).nextCursor) return;
    for (const { id } of pages.flatMap((page) => page.items)) ids.delete(id);
    for (const id of ids) onGone(id, store);
  },
});

export const purgeUnlistedCommunities = whenGoneFromList('communities', {
  idOf: ({ communityId }) => communityId,
  onGone: (communityId, { dispatch }) => dispatch(membershipLost(communityId)),
});

export const purgeUnlistedRooms = whenGoneFromList('rooms', {
  idOf: ({ communityId, roomId }, list) => communityId === list.communityId && roomId,
  onGone: (goneId, store) => purgeQueries(store, ({ roomId }) => roomId === goneId),
});
