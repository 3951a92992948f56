import { KEY_PREFIX } from 'redux-persist';
import { storageOf, vacatedStorages, watchOtherTabs } from '../../utils/cacheStorage';
import { api } from '../api';
import { heldPosts } from '../heldPosts';
import { selectToken, signedIn, signedOut } from '../session';
import { parseRecords, readRecords, recordsLoaded, writeRecord } from './records';
import { savedQueries } from './savedQueries';

const clearCache = (storage) =>
  Promise.all([savedQueries, heldPosts].map(({ name }) => storage.removeItem(KEY_PREFIX + name)));

/** Empties the places where nobody is signed in, and gives the records that were there. */
async function clearVacated({ keepOutbox }) {
  const cleared = [];
  for (const storage of vacatedStorages()) {
    await clearCache(storage);
    for (const record of await readRecords(storage)) {
      if (keepOutbox && record.slice === 'outbox') continue;
      await writeRecord(storage, { ...record, value: undefined });
      cleared.push(record);
    }
  }
  return cleared;
}

export const clearOnSignOut = {
  actionCreator: signedOut,
  effect({ payload }, { dispatch }) {
    dispatch(api.util.resetApiState());
    return clearVacated({ keepOutbox: payload.expired });
  },
};

/** Messages left waiting by an expired session go to their own author, and are dropped for anyone else. */
export const claimOutboxOnSignIn = {
  actionCreator: signedIn,
  async effect({ payload: { token, userId } }, { dispatch }) {
    const storage = storageOf(token);
    await clearCache(storage);
    const left = [...(await readRecords(storage)), ...(await clearVacated({ keepOutbox: false }))];
    const isTheirs = ({ slice, value }) => slice === 'outbox' && value.userId === userId;
    for (const record of left)
      await writeRecord(storage, isTheirs(record) ? record : { ...record, value: undefined });
    dispatch(recordsLoaded(left.filter(isTheirs)));
  },
};

/** Loads the signed-in user's records, and keeps up with what other tabs do from then on. */
export async function restoreRecords({ dispatch, getState }) {
  const currentStorage = () => storageOf(selectToken(getState()));
  watchOtherTabs({
    // The tab that signed out has already decided what becomes of the outbox.
    onSignedOut: () => selectToken(getState()) && dispatch(signedOut({ expired: true })),
    onItemChanged: (key, json) => currentStorage() && dispatch(recordsLoaded(parseRecords([[key, json]]))),
  });
  // The app may have been closed halfway through a sign-out.
  await clearVacated({ keepOutbox: true });
  const storage = currentStorage();
  if (storage) dispatch(recordsLoaded(await readRecords(storage)));
}
