import { addListener } from '@reduxjs/toolkit';
import { i18n } from '../utils/i18n';
import { receiveMessage } from './chat';
import { membershipLost } from './communityMemory';
import { recordsLoaded } from './offline/records';
import { messageCancelled, messageQueued, messageRefused, messageUnqueued, selectQueue } from './outbox';
import { endSession, selectToken } from './session';
import { socket } from './socket';

const ACK_TIMEOUT_MS = 15_000;
const RETRY_MS = 3000;

const UNANSWERED = { error: { code: 'server_error' } };

/** Acts on the server's answer to a queued message. */
async function settle({ clientId, communityId, cancelled }, answer, dispatch) {
  const refuse = (refusal) =>
    dispatch(cancelled ? messageUnqueued(clientId) : messageRefused({ clientId, refusal }));
  switch (answer.error?.code) {
    case undefined:
      return dispatch(cancelled ? messageUnqueued(clientId) : receiveMessage(answer));
    case 'server_error':
      return new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    case 'not_signed_in':
      return dispatch(endSession({ expired: true }));
    case 'not_member':
      return dispatch(membershipLost(communityId, answer.error));
    case 'not_found':
      return refuse(i18n.t('chat.notInRoom'));
    default:
      return refuse(answer.error.message);
  }
}

const nextToSend = (state) => socket.connected && selectQueue(state).find(({ refusal }) => !refusal);

const eventFor = ({ communityId, roomId, clientId, text, cancelled }) =>
  cancelled ? ['message:cancel', { communityId, clientId }] : ['message:send', { roomId, clientId, text }];

let sending = false;

/** Sends one message at a time, so that they keep their order. Their client ids make a repeat harmless. */
async function sendOutbox(dispatch, getState) {
  if (sending) return;
  sending = true;
  try {
    for (let message; (message = nextToSend(getState()));) {
      const token = selectToken(getState());
      const answer = await socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck(...eventFor(message))
        .catch(() => UNANSWERED);
      if (token === selectToken(getState())) await settle(message, answer, dispatch);
    }
  } finally {
    sending = false;
  }
}

// Records can load after the socket has connected. Adding the same listener again does nothing.
const sendLoadedRecords = { actionCreator: recordsLoaded, effect: (_, { dispatch }) => dispatch(sendOutbox) };

export const resumeOutbox = () => (dispatch) => {
  dispatch(addListener(sendLoadedRecords));
  dispatch(sendOutbox);
};

export const queueMessage = (message) => (dispatch) => {
  dispatch(messageQueued(message));
  dispatch(sendOutbox);
};

export const cancelMessage = (clientId) => (dispatch) => {
  dispatch(messageCancelled(clientId));
  dispatch(sendOutbox);
};
