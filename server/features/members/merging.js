import { mergeHouseholds, moveAdults } from './households.js';

const MERGE_MEMBERS = `
  WITH left_groups AS (
    DELETE FROM membership_groups WHERE membership_id = $1 RETURNING community_id, group_id, own, imported
  ), joined_groups AS (
    INSERT INTO membership_groups AS held (membership_id, community_id, group_id, own, imported)
    SELECT $2, * FROM left_groups
    ON CONFLICT (membership_id, group_id) DO UPDATE SET own = excluded.own, imported = excluded.imported
    WHERE NOT held.own
  ), left_values AS (
    DELETE FROM extra_values WHERE membership_id = $1 RETURNING community_id, column_id, value
  ), gained_values AS (
    INSERT INTO extra_values (membership_id, community_id, column_id, value) SELECT $2, * FROM left_values
    ON CONFLICT DO NOTHING
  ), relogged AS (
    UPDATE action_log SET subject_id = $2 WHERE subject_id = $1
  ), repointed AS (
    UPDATE memberships SET merged_into = $2 WHERE merged_into = $1
  ), emptied AS (
    UPDATE memberships SET merged_into = $2, status = 'removed', display_name = '', name_key = '', reading = '',
      reading_key = '', listed_email = NULL, listed_phone = NULL
    WHERE id = $1
  )
  UPDATE memberships kept SET
    display_name = coalesce(nullif(kept.display_name, ''), gone.display_name),
    name_key = coalesce(nullif(kept.name_key, ''), gone.name_key),
    reading = coalesce(nullif(kept.reading, ''), gone.reading),
    reading_key = coalesce(nullif(kept.reading_key, ''), gone.reading_key),
    listed_email = coalesce(kept.listed_email, gone.listed_email),
    listed_phone = coalesce(kept.listed_phone, gone.listed_phone),
    listing_order = least(kept.listing_order, gone.listing_order)
  FROM memberships gone WHERE gone.id = $1 AND kept.id = $2`;

const readHome = (tx, membershipId) =>
  tx.one(
    `SELECT household_id, NOT EXISTS (
       SELECT FROM memberships WHERE household_id = m.household_id AND id <> m.id AND status = 'active') AS is_alone
     FROM memberships m WHERE id = $1`,
    [membershipId],
  );

/** The person ends up with their family. If both entries have other adults, those are not joined: that grants access. */
async function reuniteHouseholds(change, { fromId, intoId }) {
  const [from, into] = [await readHome(change.tx, fromId), await readHome(change.tx, intoId)];
  change.note({ households: [from.householdId, into.householdId] });
  if (from.householdId === into.householdId) return;
  if (from.isAlone) await mergeHouseholds(change, [{ fromId: from.householdId, intoId: into.householdId }]);
  else if (into.isAlone) await moveAdults(change, [{ id: intoId, householdId: from.householdId }]);
}

/**
 * Makes one member of two entries for one person. `fromId` has no account, and `intoId` is active.
 * The one who stays gains the other's groups and answers, and whatever they lacked.
 */
export async function mergeMembers(change, merge) {
  await change.announce('entriesWillMerge', { kind: 'member', merges: [merge] });
  await reuniteHouseholds(change, merge);
  await change.tx.run(MERGE_MEMBERS, [merge.fromId, merge.intoId]);
  change.note({ adults: [merge.fromId, merge.intoId] });
}
