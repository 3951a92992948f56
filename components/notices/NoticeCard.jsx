import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useConfirm } from '../../context/DialogContext';
import { useIsOffline } from '../../store/connection';
import { useCheckNoticeMutation, useWithdrawNoticeMutation } from '../../store/notices';
import { WriteToButton } from '../composer/WriteTo';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';
import { useDates } from '../ui/useDates';
import { REASON_TONES } from './reasons';

function CheckedMark({ notice: { communityId, id, checked, revision } }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [check] = useCheckNoticeMutation();
  const [toggle] = useAction(() => check({ communityId, id, checked: !checked, revision }).unwrap());
  return (
    <ChoiceRow
      multiple
      tone="success"
      label={t(checked ? 'notices.checked' : 'notices.check')}
      checked={checked}
      disabled={isOffline}
      onPress={toggle}
    />
  );
}

function WithdrawButton({ notice: { communityId, id } }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const confirm = useConfirm();
  const [withdraw] = useWithdrawNoticeMutation();
  const label = t('notices.withdraw');

  async function ask() {
    const question = {
      title: t('notices.withdrawTitle'),
      body: t('notices.withdrawBody'),
      confirmLabel: label,
    };
    if (await confirm({ ...question, tone: 'attention' })) await withdraw({ communityId, id }).unwrap();
  }
  return (
    <Button
      small
      variant="plain"
      tone="neutral"
      className="self-end"
      label={label}
      disabled={isOffline}
      onPress={ask}
    />
  );
}

export function NoticeCard({ notice }) {
  const { reason, targetName, date, time, note, checked, senderName, createdAt, withdrawnAt } = notice;
  const { t } = useTranslation();
  const { can, profile } = useCommunity();
  const dates = useDates();
  return (
    <Card role="article" strip={withdrawnAt ? 'neutral' : REASON_TONES[reason]}>
      <View className="flex-row flex-wrap justify-between gap-2">
        <View className="flex-row flex-wrap gap-2">
          <Badge
            tone={withdrawnAt ? 'neutral' : REASON_TONES[reason]}
            label={t(`notices.reasons.${reason}`)}
          />
          {withdrawnAt && <Badge tone="attention" icon="close" label={t('notices.withdrawn')} />}
        </View>
        {!checked && <Badge label={t('notices.unchecked')} />}
        {checked && !can.reviewNotices && (
          <Badge tone="success" icon="checkmark" label={t('notices.checked')} />
        )}
      </View>
      <View>
        {targetName.trim() !== '' && <Text variant="heading">{targetName}</Text>}
        <Text variant="strong">{[dates.date(date), time].filter(Boolean).join(' ')}</Text>
      </View>
      {note !== '' && <Text selectable>{note}</Text>}
      <Text variant="caption">
        {t('notices.sentBy', {
          name: senderName || t('common.formerMember'),
          when: dates.dateTime(createdAt),
        })}
      </Text>
      {can.reviewNotices && <CheckedMark notice={notice} />}
      {senderName && notice.senderMembershipId !== profile.id ? (
        <WriteToButton
          variant="plain"
          className="self-end"
          label={t('composer.writeToSender')}
          membershipIds={[notice.senderMembershipId]}
        />
      ) : null}
      {notice.senderMembershipId === profile.id && !withdrawnAt && <WithdrawButton notice={notice} />}
    </Card>
  );
}
