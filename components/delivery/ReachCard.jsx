import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DELIVERY_STATES } from '../../domain/delivery';
import { ScopeNote } from '../results/ScopeNote';
import { wordRespondents } from '../results/wording';
import { SendingNotice } from '../sending/SendingNotice';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { DeliveryBadge } from './DeliveryBadge';
import { ReadBar } from './ReadBar';

function Figures({ post, reach }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const { read, unread, audienceSize, deliveries, withoutAccount, invited, remindedAt, scope } = reach;
  const worded = (count) => wordRespondents(t, post, count);
  return (
    <>
      {scope && <ScopeNote scope={scope} />}
      <ReadBar post={post} label={t('followUp.readers')} read={read} audienceSize={audienceSize} />
      <View className="flex-row flex-wrap gap-2">
        {unread > 0 && (
          <Badge
            tone="attention"
            label={t('followUp.withCount', { name: t('followUp.show.unread'), respondents: worded(unread) })}
          />
        )}
        {withoutAccount.waiting > 0 && (
          <Badge
            tone="attention"
            icon="call"
            label={t('followUp.needPaper', { respondents: worded(withoutAccount.waiting) })}
          />
        )}
        {DELIVERY_STATES.filter((state) => deliveries[state] > 0).map((state) => (
          <DeliveryBadge key={state} state={state} respondents={worded(deliveries[state])} />
        ))}
      </View>
      {invited > 0 && <Text variant="caption">{t('followUp.invited', { count: invited })}</Text>}
      {remindedAt && (
        <Text variant="caption">{t('followUp.remindedAt', { time: dateTime(remindedAt) })}</Text>
      )}
    </>
  );
}

export function ReachCard({ post, reach, tight, children }) {
  return (
    <Card tight={tight}>
      <SendingNotice />
      {reach && <Figures post={post} reach={reach} />}
      {children}
    </Card>
  );
}
