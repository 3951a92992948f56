import { useTranslation } from 'react-i18next';
import { useRemembered } from '../../context/CommunityContext';
import { looksLikeCommittee } from '../../domain/newYear';

export const idsOf = (things) => things.map((thing) => thing.id);

/** The choices so far, kept on this device until the new year is started or begun afresh. */
export function useNewYearDraft(groups) {
  const { t } = useTranslation();
  const [saved, save] = useRemembered('newYear');
  const draft = {
    step: 0,
    archiveGroupIds: idsOf(groups),
    renewGroups: true,
    leaverGroupIds: [],
    disregardedGroupIds: idsOf(groups.filter(looksLikeCommittee)),
    leavers: [],
    keptIds: [],
    askToRegroup: groups.some((group) => group.selfJoin),
    announces: true,
    message: t('newYear.announcementBody'),
    newAdmins: [],
    retiringAdminIds: [],
    ...saved,
  };
  const { step, leavers, newAdmins, announces, message, ...choices } = draft;
  const live = (groupIds) => idsOf(groups).filter((id) => groupIds.includes(id));

  return {
    draft,
    plan: {
      ...choices,
      leaverIds: idsOf(leavers),
      newAdminIds: idsOf(newAdmins),
      announcement:
        draft.askToRegroup && announces
          ? { title: t('newYear.announcementTitle'), body: message }
          : undefined,
    },
    change: (changes) => save({ ...saved, ...changes }),
    /** Also drops the groups that were archived since they were chosen. */
    move: (by) =>
      save({
        ...draft,
        step: step + by,
        archiveGroupIds: live(draft.archiveGroupIds),
        leaverGroupIds: live(draft.leaverGroupIds),
        disregardedGroupIds: live(draft.disregardedGroupIds),
      }),
    discard: () => save(undefined),
  };
}
