import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useConfirm } from '../../context/DialogContext';
import { useIsOffline } from '../../store/connection';
import { useChangeMemberMutation } from '../../store/members';
import { showSuccess } from '../../utils/toast';
import { Toggle } from '../ui/ChoiceRow';
import { useAction } from '../ui/useAction';

export function AdminSwitch({ member, name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { communityId, profile } = useCommunity();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const [changeMember] = useChangeMemberMutation();
  const isSelf = member.id === profile.id;

  const [setAdmin, busy] = useAction(async (isAdmin) => {
    const demotion = isSelf ? 'stepDown' : 'demote';
    const wording = `members.${isAdmin ? 'promote' : demotion}`;
    const isSure = await confirm({
      title: t(`${wording}.title`, { name }),
      body: t(`${wording}.body`),
      confirmLabel: t(`${wording}.confirm`),
      icon: 'shield-checkmark',
    });
    if (!isSure) return;
    const { id, revision } = member;
    await changeMember({ communityId, id, revision, role: isAdmin ? 'admin' : 'member' }).unwrap();
    showSuccess(t('common.saved'));
    if (isSelf) navigation.popTo('Tabs');
  });

  return (
    <Toggle
      label={t('roles.admin')}
      detail={t('members.adminDetail')}
      value={member.role === 'admin'}
      disabled={isOffline || busy}
      onChange={setAdmin}
    />
  );
}
