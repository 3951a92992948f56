import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { labelsOf } from '../../domain/responses';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { wordName } from './wording';

/** Someone whom the post counts, with their answer if they gave one. `place` is their turn in the list. */
export function PersonResult({ post, person, place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dateTime } = useDates();
  const { membershipId = person.id, groupNames, optionIds, comment } = person;
  const isApplicant = post.type === 'recruitment' && optionIds !== undefined;
  const time = isApplicant ? person.createdAt : person.updatedAt;
  return (
    <View testID="person-result" className="gap-1 rounded-2xl border-2 border-line bg-card px-4 py-3">
      <View className="flex-row items-center gap-3">
        {isApplicant && <Badge filled tone="accent" label={String(place)} />}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="strong" className="max-w-full shrink">
              {wordName(t, person)}
            </Text>
            {time && <Text variant="caption">{dateTime(time)}</Text>}
          </View>
          {groupNames.length > 0 && <Text variant="caption">{groupNames.join(t('common.separator'))}</Text>}
        </View>
        {post.type === 'safety' && (
          <IconButton
            icon="call"
            label={t('results.contact', { name: wordName(t, person) })}
            onPress={() => navigation.navigate('Member', { membershipId })}
          />
        )}
      </View>
      {optionIds?.length > 0 && (
        <Text variant="strong" colour="accent-ink">
          {labelsOf(post.options, optionIds).join(t('common.separator'))}
        </Text>
      )}
      {comment ? <Text selectable>{comment}</Text> : null}
    </View>
  );
}
