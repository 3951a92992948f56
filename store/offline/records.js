import { createAction } from '@reduxjs/toolkit';
import { storageOf } from '../../utils/cacheStorage';
import { i18n } from '../../utils/i18n';
import { showError } from '../../utils/toast';
import { selectToken } from '../session';

// What the user typed is stored one record to a key. Written as one piece, as redux-persist would,
// each tab would overwrite the others' drafts and queued messages.
const SLICES = ['outbox', 'communityMemory'];
const RECORD_KEY = new RegExp(`^ccn\\.(${SLICES.join('|')})\\.(.+)$`);

const recordKey = (slice, id) => `ccn.${slice}.${id}`;

/** The payload lists `{slice, id, value}`; a null value means that the record is gone. */
export const recordsLoaded = createAction('recordsLoaded');

/** A slice's reducer for `recordsLoaded`. */
export const takeRecords =
  (name) =>
  (state, { payload }) => {
    for (const { id, value } of payload.filter(({ slice }) => slice === name)) {
      if (value === null) delete state[id];
      else state[id] = value;
    }
  };

/** Gives the records among `[key, json]` pairs. */
export const parseRecords = (items) =>
  items.flatMap(([key, json]) => {
    const [, slice, id] = key.match(RECORD_KEY) ?? [];
    return slice ? [{ slice, id, value: JSON.parse(json) }] : [];
  });

export async function readRecords(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => RECORD_KEY.test(key));
  return parseRecords(await Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])));
}

export const writeRecord = (storage, { slice, id, value }) =>
  value === undefined
    ? storage.removeItem(recordKey(slice, id))
    : storage.setItem(recordKey(slice, id), JSON.stringify(value));

const changedRecords = (before, after) =>
  SLICES.filter((slice) => before[slice] !== after[slice]).flatMap((slice) =>
    Object.keys({ ...before[slice], ...after[slice] })
      .filter((id) => before[slice][id] !== after[slice][id])
      .map((id) => ({ slice, id, value: after[slice][id] })),
  );

const warnUnsaved = () => showError({ status: 0, message: i18n.t('offline.deviceFull') });

export const saveChangedRecords = {
  predicate: (action) => !recordsLoaded.match(action),
  effect(_, { getState, getOriginalState }) {
    for (const record of changedRecords(getOriginalState(), getState())) {
      const storage = storageOf(selectToken(getState()));
      if (storage) writeRecord(storage, record).catch(warnUnsaved);
    }
  },
};
