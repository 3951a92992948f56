import { z } from 'zod';
import { answersOf } from '../../../domain/answers.js';
import { NO_GROUP } from '../../../domain/groups.js';
import { namePattern, readingPattern } from '../../../domain/nameSearch.js';
import { helpOptionIds } from '../../../domain/tally.js';
import { statement } from '../../platform/database/statement.js';
import { pageByName, pageOf, readCursor } from '../../platform/paging.js';
import { contactsOf } from '../members/membership.js';
import { splitGroupsOf } from './countedPost.js';
import { respondentsOf } from './respondents.js';

// A list first finds a page of ids, and then describes only those.

const LISTS = {
  all: 'true',
  responses: 'arrival IS NOT NULL',
  'non-responders': 'arrival IS NULL',
  read: 'read_at IS NOT NULL',
  unread: 'read_at IS NULL',
};

/** A household in a leader's groups may have an adult outside them, who is neither listed nor searched. */
const isInScope = ({ scope }, bind, adultId) =>
  scope
    ? `${bind(scope)}::uuid[] && ARRAY(SELECT group_id FROM membership_groups WHERE membership_id = ${adultId})`
    : 'true';

// A household's paper ballot may be signed by either adult.
function isNamed(post, search, bind) {
  const [name, reading] = [namePattern(search), readingPattern(search)].map((each) => `${bind(each)}::text`);
  const matches = `(name_key ~ ${name} OR reading_key ~ ${reading})`;
  return `(display_name ~* ${name} OR (SELECT ${matches} FROM children WHERE id = respondent_id) IS TRUE
    OR EXISTS (SELECT FROM unnest(adult_ids) named_id WHERE (SELECT ${matches} FROM memberships WHERE id = named_id)
      AND (named_id = respondent_id OR ${isInScope(post, bind, 'named_id')})))`;
}

const isUnreachable = (post, bind) => `NOT EXISTS (
  SELECT FROM unnest(adult_ids) told_id WHERE (told_id IN (
    SELECT membership_id FROM post_recipients WHERE post_id = ${bind(post.id)}::uuid AND takes_messages)) IS TRUE)`;

/** The condition on the columns of `respondentsOf` for being on a list, as narrowed by a query's filters. */
export function isOnList(
  post,
  bind,
  { list, groupId, hasAccount, search, unreachable, optionId, questionId, commented, needsHelp },
) {
  const inGroup = () =>
    groupId === NO_GROUP
      ? `NOT group_ids && ${bind(splitGroupsOf(post).map(({ id }) => id))}::uuid[]`
      : `${bind(post.groups.find(({ id }) => id === groupId)?.id)}::uuid = ANY(group_ids)`;
  return [
    LISTS[list],
    groupId && inGroup(),
    hasAccount !== undefined && `reach ${hasAccount ? '=' : '<>'} 'account'`,
    search && isNamed(post, search, bind),
    unreachable && isUnreachable(post, bind),
    optionId && `${bind(optionId)}::uuid = ANY(option_ids)`,
    questionId && `written ? ${bind(questionId)}::text`,
    commented && 'comment IS NOT NULL',
    needsHelp && `option_ids && ${bind(helpOptionIds(post))}::uuid[]`,
  ]
    .filter(Boolean)
    .join(' AND ');
}

const readAdults = (db, post, ids) =>
  db.rows(
    ...statement(
      (bind) => `
      SELECT m.id, m.user_id, m.display_name, is_shown, contact.*
      FROM memberships m CROSS JOIN coalesce(m.status = 'active' AND ${isInScope(post, bind, 'm.id')}, false) is_shown
      LEFT JOIN LATERAL (SELECT ${contactsOf('m')} WHERE ${bind(Boolean(post.showsContacts))} AND is_shown) contact ON true
      WHERE m.id = ANY(${bind(ids)})`,
    ),
  );

const named = (id, people) => id && { id, name: people.get(id).displayName };

const responseIn = (post, row, people) => ({
  id: row.responseId,
  optionIds: row.optionIds,
  answers: answersOf(post.questions, row),
  comment: row.comment,
  via: row.via,
  savedBy: named(row.savedBy, people),
  turn: row.turn,
  revision: row.responseRevision,
  createdAt: row.createdAt,
  updatedAt: row.updatedAt,
});

function personIn(post, row, people) {
  const groups = post.groups.filter(({ id }) => row.groupIds.includes(id));
  // Someone who has left keeps their address to themselves.
  const adults = row.hasLeft ? [] : [...new Set(row.adultIds)].map((id) => people.get(id));
  return {
    respondentId: row.respondentId,
    membershipId: post.answerPer === 'member' ? row.respondentId : null,
    displayName: row.displayName,
    reading: row.reading,
    classNumber: row.classNumber,
    householdId: row.householdId,
    groupIds: groups.map(({ id }) => id),
    groupNames: groups.map(({ name }) => name),
    reach: row.reach,
    hasLeft: row.hasLeft,
    readAt: row.readAt,
    readEnteredBy: named(row.readEnteredBy, people),
    adults: adults
      .filter(({ isShown }) => isShown)
      .map(({ id, displayName, email, phone }) => ({ id, displayName, email, phone })),
  };
}

/** For each of these respondents, by id: `{person, response, membership}`. The last two may be null. */
export async function describeRespondents(db, post, ids) {
  const rows = await db.rows(
    ...statement((bind) => `SELECT * FROM ${respondentsOf(post, bind, { among: ids })} who`),
  );
  const mentioned = rows.flatMap((row) => [
    row.respondentId,
    ...row.adultIds,
    row.savedBy,
    row.readEnteredBy,
  ]);
  const adults = await readAdults(db, post, mentioned);
  const people = new Map(adults.map((adult) => [adult.id, adult]));
  const describe = (row) => ({
    person: personIn(post, row, people),
    response: row.responseId && responseIn(post, row, people),
    membership: row.role && {
      communityId: post.communityId,
      userId: people.get(row.respondentId).userId,
      role: row.role,
      joinedAt: row.joinedAt,
    },
  });
  return new Map(rows.map((row) => [row.respondentId, describe(row)]));
}

/** Turns a page of `{id}` into one of `itemOf(described, row)`. */
async function describePage(db, post, { items, nextCursor }, itemOf) {
  const ids = items.map(({ id }) => id);
  const described = await describeRespondents(db, post, ids);
  return { items: items.map((row) => itemOf(described.get(row.id), row)), nextCursor };
}

/** A page in the order of readings. `rowsOf(bind)` is SQL for the list's `id`, `sort_key` and any more columns. */
export async function pageByReading(db, post, query, rowsOf, itemOf) {
  const page = await pageByName(query, ([afterKey, afterId, limit]) =>
    db.rows(
      ...statement(
        (bind) => `
        SELECT *, sort_key AS name_key FROM (${rowsOf(bind)}) listed
        WHERE ${afterId ? `(sort_key, id) > (${bind(afterKey)}::text, ${bind(afterId)}::uuid)` : 'true'}
        ORDER BY sort_key, id LIMIT ${bind(limit)}`,
      ),
    ),
  );
  return describePage(db, post, page, itemOf);
}

export async function listResponses(db, post, { cursor, limit, ...filters }) {
  const after = readCursor(cursor, z.int()) ?? 0;
  const rows = await db.rows(
    ...statement(
      (bind) => `
      SELECT respondent_id AS id, arrival FROM ${respondentsOf(post, bind)} who
      WHERE ${isOnList(post, bind, { ...filters, list: 'responses' })} AND arrival > ${bind(after)}
      ORDER BY arrival LIMIT ${bind(limit + 1)}`,
    ),
  );
  const page = pageOf(rows, limit, (row) => row.arrival);
  return describePage(db, post, page, ({ person, response }) => ({ ...person, ...response }));
}

// Whoever is counted without having answered is active, or was when the post closed.
export const listNonResponders = (db, post, query) =>
  pageByReading(
    db,
    post,
    query,
    (bind) => `
      SELECT respondent_id AS id, sort_key FROM ${respondentsOf(post, bind)} who
      WHERE ${isOnList(post, bind, { ...query, list: 'non-responders' })}`,
    ({ person, membership }) => ({ id: person.respondentId, ...person, ...membership, status: 'active' }),
  );

/** The current members behind a list: for a household or child, the adults. */
export const listMembershipIds = async (db, post, query) => ({
  membershipIds: await db.column(
    ...statement(
      (bind) => `
      SELECT DISTINCT adult_id FROM ${respondentsOf(post, bind)} who, unnest(adult_ids) adult_id
      WHERE ${isOnList(post, bind, query)} AND (SELECT status FROM memberships WHERE id = adult_id) = 'active'
      ORDER BY adult_id`,
    ),
  ),
});
