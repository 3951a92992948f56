export const aimedGroupsOf = ({ groups, audienceGroupIds }) =>
  groups.filter(({ id }) => audienceGroupIds.includes(id));

/** The groups that a post's results are split by: those it was aimed at, or all for a post to everyone. */
export function splitGroupsOf(post) {
  if (post.anonymous) return [];
  return post.audienceAll ? post.groups : aimedGroupsOf(post);
}

/**
 * Counts `people` in `total`, in each of `groups` and, as `others`, in none of them. `counts` follow the
 * options' order, and `shared` is how many of a group are in another of these groups too.
 */
export function breakDown(options, groups, people) {
  const blank = () => ({ audienceSize: 0, responders: 0, shared: 0, counts: options.map(() => 0) });
  const places = new Map(options.map(({ id }, place) => [id, place]));
  const byGroup = new Map(groups.map((group) => [group.id, { ...group, ...blank() }]));
  const [total, others] = [blank(), blank()];

  function count(row, { optionIds }, isShared) {
    row.audienceSize += 1;
    if (isShared) row.shared += 1;
    if (!optionIds) return;
    row.responders += 1;
    for (const id of optionIds) row.counts[places.get(id)] += 1;
  }

  for (const person of people) {
    const joined = person.groupIds.filter((id) => byGroup.has(id));
    count(total, person, joined.length > 1);
    for (const id of joined) count(byGroup.get(id), person, joined.length > 1);
    if (joined.length === 0 && groups.length > 0) count(others, person, false);
  }
  return { total, groups: [...byGroup.values()], others };
}
