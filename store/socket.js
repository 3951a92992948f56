import { addListener } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query/react';
import { AppState } from 'react-native';
import { io } from 'socket.io-client';
import { i18n } from '../utils/i18n';
import { watchNetwork } from '../utils/network';
import { SERVER_URL } from '../utils/serverUrl';
import { api } from './api';
import { wentOffline, wentOnline } from './connection';
import { afterWait, placeInCrowd } from './crowd';
import { endSession, selectToken } from './session';

const RECONNECT_MS = 1000;
const RETRY_MS = 2000;
const PING_EVERY_MS = 4000;
const PATIENCE_MS = 5000;

export const socket = io(SERVER_URL, {
  autoConnect: false,
  transports: ['websocket', 'polling'],
  tryAllTransports: true,
  reconnectionDelayMax: 15_000,
});

// When a server restarts or stalls, every app notices at once. Each waits this much longer before it calls.
let placeMs = 0;

function takePlace(crowd) {
  placeMs = placeInCrowd(crowd);
  socket.io.reconnectionDelay(RECONNECT_MS + placeMs);
}

/** Gives the function that stops listening. */
function listen(name, listener) {
  socket.on(name, listener);
  return () => void socket.off(name, listener);
}

const refetchWhenBackOnline = (dispatch, { onOnline }) =>
  dispatch(
    addListener({
      predicate: (_, state, before) => before.connection === 'offline' && state.connection === 'online',
      effect: () => afterWait(placeMs, () => dispatch(onOnline())),
    }),
  );

/**
 * Socket.IO takes up to 45 seconds to give up on a connection that hangs. While the app is in sight, this calls it
 * offline after a few. The socket stays open, so a line that was only slow is back with its next answer.
 */
function watchForSilence(dispatch) {
  let deadline;
  const expectAnswer = () => (deadline = setTimeout(() => dispatch(wentOffline()), PATIENCE_MS));
  function heard() {
    clearTimeout(deadline);
    deadline = undefined;
    dispatch(wentOnline());
  }
  const pings = setInterval(() => {
    if (deadline || !socket.connected || AppState.currentState === 'background') return;
    expectAnswer();
    socket.emit('ping', {}, (crowd) => {
      takePlace(crowd);
      heard();
    });
  }, PING_EVERY_MS);
  expectAnswer();
  const stopListening = listen('connect', heard);
  return () => {
    stopListening();
    clearInterval(pings);
    clearTimeout(deadline);
  };
}

/** Keeps the socket connected, and applies the table of `events`, until the returned function is called. */
export function openSocket({ dispatch, getState }, events) {
  let retryTimer;

  // Socket.IO retries a dropped connection by itself, but not one that the server turned away.
  function handleLoss() {
    dispatch(wentOffline());
    if (!socket.active)
      retryTimer = setTimeout(() => socket.connect(), RETRY_MS * (0.5 + Math.random()) + placeMs);
  }

  const stops = [
    setupListeners(dispatch, refetchWhenBackOnline),
    watchForSilence(dispatch),
    listen('connect_error', ({ message }) =>
      message === 'not_signed_in' ? dispatch(endSession({ expired: true })) : handleLoss(),
    ),
    listen('disconnect', (reason) => {
      if (reason === 'io server disconnect') socket.connect();
      else if (reason !== 'io client disconnect') handleLoss();
    }),
    ...Object.entries(events).map(([name, changes]) =>
      listen(name, (payload) => changes.forEach((change) => dispatch(change(payload)))),
    ),
    watchNetwork({
      onLost: () => socket.io.engine?.close(),
      onMaybeBack: () => socket.connected || socket.disconnect().connect(),
    }),
  ];
  socket.auth = (give) => give({ token: selectToken(getState()), language: i18n.language });
  socket.connect();
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}

/** Hears a community's events, across reconnections. Dispatching this gives the function that stops it. */
export const listenToCommunity = (communityId) => (dispatch) => {
  function join() {
    socket.emit('community:join', { communityId }, ({ error }) => {
      if (error?.code === 'server_error') socket.io.engine.close();
      else dispatch(api.util.invalidateTags(['Live']));
    });
  }
  if (socket.connected) join();
  return listen('connect', join);
};
