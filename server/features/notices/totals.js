import { REASONS } from '../../../domain/notices.js';

const COUNTS = REASONS.map((reason) => `'${reason}', count(*) FILTER (WHERE reason = '${reason}')`).join(
  ', ',
);

// A name that was typed counts for the child of the sender's household who alone has it.
const TOTALS = `
  WITH counted AS (
    SELECT n.reason, n.target_name, n.target_key, sender.display_name AS sender_name,
      coalesce(n.child_id, (
        SELECT (array_agg(id))[1] FROM children
        WHERE household_id = sender.household_id AND name_key = n.target_key AND name_key <> ''
        HAVING count(*) = 1)) AS child_id
    FROM notices n JOIN memberships sender ON sender.id = n.sender_membership_id
    WHERE n.community_id = $1 AND n.date BETWEEN $2 AND $3 AND n.withdrawn_at IS NULL)
  SELECT child_id, min(target_key) AS target_key, min(sender_name) AS sender_name,
    coalesce((SELECT nullif(name, '') FROM children WHERE id = counted.child_id), min(target_name)) AS target_name,
    ARRAY(SELECT g.name FROM child_groups cg JOIN groups g ON g.id = cg.group_id
          WHERE cg.child_id = counted.child_id AND g.archived_at IS NULL ORDER BY g.position) AS group_names,
    json_build_object(${COUNTS}) AS counts
  FROM counted GROUP BY child_id, CASE WHEN child_id IS NULL THEN target_key END
  ORDER BY count(*) DESC, min(target_key), child_id`;

/** A notice without a name counts by reason only. A child's row says which child, as two may share a name. */
export async function totalNotices({ db, member, query: { from, to } }) {
  const people = await db.rows(TOTALS, [member.communityId, from, to]);
  const totalOf = (reason) => people.reduce((sum, { counts }) => sum + counts[reason], 0);
  return {
    byReason: Object.fromEntries(REASONS.map((reason) => [reason, totalOf(reason)])),
    byPerson: people
      .filter(({ targetKey }) => targetKey !== '')
      .map(({ targetName, counts, childId, groupNames, senderName }) => ({
        targetName,
        ...counts,
        ...(childId && { childId, groupNames, senderName }),
      })),
  };
}
