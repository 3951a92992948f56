import { REASONS } from '../../../domain/notices.js';

const COUNTS = REASONS.map((reason) => `'${reason}', count(*) FILTER (WHERE reason = '${reason}')`).join(
  ', ',
);

/** A notice without a name counts by reason only. */
export async function totalNotices({ db, member, query: { from, to } }) {
  const people = await db.rows(
    `SELECT target_key, min(target_name) AS target_name, json_build_object(${COUNTS}) AS counts
     FROM notices WHERE community_id = $1 AND date BETWEEN $2 AND $3
     GROUP BY target_key ORDER BY count(*) DESC, target_key`,
    [member.communityId, from, to],
  );
  const totalOf = (reason) => people.reduce((sum, { counts }) => sum + counts[reason], 0);
  return {
    byReason: Object.fromEntries(REASONS.map((reason) => [reason, totalOf(reason)])),
    byPerson: people
      .filter(({ targetKey }) => targetKey !== '')
      .map(({ targetName, counts }) => ({ targetName, ...counts })),
  };
}
