import { communityPowers } from '../../../domain/policy.js';
import { Refusal } from '../../platform/refusal.js';
import { readUses } from '../directory/lists.js';
import { readExtraColumns } from '../members/extraColumns.js';
import { splitGroupsOf } from '../results/countedPost.js';

/** Extra columns and household numbers are the directory's, which no leader sees. */
export const seesDirectory = (member) => communityPowers(member).manageDirectory;

// A child's adults are in the child's groups, but a member's household may go by someone outside a leader's.
const seesHouseholds = (member, post) => seesDirectory(member) || post.answerPer === 'child';

const NUMBERS_IN_USE = `SELECT
  EXISTS (SELECT FROM children WHERE community_id = $1 AND number IS NOT NULL) AS of_children,
  EXISTS (SELECT FROM households WHERE community_id = $1 AND number <> '') AS of_households`;

/** What is worth offering for this post's files: only what the community uses, and the member may see. */
export async function readChoices(tx, post, member) {
  if (post.anonymous) return { groups: [], columns: [], extraColumns: [] };
  const uses = await readUses(tx, post.communityId);
  const numbers = await tx.one(NUMBERS_IN_USE, [post.communityId]);
  const hasHouseholds = { member: uses.households, child: true }[post.answerPer] || numbers.ofHouseholds;
  const isWorthOffering = {
    reading: uses.readings,
    classNumber: post.answerPer === 'child' && numbers.ofChildren,
    household: hasHouseholds && seesHouseholds(member, post),
    savedBy: post.type !== 'announcement' && (uses.listed || uses.leaders || post.answerPer !== 'member'),
    turn: post.type === 'recruitment',
  };
  const extraColumns = seesDirectory(member) ? await readExtraColumns(tx, post.communityId) : [];
  return {
    groups: splitGroupsOf(post),
    columns: Object.keys(isWorthOffering).filter((column) => isWorthOffering[column]),
    extraColumns: extraColumns.map(({ id, name }) => ({ id, name })),
  };
}

/** Refuses columns that the member may not see. Gives the extra columns asked for, in the directory's order. */
export async function readAskedColumns(tx, post, member, { columns, extraColumnIds }) {
  if (columns.includes('household') && !seesHouseholds(member, post)) throw new Refusal(403, 'admin_only');
  if (extraColumnIds.length === 0) return [];
  if (!seesDirectory(member)) throw new Refusal(403, 'admin_only');
  const asked = (await readExtraColumns(tx, post.communityId)).filter(({ id }) =>
    extraColumnIds.includes(id),
  );
  if (asked.length < extraColumnIds.length) throw new Refusal(400, 'column_not_in_directory');
  return asked;
}

const EXTRA_VALUES = `
  SELECT id, (SELECT json_object_agg(column_id, value) FROM extra_values WHERE membership_id = adult.id) AS values
  FROM unnest($1::uuid[]) AS adult (id)`;

/** Gives each person the `extraValues` of their adults, a `{columnId: text}` for each who has any. */
export async function withExtraValues(db, people) {
  const rows = await db.rows(EXTRA_VALUES, [people.flatMap(({ adultIds }) => adultIds)]);
  const valuesOf = new Map(rows.map(({ id, values }) => [id, values]));
  return people.map((person) => ({
    ...person,
    extraValues: person.adultIds.flatMap((id) => valuesOf.get(id) ?? []),
  }));
}
