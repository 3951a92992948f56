import { looksLikeEmail } from './contacts.js';
import { ownersOf, seniority } from './headings.js';

const isParent = ({ owner }) => owner === 'father' || owner === 'mother';

/**
 * The adults that each row holds, such as a father and a mother: `{names, contacts}` are their columns' indexes.
 * One who has no name column goes by the child's name, and `parent` then says which parent they are.
 * Where several names share the row's contacts, `spareNames` serve when `names` are empty.
 */
export function adultsOfARow(columns) {
  const owners = ownersOf(columns.map(({ heading }) => heading));
  const [names, contacts] = ['name', 'contact'].map((wanted) =>
    columns
      .map((column, index) => ({ ...column, index, owner: owners[index] }))
      .filter(({ role }) => role === wanted),
  );
  // With one guardian named, or one address for the family, 父携帯 and 母携帯 are only further ways to reach them.
  const speaksForBoth =
    names.some((name) => seniority(name.heading) > 0 && !isParent(name)) ||
    contacts.some((contact) => looksLikeEmail(contact.sample) && !isParent(contact));
  const parents = speaksForBoth ? [] : contacts.filter(isParent);

  function ownerOf(contact) {
    const before = names.filter(({ index }) => index < contact.index);
    const isNamed = (isParent(contact) ? names : before).some(
      ({ owner }) => owner && owner === contact.owner,
    );
    if (isNamed || parents.includes(contact)) return contact.owner;
    return (before.at(-1) ?? names[0])?.owner || (parents[0]?.owner ?? '');
  }

  const indexes = (some, matches) => some.filter(matches).map(({ index }) => index);
  const adults = contacts.length > 0 ? contacts.map(ownerOf) : [names[0]?.owner];
  return [...new Set(adults)].map((adult) => {
    const own = indexes(names, ({ owner }) => owner === adult);
    return {
      names: own.length > 0 ? own : indexes(names, ({ owner }) => owner === ''),
      spareNames: indexes(names, ({ owner }) => adults.every((each) => each === adult) && owner !== adult),
      contacts: indexes(contacts, (contact) => ownerOf(contact) === adult),
      parent: own.length === 0 && adult,
    };
  });
}
