import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/DialogContext';
import { useIsOffline } from '../../store/connection';
import { useWithdrawJoinRequestMutation } from '../../store/joining';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { GroupBadges } from '../invites/GroupBadges';

/** A request to join as its applicant sees it. */
export function ApplicationCard({ request }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const [withdraw] = useWithdrawJoinRequestMutation();
  const isWaiting = request.status === 'waiting';
  const tone = isWaiting ? 'amber' : 'neutral';

  async function remove() {
    const question = {
      title: t('joining.withdrawTitle'),
      confirmLabel: t('joining.waiting.remove'),
      tone: 'danger',
    };
    if (!isWaiting || (await confirm(question))) await withdraw(request.id).unwrap();
  }

  return (
    <Card strip={tone}>
      <GroupBadges names={request.groupNames}>
        <Badge
          tone={tone}
          icon={isWaiting ? 'hourglass' : 'close-circle'}
          label={t(`joining.${request.status}.badge`)}
        />
      </GroupBadges>
      <Text variant="heading">{request.communityName}</Text>
      <Text>{t(`joining.${request.status}.body`, { name: request.displayName })}</Text>
      <Button
        small
        variant="tinted"
        tone="neutral"
        label={t(`joining.${request.status}.remove`)}
        disabled={isOffline}
        onPress={remove}
      />
    </Card>
  );
}
