import { distinct } from '../../../domain/distinct.js';
import { digest } from '../../platform/secrets.js';
import { mapGently } from '../../roster/pacing.js';
import { allGroupsOf } from './matching.js';

const rowsOf = ({ families }) => families.flatMap(({ rows }) => rows);

/** What an import does, in numbers. */
export function outcomeOf(plan) {
  const { writes, leavers, groups } = plan;
  const known = rowsOf(plan).filter(({ standing }) => standing !== 'new');
  return {
    listed: writes.listed.length,
    invited: writes.invited.length,
    childrenAdded: writes.children.length,
    changed: known.filter(({ changes }) => changes.length > 0).length,
    regrouped: known.filter(({ changes }) => changes.some(({ kind }) => kind === 'groups')).length,
    left: leavers.adults.length + leavers.graduates.length,
    childrenLeft: leavers.children.length,
    groupsCreated: groups.added.length,
    columnsCreated: plan.newColumns.length,
  };
}

/** The same for two plans only if their previews show the same differences. */
export function keyOf(plan) {
  const idsOf = (entries) => entries.map(({ id }) => id).sort();
  return digest(
    JSON.stringify([
      rowsOf(plan).map(({ key, entry, changes, willInvite, isLeftOut }) => [
        key,
        entry.isNew || entry.id,
        changes,
        willInvite,
        isLeftOut,
      ]),
      [plan.missing.adults, plan.missing.children, ...Object.values(plan.leavers), plan.groups.toAssign].map(
        idsOf,
      ),
      plan.groups.added,
      plan.newColumns,
    ]),
  );
}

function wordChange({ kind, child, from, to, column }, t) {
  const worded = (value) => [value ?? []].flat().join(t('common.separator')) || t('rosterChanges.nothing');
  const text = t(`rosterChanges.${kind}`, { from: worded(from), to: worded(to), column });
  return child ? t('rosterChanges.ofChild', { child, text }) : text;
}

function actionOf({ isLeftOut, standing, changes }) {
  if (isLeftOut) return 'leaveOut';
  return standing === 'new' ? 'add' : changes.length > 0 ? 'change' : 'none';
}

const presentRow = (row, t) => ({
  key: row.key,
  line: row.line,
  lines: row.lines,
  sheets: row.sheets,
  name: row.name,
  reading: row.reading,
  destination: row.destination ?? row.contacts[0] ?? row.typed,
  groups: distinct([...row.groups, ...row.children.flatMap(({ groups }) => groups)]),
  children: row.children.map(({ name, reading, number, groups }) => ({ name, reading, number, groups })),
  standing: row.standing,
  action: actionOf(row),
  leftOutAs: row.kind ?? null,
  willInvite: Boolean(row.willInvite),
  problem: row.problem,
  missingGroups: row.missingGroups ?? [],
  changes: row.changes.map((change) => wordChange(change, t)),
  notes: row.notes,
  questions: row.questions,
});

function presentMissing({ missing, leavers }) {
  const going = new Set(Object.values(leavers).flat());
  const present = (isChild) => (entry) => {
    const groups = isChild ? entry.groups : allGroupsOf(entry);
    const { adults, children } = entry.household;
    return {
      id: entry.id,
      name: entry.name,
      isChild,
      groups,
      family: (isChild ? adults : children).map(({ name }) => name),
      isInRostersGroups: groups.some((name) => missing.groupsInRoster.has(name)),
      leaves: going.has(entry),
    };
  };
  return [...missing.children.map(present(true)), ...missing.adults.map(present(false))];
}

export async function presentPreview({ households, leftOut, ...reading }, plan, t) {
  const skipped = plan.leftOut.map((row) => ({
    ...row,
    isLeftOut: true,
    standing: null,
    problem: row.why,
    changes: [],
  }));
  // A key starts with its row's place in the file.
  const rows = [...rowsOf(plan), ...skipped].sort(
    (one, other) => parseInt(one.key) - parseInt(other.key) || one.key.localeCompare(other.key),
  );
  const listed = plan.families.filter((family) => family.rows.some(({ isLeftOut }) => !isLeftOut));
  const { added, openClasses } = plan.groups;
  return {
    ...reading,
    rows: await mapGently(rows, (row) => presentRow(row, t)),
    counts: {
      households: listed.length,
      adults: rows.filter(({ isLeftOut }) => !isLeftOut).length,
      children: listed.reduce((sum, family) => sum + family.rows[0].children.length, 0),
    },
    outcome: outcomeOf(plan),
    missing: presentMissing(plan),
    newGroups: added.map(({ name }) => name),
    selfJoinGroups: added.filter(({ selfJoin }) => selfJoin).map(({ name }) => name),
    openClasses,
    previewKey: keyOf(plan),
  };
}
