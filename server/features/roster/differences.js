import { distinct } from '../../../domain/distinct.js';
import { groupBy } from '../../platform/grouping.js';
import { without } from '../../roster/grouping.js';
import { numberKey } from '../../roster/households.js';
import { textKey } from '../../roster/names.js';
import { compareAdult, compareChild } from './personDifferences.js';

// What bringing one family into line takes: `writes` for the directory, and a preview row for each adult.

const WRITES = [
  'households',
  'merges',
  'listed',
  'adopted',
  'relisted',
  'edited',
  'contacts',
  'invited',
  'extras',
  'adultsIn',
  'adultsOut',
  'adultsKept',
  'handedOver',
  'children',
  'childEdits',
  'childrenIn',
  'childrenOut',
  'childrenKept',
];

/** Joins several families' writes. */
export const joinWrites = (all) =>
  Object.fromEntries(WRITES.map((kind) => [kind, all.flatMap((writes) => writes[kind])]));

/** Rows that turned out to be one person. */
const asOneAdult = ([first, ...others]) =>
  others.reduce(
    (adult, other) => ({
      ...adult,
      ...Object.fromEntries(
        ['keys', 'lines', 'sheets', 'contacts', 'groups', 'notes', 'questions'].map((list) => [
          list,
          distinct([...adult[list], ...other[list]]),
        ]),
      ),
      reading: adult.reading || other.reading,
      destination: adult.destination ?? other.destination,
      extras: adult.extras.map((value, column) => value || other.extras[column]),
    }),
    first,
  );

/** Someone who declined stays out, unless the row has another contact and the administrator says that it is right. */
function comesBack(adult, { ask, t }) {
  if (adult.entry.status !== 'declined') return false;
  if (!adult.destination || adult.contacts.some((contact) => adult.entry.contacts.includes(contact)))
    return false;
  const choices = ['stayDeclined', 'inviteAgain'].map((id) => ({ id, label: t(`rosterQuestions.${id}`) }));
  return (
    ask(adult, 'declined', t('rosterQuestions.declinedElsewhere'), choices, choices[0]).choice === choices[1]
  );
}

function standingOf({ status, hasAccount, invited, hasLapsed, isNew }) {
  if (status !== 'active') return status === 'declined' ? 'declined' : 'former';
  if (hasAccount) return 'member';
  if (invited) return hasLapsed ? 'paper' : 'invited';
  return isNew ? 'new' : 'paper';
}

/** Gives the family's `writes`, and its `rows`: each adult with their `standing`, `changes` and `problem`. */
export function compareFamily(family, context) {
  const { t } = context;
  const { home, joining, apart, numbers } = family;
  const writes = joinWrites([]);
  const rows = [...groupBy(family.adults, ({ entry }) => entry).values()].map(asOneAdult);
  for (const row of rows)
    Object.assign(row, { standing: standingOf(row.entry), changes: [], children: family.children });
  rows[0]?.questions.push(...family.standIns.flatMap(({ questions }) => questions));
  const counted = rows.filter((row) => row.entry.status === 'active' || comesBack(row, context));
  for (const row of without(rows, counted))
    Object.assign(row, { isLeftOut: true, problem: t(`rosterProblems.${row.standing}`) });
  if (rows.length > 0 && counted.length === 0) return { writes, rows };
  // Children whose row names no adult, in a household that the directory has.
  if (rows.length === 0)
    rows.push({
      ...asOneAdult(family.standIns),
      name: home.adults[0].name,
      standing: standingOf(home.adults[0]),
      changes: [],
      children: family.children,
      problem: null,
    });

  const [first = rows[0]] = counted;
  const noteOn = (row) => (kind, values) => row.changes.push({ kind, ...values });
  const current = home.number || joining.find(({ number }) => number)?.number || '';
  if (
    numbers.length > 0 &&
    !numbers.some(
      (number) => numberKey(number) === numberKey(current) || textKey(number) === textKey(current),
    )
  ) {
    writes.households.push({ id: home.id, number: numbers[0] });
    if (!home.isNew) noteOn(first)('householdNumber', { from: current, to: numbers[0] });
  }
  writes.merges.push(...joining.map(({ id }) => ({ fromId: id, intoId: home.id })));
  const staying = [home, ...joining].flatMap(({ children }) => children);
  const childrensGroups = staying
    .filter((child) => !family.children.some(({ entry }) => entry === child))
    .flatMap(({ groups }) => groups);
  for (const child of family.children) {
    const parent = counted.find(({ keys }) => keys.includes(child.parentKey)) ?? first;
    const { id } = apart.includes(parent.entry.household) ? parent.entry.household : home;
    const note = parent.standing === 'new' && home.isNew ? () => {} : noteOn(parent);
    childrensGroups.push(...compareChild(child, id, family, writes, note, context));
  }

  for (const row of counted) {
    const { household, status, id, isNew } = row.entry;
    if (status === 'declined') writes.relisted.push(id);
    if (joining.includes(household) || (isNew && !home.isNew))
      noteOn(row)('joinsHousehold', { to: home.adults.map(({ name }) => name) });
    if (apart.includes(household)) row.notes.push(t('rosterNotes.keptApart', { name: home.adults[0]?.name }));
    Object.assign(row, compareAdult(row, childrensGroups, family, writes, noteOn(row), context));
  }
  return { writes, rows };
}
