import { chosenLeaderIds, destinationOf, existsNextYear } from '../../../domain/newYear.js';

// What a plan does to a directory, worked out without the database. An archived group's id stands for its successor.

const householdsOf = (people) => new Set(people.map(({ householdId }) => householdId));
const isAmong = (ids) => Set.prototype.has.bind(new Set(ids));

/** Sorts adults into `leavers` and `staying`. `spared` are those who would have left, each with the `reason`. */
function sortAdults(plan, { groups, members, children }, actorId) {
  const [isLeaving, isDisregarded, isNamed, isKept, isPromoted, isRetiring, willLead, isClass] = [
    plan.leaverGroupIds,
    plan.disregardedGroupIds,
    plan.leaverIds,
    plan.keptIds,
    plan.newAdminIds,
    plan.retiringAdminIds,
    chosenLeaderIds(plan),
    groups.filter((group) => group.isClass).map(({ id }) => id),
  ].map(isAmong);
  const willBeAdmin = ({ id, role }) => isPromoted(id) || (role === 'admin' && !isRetiring(id));
  const keeps = (groupId) => !isLeaving(groupId) && !isDisregarded(groupId);
  const withChildren = householdsOf(children);
  const withYoungerChild = householdsOf(children.filter(({ groupIds }) => !groupIds.some(isLeaving)));
  // Where children are listed, only a class that a parent is in themselves can speak of one who is not.
  const withOtherClass = householdsOf(
    members.filter(({ ownGroupIds }) => ownGroupIds.some((id) => isClass(id) && keeps(id))),
  );

  function reasonToSpare(member) {
    const { id, householdId, ownGroupIds } = member;
    if (id === actorId) return 'self';
    if (willBeAdmin(member)) return 'admin';
    if (willLead(id)) return 'leader';
    if (withYoungerChild.has(householdId)) return 'child';
    if (withChildren.has(householdId) ? withOtherClass.has(householdId) : ownGroupIds.some(keeps))
      return 'otherGroup';
    return isKept(id) ? 'kept' : null;
  }

  const sorted = { leavers: [], spared: [], staying: [] };
  for (const member of members) {
    const graduates = member.groupIds.some(isLeaving);
    const reason = graduates && reasonToSpare(member);
    if (isNamed(member.id) || (graduates && !reason)) {
      sorted.leavers.push({ ...member, graduates });
    } else {
      sorted.staying.push(member);
      if (reason) sorted.spared.push({ ...member, reason });
    }
  }
  return { ...sorted, admins: sorted.staying.filter(willBeAdmin) };
}

/** Gives a function that adds `nextGroupIds` to whoever holds `groupIds`, and `addedGroupIds` for the new ones. */
function createMover(plan, groups, { leavesClassesOpen }) {
  const isArchived = isAmong(plan.archiveGroupIds);
  const destinations = new Map(
    groups.map((group) => [
      group.id,
      leavesClassesOpen && group.isClass && isArchived(group.id) ? null : destinationOf(plan, group),
    ]),
  );
  return (holder, groupIds = holder.groupIds) => {
    const moves = groupIds.filter(isArchived).map((id) => ({ from: id, to: destinations.get(id) }));
    const addedGroupIds = [...new Set(moves.flatMap(({ to }) => to ?? []))];
    const nextGroupIds = [...new Set([...groupIds.filter((id) => !isArchived(id)), ...addedGroupIds])];
    return { ...holder, moves, addedGroupIds, nextGroupIds };
  };
}

function sortChildren(plan, { groups, children }, { leavers, staying }, move) {
  const isLeaving = isAmong(plan.leaverGroupIds);
  const isClass = isAmong(groups.filter((group) => group.isClass).map(({ id }) => id));
  const [withLeaver, withAdult] = [householdsOf(leavers), householdsOf(staying)];
  const leaves = ({ groupIds, householdId }) =>
    groupIds.some(isLeaving) || (withLeaver.has(householdId) && !withAdult.has(householdId));
  const changesClass = ({ from, to }) => to !== from && (isClass(from) || to !== null);
  return {
    leavingChildren: children.filter(leaves),
    stayingChildren: children
      .filter((child) => !leaves(child))
      .map((child) => move(child))
      .map((child) => ({
        ...child,
        changesClass: child.moves.some(changesClass),
        losesClass: child.groupIds.some(isClass) && child.moves.some(({ from, to }) => isClass(from) && !to),
      })),
  };
}

/**
 * An invitation ends with its leaver, and one to be an administrator when its sender or its recipient steps down.
 * One that lists nobody is judged by its groups, as a member would be.
 */
function sortInvitations(plan, { groups, invitations }, { leavers, admins }) {
  const [isLeaver, isAdmin] = [leavers, admins].map((people) => isAmong(people.map(({ id }) => id)));
  const isLeaving = isAmong(plan.leaverGroupIds);
  const keepsNobody = isAmong([...plan.leaverGroupIds, ...plan.disregardedGroupIds]);
  function ends({ membershipId, role, inviterId, groupIds }) {
    if (isLeaver(membershipId)) return true;
    if (role === 'admin') return !isAdmin(inviterId) || plan.retiringAdminIds.includes(membershipId);
    return !membershipId && groupIds.some(isLeaving) && groupIds.every(keepsNobody);
  }
  const move = createMover(plan, groups, { leavesClassesOpen: false });
  return {
    endingInvitations: invitations.filter(ends),
    lastingInvitations: invitations.filter((invite) => !ends(invite)).map((invite) => move(invite)),
  };
}

/** Each group that has leaders before or after. Unless some are chosen, leading lasts as long as the group does. */
function foreseeLeaders(plan, { groups }, { staying }) {
  const stayers = new Map(staying.map((member) => [member.id, member]));
  return groups
    .filter(({ id }) => existsNextYear(plan, id))
    .map((group) => {
      const heldIds = plan.archiveGroupIds.includes(group.id) ? [] : group.leaderIds;
      const chosenIds = plan.leaders.find(({ groupId }) => groupId === group.id)?.leaderIds ?? heldIds;
      return { group, heldIds, people: chosenIds.flatMap((id) => stayers.get(id) ?? []) };
    })
    .filter(({ group, people }) => group.leaderIds.length + people.length > 0);
}

/** `directory` is what `readDirectory` gives. */
export function foreseeNewYear(plan, directory, actorId) {
  const adults = sortAdults(plan, directory, actorId);
  const move = createMover(plan, directory.groups, { leavesClassesOpen: plan.awaitsRoster });
  const children = sortChildren(plan, directory, adults, move);
  const leaders = foreseeLeaders(plan, directory, adults);

  const isArchived = isAmong(plan.archiveGroupIds);
  const leads = isAmong(leaders.flatMap(({ people }) => people.map(({ id }) => id)));
  const childGroups = new Map();
  for (const { householdId, nextGroupIds } of children.stayingChildren)
    childGroups.set(householdId, [...(childGroups.get(householdId) ?? []), ...nextGroupIds]);
  // Those without an account cannot choose again, so they are moved as children are.
  const staying = adults.staying.map((member) => {
    const own = member.hasAccount ? member.ownGroupIds.filter((id) => !isArchived(id)) : member.ownGroupIds;
    const { addedGroupIds, nextGroupIds } = move({}, own);
    nextGroupIds.push(...(childGroups.get(member.householdId) ?? []));
    return { ...member, addedGroupIds, nextGroupIds };
  });

  return {
    ...adults,
    ...children,
    ...sortInvitations(plan, directory, adults),
    leaders,
    staying,
    ungrouped: staying.filter(({ id, nextGroupIds }) => nextGroupIds.length === 0 && !leads(id)),
  };
}
