import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useConfirm } from '../../context/DialogContext';
import { OPEN_STATUSES } from '../../domain/invites';
import { LIMITS } from '../../domain/limits';
import { useIsOffline } from '../../store/connection';
import { useChangeInvitesMutation } from '../../store/invites';
import { showSuccess } from '../../utils/toast';
import { useSending } from '../sending/useSending';
import { Button } from '../ui/Button';
import { useSendOnce } from '../ui/useSendOnce';

function BulkButton({ change, status, count, tone }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const changeInvites = useSendOnce(useChangeInvitesMutation());
  const { wouldWait } = useSending({ refetchOnMountOrArgChange: false });
  const mayWait = change === 'resend' && ['email', 'sms'].some(wouldWait);

  async function run() {
    const question = {
      title: t(`invites.${change}.title`, { count }),
      body: t(`invites.${change}.body`, { days: LIMITS.inviteDays }),
      confirmLabel: t(`invites.${change}.label`),
      tone,
    };
    if (!(await confirm(question))) return;
    const outcome = await changeInvites({ communityId, change, status, count });
    showSuccess(mayWait ? t('sending.invitesMayWait') : t(`invites.${change}.done`, outcome));
  }

  return (
    <Button
      small
      variant="tinted"
      tone={tone}
      label={t(`invites.${change}.all`)}
      disabled={isOffline}
      onPress={run}
    />
  );
}

/** Acts on every unused invite of `status`. Without one it offers only to resend. */
export function BulkInviteActions({ summary: { counts, resendable }, status }) {
  const sumOf = (byStatus) =>
    OPEN_STATUSES.filter((each) => !status || each === status).reduce((sum, each) => sum + byStatus[each], 0);
  const [toResend, toRevoke] = [sumOf(resendable), status ? sumOf(counts) : 0];
  if (toResend + toRevoke === 0) return null;
  return (
    <View className="flex-row flex-wrap justify-end gap-2">
      {toResend > 0 && <BulkButton change="resend" status={status} count={toResend} />}
      {toRevoke > 0 && <BulkButton change="revoke" status={status} count={toRevoke} tone="danger" />}
    </View>
  );
}
