import { ROSTER_LIMITS } from '../../domain/roster.js';
import { comparisonKey } from '../../domain/text.js';
import { groupBy } from '../platform/grouping.js';
import { holdsContact, looksLikeEmail } from './contacts.js';
import { isTick } from './groupNames.js';
import {
  isGuardians,
  isRelative,
  isSiblings,
  isYoungChilds,
  kindOfContact,
  ownersOf,
  recency,
  roleOfHeading,
  seniority,
} from './headings.js';
import { kanaKey } from './names.js';
import { saysLeft } from './status.js';
import { mostly } from './table.js';

const SAMPLE_ROWS = 200;
const GROUP_LIKE = /\d年|[組班]$|役員|委員|チーム|クラス|^(class|grade|team|block)/;

export const GROUP_ROLES = ['groups', 'grade', 'class'];

const withRole = (columns, ...roles) => columns.filter(({ role }) => roles.includes(role));

/** Those that match, or all when none does. */
const preferring = (columns, matches) => (columns.some(matches) ? columns.filter(matches) : columns);

function highestBy(columns, rank) {
  const highest = Math.max(...columns.map(({ heading }) => rank(heading)));
  return columns.filter(({ heading }) => rank(heading) === highest);
}

/** One whole name, or its two parts. 保護者名 is a part when it stands beside 保護者姓. */
function oneName(columns) {
  const [whole] = withRole(columns, 'name');
  const parts = withRole(columns, 'namePart').slice(0, 2);
  // An address book's whole name may have the family name last.
  if (!whole || (parts.length === 2 && /name/i.test(whole.heading))) return parts;
  const isPart = parts.length === 1 && !/氏名|full/i.test(whole.heading);
  return columns.filter((column) => column === whole || (isPart && column === parts[0]));
}

const oneNameEach = (columns, personOf) =>
  [...new Set(columns.map(personOf))].flatMap((person) =>
    oneName(columns.filter((column) => personOf(column) === person)),
  );

/** Parts the names into `adults` and `children`. A student or player who stands alone is the member. */
function chooseNames(columns, contacts) {
  const all = withRole(columns, 'name', 'namePart').filter(({ heading }) => !isSiblings(heading));
  if (all.length === 0) return { adults: withRole(columns, 'reading').slice(0, 1), children: [] };
  const senior = highestBy(all, seniority);
  const areGuardians = (some) => some.length > 0 && some.every(({ heading }) => isGuardians(heading));
  const areChildren =
    seniority(senior[0].heading) <= 0 && (areGuardians(contacts) || isYoungChilds(senior[0].heading));
  const adults = areChildren
    ? []
    : all.filter((column) => senior.includes(column) || column.owner === 'spouse');
  const others = all.filter((column) => !adults.includes(column));
  const declared = others.filter(({ heading }) => seniority(heading) < 0);
  // Beside 保護者氏名, a plain 氏名 is the child's.
  const implied = areChildren || areGuardians(senior) ? oneName(others) : [];
  return {
    adults: oneNameEach(adults, ({ owner }) => owner),
    children: declared.length > 0 ? declared : implied,
  };
}

/** Whether someone who has several rows, as the parent of siblings does, mostly has different readings in them. */
function readsOthers(reading, name, contacts, people) {
  const rows = people.filter(
    ({ cells }) => cells[reading.index] && contacts.some(({ index }) => cells[index]),
  );
  const byPerson = groupBy(rows, ({ cells }) => [name, ...contacts].map(({ index }) => cells[index]).join());
  const readingsOf = (own) => new Set(own.map(({ cells }) => comparisonKey(cells[reading.index])));
  const repeated = [...byPerson.values()].filter((own) => own.length > 1);
  return repeated.filter((own) => readingsOf(own).size > 1).length > repeated.length / 2;
}

/** How many rows' readings end as their names do, in kana: たかはし さくら and 髙橋 さくら. */
const countEchoes = (reading, name, people) =>
  people.slice(0, SAMPLE_ROWS).filter(({ cells }) => {
    const [ending] = kanaKey(cells[name.index] ?? '').match(/[ぁ-ゖー]{2,}$/) ?? [];
    return ending && kanaKey(cells[reading.index] ?? '').endsWith(ending);
  }).length;

/** Above 0 where the names that are written in kana show a reading to be the children's, and below for the adults'. */
function leaningOf(reading, { adults, children }, people) {
  const echoesOf = (names) => Math.max(0, ...names.map((name) => countEchoes(reading, name, people)));
  return echoesOf(children) - echoesOf(adults);
}

/** Furigana is of the person whom its heading names, or else of the name beside it, unless the rows deny that. */
function chooseReadings(columns, { adults, children }, contacts, people) {
  const names = columns.filter((column) => adults.includes(column) || children.includes(column));
  const readings = withRole(columns, 'reading').filter((column) => !names.includes(column));
  const areAhead = readings[0]?.index < names[0]?.index;
  return readings.flatMap((reading) => {
    const beside = areAhead
      ? names.find(({ index }) => index > reading.index)
      : names.findLast(({ index }) => index < reading.index);
    const rank = seniority(reading.heading);
    function seemsChilds() {
      const leaning = leaningOf(reading, { adults, children }, people);
      if (leaning !== 0) return leaning > 0;
      return children.includes(beside) || (beside && readsOthers(reading, beside, contacts, people));
    }
    const isChilds = children.length > 0 && (rank === 0 ? seemsChilds() : rank < 0);
    const isOfUnusedName = withRole(columns, 'name').some(
      (column) => column.index === reading.index + (areAhead ? 1 : -1) && !names.includes(column),
    );
    if (isOfUnusedName || isSiblings(reading.heading)) return [];
    return [[reading, isChilds ? 'childReading' : 'reading']];
  });
}

/** 番号 is a class number when it follows the class, and 備考 a status when it says 退会. */
function chooseDetails(columns, { children }) {
  const isNumber = ({ role, heading, index }) =>
    role === 'number' || (/^(番号|no\.?)$/i.test(heading) && columns[index - 1]?.role === 'class');
  const isStatus = ({ role, saysLeft }) => role === 'status' || ((!role || role === 'ignore') && saysLeft);
  return [
    ...withRole(columns, 'household')
      .slice(0, 1)
      .map((column) => [column, 'household']),
    ...(children.length > 0 ? columns.filter(isNumber) : []).map((column) => [column, 'number']),
    ...columns.filter(isStatus).map((column) => [column, 'status']),
  ];
}

/** Whether a contact is the child's or a relative's. Where its heading does not say, its place may. */
function isSomeoneElses(contact, contacts, columns) {
  const { heading } = contact;
  if (seniority(heading) !== 0) return seniority(heading) < 0;
  const isAdults = (column) => seniority(column.heading) > 0;
  const namesRelative = (column) => isRelative(column.heading) && !column.values.some(holdsContact);
  const nameBefore = columns
    .slice(0, columns.indexOf(contact))
    .findLast((column) => column.values.length > 0 && (column.role === 'name' || namesRelative(column)));
  // 電話 after 緊急連絡先氏名 is the relative's, and 携帯 before 保護者携帯 is the pupil's.
  if (nameBefore && namesRelative(nameBefore)) return true;
  const isTwin = (other) => isAdults(other) && kindOfContact(other.heading) === kindOfContact(heading);
  return !(nameBefore && isAdults(nameBefore)) && contacts.slice(contacts.indexOf(contact)).some(isTwin);
}

function chooseContacts(columns) {
  const unnamed = (matches) => columns.filter(({ role, values }) => !role && mostly(values, matches));
  const named = withRole(columns, 'contact');
  // Under a heading such as メール可否 stand only words.
  const all = preferring(
    [...named, ...unnamed(named.length > 0 ? looksLikeEmail : holdsContact)],
    ({ values }) => values.length === 0 || values.some((value) => /[@.\d#]/.test(comparisonKey(value))),
  );
  return preferring(all, (contact) => !isSomeoneElses(contact, all, columns));
}

/** Of classes for several years, only the latest. */
function chooseGroups(columns) {
  return [...withRole(columns, 'groups'), ...highestBy(withRole(columns, 'grade', 'class'), recency)];
}

function roleOfValues(values, speller) {
  if (mostly(values, holdsContact)) return undefined;
  if (mostly(values, (value) => speller.isKnown(value) || GROUP_LIKE.test(comparisonKey(value))))
    return 'groups';
  return mostly(values, (value) => /\p{L}/u.test(value)) ? 'name' : undefined;
}

/** Describes each column as `{heading, sample, role}`, guessing its role from its heading or else its values. */
export function guessColumns({ headings, people }, speller) {
  const width = Math.max(headings.length, ...people.map(({ cells }) => cells.length));
  const owners = ownersOf(headings);
  const columns = Array.from({ length: width }, (_, index) => {
    const heading = headings[index] ?? '';
    const filled = people.map(({ cells }) => cells[index]).filter(Boolean);
    const values = filled.slice(0, SAMPLE_ROWS);
    const ticksGroup = speller.isKnown(heading) && values.some(isTick);
    const role = headings.length > 0 ? roleOfHeading(heading) : roleOfValues(values, speller);
    return {
      index,
      heading,
      values,
      owner: owners[index],
      role: ticksGroup ? 'groups' : role,
      saysLeft: filled.some(saysLeft),
    };
  });
  const contacts = chooseContacts(columns);
  const names = chooseNames(columns, contacts);
  const chosen = [
    ...names.adults.map((column) => [column, 'name']),
    ...names.children.map((column) => [column, 'child']),
    ...contacts.map((column) => [column, 'contact']),
    ...chooseGroups(columns).map((column) => [column, column.role]),
    ...chooseDetails(columns, names),
    ...chooseReadings(columns, names, contacts, people),
  ];
  const roles = new Map(chosen.slice(0, ROSTER_LIMITS.usedColumns));
  return columns.map((column) => ({
    heading: column.heading,
    sample: column.values[0] ?? '',
    role: roles.get(column) ?? 'ignore',
  }));
}
