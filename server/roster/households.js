import { distinct } from '../../domain/distinct.js';
import { LIMITS } from '../../domain/limits.js';
import { asDialled, codePointLength, plainDigits } from '../../domain/text.js';
import { channelOf } from '../platform/destination.js';
import { Refusal } from '../platform/refusal.js';
import { readCode } from './directoryFile.js';
import { createSets, indexBy } from './grouping.js';
import { hasFamilyName, isPartOfName, shareFamilyName, nameKey } from './names.js';
import { mapGently } from './pacing.js';

const isEmail = (contact) => channelOf(contact) === 'email';
const firstOf = (items, field) => items.find((item) => item[field])?.[field];
const longest = (texts) =>
  texts.reduce((one, other) => (nameKey(other).length > nameKey(one).length ? other : one), '');
const allOf = (items, field) => distinct(items.flatMap((item) => item[field]));

export const numberKey = (number) => plainDigits(number).replace(/^0+/, '');

const namesOn = ({ adults, children }) =>
  [...adults.filter(({ isNamed }) => isNamed), ...children].map(({ name }) => name);

const areRelated = (one, other) =>
  namesOn(one).some((name) => namesOn(other).some((each) => shareFamilyName(name, each)));

const areStrangers = (one, other) =>
  [one, other].every((row) => namesOn(row).some(hasFamilyName)) && !areRelated(one, other);

const namesNoAdult = ({ adults, children }) => children.length > 0 && adults.every(({ isThere }) => !isThere);

/** Numbers that start again in each block or class would join strangers, so they then count within it. */
function rowsByNumber(rows) {
  const byNumber = indexBy(rows, ({ number }) => numberKey(number));
  const repeated = [...byNumber.values()].filter(({ length }) => length > 1);
  const mixed = repeated.filter(([first, ...others]) => others.some((row) => areStrangers(first, row)));
  if (mixed.length < 2 || mixed.length <= repeated.length / 2) return byNumber;
  return indexBy(
    rows,
    (row) =>
      numberKey(row.number) &&
      [numberKey(row.number), row.section, ...row.groups, ...allOf(row.children, 'groups')].join(),
  );
}

/**
 * A child beside empty cells is a sibling of the one above. In a class's own list they are more likely a classmate
 * whose family gave no details, so that is left as a question.
 */
function kinshipWith(above, row) {
  if (!above || above.section !== row.section || row.number || !namesNoAdult(row)) return undefined;
  if (areStrangers(above, row)) return undefined;
  const classes = allOf(above.children, 'groups');
  return allOf(row.children, 'groups').some((name) => classes.includes(name)) ? 'possible' : 'sibling';
}

/** Sorts rows into households. A surname alone joins nobody, and two numbers are two households. */
function joinRows(rows, allRows) {
  const { join, rootOf, sets } = createSets(rows);
  const labels = new Map();
  function joinAll([first, ...others], isTied = () => true) {
    for (const row of others) {
      const [one, other] = [first, row].map((each) => labels.get(rootOf(each)));
      if ((one && other && one !== other) || !isTied(first, row)) continue;
      join(first, row);
      labels.set(rootOf(first), one ?? other);
    }
  }
  const byCode = indexBy(rows, ({ code }) => readCode(code).household);
  const codesByNumber = indexBy(rows, ({ code, number }) => code && numberKey(number));
  const uncoded = rows.filter(({ code }) => !code);
  for (const [label, some] of [...byCode, ...rowsByNumber(uncoded)]) {
    // A row added to the directory's own file finds its household by number.
    const [coded] = codesByNumber.get(label) ?? [];
    if (!coded) labels.set(rootOf(some[0]), label);
    joinAll(coded ? [coded, ...some] : some);
  }

  const ofAdults = (keysOf) =>
    indexBy(rows, (row) => row.adults.flatMap((adult) => keysOf(adult, row))).values();
  for (const some of ofAdults(({ contacts }) => contacts.slice(0, 1))) joinAll(some);
  // A landline or a second number may be an office's or a neighbour's.
  for (const some of ofAdults(({ contacts, landlines }) => [...contacts, ...landlines]))
    joinAll(some, areRelated);
  const parentAndChild = ({ name, isNamed }, { children }) =>
    isNamed ? children.map((child) => `${nameKey(name)} ${nameKey(child.name)}`) : [];
  for (const some of ofAdults(parentAndChild)) joinAll(some);

  const usable = new Set(rows);
  for (const [index, row] of allRows.entries()) {
    const above = allRows[index - 1];
    if (!usable.has(row) || !usable.has(above) || row.isExact) continue;
    const kinship = kinshipWith(above, row);
    if (kinship === 'sibling') joinAll([above, row]);
    if (kinship === 'possible' && areRelated(above, row)) row.mayFollow = above.adults[0].key;
  }
  return sets();
}

/** Within one household. */
function areOneAdult(one, other) {
  if (one.code && other.code && one.code !== other.code) return false;
  const shareContact = one.contacts.some((contact) => other.contacts.includes(contact));
  if (one.isNamed && other.isNamed)
    return nameKey(one.name) === nameKey(other.name) || (shareContact && isPartOfName(one.name, other.name));
  return shareContact;
}

/** Sorts mentions into people, refusing as soon as one household has more than `max`. */
function sortIntoPeople(mentions, areOne, code, max) {
  const people = [];
  for (const mention of mentions) {
    const person = people.find((own) => [own[0], own.at(-1)].some((other) => areOne(other, mention)));
    if (person) person.push(mention);
    else if (people.push([mention]) > max) throw new Refusal(409, code, { max, line: mention.row.line });
  }
  return people;
}

/** Siblings' rows may each have a value of their own, such as an allergy. */
const joinedWhileFitting = (values) =>
  distinct(values.filter(Boolean)).reduce((joined, value) => {
    const longer = joined ? `${joined}; ${value}` : value;
    return codePointLength(longer) > LIMITS.extraValue ? joined : longer;
  }, '');

function adultOf(mentions) {
  const rows = distinct(mentions.map(({ row }) => row));
  const named = mentions.filter(({ isNamed }) => isNamed);
  const contacts = allOf(mentions, 'contacts');
  return {
    key: mentions[0].key,
    keys: allOf(mentions, 'key'),
    code: firstOf(mentions, 'code'),
    line: rows[0].line,
    lines: allOf(rows, 'line'),
    sheets: allOf(rows, 'sheets'),
    name: named.length > 0 ? longest(allOf(named, 'name')) : (firstOf(mentions, 'name') ?? ''),
    isNamed: named.length > 0,
    reading: firstOf(mentions, 'reading') ?? '',
    // E-mail first, since it costs the host nothing.
    contacts: [...contacts.filter(isEmail), ...contacts.filter((contact) => !isEmail(contact))],
    typed: allOf(mentions, 'typed')[0] ?? '',
    cause: contacts.length > 0 ? null : (mentions.find(({ typed }) => typed.length > 0) ?? mentions[0]).cause,
    groups: allOf(rows, 'groups'),
    extras: rows[0].extras.map((_, column) => joinedWhileFitting(rows.map(({ extras }) => extras[column]))),
    notes: distinct([...allOf(mentions, 'notes'), ...allOf(rows, 'notes')]),
  };
}

const childOf = (mentions) => ({
  key: mentions[0].key,
  parentKey: mentions[0].row.adults[0].key,
  line: mentions[0].row.line,
  name: longest(allOf(mentions, 'name')),
  reading: firstOf(mentions, 'reading') ?? '',
  number: firstOf(mentions, 'number') ?? null,
  groups: allOf(mentions, 'groups'),
});

function householdOf(rows, t) {
  const mentionsOf = (field) => rows.flatMap((row) => row[field].map((person) => ({ ...person, row })));
  const mentions = mentionsOf('adults').map((mention) => ({
    ...mention,
    code: readCode(mention.row.code).member,
  }));
  const present = mentions.filter(({ isThere, code }) => isThere || code);
  const { adultsPerHousehold, childrenPerHousehold } = LIMITS;
  const adults = sortIntoPeople(
    present.length > 0 ? present : mentions.slice(0, 1),
    areOneAdult,
    'roster_too_many_adults',
    adultsPerHousehold,
  ).map(adultOf);
  // An empty row still names its sibling's class, and the rows after it may point at it.
  const absent = mentions.filter((mention) => !present.includes(mention));
  adults[0].keys.push(...allOf(absent, 'key'));
  for (const field of ['groups', 'notes'])
    adults[0][field] = distinct([...adults[0][field], ...absent.flatMap(({ row }) => row[field])]);

  const areOneChild = (one, other) => !other.row.isExact && nameKey(one.name) === nameKey(other.name);
  const stranger = rows.find((row) => !row.isExact && areStrangers(rows[0], row));
  if (stranger)
    adults[0].notes.push(
      t('rosterNotes.otherFamilyName', { name: namesOn(stranger)[0], line: stranger.line }),
    );
  return {
    number: firstOf(rows, 'number') ?? '',
    code: readCode(firstOf(rows, 'code') ?? '').household,
    mayFollow: firstOf(rows, 'mayFollow'),
    adults,
    children: sortIntoPeople(
      mentionsOf('children'),
      areOneChild,
      'roster_too_many_children',
      childrenPerHousehold,
    ).map(childOf),
  };
}

/** Gives each contact to the first adult who has it. Anyone who is left with none is on paper. */
function giveDestinations(adults, t) {
  const holders = new Map();
  for (const adult of adults)
    if (adult.contacts[0] && !holders.has(adult.contacts[0])) holders.set(adult.contacts[0], adult);
  for (const adult of adults) {
    adult.destination = adult.contacts.find((contact) => (holders.get(contact) ?? adult) === adult);
    if (adult.destination) holders.set(adult.destination, adult);
    else adult.cause ??= t('rosterProblems.sharedContact', { name: holders.get(adult.contacts[0]).name });
  }
  for (const { destination, contacts, notes, code } of adults) {
    // A second address may be the same person's or their partner's, so it is shown rather than guessed at.
    const unused = contacts.filter(
      (contact) => destination && isEmail(contact) === isEmail(destination) && !holders.has(contact),
    );
    if (unused.length > 0 && !code)
      notes.push(t('rosterNotes.unused', { list: unused.map(asDialled).join(t('common.separator')) }));
  }
}

/** Why an adult on a row cannot be listed, if so. */
function whyLeftOut(adult, row, t) {
  if (row.leftOut) return row.leftOut;
  if (adult.isStruck) return { kind: 'crossedOut', why: t('rosterProblems.crossedOut') };
  return !adult.name && adult.cause && !row.code && { kind: 'unusable', why: adult.cause };
}

/**
 * Gathers rows into `households` of `{number, adults, children}`, and gives those who are `leftOut`, each with the
 * `kind` of cause and `why`. An adult without a `destination` is on paper, for their `cause`.
 */
export async function gatherHouseholds(readings, t) {
  const leftOut = [];
  const rows = readings.map((row) => {
    const keyed = (people, letter) =>
      people.map((person, slot) => ({ ...person, key: `${row.place}${letter}${slot}` }));
    const children = keyed(row.children, 'c');
    const adults = keyed(row.adults, 'a').filter((adult) => {
      const reason = whyLeftOut(adult, row, t);
      if (reason) leftOut.push({ ...adultOf([{ ...adult, row }]), ...reason, children });
      return !reason;
    });
    return { ...row, adults, children };
  });
  const usable = rows.filter(({ adults }) => adults.length > 0);
  const households = await mapGently(joinRows(usable, rows), (some) => householdOf(some, t));
  giveDestinations(
    households.flatMap(({ adults }) => adults),
    t,
  );
  return { households, leftOut };
}
