import { GROUP_ROLES } from './columns.js';
import { looksLikeEmail } from './contacts.js';
import { isFamilyNamePart, isSiblings, namesAdultsGroups, ownersOf, seniority } from './headings.js';
import { textKey } from './names.js';

// Which columns tell of which person, where a row holds several.

const isParent = ({ owner }) => owner === 'father' || owner === 'mother';

function byRole(columns) {
  const owners = ownersOf(columns.map(({ heading }) => heading));
  const described = columns.map((column, index) => ({
    ...column,
    index,
    owner: owners[index],
    isFamilyName: isFamilyNamePart(column.heading),
  }));
  return (...roles) => described.filter(({ role }) => roles.includes(role));
}

/** Gives each person their share of columns: one each if there are as many, or else those that follow their name. */
function shareOut(columns, people) {
  const inOrder = people.toSorted((one, other) => one.names[0].index - other.names[0].index);
  if (columns.length === people.length) return people.map((person) => [columns[inOrder.indexOf(person)]]);
  const ownerOf = ({ index }) => inOrder.findLast(({ names }) => names[0].index < index) ?? inOrder[0];
  return people.map((person) => columns.filter((column) => ownerOf(column) === person));
}

/**
 * The `adults` of each row, such as a father and a mother, each with the columns of their `names`, `readings` and
 * `contacts`. One who has no name column goes by the child's name, and `parent` then says which parent they are.
 * `sharedContacts` are columns that serve all of them.
 */
export function adultsOfARow(columns) {
  const withRole = byRole(columns);
  const [names, contacts] = [withRole('name'), withRole('contact')];
  // With one guardian named, or one address for the family, 父携帯 and 母携帯 are only further ways to reach them.
  const speaksForBoth =
    names.some((name) => seniority(name.heading) > 0 && !isParent(name)) ||
    contacts.some((contact) => looksLikeEmail(contact.sample) && !isParent(contact));
  const parents = speaksForBoth ? [] : contacts.filter(isParent);

  function ownerOf(contact) {
    const before = names.filter(({ index }) => index < contact.index);
    const isNamed = (seniority(contact.heading) > 0 ? names : before).some(
      ({ owner }) => owner && owner === contact.owner,
    );
    if (isNamed || parents.includes(contact)) return contact.owner;
    return (before.at(-1) ?? names[0])?.owner || (parents[0]?.owner ?? '');
  }

  const namedOwners = new Set(names.map(({ owner }) => owner));
  const areShared =
    namedOwners.size > 1 &&
    contacts.every(({ owner, index }) => !(owner && namedOwners.has(owner)) && index > names.at(-1).index);
  const owners = [
    ...new Set([
      ...names.map(({ owner }) => owner).filter((owner) => owner || parents.length === 0),
      ...contacts.map(ownerOf),
    ]),
  ];
  if (owners.every(Number)) owners.sort();
  const adults = (owners.length > 0 ? owners : ['']).map((adult) => ({
    names: names.filter(({ owner }) => owner === adult),
    contacts: areShared ? [] : contacts.filter((contact) => ownerOf(contact) === adult),
    parent: isParent({ owner: adult }) ? adult : 'guardian',
    readings: [],
  }));
  const named = adults.filter((adult) => adult.names.length > 0);
  shareOut(withRole('reading'), named).forEach((readings, place) => (named[place].readings = readings));
  return {
    adults,
    sharedContacts: areShared ? contacts : [],
    // 氏名 beside 父携帯 and 母携帯.
    namesOfNobody: names.filter(({ owner }) => !owners.includes(owner)),
  };
}

/** The `children` of each row with the columns of their `names`, `readings`, `numbers` and `groups`, and `adultsGroups`. */
export function childrenOfARow(columns) {
  const withRole = byRole(columns);
  const children = [];
  for (const column of withRole('child')) {
    const before = children.at(-1)?.names;
    const isOtherPart = before?.length === 1 && before[0].isFamilyName !== column.isFamilyName;
    if (isOtherPart) before.push(column);
    else children.push({ names: [column] });
  }
  // グループ beside 子どものグループ.
  const hasChildsTwin = (heading) =>
    heading !== '' &&
    withRole(...GROUP_ROLES).some(
      (other) =>
        seniority(other.heading) < seniority(heading) && textKey(other.heading).endsWith(textKey(heading)),
    );
  const isAdults = ({ heading }) =>
    hasChildsTwin(heading) || children.length === 0 || namesAdultsGroups(heading) || isSiblings(heading);
  const [readings, numbers] = ['childReading', 'number'].map((role) => shareOut(withRole(role), children));
  const groups = GROUP_ROLES.map((role) =>
    shareOut(
      withRole(role).filter((column) => !isAdults(column)),
      children,
    ),
  );
  return {
    children: children.map((child, place) => ({
      ...child,
      readings: readings[place],
      numbers: numbers[place],
      groups: groups.flatMap((shares) => shares[place]),
    })),
    adultsGroups: withRole(...GROUP_ROLES).filter(isAdults),
  };
}
