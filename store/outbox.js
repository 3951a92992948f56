import { createSelector, createSlice } from '@reduxjs/toolkit';
import { membershipLost } from './communityMemory';
import { recordsLoaded, takeRecords } from './offline/records';
import { signedOut } from './session';

/** Chat messages not yet stored, by client id: `{clientId, userId, communityId, roomId, text, order, refusal}`. */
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
      if (state[clientId]) state[clientId].refusal = refusal;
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
  selectors: {
    selectOutbox: createSelector([(state) => state], (state) =>
      Object.values(state).sort((a, b) => a.order - b.order),
    ),
  },
});

export const { messageQueued, messageRefused, messageUnqueued } = outbox.actions;
export const { selectOutbox } = outbox.selectors;
