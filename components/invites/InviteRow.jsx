import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { asDialled } from '../../domain/text';
import { useIsOffline } from '../../store/connection';
import { useResendInviteMutation, useRevokeInviteMutation } from '../../store/invites';
import { showSuccess } from '../../utils/toast';
import { useSending } from '../sending/useSending';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { useSendOnce } from '../ui/useSendOnce';
import { PersonCard } from './PersonCard';

const TONES = {
  sending: 'accent',
  pending: 'amber',
  accepted: 'success',
  expired: 'neutral',
  undeliverable: 'danger',
};

export function InviteRow({ invite, onReaddress }) {
  const { id, communityId, displayName, destination } = invite;
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const resendInvite = useSendOnce(useResendInviteMutation());
  const [revokeInvite] = useRevokeInviteMutation();
  const { isHeldUp, wouldWait } = useSending({ refetchOnMountOrArgChange: false });
  const state = invite.sending ? 'sending' : invite.status;

  async function resend() {
    await resendInvite({ communityId, id });
    showSuccess(
      wouldWait(invite.channel) ? t('sending.inviteWaits') : t('invites.resend.done', { count: 1 }),
    );
  }

  async function revoke() {
    const title = t('invites.revokeTitle', { name: displayName || asDialled(destination) });
    if (
      !(await confirm({
        title,
        body: t('invites.revoke.body'),
        confirmLabel: t('invites.revoke.label'),
        tone: 'danger',
      }))
    )
      return;
    await revokeInvite({ communityId, id }).unwrap();
    showSuccess(t('invites.revoke.done', { count: 1 }));
  }

  return (
    <PersonCard
      name={displayName}
      destination={destination}
      groupNames={invite.groupNames}
      badge={{
        tone: TONES[state],
        label: t(invite.sending && isHeldUp(invite.channel) ? 'sending.waiting' : `invites.status.${state}`),
      }}
    >
      {invite.role === 'admin' && (
        <Text variant="label" colour="purple-ink">
          {t('invitation.as.admin')}
        </Text>
      )}
      {state === 'undeliverable' && (
        <Text variant="caption" colour="danger-ink">
          {t(`undeliverable.${invite.undeliverableReason}`)}
        </Text>
      )}
      {state === 'pending' && (
        <Text variant="caption">{t('invites.until', { time: dateTime(invite.expiresAt) })}</Text>
      )}
      {state !== 'accepted' && (
        <View className="-mb-2 -mr-3 -mt-1 flex-row flex-wrap items-center justify-end">
          <Button
            small
            variant="plain"
            label={t('invites.readdress')}
            disabled={isOffline}
            onPress={onReaddress}
          />
          <View className="flex-row">
            <Button
              small
              variant="plain"
              label={t('invites.resend.label')}
              disabled={isOffline || invite.sending}
              onPress={resend}
            />
            <Button
              small
              variant="plain"
              tone="danger"
              label={t('invites.revoke.label')}
              disabled={isOffline}
              onPress={revoke}
            />
          </View>
        </View>
      )}
    </PersonCard>
  );
}
