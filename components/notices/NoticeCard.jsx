import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { useCheckNoticeMutation } from '../../store/notices';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';
import { useDates } from '../ui/useDates';
import { REASON_TONES } from './reasons';

function CheckedMark({ notice: { communityId, id, checked } }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [check] = useCheckNoticeMutation();
  const [toggle] = useAction(() => check({ communityId, id, checked: !checked }).unwrap());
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

export function NoticeCard({ notice }) {
  const { reason, targetName, date, time, note, checked, senderName, createdAt } = notice;
  const { t } = useTranslation();
  const { can } = useCommunity();
  const dates = useDates();
  return (
    <Card role="article" strip={REASON_TONES[reason]}>
      <View className="flex-row flex-wrap justify-between gap-2">
        <Badge tone={REASON_TONES[reason]} label={t(`notices.reasons.${reason}`)} />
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
    </Card>
  );
}
