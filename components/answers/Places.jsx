import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { placesLeft } from '../../domain/responses';
import { Badge } from '../ui/Badge';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const toneOf = (left) => (left === 0 ? 'attention' : 'success');

export function PlacesLeft({ left, answerPer }) {
  const { t } = useTranslation();
  if (left === null) return null;
  const label = left === 0 ? t('results.full') : t('results.placesLeft', { context: answerPer, count: left });
  return <Badge tone={toneOf(left)} filled={left === 0} label={label} />;
}

export function Places({ post: { capacity, answerPer }, applicants }) {
  const { t } = useTranslation();
  const left = placesLeft(capacity, applicants);
  const taken = t(capacity ? 'results.appliedOf' : 'results.applied', {
    context: answerPer,
    people: applicants,
    capacity,
  });
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong">{taken}</Text>
        <PlacesLeft left={left} answerPer={answerPer} />
      </View>
      {left !== null && <ProgressBar label={taken} fraction={applicants / capacity} tone={toneOf(left)} />}
    </View>
  );
}
