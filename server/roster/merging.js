import { asDialled, comparisonKey } from '../../domain/text.js';
import { channelOf } from '../platform/destination.js';

const isEmail = (contact) => channelOf(contact) === 'email';
const distinct = (values) => [...new Set(values)];

/** A Japanese family name comes first, and a Western one last. */
function mayBeOneFamily(...names) {
  const [one, other] = names.map((name) => [comparisonKey(name)[0], name.toLowerCase().split(/\s/).at(-1)]);
  return one.some((part, index) => part === other[index]);
}

/** Sorts entries by destination. One with only a number goes with the same name's address beside that number. */
function byDestination(entries) {
  const nameAnd = (name, contact) => `${comparisonKey(name)} ${contact}`;
  const emailBeside = new Map(
    entries
      .filter(({ destination }) => isEmail(destination))
      .flatMap(({ name, destination, contacts }) =>
        contacts.filter((contact) => !isEmail(contact)).map((phone) => [nameAnd(name, phone), destination]),
      ),
  );
  const sorted = new Map();
  for (const entry of entries) {
    const destination = emailBeside.get(nameAnd(entry.name, entry.destination)) ?? entry.destination;
    if (!sorted.has(destination)) sorted.set(destination, []);
    sorted.get(destination).push(entry);
  }
  return sorted;
}

/** Makes one person of siblings' rows, and notes where that may leave somebody uninvited. */
export function mergeSiblings(entries, t) {
  const sorted = byDestination(entries.filter(({ problem }) => !problem));
  const noteOf = (key, values) =>
    values.length > 0 ? [t(`rosterNotes.${key}`, { list: values.join(t('common.separator')) })] : [];

  function merge(destination, own) {
    const all = (field) => distinct([].concat(...own.map((entry) => entry[field])));
    const [name = '', ...otherNames] = all('name').filter(Boolean);
    const strangers = otherNames.filter((other) => !mayBeOneFamily(name, other));
    // A second address may be the same person's or their partner's, so it is shown rather than guessed at.
    const unused = all('contacts').filter(
      (contact) => isEmail(contact) === isEmail(destination) && !sorted.has(contact),
    );
    return {
      line: own[0].line,
      problem: null,
      name,
      destination,
      lines: all('lines'),
      sheets: all('sheets'),
      groups: all('groups'),
      contacts: distinct([destination, ...all('contacts')]),
      notes: [
        ...all('notes'),
        ...noteOf('sharedContact', strangers),
        ...noteOf('unused', unused.map(asDialled)),
      ],
    };
  }

  const people = new Map([...sorted].map(([destination, own]) => [own[0], merge(destination, own)]));
  return entries.flatMap((entry) => (entry.problem ? entry : (people.get(entry) ?? [])));
}
