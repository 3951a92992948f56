import { addListener } from '@reduxjs/toolkit';
import { i18n } from '../utils/i18n';
import { receiveMessage } from './chat';
import { membershipLost } from './communityMemory';
import { recordsLoaded } from './offline/records';
import { messageQueued, messageRefused, selectOutbox } from './outbox';
import { endSession, selectToken } from './session';
import { socket } from './socket';

const ACK_TIMEOUT_MS = 15_000;
const RETRY_MS = 3000;

const UNANSWERED = { error: { code: 'server_error' } };

/** Acts on the server's answer to a queued message. */
async function settle({ clientId, communityId }, answer, dispatch) {
  switch (answer.error?.code) {
    case undefined:
      return dispatch(receiveMessage(answer));
    case 'server_error':
      return new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    case 'not_signed_in':
      return dispatch(endSession({ expired: true }));
    case 'not_member':
      return dispatch(membershipLost(communityId, answer.error));
    case 'not_found':
      return dispatch(messageRefused({ clientId, refusal: i18n.t('chat.notInRoom') }));
    default:
      return dispatch(messageRefused({ clientId, refusal: answer.error.message }));
  }
}

const nextToSend = (state) => socket.connected && selectOutbox(state).find(({ refusal }) => !refusal);

let sending = false;

/** Sends one message at a time, so that they keep their order. Their client ids make a repeat harmless. */
async function sendOutbox(dispatch, getState) {
  if (sending) return;
  sending = true;
  try {
    for (let message; (message = nextToSend(getState()));) {
      const { roomId, clientId, text } = message;
      const token = selectToken(getState());
      const answer = await socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck('message:send', { roomId, clientId, text })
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
