const inClassOrder = new Intl.Collator('ja', { numeric: true }).compare;

// Where an address has several standings, the last row wins: a member, then an open invite, then a former member.
const KNOWN_PEOPLE = `
  SELECT * FROM (
    SELECT m.id, ARRAY[u.email, u.phone] AS contacts, CASE m.status WHEN 'active' THEN 'member' ELSE 'former' END AS standing,
      ARRAY(SELECT group_id FROM membership_groups WHERE membership_id = m.id) AS group_ids
    FROM memberships m JOIN users u ON u.id = m.user_id WHERE m.community_id = $1
    UNION ALL
    SELECT id, ARRAY[destination], 'invited', ARRAY(SELECT group_id FROM invite_groups WHERE invite_id = i.id)
    FROM invites i WHERE community_id = $1 AND accepted_by IS NULL
  ) known ORDER BY array_position(ARRAY['former', 'invited', 'member'], standing)`;

/** Gives `whoIs(row)`. Families share numbers, so a further contact counts only where it points to no other row. */
function recogniser(known, rows) {
  const byContact = new Map(known.flatMap((person) => person.contacts.map((contact) => [contact, person])));
  const candidates = ({ contacts }) => [
    ...new Set(contacts.flatMap((contact) => byContact.get(contact) ?? [])),
  ];
  const claims = new Map();
  for (const person of rows.flatMap(candidates)) claims.set(person, (claims.get(person) ?? 0) + 1);
  return (row) => {
    const own = candidates(row).filter(
      (person) => person === byContact.get(row.destination) || claims.get(person) === 1,
    );
    return own.find(({ standing }) => standing === 'member') ?? own[0];
  };
}

/**
 * Adds to each row its `standing` (new, invited, member or former), `known` for someone already here, and the
 * `missingGroups` that they lack.
 */
export async function compareWithCommunity(db, communityId, rows, groups) {
  const good = rows.filter(({ problem }) => !problem);
  const whoIs = recogniser(await db.rows(KNOWN_PEOPLE, [communityId]), good);
  const idsByName = new Map(groups.map(({ name, id }) => [name, id]));
  const newGroups = [...new Set(good.flatMap((row) => row.groups))].filter((name) => !idsByName.has(name));

  function compare(row) {
    if (row.problem) return { ...row, standing: null, missingGroups: [] };
    const known = whoIs(row);
    const standing = known?.standing ?? 'new';
    const missingGroups = ['invited', 'member'].includes(standing)
      ? row.groups.filter((name) => !known.groupIds.includes(idsByName.get(name)))
      : [];
    return { ...row, known, standing, missingGroups };
  }
  return { rows: rows.map(compare), newGroups: newGroups.sort(inClassOrder) };
}
