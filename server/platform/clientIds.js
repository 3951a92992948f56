import { hash, randomUUID } from 'node:crypto';
import { Refusal } from './refusal.js';
import { changesTo } from './revision.js';

/** The id of what `ownerId` creates with this `clientId`: the same on a repeat, so that it finds the first one. */
export const idForCreate = (ownerId, clientId) =>
  clientId
    ? hash('sha256', `${ownerId} ${clientId}`).replace(/(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5')
    : randomUUID();

/** Gives what an earlier try created. A form that was changed after a lost reply must not pass for saved. */
export function asRepeatOf(earlier, fields) {
  if (Object.keys(changesTo(earlier, fields)).length > 0) throw new Refusal(409, 'already_added');
  return earlier;
}
