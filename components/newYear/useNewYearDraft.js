import { useTranslation } from 'react-i18next';
import { useRemembered } from '../../context/CommunityContext';
import { existsNextYear, looksLikeCommittee } from '../../domain/newYear';

// The steps of every community. A draft may also hold its place as a number among these.
const BASIC_STEPS = ['groups', 'leavers', 'regroup', 'admins', 'preview'];

export const idsOf = (things) => things.map((thing) => thing.id);

export const hasChildren = (group) => group.childCount > 0;

/** The draft is stored on the device, so addresses and numbers stay out of it. */
export function withToggled(people, { id, displayName, groupIds = [] }) {
  const others = people.filter((person) => person.id !== id);
  return others.length < people.length ? others : [...people, { id, displayName, groupIds }];
}

function stepsFor(groups, draft) {
  const hasLeaders = groups.some((group) => group.leaderIds?.length > 0 || draft.leaders[group.id]);
  return BASIC_STEPS.flatMap((step) => [
    step,
    ...(step === 'leavers' && (groups.some(hasChildren) || draft.awaitsRoster) ? ['children'] : []),
    ...(step === 'admins' && hasLeaders ? ['leaders'] : []),
  ]);
}

function planOf(draft, t) {
  const { step, leavers, newAdmins, announces, message, moves, leaders, ...choices } = draft;
  const lasts = (groupId) => groupId === null || existsNextYear(draft, groupId);
  return {
    ...choices,
    leaverIds: idsOf(leavers),
    newAdminIds: idsOf(newAdmins),
    moves: Object.entries(moves)
      .filter(([, toGroupId]) => lasts(toGroupId))
      .map(([groupId, toGroupId]) => ({ groupId, toGroupId })),
    leaders: Object.entries(leaders)
      .filter(([groupId]) => lasts(groupId))
      .map(([groupId, people]) => ({ groupId, leaderIds: idsOf(people) })),
    announcement:
      draft.askToRegroup && announces ? { title: t('newYear.announcementTitle'), body: message } : undefined,
  };
}

/** Drops the groups that were archived since they were chosen. */
function amongLive(draft, liveIds) {
  const live = (groupIds) => liveIds.filter((id) => groupIds.includes(id));
  const isLive = (groupId) => groupId === null || liveIds.includes(groupId);
  return {
    ...draft,
    archiveGroupIds: live(draft.archiveGroupIds),
    leaverGroupIds: live(draft.leaverGroupIds),
    disregardedGroupIds: live(draft.disregardedGroupIds),
    moves: Object.fromEntries(Object.entries(draft.moves).filter((pair) => pair.every(isLive))),
    leaders: Object.fromEntries(Object.entries(draft.leaders).filter(([groupId]) => isLive(groupId))),
  };
}

/**
 * The choices so far, kept on this device until the new year is started or begun afresh.
 * `groups` carry the server's suggestions, and `yearsBegun` is its count of now.
 */
export function useNewYearDraft(groups, yearsBegun) {
  const { t } = useTranslation();
  const [saved, save] = useRemembered('newYear');
  const toArchive = groups.filter((group) => !group.carriesOn);
  const draft = {
    step: 0,
    yearsBegun,
    archiveGroupIds: idsOf(toArchive),
    renewGroups: true,
    leaverGroupIds: idsOf(groups.filter((group) => group.isTopYear && hasChildren(group))),
    disregardedGroupIds: idsOf(groups.filter(looksLikeCommittee)),
    leavers: [],
    keptIds: [],
    moves: {},
    awaitsRoster: false,
    askToRegroup: toArchive.some((group) => group.selfJoin && !hasChildren(group)),
    announces: true,
    message: t('newYear.announcementBody'),
    newAdmins: [],
    retiringAdminIds: [],
    leaders: {},
    ...saved,
  };
  const steps = stepsFor(groups, draft);
  const place = Math.max(0, steps.indexOf(BASIC_STEPS[draft.step] ?? draft.step));

  return {
    draft,
    steps,
    place,
    plan: planOf(draft, t),
    change: (changes) => save({ yearsBegun, ...saved, ...changes }),
    move: (by) => save({ ...amongLive(draft, idsOf(groups)), step: steps[place + by] }),
    discard: () => save(undefined),
  };
}
