import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { LIMITS } from '../../domain/limits';
import { useIsOffline } from '../../store/connection';
import { useExtendJoinLinkMutation, useRevokeJoinLinkMutation } from '../../store/joining';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';

export function LinkLifetime({ link: { communityId, id, expired }, onRevoked }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const [extendLink] = useExtendJoinLinkMutation();
  const [revokeLink] = useRevokeJoinLinkMutation();

  async function extend() {
    await extendLink({ communityId, id }).unwrap();
    showSuccess(t('joinLinks.extended'));
  }

  async function revoke() {
    const question = {
      title: t('joinLinks.revokeTitle'),
      body: t('joinLinks.revokeBody'),
      confirmLabel: t('joinLinks.revoke'),
      tone: 'danger',
    };
    if (await confirm(question)) await revokeLink({ communityId, id }).unwrap().then(onRevoked);
  }

  return (
    <View className="gap-2">
      <Button
        variant={expired ? 'filled' : 'tinted'}
        tone={expired ? 'accent' : 'neutral'}
        icon="time"
        label={t('joinLinks.extend', { days: LIMITS.inviteDays })}
        disabled={isOffline}
        onPress={extend}
      />
      <Button
        small
        variant="plain"
        tone="danger"
        label={t('joinLinks.revoke')}
        disabled={isOffline}
        onPress={revoke}
      />
    </View>
  );
}
