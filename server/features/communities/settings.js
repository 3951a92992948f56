import { rooms } from '../../platform/realtime/rooms.js';
import { Refusal } from '../../platform/refusal.js';
import { changesTo } from '../../platform/revision.js';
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
  const isNewZone = body.timeZone && body.timeZone !== before.timeZone;
  const changes = changesTo(before, {
    ...body,
    timeZone: isNewZone ? await requireTimeZone(tx, body.timeZone) : undefined,
  });
  if (Object.keys(changes).length === 0) return before;
  const after = { ...before, ...changes, revision: before.revision + 1 };
  await tx.run(
    `UPDATE communities SET name = $2, type = $3, time_zone = $4, fiscal_start_month = $5, leaders_see_contacts = $6,
       revision = $7
     WHERE id = $1`,
    [
      communityId,
      after.name,
      after.type,
      after.timeZone,
      after.fiscalStartMonth,
      after.leadersSeeContacts,
      after.revision,
    ],
  );
  for (const [field, action] of Object.entries(ACTION_OF)) {
    if (field in changes) await logAction(tx, member, action, { value: after[field] });
  }
  if ('leadersSeeContacts' in changes)
    await logAction(
      tx,
      member,
      after.leadersSeeContacts ? 'contacts_shown_to_leaders' : 'contacts_hidden_from_leaders',
    );
  tx.afterCommit(() => realtime.cue([rooms.community(communityId)], 'community:update', { communityId }));
  return after;
}
