import { createSelector, createSlice } from '@reduxjs/toolkit';
import { membershipLost } from './communityMemory';
import { recordsLoaded, takeRecords } from './offline/records';
import { signedOut } from './session';

/**
 * Chat messages not yet stored, by client id: `{clientId, userId, communityId, roomId, text, order, refusal}`.
 * A `cancelled` one stays, without its text, until the server knows: an earlier try may have arrived.
 */
export const outbox = createSlice({
  name: 'outbox',
  initialState: {},
  reducers: {
    /** Also puts a refused message back, at the end of the queue. */
    messageQueued(state, { payload: { refusal, ...message } }) {
      const last = Math.max(0, ...Object.values(state).map(({ order }) => order));
      state[message.clientId] = { ...message, order: last + 1 };
    },
    messageRefused(state, { payload: { clientId, refusal } }) {
      if (state[clientId] && !state[clientId].cancelled) state[clientId].refusal = refusal;
    },
    messageCancelled(state, { payload: clientId }) {
      if (state[clientId]) Object.assign(state[clientId], { cancelled: true, text: '', refusal: undefined });
    },
    messageStored(state, { payload: clientId }) {
      if (!state[clientId]?.cancelled) delete state[clientId];
    },
    messageUnqueued(state, { payload: clientId }) {
      delete state[clientId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordsLoaded, takeRecords('outbox'))
      .addCase(signedOut, () => ({}))
      .addCase(membershipLost, (state, { payload }) => {
        for (const { clientId, communityId } of Object.values(state))
          if (communityId === payload) delete state[clientId];
      }),
});

export const { messageQueued, messageRefused, messageCancelled, messageStored, messageUnqueued } =
  outbox.actions;

export const selectQueue = createSelector([outbox.selectSlice], (state) =>
  Object.values(state).sort((a, b) => a.order - b.order),
);

/** What the screens show of the queue. */
export const selectOutbox = createSelector([selectQueue], (queue) =>
  queue.filter(({ cancelled }) => !cancelled),
);
