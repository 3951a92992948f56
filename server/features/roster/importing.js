import { LIMITS } from '../../../domain/limits.js';
import { planImport } from '../../../domain/roster.js';
import { Refusal } from '../../platform/refusal.js';
import { logAction } from '../members/actionLog.js';
import { asAdmin } from '../../platform/communityLock.js';
import { changeDirectory } from '../members/changes.js';
import { createGroups, readLiveGroups, tellGroupsChanged } from '../members/groups.js';
import { placeAdults } from '../members/placements.js';
import { addInvitedGroups, invitePeople } from '../invites/manage.js';
import { createSpeller } from '../../roster/groupSpelling.js';
import { readRoster } from '../../roster/reader.js';
import { compareWithCommunity } from './standing.js';

async function readSent({ db, member, body, req, config, messenger, t }) {
  if (!req.file && body.text === undefined) throw new Refusal(400, 'file_missing');
  const groups = await readLiveGroups(db, member.communityId);
  const roster = await readRoster(
    { ...body, bytes: req.file?.buffer },
    { config, messenger, t, speller: createSpeller(groups) },
  );
  return { roster, groups };
}

export async function previewRoster(context) {
  const { roster, groups } = await readSent(context);
  const { rows, newGroups } = await compareWithCommunity(
    context.db,
    context.member.communityId,
    roster.rows,
    groups,
  );
  return { ...roster, newGroups, rows: rows.map(({ contacts, known, ...row }) => row) };
}

const applyRoster = asAdmin(async (context, tx) => {
  const { member, body, roster } = context;
  const { communityId } = member;
  const groups = await readLiveGroups(tx, communityId);
  const { toInvite, toRegroup, newGroups } = planImport(
    await compareWithCommunity(tx, communityId, roster.rows, groups),
    body,
  );
  const size = await tx.value(
    `SELECT count(*) FROM memberships WHERE community_id = $1 AND status = 'active'`,
    [communityId],
  );
  if (size + toInvite.length > LIMITS.membersPerCommunity)
    throw new Refusal(409, 'too_many_members', { max: LIMITS.membersPerCommunity });

  if (newGroups.length > 0) {
    const wanted = newGroups.map((name) => ({ name, selfJoin: body.selfJoinGroups.includes(name) }));
    groups.push(...(await createGroups(tx, communityId, wanted)));
    tellGroupsChanged(context, tx, communityId);
  }
  const idsByName = new Map(groups.map(({ name, id }) => [name, id]));
  const idsOf = (names) => names.map((name) => idsByName.get(name));
  const [members, invitees] = ['member', 'invited'].map((wanted) =>
    toRegroup.filter(({ standing }) => standing === wanted),
  );

  if (members.length > 0) {
    const add = members.flatMap(({ known, missingGroups }) =>
      idsOf(missingGroups).map((groupId) => [known.id, groupId]),
    );
    await changeDirectory(context, tx, member, (change) => placeAdults(change, { add }));
  }
  await addInvitedGroups(
    tx,
    communityId,
    invitees.map(({ known, missingGroups }) => ({ id: known.id, groupIds: idsOf(missingGroups) })),
  );
  await invitePeople(
    context,
    tx,
    'member',
    toInvite.map((row) => ({
      destination: row.destination,
      displayName: row.name,
      groupIds: idsOf(row.groups),
    })),
  );

  const outcome = { invited: toInvite.length, regrouped: toRegroup.length, groupsCreated: newGroups.length };
  if (outcome.invited + outcome.regrouped > 0) await logAction(tx, member, 'roster_imported', outcome);
  return outcome;
});

/** The file is read before the transaction begins, so that a large one holds up nobody. */
export const importRoster = async (context) =>
  applyRoster({ ...context, roster: (await readSent(context)).roster });
