import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { cacheStorage } from '../utils/cacheStorage';
import { api } from './api';
import { communityMemory } from './communityMemory';
import { connection } from './connection';
import { preferences } from './preferences';
import { session, signedOut } from './session';

export function createAppStore() {
  const listeners = createListenerMiddleware();
  listeners.startListening({
    actionCreator: signedOut,
    effect: (_, { dispatch }) => dispatch(api.util.resetApiState()),
  });
  const store = configureStore({
    reducer: persistReducer(
      { key: 'ccn', storage: cacheStorage, whitelist: ['preferences', 'communityMemory'], timeout: 0 },
      combineSlices(api, session, preferences, communityMemory, connection),
    ),
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  return { store, persistor: persistStore(store) };
}
