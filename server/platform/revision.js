import { isDeepStrictEqual } from 'node:util';
import { Refusal } from './refusal.js';

/**
 * The fields of a save that differ from the locked `record`. A save made from an older revision is refused,
 * unless nothing differs: that is a repeat whose first reply was lost.
 */
export function changesTo(record, { revision, ...fields }) {
  const changes = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && !isDeepStrictEqual(value, record[name]),
  );
  if (changes.length > 0) requireRevision(record, revision);
  return Object.fromEntries(changes);
}

/** Refuses what was decided on an older revision of the record. A caller who sends none is not checked. */
export function requireRevision(record, revision) {
  if (revision !== undefined && revision !== record.revision) throw new Refusal(409, 'stale');
}
