import { useCommunity } from '../../context/CommunityContext';
import { useGroups } from '../../store/groups';
import { useDirectorySummaryQuery, useEntriesInfiniteQuery } from '../../store/households';

const LISTS = ['members', 'households', 'children'];
const COUNTED_AS = { members: 'people', households: 'households', children: 'children' };

/**
 * What Members shows for its address's `params` and a `search`: the `lists` on offer, the chosen `list` with its
 * `query` and `total`, and the `filter` that applies to it. `counts` are those of the whole group or community.
 */
export function useDirectoryView({ list: wanted, groupId, reach, role, status } = {}, search) {
  const { communityId } = useCommunity();
  const { archivedGroups } = useGroups(communityId);
  const summary = useDirectorySummaryQuery({ communityId, groupId });
  // While another group's counts load, the switch stays where it is.
  const uses = summary.data?.uses ?? {};
  const counts = summary.currentData?.counts;
  const list = LISTS.includes(wanted) ? wanted : 'members';
  const isUsed = { members: true, households: uses.households || uses.children, children: uses.children };
  const lists = LISTS.filter((each) => isUsed[each] || each === list);

  const filter = {
    groupId,
    reach,
    role: list === 'members' ? role : undefined,
    status: list === 'households' ? undefined : status,
  };
  // Last year's class is everyone who was in it, also those who have since left.
  const isHistory = list !== 'households' && archivedGroups.some(({ id }) => id === groupId);
  const query = useEntriesInfiniteQuery({
    communityId,
    list,
    search,
    ...filter,
    status: filter.status ?? (isHistory ? 'any' : undefined),
  });
  const isWhole = !search && !reach && !filter.role && !filter.status;
  const total = query.currentData?.pages[0].total ?? (isWhole ? counts?.[COUNTED_AS[list]] : undefined);
  return { lists, list, filter, query, total, uses, counts, isWhole };
}
