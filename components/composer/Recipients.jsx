import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { itemsOf } from '../../store/api';
import { useGroups } from '../../store/groups';
import { Icon } from '../ui/Icon';
import { ShowMore } from '../ui/ShowMore';
import { Text } from '../ui/Text';
import { useRecipients } from './useRecipients';

function Names({ query }) {
  const { t } = useTranslation();
  const { groupName } = useGroups(useCommunity().communityId);
  return (
    <View role="group" aria-label={t('composer.recipients')} className="gap-2 px-4 pb-4">
      {itemsOf(query.currentData).map(({ id, displayName, groupIds }) => (
        <View key={id} className="flex-row flex-wrap items-baseline gap-x-2">
          <Text>{displayName || t('members.unnamed')}</Text>
          <Text variant="caption" colour="neutral-ink">
            {groupIds.map(groupName).join(t('common.separator'))}
          </Text>
        </View>
      ))}
      {query.hasNextPage && <ShowMore query={query} />}
    </View>
  );
}

/** How many people an audience holds right now. It opens to show who they are. */
export function Recipients({ name, ...audience }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { query, counts, summary } = useRecipients(audience);
  const tone = counts?.recipients === 0 ? 'attention' : 'accent';
  return (
    <View className={`rounded-2xl bg-${tone}-tint`}>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => (query.isError ? query.refetch() : setIsOpen(!isOpen))}
        className="min-h-[54px] flex-row items-center gap-3 px-4 py-2 active:opacity-70"
      >
        <Icon name="people" colour={`${tone}-ink`} />
        <View aria-live="polite" className="flex-1">
          {name ? <Text variant="label">{name}</Text> : null}
          <Text variant="strong" colour={`${tone}-ink`}>
            {summary}
          </Text>
          {counts?.invitees > 0 && (
            <Text variant="caption" colour="attention-ink">
              {t('composer.invitees', { count: counts.invitees })}
            </Text>
          )}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} colour={`${tone}-ink`} />
      </Pressable>
      {isOpen && counts?.recipients > 0 && <Names query={query} />}
    </View>
  );
}
