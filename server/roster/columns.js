import { ROSTER_LIMITS } from '../../domain/roster.js';
import { comparisonKey } from '../../domain/text.js';
import { holdsContact, looksLikeEmail } from './contacts.js';
import { isTick } from './groupNames.js';
import { isRelative, kindOfContact, ownersOf, recency, roleOfHeading, seniority } from './headings.js';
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
  if (!whole) return parts;
  const isPart = parts.length === 1 && !/氏名|full/i.test(whole.heading);
  return columns.filter((column) => column === whole || (isPart && column === parts[0]));
}

/** Each adult's name, the child's only when there is no other, and furigana as the last resort. */
function chooseNames(columns) {
  const all = withRole(columns, 'name', 'namePart');
  if (all.length === 0) return withRole(columns, 'reading').slice(0, 1);
  const senior = highestBy(all, seniority);
  const adults = all.filter((column) => senior.includes(column) || column.owner === 'spouse');
  return [...new Set(adults.map(({ owner }) => owner))].flatMap((owner) =>
    oneName(adults.filter((column) => column.owner === owner)),
  );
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
    const values = people
      .map(({ cells }) => cells[index])
      .filter(Boolean)
      .slice(0, SAMPLE_ROWS);
    const ticksGroup = speller.isKnown(heading) && values.some(isTick);
    const role = headings.length > 0 ? roleOfHeading(heading) : roleOfValues(values, speller);
    return { heading, values, owner: owners[index], role: ticksGroup ? 'groups' : role };
  });
  const chosen = [
    ...chooseNames(columns).map((column) => [column, 'name']),
    ...chooseContacts(columns).map((column) => [column, 'contact']),
    ...chooseGroups(columns).map((column) => [column, column.role]),
  ];
  const roles = new Map(chosen.slice(0, ROSTER_LIMITS.usedColumns));
  return columns.map((column) => ({
    heading: column.heading,
    sample: column.values[0] ?? '',
    role: roles.get(column) ?? 'ignore',
  }));
}
