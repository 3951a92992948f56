import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DELIVERY_STATES } from '../../domain/delivery';
import { SendingNotice } from '../sending/SendingNotice';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { DeliveryBadge } from './DeliveryBadge';
import { ReadBar } from './ReadBar';

function Figures({ reach }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const { read, unread, audienceSize, deliveries, invited, remindedAt } = reach;
  return (
    <>
      <ReadBar label={t('followUp.readers')} read={read} audienceSize={audienceSize} />
      <View className="flex-row flex-wrap gap-2">
        {unread > 0 && (
          <Badge
            tone="attention"
            label={t('followUp.counted', { name: t('followUp.show.unread'), people: unread })}
          />
        )}
        {DELIVERY_STATES.filter((state) => deliveries[state] > 0).map((state) => (
          <DeliveryBadge key={state} state={state} count={deliveries[state]} />
        ))}
      </View>
      {invited > 0 && <Text variant="caption">{t('followUp.invited', { count: invited })}</Text>}
      {remindedAt && (
        <Text variant="caption">{t('followUp.remindedAt', { time: dateTime(remindedAt) })}</Text>
      )}
    </>
  );
}

export function ReachCard({ reach, children }) {
  return (
    <Card>
      <SendingNotice />
      {reach && <Figures reach={reach} />}
      {children}
    </Card>
  );
}
