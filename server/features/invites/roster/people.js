import { setImmediate as breathe } from 'node:timers/promises';
import { LIMITS } from '../../../../domain/limits.js';
import { COLUMN_ROLES, ROSTER_LIMITS } from '../../../../domain/roster.js';
import { codePointLength, comparisonKey } from '../../../../domain/text.js';
import { readDestination } from '../../../platform/destination.js';
import { groupNamesOf, groupProblem } from './groupNames.js';

const ROWS_PER_BREATH = 250;
const DITTO = /^(〃|同上)$/;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!)$/;
const GARBLED = /(?![\t\n])[\p{Cc}\p{Cs}\uFFFD]/u;
const FORMATTED_AS_AMOUNT = /^\d{1,3}(,?\d{3}){3}(\.0+)?$/;
const NOTHING = /^([-－ー―—−‐×]+|なし|無し?|n\/a|none|null)$/i;

/** Sorts a row's cells by role. A ditto mark repeats the row above, and a dash or なし is an empty cell. */
function cellsByRole(cells, columns, above) {
  const byRole = Object.fromEntries(COLUMN_ROLES.map((role) => [role, []]));
  for (const [index, { role, heading }] of columns.entries()) {
    if (role === 'ignore') continue;
    const cell = (cells[index] ?? '').replace(NOTHING, '');
    const value = DITTO.test(cell) ? (above?.[role][byRole[role].length].value ?? '') : cell;
    byRole[role].push({ heading, value });
  }
  return byRole;
}

const filled = (cells) => cells.map(({ value }) => value).filter(Boolean);

/** A spreadsheet may show 09012345678 as 9,012,345,678 or 9012345678.00. */
const asTyped = (contact) => (FORMATTED_AS_AMOUNT.test(contact) ? contact.replace(/,|\.0+$/g, '') : contact);

function textProblem(name, { contact, ...others }) {
  const words = filled(Object.values(others).flat());
  const values = [...words, ...filled(contact)];
  const error = words.find((word) => FORMULA_ERROR.test(word));
  if (error) return ['formulaError', { value: error }];
  if (values.some((value) => value.length > ROSTER_LIMITS.cellLength))
    return ['cellTooLong', { max: ROSTER_LIMITS.cellLength }];
  if (values.some((value) => GARBLED.test(value))) return ['garbled'];
  return codePointLength(name) > LIMITS.displayName && ['nameTooLong', { max: LIMITS.displayName }];
}

/** `contacts` are all that can be reached, e-mail first since it costs the host nothing. */
function readPerson(line, cells, { isKnownGroup, t, ...services }) {
  const name = filled(cells.name)
    .join(' ')
    .replace(/\s*[\n\t]\s*/g, ' ');
  const groups = groupNamesOf(cells, isKnownGroup);
  const typed = filled(cells.contact);
  const readings = typed.map((value) => readDestination(asTyped(value), services));
  const contacts = ['email', 'sms'].flatMap((wanted) =>
    readings.filter(({ channel }) => channel === wanted).map(({ destination }) => destination),
  );
  const [key, values] =
    textProblem(name, cells) ||
    groupProblem(groups, isKnownGroup) ||
    (typed.length === 0 ? ['noContact'] : []);
  const unreachable =
    contacts.length === 0 && [...new Set(readings.map(({ problem }) => t(`errors.${problem}`)))].join(' ');
  return {
    line,
    lines: [line],
    name,
    destination: contacts[0] ?? typed[0] ?? '',
    groups: groups.slice(0, ROSTER_LIMITS.groupsPerRow),
    problem: key ? t(`rosterProblems.${key}`, values) : unreachable || null,
    contacts,
  };
}

/** Keeps the first spelling of names that differ only in width, case or spaces. */
export function distinctNames(names) {
  const byKey = new Map();
  for (const name of new Set(names))
    if (!byKey.has(comparisonKey(name))) byKey.set(comparisonKey(name), name);
  return [...byKey.values()];
}

/** Rows are one person when they have the same address, or the same name and a number in common. */
function mergeSiblings(rows) {
  const good = rows.filter(({ problem }) => !problem);
  const nameAnd = (name, contact) => `${comparisonKey(name)} ${contact}`;
  const emailBeside = new Map(
    good.flatMap(({ name, destination, contacts }) =>
      destination.includes('@')
        ? contacts
            .filter((contact) => !contact.includes('@'))
            .map((phone) => [nameAnd(name, phone), destination])
        : [],
    ),
  );
  const people = new Map();
  for (const row of good) {
    const destination = emailBeside.get(nameAnd(row.name, row.destination)) ?? row.destination;
    if (!people.has(destination))
      people.set(destination, { ...row, destination, lines: [], groups: [], contacts: [destination] });
    const person = people.get(destination);
    person.name ||= row.name;
    for (const list of ['lines', 'groups', 'contacts']) person[list].push(...row[list]);
  }
  return [...people.values(), ...rows.filter(({ problem }) => problem)]
    .map((person) => ({
      ...person,
      lines: [...new Set(person.lines)],
      groups: distinctNames(person.groups),
      contacts: [...new Set(person.contacts)],
    }))
    .sort((a, b) => a.line - b.line);
}

/** Gives one entry for each person, and one for each row that cannot be used. */
export async function readPeople(rows, columns, context) {
  const people = [];
  let above;
  for (const [index, { line, cells }] of rows.entries()) {
    if (index % ROWS_PER_BREATH === 0) await breathe();
    const byRole = cellsByRole(cells, columns, above);
    // Long rosters repeat their headings on each page.
    if (
      Object.values(byRole)
        .flat()
        .every(({ value, heading }) => !value || value === heading)
    )
      continue;
    people.push(readPerson(line, byRole, context));
    above = byRole;
  }
  return mergeSiblings(people);
}
