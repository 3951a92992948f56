import { characterForms, namePattern, numberPart, readingPattern } from '../../../domain/nameSearch.js';
import { comparisonKey } from '../../../domain/text.js';

// A search has two halves: a condition that decides, and an index that spares it all but a few candidates.
// `table` is memberships or children. Each OFFSET makes the planner use the index, also before it has statistics.

const MOST_CHARACTERS_LOOKED_UP = 6;
const TRIGRAM = 3;
const MOST_ACCOUNTS_LOOKED_UP = 500;

const NAME_TRIGRAMS = 'name_trigrams(community_id, name_key, reading_key)';
const TRIGRAMS = {
  memberships: `(${NAME_TRIGRAMS} || contact_trigrams(listed_email, listed_phone))`,
  children: NAME_TRIGRAMS,
};

const canOnlyBeName = (search) => !numberPart(search) && /[^ -~]/.test(comparisonKey(search));

/** Whether the entry `e` has `search` in its name or reading or, for an adult, in a contact. */
export function matchesSearch(table, search, bind) {
  const inName = `e.name_key ~ ${bind(namePattern(search))} OR e.reading_key ~ ${bind(readingPattern(search))}`;
  if (table !== 'memberships' || canOnlyBeName(search)) return `(${inName})`;
  const [address, number] = [bind(comparisonKey(search)), bind(numberPart(search))];
  return `(${inName} OR strpos(e.listed_email, ${address}) > 0 OR strpos(e.listed_phone, ${number}) > 0
    OR e.status = 'active' AND (
      SELECT strpos(email, ${address}) > 0 OR strpos(phone, ${number}) > 0 FROM users WHERE id = e.user_id))`;
}

function withCharacters(table, communityId, search, bind) {
  const characters = 'name_characters(community_id, name_key, reading_key)';
  const holdsEach = characterForms(search)
    .slice(0, MOST_CHARACTERS_LOOKED_UP)
    .map((forms) => `${characters} && string_to_array(${bind(forms)}, NULL)`);
  return `(SELECT * FROM ${table}
    WHERE ${characters} @> ARRAY[${bind(communityId)}] AND ${holdsEach.join(' AND ')} OFFSET 0)`;
}

/** Accounts belong to the whole host. Past a number of them, as with "gmail", it is quicker to read the community. */
function withTrigrams(table, communityId, texts, bind) {
  const holdsAny = (trigrams, more = '') =>
    texts.map((text) => `${trigrams} @> (latin_trigrams(${bind(text)}) ${more})`).join(' OR ');
  const inOwnColumns = holdsAny(TRIGRAMS[table], `|| ${bind(communityId)}::text`);
  if (table !== 'memberships') return `(SELECT * FROM ${table} WHERE ${inOwnColumns} OFFSET 0)`;
  const community = bind(communityId);
  return `(
    WITH accounts AS (
      SELECT id FROM (SELECT id FROM users WHERE ${holdsAny('contact_trigrams(email, phone)')} OFFSET 0) holding
      LIMIT ${MOST_ACCOUNTS_LOOKED_UP})
    SELECT candidate.* FROM (
      SELECT id FROM memberships WHERE ${inOwnColumns}
      UNION SELECT held.id FROM accounts, LATERAL (SELECT id FROM memberships WHERE user_id = accounts.id OFFSET 0) held
      UNION SELECT id FROM memberships
        WHERE community_id = ${community} AND (SELECT count(*) FROM accounts) = ${MOST_ACCOUNTS_LOOKED_UP}
    ) found, LATERAL (SELECT * FROM memberships WHERE id = found.id LIMIT 1) candidate OFFSET 0)`;
}

/** Rows of `table`, among which are all the community's that `search` finds. */
export function candidatesFor(table, communityId, search, bind) {
  if (canOnlyBeName(search)) return withCharacters(table, communityId, search, bind);
  const texts = [comparisonKey(search), numberPart(search)].filter((text) => text !== undefined);
  // One or two letters or digits are in too many contacts for an index to help.
  if (texts.some((text) => text.length < TRIGRAM)) return table;
  return withTrigrams(table, communityId, texts, bind);
}

/** The ids of the households whose own name or number `search` finds. */
export function householdsCalled(communityId, search, bind) {
  const typed = bind(search.trim());
  return `SELECT id FROM households WHERE name <> '' AND strpos(name, ${typed}) > 0
      AND name_characters(community_id, name, '') @> (string_to_array(${typed}, NULL) || ${bind(communityId)}::text)
    UNION SELECT id FROM (
      SELECT id, community_id FROM households WHERE number <> '' AND number IN (${typed}, ${bind(comparisonKey(search))})
      OFFSET 0) numbered WHERE community_id = ${bind(communityId)}`;
}
