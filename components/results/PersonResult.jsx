import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { labelsOf } from '../../domain/responses';
import { optionsOf } from '../../domain/questions';
import { wordRespondent } from '../../domain/tally';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';

/** Someone whom the post counts, with their answer if they gave one. */
export function PersonResult({ post, person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dateTime } = useDates();
  const { adults, groupNames, optionIds, comment, turn, via, savedBy } = person;
  const membershipId = adults[0]?.id;
  const isApplicant = post.type === 'recruitment' && optionIds !== undefined;
  const time = isApplicant ? person.createdAt : person.updatedAt;
  return (
    <View testID="person-result" className="gap-1 rounded-2xl border-2 border-line bg-card px-4 py-3">
      <View className="flex-row items-center gap-3">
        {isApplicant && <Badge filled tone="accent" label={String(turn)} />}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="strong" className="max-w-full shrink">
              {wordRespondent(t, person)}
            </Text>
            {time && <Text variant="caption">{dateTime(time)}</Text>}
          </View>
          {groupNames.length > 0 && <Text variant="caption">{groupNames.join(t('common.separator'))}</Text>}
        </View>
        {post.type === 'safety' && membershipId && (
          <IconButton
            icon="call"
            label={t('results.contact', { name: wordRespondent(t, person) })}
            onPress={() => navigation.navigate('Member', { membershipId })}
          />
        )}
      </View>
      {optionIds?.length > 0 && (
        <Text variant="strong" colour="accent-ink">
          {labelsOf(optionsOf(post.questions), optionIds).join(t('common.separator'))}
        </Text>
      )}
      {comment ? <Text selectable>{comment}</Text> : null}
      {via === 'entered' && (
        <Text variant="caption">
          {t('results.enteredBy', { name: savedBy.name || t('common.formerMember') })}
        </Text>
      )}
    </View>
  );
}
