import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useCommunity } from '../../context/CommunityContext';
import { useConfirm } from '../../context/DialogContext';
import { membershipLost } from '../../store/communityMemory';
import { useIsOffline } from '../../store/connection';
import { useLeaveCommunityMutation } from '../../store/members';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';

export function LeaveCommunity() {
  const { t } = useTranslation();
  const { communityId, community } = useCommunity();
  const confirm = useConfirm();
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const [leaveCommunity] = useLeaveCommunityMutation();

  async function leave() {
    const isSure = await confirm({
      title: t('profile.leaveTitle', { name: community.name }),
      body: t('profile.leaveBody'),
      confirmLabel: t('profile.leaveConfirm'),
      tone: 'danger',
      icon: 'exit-outline',
    });
    if (!isSure) return;
    await leaveCommunity({ communityId }).unwrap();
    dispatch(membershipLost(communityId));
    showSuccess(t('profile.left', { name: community.name }));
  }

  return (
    <Button
      variant="tinted"
      tone="danger"
      icon="exit-outline"
      label={t('profile.leave')}
      disabled={isOffline}
      onPress={leave}
    />
  );
}
