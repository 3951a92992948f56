import pLimit from 'p-limit';
import { asAdmin } from '../../platform/communityLock.js';
import { Refusal } from '../../platform/refusal.js';
import { readRoster } from '../../roster/reader.js';
import { requireInviteAllowance, sendPutOffInvites } from '../invites/sending.js';
import { logAction } from '../members/actionLog.js';
import { changeDirectory } from '../members/changes.js';
import { joinWrites } from './differences.js';
import { readDirectory, readFingerprint } from './known.js';
import { planImport, requireRoom } from './plan.js';
import { keyOf, outcomeOf, presentPreview } from './preview.js';
import { saveFamilies, saveGroupsAndColumns, saveLeavers } from './saving.js';

// While a transaction has the embedded database's one connection, every other request waits.
const NEW_HOUSEHOLDS_AT_ONCE_EMBEDDED = 100;
const ATTEMPTS = 3;

const oneAtATime = pLimit(1);

/** Reads and compares outside any transaction, so that a large roster holds up nobody. */
async function readAndPlan({ db, member, body, req, config, messenger, t }) {
  if (!req.file && body.text === undefined) throw new Refusal(400, 'file_missing');
  const directory = await readDirectory(db, member.communityId);
  const { groups, extraColumns } = directory;
  const roster = await readRoster(
    { ...body, bytes: req.file?.buffer },
    { config, messenger, t, groups, extraColumns },
  );
  return { roster, directory, plan: await planImport(roster, directory, body, t) };
}

function refusalOf(plan, directory, t) {
  try {
    requireRoom(plan, directory);
    return null;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return t(`errors.${error.code}`, error.values);
  }
}

export async function previewRoster(context) {
  const { t } = context;
  const { roster, directory, plan } = await readAndPlan(context);
  return { ...(await presentPreview(roster, plan, t)), refusal: refusalOf(plan, directory, t) };
}

const inDirectory = (context, work) =>
  context.db.longWork(() =>
    asAdmin((locked, tx) => changeDirectory(locked, tx, locked.member, work))(context),
  );

const writesOf = (families) => joinWrites(families.map(({ writes }) => writes));

/**
 * The first part holds every change to people who are here already. On the embedded database, further parts hold
 * the rest of a long roster's new households: no limit can refuse those, and importing again completes them.
 */
function inParts(families, isEmbedded) {
  if (!isEmbedded) return [families];
  const isPlain = ({ isNew, writes }) => isNew && writes.adopted.length === 0;
  const fresh = families.filter(isPlain);
  const first = new Set(fresh.splice(0, NEW_HOUSEHOLDS_AT_ONCE_EMBEDDED));
  const parts = [families.filter((family) => !isPlain(family) || first.has(family))];
  while (fresh.length > 0) parts.push(fresh.splice(0, NEW_HOUSEHOLDS_AT_ONCE_EMBEDDED));
  return parts;
}

/** Their invitations go after the last of them: sending would take more of the one connection than saving does. */
async function saveFurtherParts(context, parts) {
  try {
    for (const part of parts) {
      // Until the planner hears that a table has grown, it checks each new row's keys by reading all of it.
      await context.db.engine.refreshStatistics(context.db);
      await inDirectory(context, (change) => saveFamilies(change, writesOf(part), { putOff: true }));
    }
  } finally {
    await sendPutOffInvites(context);
  }
}

/** Gives the outcome, or nothing if the directory changed between being read and being locked. */
async function tryImport(context, isEmbedded) {
  const { db, member, body } = context;
  const fingerprint = await readFingerprint(db, member.communityId);
  const { directory, plan } = await readAndPlan(context);
  const outcome = outcomeOf(plan);
  const changesSomething = Object.values(outcome).some(Boolean);
  // A repeat finds nothing left to do, and so is not stale.
  if (changesSomething && body.previewKey && body.previewKey !== keyOf(plan))
    throw new Refusal(409, 'roster_stale');
  if (!changesSomething && Object.values(plan.writes).every(({ length }) => length === 0)) return outcome;
  requireRoom(plan, directory);

  const [first, ...rest] = inParts(plan.families, isEmbedded);
  const isSaved = await inDirectory(context, async (change) => {
    if ((await readFingerprint(change.tx, member.communityId)) !== fingerprint) return false;
    if (rest.length > 0) await requireInviteAllowance(context, change.tx, outcome.invited);
    await saveGroupsAndColumns(change, plan);
    await saveFamilies(change, writesOf(first));
    await saveLeavers(change, plan.leavers);
    if (changesSomething) await logAction(change.tx, member, 'roster_applied', outcome);
    return true;
  });
  if (!isSaved) return undefined;
  if (rest.length > 0) await saveFurtherParts(context, rest);
  return outcome;
}

export async function importRoster(context) {
  const isEmbedded = !context.config.DATABASE_URL;
  const attempt = () => tryImport(context, isEmbedded);
  for (let attempts = 0; attempts < ATTEMPTS; attempts++) {
    // A repeat that started between two parts would list the remaining households a second time.
    const outcome = await (isEmbedded ? oneAtATime(attempt) : attempt());
    if (outcome) return outcome;
  }
  throw new Refusal(409, 'roster_stale');
}
