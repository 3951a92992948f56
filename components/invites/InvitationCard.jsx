import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/DialogContext';
import { useIsOffline } from '../../store/connection';
import { useAcceptInviteMutation, useDeclineInviteMutation } from '../../store/invites';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { GroupBadges } from './GroupBadges';

/** An invite as its recipient sees it. */
export function InvitationCard({ invite, declinable, onJoined }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const [accept] = useAcceptInviteMutation();
  const [decline] = useDeclineInviteMutation();

  async function askToDecline() {
    const confirmed = await confirm({
      title: t('invitation.declineTitle'),
      body: t('invitation.declineBody'),
      confirmLabel: t('invitation.decline'),
      tone: 'danger',
    });
    if (confirmed) await decline(invite.id).unwrap();
  }

  return (
    <Card strip="accent">
      <GroupBadges names={invite.groupNames}>
        <Badge tone="accent" icon="mail" label={t(`invitation.as.${invite.role}`)} />
      </GroupBadges>
      <Text variant="heading">{invite.communityName}</Text>
      {invite.inviterName ? <Text>{t('invitation.from', { name: invite.inviterName })}</Text> : null}
      <Text variant="caption">{t('invites.validUntil', { time: dateTime(invite.expiresAt) })}</Text>
      <Button
        label={t('invitation.join')}
        disabled={isOffline}
        onPress={() => accept({ inviteId: invite.id }).unwrap().then(onJoined)}
      />
      {declinable && (
        <Button
          small
          variant="plain"
          tone="neutral"
          label={t('invitation.decline')}
          disabled={isOffline}
          onPress={askToDecline}
        />
      )}
    </Card>
  );
}
