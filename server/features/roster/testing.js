import { asDialled } from '../../../domain/text.js';

/** Imports, and gives the figures of the outcome that are not zero. */
export async function imported(admin, input) {
  const outcome = await admin.ok.post('C/roster/import', input);
  return Object.fromEntries(Object.entries(outcome).filter(([, count]) => count > 0));
}

/** Previews, ticks the choice that matches each of `labels`, and gives the input with those answers. */
export async function answering(admin, input, ...labels) {
  const { rows } = await admin.ok.post('C/roster/preview', input);
  const choices = rows.flatMap(({ questions }) => questions).flatMap((question) => question.choices);
  return {
    ...input,
    answers: labels.map((wanted) => choices.find(({ label }) => wanted.test(label)).value).join(),
  };
}

const namesOfGroups = (table, holder) => `ARRAY(
  SELECT name FROM ${table} JOIN groups g ON g.id = group_id WHERE ${holder} ORDER BY position)`;

/** Each household but the administrator's, in the order listed, as `adult <invited at> groups + … / child groups + …`. */
export async function householdsIn({ db }, { id }) {
  const adults = await db.rows(
    `SELECT household_id, display_name AS name, ${namesOfGroups('membership_groups', 'membership_id = m.id')} AS groups,
       (SELECT destination FROM invites WHERE membership_id = m.id AND accepted_by IS NULL)
     FROM memberships m WHERE community_id = $1 AND status = 'active' AND role = 'member' ORDER BY listing_order`,
    [id],
  );
  const children = await db.rows(
    `SELECT household_id, name, ${namesOfGroups('child_groups', 'child_id = c.id')} AS groups
     FROM children c WHERE community_id = $1 AND status = 'active' ORDER BY groups, name`,
    [id],
  );
  const worded = ({ name, destination, groups }) =>
    [name, destination && `<${asDialled(destination)}>`, ...groups].filter(Boolean).join(' ');
  return [...new Set(adults.map(({ householdId }) => householdId))].map((householdId) =>
    [adults, children]
      .map((people) =>
        people
          .filter((person) => person.householdId === householdId)
          .map(worded)
          .join(' + '),
      )
      .filter(Boolean)
      .join(' / '),
  );
}
