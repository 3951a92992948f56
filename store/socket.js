import { io } from 'socket.io-client';
import { i18n } from '../utils/i18n';
import { watchNetwork } from '../utils/network';
import { SERVER_URL } from '../utils/serverUrl';
import { api } from './api';
import { wentOffline, wentOnline } from './connection';
import { endSession, selectToken } from './session';

const RETRY_MS = 2000;
const GATHER_MS = 700;

export const socket = io(SERVER_URL, {
  autoConnect: false,
  transports: ['websocket', 'polling'],
  tryAllTransports: true,
  reconnectionDelayMax: 15_000,
});

let store;

/** Call at a module's top level. The handler receives the payload and `{dispatch, getState}`. */
export const onSocketEvent = (name, handler) => socket.on(name, (payload) => handler(payload, store));

const refetch = (...tags) => store.dispatch(api.util.invalidateTags(tags));

/** Call at a module's top level, to have queries with these tags fetched again at each such event. */
export const refetchOn = (name, tags) => onSocketEvent(name, () => refetch(...tags));

const awaitingRefetch = new Set();

/** Hundreds of people open or answer an urgent post within seconds, so their events share one refetch. */
export function refetchSoon(type, id) {
  const key = `${type} ${id}`;
  if (awaitingRefetch.has(key)) return;
  awaitingRefetch.add(key);
  setTimeout(() => {
    awaitingRefetch.delete(key);
    refetch({ type, id });
  }, GATHER_MS);
}

let retryTimer;

// Socket.IO retries a dropped connection by itself, but not one that the server turned away.
function handleLoss() {
  store.dispatch(wentOffline());
  if (!socket.active) retryTimer = setTimeout(() => socket.connect(), RETRY_MS);
}

onSocketEvent('connect', (_, { dispatch, getState }) => {
  if (getState().connection === 'offline') dispatch(api.internalActions.onOnline());
  dispatch(wentOnline());
});
onSocketEvent('connect_error', (error, { dispatch }) => {
  if (error.message === 'not_signed_in') dispatch(endSession({ expired: true }));
  else handleLoss();
});
onSocketEvent('disconnect', (reason) => {
  if (reason === 'io server disconnect') socket.connect();
  else if (reason !== 'io client disconnect') handleLoss();
});
refetchOn('membership:update', ['Live', 'Communities']);

/** Keeps the socket connected until the returned function is called. */
export function openSocket(appStore) {
  store = appStore;
  socket.auth = (give) => give({ token: selectToken(store.getState()), language: i18n.language });
  socket.connect();
  const stopWatching = watchNetwork({
    onLost: () => socket.io.engine?.close(),
    onMaybeBack: () => socket.connected || socket.disconnect().connect(),
  });
  return () => {
    stopWatching();
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}

/** Hears a community's events, across reconnections, until the returned function is called. */
export function listenToCommunity(communityId) {
  function join() {
    socket.emit('community:join', { communityId }, ({ error }) => {
      if (error?.code === 'server_error') socket.io.engine.close();
      else refetch('Live');
    });
  }
  if (socket.connected) join();
  socket.on('connect', join);
  return () => {
    socket.off('connect', join);
  };
}
