import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useConfirm } from '../../context/DialogContext';
import { useRemoveMembersMutation } from '../../store/members';
import { showSuccess } from '../../utils/toast';

/** Gives a function that asks `question`, removes the members and then calls `onRemoved`. */
export function useRemoveMembers(onRemoved) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const confirm = useConfirm();
  const [removeMembers] = useRemoveMembersMutation();
  return async (membershipIds, question) => {
    const isSure = await confirm({
      title: question,
      body: t('members.removeBody'),
      confirmLabel: t('members.remove'),
      tone: 'danger',
      icon: 'person-remove',
    });
    if (!isSure) return;
    const { removed } = await removeMembers({ communityId, membershipIds }).unwrap();
    showSuccess(t('members.removed', { count: removed }));
    onRemoved();
  };
}
