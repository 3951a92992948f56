import { randomUUID } from 'node:crypto';
import { distinct } from '../../../domain/distinct.js';
import { shortId } from '../../roster/directoryFile.js';
import { createSets, indexBy } from '../../roster/grouping.js';
import { numberKey } from '../../roster/households.js';
import { areAlike, hasFamilyName, isPartOfName, nameKey } from '../../roster/names.js';

// A `family` is what one or more of a roster's households come to in the directory.

const sameName = (one, other) => nameKey(one.name) === nameKey(other.name);
const shareGroup = (one, other) => one.groups.some((name) => other.groups.includes(name));
/** "Their guardian", on a row that names a child alone. */
const isStandIn = ({ isNamed, contacts, entry }) => !isNamed && contacts.length === 0 && entry.isNew;
const isPresent = ({ status }) => status !== 'removed';

/** For a household whose adults are all new: the one, in the directory or the roster, that it may really be. */
function findHome(household, { knownChildren, rowChildren, byAdultKey }, { ask, t }) {
  const namesakes = (index) =>
    household.children.flatMap((child) =>
      (index.get(nameKey(child.name)) ?? []).filter(
        (other) => hasFamilyName(child.name) && shareGroup(child, other),
      ),
    );
  const numbered = household.children
    .flatMap(({ name }) => knownChildren.get(nameKey(name)) ?? [])
    .find(
      (child) => household.number !== '' && numberKey(child.household.number) === numberKey(household.number),
    );
  if (numbered) return numbered.household;

  const [adult] = household.adults;
  // A row that names no adult brings nobody into the household where its child is.
  const [known, another] = distinct(
    household.children
      .flatMap((child) =>
        (knownChildren.get(nameKey(child.name)) ?? []).filter((other) => shareGroup(child, other)),
      )
      .map((child) => child.household),
  );
  if (known && !another && household.adults.every(isStandIn)) return known;
  const above = byAdultKey.get(household.mayFollow);
  const earlier = namesakes(rowChildren).filter((child) => child.household.place < household.place);
  const home = above ?? [...namesakes(knownChildren), ...earlier][0]?.household;
  if (!home || home === household || household.code || (household.number && home.number)) return undefined;
  const people = [...home.adults, ...home.children].map(({ name }) => name).join(t('common.separator'));
  const choices = [
    {
      id: home.id ? shortId(home.id) : home.adults[0].key,
      label: t('rosterQuestions.sameHousehold', { people }),
      home,
    },
    { id: 'new', label: t('rosterQuestions.ownHousehold') },
  ];
  return ask(adult, 'home', t(`rosterQuestions.${above ? 'emptyCells' : 'childKnown'}`), choices, choices[1])
    .choice.home;
}

/** Pairs each of the roster's children with the directory's child that they are, or with nobody. */
function pairChildren(households, known) {
  const rows = [];
  for (const child of households.flatMap(({ children }) => children)) {
    const twin = rows.find((other) => other.household !== child.household && sameName(other, child));
    if (twin) twin.groups = distinct([...twin.groups, ...child.groups]);
    else rows.push(child);
  }
  const ways = [
    (row, child) => sameName(row, child) && shareGroup(row, child) && row.number === child.number,
    (row, child) => sameName(row, child) && shareGroup(row, child),
    sameName,
    (row, child) => isPartOfName(row.name, child.name),
    (row, child) =>
      shareGroup(row, child) &&
      (areAlike(row, child) || (row.number !== null && row.number === child.number)),
  ];
  const free = new Set(known);
  for (const isSame of ways) {
    for (const row of rows.filter(({ entry }) => !entry)) {
      row.entry = [...free].find((child) => isSame(row, child));
      free.delete(row.entry);
    }
  }
  return rows;
}

function familyOf(households) {
  const all = households.flatMap(({ adults }) => adults);

  const named = all.filter((adult) => !isStandIn(adult));
  const homes = distinct([
    ...all.filter(({ entry }) => isPresent(entry)).map(({ entry }) => entry.household),
    ...households.map(({ home }) => home?.id && home),
  ]).filter(Boolean);
  const adults = named.length > 0 || homes.length > 0 ? named : all.slice(0, 1);
  const entries = adults.map(({ entry }) => entry);
  const hasOthers = (home) =>
    home.adults.some((entry) => entry.status === 'active' && !entries.includes(entry));
  const home = homes.find(({ children }) => children.length > 0) ?? homes.find(hasOthers) ?? homes[0];
  // Joining households shows each to the other's adults, so one that has people of its own stays apart.
  const canJoin = (other) =>
    !hasOthers(other) &&
    (other.children.length === 0 ||
      other.children.some((child) => home.children.some((each) => sameName(child, each))));
  const others = homes.filter((each) => each !== home);
  return {
    home: home ?? { id: randomUUID(), isNew: true, number: '', adults: [], children: [] },
    joining: others.filter(canJoin),
    apart: others.filter((other) => !canJoin(other)),
    numbers: households.map(({ number }) => number).filter(Boolean),
    isExact: households.some(({ code }) => code),
    isOneHousehold: households.length === 1,
    adults,
    standIns: all.filter((adult) => !adults.includes(adult)),
    children: pairChildren(
      households,
      distinct([home ?? [], ...others].flat()).flatMap(({ children }) => children),
    ),
  };
}

/** Sorts a roster's households, whose adults all have their entries, into families. */
export function gatherFamilies(households, directory, context) {
  households.forEach((household, place) => {
    household.place = place;
    for (const child of household.children) child.household = household;
  });
  const byName = (children) => indexBy(children, ({ name }) => nameKey(name));
  const indexes = {
    knownChildren: byName(directory.children.filter(({ status }) => status === 'active')),
    rowChildren: byName(households.flatMap(({ children }) => children)),
    byAdultKey: new Map(
      households.flatMap((household) =>
        household.adults.flatMap(({ keys }) => keys.map((key) => [key, household])),
      ),
    ),
  };
  const { join, sets } = createSets(households);
  for (const household of households) {
    if (household.adults.every(({ entry }) => entry.isNew))
      household.home = findHome(household, indexes, context);
    if (household.home) join(household.home, household);
    for (const { entry } of household.adults) if (isPresent(entry)) join(entry.household ?? entry, household);
  }
  return sets().map(familyOf);
}
