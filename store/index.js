import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { deviceStorage, storageOf } from '../utils/cacheStorage';
import { readToken } from '../utils/token';
import { api } from './api';
import { communityMemory } from './communityMemory';
import { connection } from './connection';
import { heldPosts } from './heldPosts';
import { claimOutboxOnSignIn, clearOnSignOut, restoreRecords } from './offline/ownership';
import { purgeLostCommunity, purgeUnlistedCommunities, purgeUnlistedRooms } from './offline/purge';
import { saveChangedRecords } from './offline/records';
import { markSavedPosts, mirrorQueries, savedPostsOnly, savedQueries } from './offline/savedQueries';
import { saveChangedRooms } from './offline/savedRooms';
import { outbox } from './outbox';
import { preferences } from './preferences';
import { selectToken, session } from './session';

/** Raise this when a saved reply changes shape, so that a new release does not draw an old one's data. */
const CACHE_VERSION = 2;

const LISTENERS = [
  saveChangedRecords,
  mirrorQueries,
  markSavedPosts,
  clearOnSignOut,
  claimOutboxOnSignIn,
  purgeLostCommunity,
  purgeUnlistedCommunities,
  purgeUnlistedRooms,
  saveChangedRooms,
];

const persisted = ({ name, reducer }, options) => ({
  [name]: persistReducer({ key: name, timeout: 0, ...options }, reducer),
});

export function createAppStore() {
  const listeners = createListenerMiddleware();
  for (const listener of LISTENERS) listeners.startListening(listener);

  const cache = {
    storage: {
      // redux-persist reads from inside a reducer, where the store cannot be asked for its token.
      getItem: async (key) => storageOf(readToken())?.getItem(key),
      setItem: async (key, value) => storageOf(selectToken(store.getState()))?.setItem(key, value),
    },
    version: CACHE_VERSION,
    migrate: async (saved) => (saved?._persist.version === CACHE_VERSION ? saved : undefined),
  };
  const store = configureStore({
    reducer: combineSlices(
      api,
      session,
      connection,
      outbox,
      communityMemory,
      persisted(preferences, { storage: deviceStorage }),
      persisted(savedQueries, cache),
      persisted(heldPosts, { ...cache, transforms: [savedPostsOnly] }),
    ),
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  // The screens wait for the persistor, and so find their drafts already loaded.
  const persistor = persistStore(store, { manualPersist: true });
  restoreRecords(store).finally(persistor.persist);
  return { store, persistor };
}
