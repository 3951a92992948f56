import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { POST_TYPES } from '../../domain/posts';
import { useHasUpcomingEvents } from '../../store/feed';
import { Checkable } from '../ui/Checkable';
import { Icon } from '../ui/Icon';
import { Pills } from '../ui/Pills';
import { Text } from '../ui/Text';

export function TypeFilter({ filters, onChange }) {
  const { t } = useTranslation();
  const types = POST_TYPES.map((value) => ({ value, label: t(`postTypes.${value}`) }));
  return (
    <Pills
      label={t('posts.filter.type')}
      options={[{ value: undefined, label: t('common.all') }, ...types]}
      value={filters.type}
      onChange={(type) => onChange('type', type)}
    />
  );
}

export function MarkFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const offersUpcoming = useHasUpcomingEvents(useCommunity().community) || filters.upcoming;
  return (
    <View className="-mb-2 flex-row flex-wrap gap-x-2">
      {['unread', 'unanswered', ...(offersUpcoming ? ['upcoming'] : [])].map((name) => {
        const colour = filters[name] ? 'accent-ink' : 'neutral-ink';
        return (
          <Checkable
            key={name}
            role="checkbox"
            checked={filters[name]}
            onPress={() => onChange(name, !filters[name])}
            className="min-h-target flex-row items-center gap-1.5 px-1 active:opacity-70"
          >
            <Icon name={filters[name] ? 'checkbox' : 'square-outline'} colour={colour} />
            <Text variant="label" colour={colour}>
              {t(`posts.filter.${name}`)}
            </Text>
          </Checkable>
        );
      })}
    </View>
  );
}
