import { randomUUID } from 'node:crypto';
import { distinct } from '../../../domain/distinct.js';
import { asDialled } from '../../../domain/text.js';
import { channelOf } from '../../platform/destination.js';
import { shortId } from '../../roster/directoryFile.js';
import { indexBy } from '../../roster/grouping.js';
import { gradeOf, kindOfGroup } from '../../roster/groupSpelling.js';
import { numberKey } from '../../roster/households.js';
import { areAlike, kanaKey, nameKey } from '../../roster/names.js';
import { mapGently } from '../../roster/pacing.js';

// Who in the directory each adult of a roster is. An `entry` is a person in the directory, or about to be.
// A name alone never gives anyone another's household or an account new groups: that takes the administrator's answer.

const MOST_CANDIDATES = 5;

const newEntry = (fields) => ({
  id: randomUUID(),
  isNew: true,
  status: 'active',
  name: '',
  reading: '',
  email: null,
  phone: null,
  contacts: [],
  accountContacts: [],
  groups: [],
  importedGroups: [],
  extras: {},
  ...fields,
});

const entryOfInvite = ({ id, destination, ...rest }) =>
  newEntry({
    ...rest,
    inviteId: id,
    invited: destination,
    contacts: [destination],
    [channelOf(destination) === 'email' ? 'email' : 'phone']: destination,
  });

const namesOf = (people = []) => people.map(({ name }) => nameKey(name));
const overlap = (some, others) => some.some((each) => others.includes(each));
const within = (some, others) => some.every((each) => others.includes(each));
const differ = (one, other) => Boolean(one && other) && one !== other;

/** An adult's own groups and their children's, in a roster or in the directory. */
export const allGroupsOf = ({ groups, household }) =>
  distinct([...groups, ...(household?.children ?? []).flatMap((child) => child.groups)]);

const hasFamily = ({ household }) =>
  Boolean(household) && household.children.length + household.adults.length > 1;

/** Besides the name, the two have a household number, a child, a partner or a partner's contact in common. */
function shareHousehold(adult, { household, id }) {
  if (!household) return false;
  const partners = household.adults.filter((other) => other.id !== id);
  const own = adult.household;
  return (
    (own.number !== '' && numberKey(own.number) === numberKey(household.number)) ||
    overlap(namesOf(own.children), namesOf(household.children)) ||
    overlap(namesOf(own.adults.filter((other) => other !== adult)), namesOf(partners)) ||
    partners.some(
      (partner) =>
        overlap(adult.contacts, partner.contacts) || own.adults.some(({ entry }) => entry === partner),
    )
  );
}

const seemOthers = (adult, other) =>
  differ(kanaKey(adult.reading), kanaKey(other.reading)) ||
  differ(numberKey(adult.household.number), numberKey(other.household?.number ?? ''));

const haveOtherChildren = (adult, entry) =>
  adult.household.children.length > 0 && entry.household?.children.length > 0;

/** The entry's groups that the row gives another of the same kind for, as 1班 for 2班. */
function rivalGroups(adult, entry) {
  const given = allGroupsOf(adult);
  const kinds = given.map(kindOfGroup).filter(Boolean);
  return overlap(given, entry.groups) ? [] : entry.groups.filter((name) => kinds.includes(kindOfGroup(name)));
}

/** Whether taking the name for the person would give nobody anything that they could not see before. */
function isHarmless(adult, entry) {
  if (entry.hasAccount) return !hasFamily(adult) && within(adult.groups, allGroupsOf(entry));
  if (adult.destination) return !hasFamily(entry);
  return !hasFamily(adult) || (!hasFamily(entry) && entry.contacts.length === 0);
}

/** Gives each adult of `households` their `entry`, or none while a question about them is open. */
export async function matchAdults(households, directory, { ask, inviteFormer, t }) {
  const adults = households.flatMap((household) =>
    household.adults.map((adult) => Object.assign(adult, { household })),
  );
  const people = directory.people.toSorted((one, other) => other.hasAccount - one.hasAccount);
  const present = [
    ...people.filter(({ status }) => status !== 'removed'),
    ...directory.bareInvites.map(entryOfInvite),
  ];
  const former = inviteFormer ? [] : people.filter(({ status }) => status === 'removed');
  const [byName, formerByName] = [present, former].map((some) => indexBy(some, ({ name }) => nameKey(name)));
  const [byContact, formerByContact] = [present, former].map((some) =>
    indexBy(some, ({ contacts }) => contacts),
  );
  const byCode = new Map([...present, ...former].map((entry) => [shortId(entry.id), entry]));
  const rowsByName = indexBy(adults, ({ name }) => nameKey(name));
  const rowsByContact = indexBy(adults, ({ contacts }) => contacts);
  const groupsInFile = new Set(adults.flatMap(allGroupsOf));
  const claims = new Map();

  const isFree = (entry) => !claims.has(entry);
  const namesakes = ({ name }) => byName.get(nameKey(name)) ?? [];
  const unmatchedRows = (name) => (rowsByName.get(nameKey(name)) ?? []).filter(({ entry }) => !entry);
  /** Families share numbers, so a further contact counts only where no other row has it. */
  const ownContacts = (adult) =>
    adult.contacts.filter(
      (contact) => contact === adult.destination || rowsByContact.get(contact).length === 1,
    );

  const describe = (entry) =>
    [
      entry.name,
      asDialled(entry.contacts[0]),
      ...allGroupsOf(entry),
      ...(entry.household?.children ?? []).map(({ name }) => name),
    ]
      .filter(Boolean)
      .join(t('common.separator'));

  /** `fallback` is the entry that is taken until the administrator answers, `new`, or `wait`. */
  function askWho(adult, wording, entries, fallback) {
    const choices = [
      ...entries.slice(0, MOST_CANDIDATES).map((entry) => {
        const row = claims.get(entry);
        const label = row
          ? t('rosterQuestions.sameAsLine', { line: row.line, person: describe(row) })
          : t('rosterQuestions.same', { person: describe(entry) });
        return { id: row?.key ?? shortId(entry.inviteId ?? entry.id), label, entry };
      }),
      { id: 'new', label: t('rosterQuestions.someoneElse') },
      { id: 'wait', label: t('rosterQuestions.wait') },
    ];
    const proposed = choices.find(({ id, entry }) => (entry ?? id) === fallback);
    const { choice, isAnswered } = ask(adult, 'who', t(`rosterQuestions.${wording}`), choices, proposed);
    adult.isWaiting = choice.id === 'wait';
    adult.keepsName = !isAnswered;
    return choice.id === 'new' ? newEntry() : choice.entry;
  }

  function byItsCode(adult) {
    const entry = byCode.get(adult.code);
    if (!entry) return undefined;
    const isRecognised =
      !adult.name || !entry.name || areAlike(adult, entry) || overlap(adult.contacts, entry.contacts);
    return isRecognised ? entry : askWho(adult, 'rowOverwritten', [entry], 'wait');
  }

  const byNameAndContact = (adult) =>
    adult.contacts
      .flatMap((contact) => byContact.get(contact) ?? [])
      .find(({ name }) => name && nameKey(name) === nameKey(adult.name));

  function byNameAndHousehold(adult) {
    const entries = namesakes(adult).filter((entry) => shareHousehold(adult, entry));
    return entries.find(isFree) ?? entries[0];
  }

  function byContactAlone(adult) {
    // Where the entry's own name is on another row, the contact has moved, not the person.
    const entries = ownContacts(adult)
      .flatMap((contact) => byContact.get(contact) ?? [])
      .filter((entry) => isFree(entry) && unmatchedRows(entry.name).length === 0);
    const entry = entries.find(({ hasAccount }) => hasAccount) ?? entries[0];
    if (!entry || !adult.isNamed || !entry.name || entry.status === 'declined' || areAlike(adult, entry))
      return entry;
    if (!entry.hasAccount) return entry.inviteId ? entry : askWho(adult, 'otherName', [entry], entry);
    if (hasFamily(adult) && !shareHousehold(adult, entry))
      adult.notes.push(t('rosterNotes.accountsName', { name: entry.name }));
    return entry;
  }

  const amongFormer = (adult) =>
    ownContacts(adult).flatMap((contact) => formerByContact.get(contact) ?? [])[0];

  /** People on paper who share a name each find the entry that an earlier import made of them. */
  function asTheyWere(adult) {
    if (adult.destination || hasFamily(adult)) return undefined;
    const entries = namesakes(adult).filter(
      (entry) =>
        isFree(entry) &&
        entry.contacts.length === 0 &&
        !seemOthers(adult, entry) &&
        within(adult.groups, entry.groups),
    );
    const hasSameExtras = ({ extras }) => within(adult.extras.filter(Boolean), Object.values(extras));
    const exact = entries.filter(({ groups }) => groups.length === adult.groups.length);
    return exact.find(hasSameExtras) ?? exact[0] ?? entries[0];
  }

  function byNameAlone(adult) {
    const entries = namesakes(adult).filter(isFree);
    if (entries.length === 0) return undefined;
    const likely = entries.filter((entry) => !seemOthers(adult, entry) && !haveOtherChildren(adult, entry));
    const [entry] = likely;
    if (!entry) return askWho(adult, 'namesake', entries, 'new');
    const isOnlyOne = likely.length === 1 && unmatchedRows(adult.name).length === 1;
    if (!isOnlyOne || !isHarmless(adult, entry)) return askWho(adult, 'namesake', likely, 'wait');
    const rivals = entry.hasAccount ? [] : rivalGroups(adult, entry);
    if (rivals.length === 0) return entry;
    // A file that has the old class, its grade or the old block in it would have listed a namesake too.
    const grades = allGroupsOf(adult).map(gradeOf).filter(Boolean);
    return askWho(
      adult,
      'namesake',
      [entry],
      rivals.some((name) => groupsInFile.has(name) || grades.includes(gradeOf(name))) ? entry : 'new',
    );
  }

  const amongFormerOnPaper = (adult) =>
    !adult.destination &&
    formerByName
      .get(nameKey(adult.name))
      ?.find(
        (entry) =>
          !seemOthers(adult, entry) &&
          rivalGroups(adult, entry).length === 0 &&
          within(
            namesOf(adult.household.children),
            namesOf([...entry.household.children, ...entry.household.formerChildren]),
          ),
      );

  function asNew(adult) {
    const twin =
      adult.isNamed &&
      !adult.code &&
      rowsByName
        .get(nameKey(adult.name))
        ?.find((row) => row.entry?.status === 'active' && !seemOthers(adult, row));
    if (!twin) return newEntry();
    // An earlier answer shows in the entry holding a group that only this row gives.
    const wereJoined =
      !hasFamily(adult) && within(adult.groups, twin.entry.groups) && !within(adult.groups, twin.groups);
    return askWho(adult, 'twice', [twin.entry], wereJoined ? twin.entry : 'new');
  }

  // From the surest to the loosest, each over all rows, so that a loose match never takes a sure one's entry.
  const ways = [
    byItsCode,
    byNameAndContact,
    byNameAndHousehold,
    byContactAlone,
    byNameAndHousehold,
    amongFormer,
    asTheyWere,
    byNameAlone,
    amongFormerOnPaper,
    asNew,
  ];
  for (const find of ways) {
    await mapGently(
      adults.filter(({ entry, isWaiting }) => !entry && !isWaiting),
      (adult) => {
        adult.entry = find(adult) || undefined;
        if (adult.entry && isFree(adult.entry)) claims.set(adult.entry, adult);
      },
    );
  }
}
