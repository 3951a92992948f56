import { removeChildren } from './children.js';
import { removeMembers } from './people.js';

const withMerged = (tx, table, ids) =>
  tx.column(`SELECT id FROM ${table} WHERE id = ANY($1) OR merged_into = ANY($1)`, [ids]);

async function blank(change, entries) {
  const { tx } = change;
  const membershipIds = await withMerged(tx, 'memberships', entries.membershipIds ?? []);
  const householdIds = await withMerged(tx, 'households', entries.householdIds ?? []);
  const childIds = await withMerged(tx, 'children', entries.childIds);
  await removeChildren(change, childIds);
  await change.announce('peopleWillBeErased', { membershipIds, childIds, householdIds });
  await tx.run(
    `WITH adults_blanked AS (
       UPDATE memberships SET display_name = '', name_key = '', reading = '', reading_key = '',
         listed_email = NULL, listed_phone = NULL
       WHERE id = ANY($1)
     ), children_blanked AS (
       UPDATE children SET name = '', name_key = '', reading = '', reading_key = '', number = NULL WHERE id = ANY($2)
     ), households_blanked AS (
       UPDATE households SET name = '', number = '' WHERE id = ANY($3)
     )
     DELETE FROM extra_values WHERE membership_id = ANY($1)`,
    [membershipIds, childIds, householdIds],
  );
  change.note({ adults: membershipIds });
}

/**
 * Removes adults and blanks all that is known of them, and of the children of a household that has no other adult.
 * The rows stay, so that past results keep their counts.
 */
export async function erasePeople(change, membershipIds) {
  const { tx } = change;
  await removeMembers(change, membershipIds);
  const householdIds = await tx.column(
    `SELECT household_id FROM memberships m WHERE id = ANY($1) AND NOT EXISTS (
       SELECT FROM memberships WHERE household_id = m.household_id AND status <> 'removed')`,
    [membershipIds],
  );
  const childIds = await tx.column('SELECT id FROM children WHERE household_id = ANY($1)', [householdIds]);
  await blank(change, { membershipIds, householdIds, childIds });
}

export const eraseChildren = (change, childIds) => blank(change, { childIds });
