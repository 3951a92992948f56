import { rooms } from '../../platform/realtime/rooms.js';
import { Refusal } from '../../platform/refusal.js';
import { logAction } from '../members/actionLog.js';
import { readCommunity } from './read.js';

const ACTION_OF = {
  name: 'community_renamed',
  type: 'community_type_changed',
  timeZone: 'time_zone_changed',
  fiscalStartMonth: 'fiscal_start_changed',
};

/** The zone as the database spells it, which must know it as well as JavaScript does. */
async function requireTimeZone(tx, typed) {
  const name = await tx.value('SELECT name FROM pg_timezone_names WHERE lower(name) = lower($1)', [typed]);
  if (!name) throw new Refusal(400, 'unknown_time_zone');
  return name;
}

export async function changeSettings({ realtime, session, member, body }, tx) {
  const { communityId } = member;
  const before = await readCommunity(tx, communityId, session.userId);
  const after = { ...before, ...body };
  if (after.timeZone !== before.timeZone) after.timeZone = await requireTimeZone(tx, after.timeZone);
  await tx.run(
    'UPDATE communities SET name = $2, type = $3, time_zone = $4, fiscal_start_month = $5 WHERE id = $1',
    [communityId, after.name, after.type, after.timeZone, after.fiscalStartMonth],
  );
  for (const [field, action] of Object.entries(ACTION_OF)) {
    if (after[field] !== before[field]) await logAction(tx, member, action, { value: after[field] });
  }
  tx.afterCommit(() => realtime.emit([rooms.community(communityId)], 'community:update', { communityId }));
  return after;
}
