import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { itemsOf } from '../../store/api';
import { useGroups } from '../../store/groups';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { ShowMore } from '../ui/ShowMore';
import { Text } from '../ui/Text';
import { useRecipients } from './useRecipients';

function Names({ query }) {
  const { t } = useTranslation();
  const { groupName } = useGroups(useCommunity().communityId);
  return (
    <View role="group" aria-label={t('composer.recipients')} className="gap-2 px-4 pb-4">
      {itemsOf(query.currentData).map(({ id, displayName, groupIds, reach }) => (
        <View key={id} className="flex-row flex-wrap items-baseline gap-x-2">
          <Text>{displayName || t('members.unnamed')}</Text>
          <Text variant="caption" colour="neutral-ink">
            {groupIds.map(groupName).join(t('common.separator'))}
          </Text>
          {reach !== 'account' && <Badge tone="attention" label={t(`followUp.states.${reach}`)} />}
        </View>
      ))}
      {query.hasNextPage && <ShowMore query={query} />}
    </View>
  );
}

function Figures({ post: { type, answerPer, anonymous }, counts }) {
  const { t } = useTranslation();
  const leftOut = anonymous ? counts.leftOutIfAnonymous[answerPer] : 0;
  const respondents = { household: counts.households, child: counts.children }[answerPer];
  const isCountedApart = type !== 'announcement' && answerPer !== 'member';
  const cautions = [
    ['withoutAccount', counts.invited + counts.paper],
    ['invitees', counts.invitees],
    [`leftOut.${answerPer}`, leftOut],
  ];
  return (
    <>
      {isCountedApart && (
        <Text variant="label">{t(`composer.counted.${answerPer}`, { count: respondents - leftOut })}</Text>
      )}
      {cautions
        .filter(([, count]) => count > 0)
        .map(([key, count]) => (
          <Text key={key} variant="caption" colour="attention-ink">
            {t(`composer.${key}`, { count })}
          </Text>
        ))}
    </>
  );
}

/** How many people the post would reach and count right now. It opens to show who they are. */
export function Recipients({ name, post }) {
  const [isOpen, setIsOpen] = useState(false);
  const { query, counts, summary } = useRecipients(post);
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
          {counts && <Figures post={post} counts={counts} />}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} colour={`${tone}-ink`} />
      </Pressable>
      {isOpen && counts?.members > 0 && <Names query={query} />}
    </View>
  );
}
