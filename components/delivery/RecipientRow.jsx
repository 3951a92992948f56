import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wordRespondent } from '../../domain/tally';
import { linkTo } from '../../utils/contact';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { DeliveryBadge } from './DeliveryBadge';
import { addressOf } from './recipientWording';

export function RecipientRow({ person }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const { groupNames, phone, readAt, state, failure } = person;
  const name = wordRespondent(t, person);
  const address = addressOf(person);
  return (
    <View className="gap-2 rounded-2xl border-2 border-line bg-card px-4 py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          {groupNames.length > 0 && <Text variant="caption">{groupNames.join(t('common.separator'))}</Text>}
          {address && <Text selectable>{address}</Text>}
        </View>
        {address && (
          <IconButton
            icon={phone ? 'call' : 'mail'}
            label={t(phone ? 'followUp.call' : 'followUp.write', { name, address })}
            onPress={() => openURL(linkTo(person))}
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {readAt ? (
          <Badge tone="success" icon="checkmark" label={t('followUp.readAt', { time: dateTime(readAt) })} />
        ) : (
          state !== 'invited' && <Badge tone="attention" label={t('followUp.show.unread')} />
        )}
        <DeliveryBadge state={state} />
      </View>
      {failure && (
        <Text variant="caption" colour="danger-ink">
          {t(`undeliverable.${failure}`)}
        </Text>
      )}
      {['opted_out', 'not_sent', 'invited', 'paper'].includes(state) && (
        <Text variant="caption">{t(`followUp.explanations.${state}`)}</Text>
      )}
    </View>
  );
}
