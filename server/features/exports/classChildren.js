// A teacher knows a household by its child, so a class's sheet of households names the children in that class.

const CHILDREN_IN_GROUPS = `
  SELECT c.household_id, c.name, placed.group_id,
    row_number() OVER (ORDER BY c.number, c.sort_key, c.id)::integer AS place
  FROM child_groups placed, LATERAL (SELECT * FROM children WHERE id = placed.child_id OFFSET 0) c
  WHERE placed.group_id = ANY($1) AND c.status = 'active' ORDER BY place`;

/** Gives each household its `children` in `groups`, as the directory has them now. */
export async function withChildrenIn(tx, groups, households) {
  const childrenOf = new Map(households.map(({ id }) => [id, []]));
  for (const child of await tx.manyRows(CHILDREN_IN_GROUPS, [groups.map(({ id }) => id)]))
    childrenOf.get(child.householdId)?.push(child);
  return households.map((household) => ({ ...household, children: childrenOf.get(household.id) }));
}

/** The people of one group's sheet. Households keep only their children in it, and come in those children's order. */
export function onSheetOf(group, people) {
  const inGroup = people.filter(({ groupIds }) => groupIds.includes(group.id));
  if (!inGroup.some(({ children }) => children)) return inGroup;
  const placeOf = ({ children: [first] }) => first?.place ?? Number.MAX_SAFE_INTEGER;
  return inGroup
    .map((household) => ({
      ...household,
      children: household.children.filter(({ groupId }) => groupId === group.id),
    }))
    .sort((one, other) => placeOf(one) - placeOf(other));
}
