import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { GroupMoves } from './GroupMoves';

export function LogEntry({ entry: { action, details, actorId, actorName, subjectName, createdAt } }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  // A name is null once its account is deleted, and empty until its profile is saved.
  const wordName = (name) => (name ?? t('common.formerMember')) || t('members.unnamed');
  const values = Object.entries(details).map(([key, value]) => [
    key,
    Array.isArray(value) ? value.join(t('groups.separator')) : value,
  ]);
  const replace = { ...Object.fromEntries(values), subject: wordName(subjectName) };
  return (
    <View className="gap-1 rounded-2xl border border-line bg-card px-4 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {actorId ? wordName(actorName) : t('log.host')}
        </Text>
        <Text variant="caption">{dateTime(createdAt)}</Text>
      </View>
      <Text>{t(`actions.${action}`, { count: details.count, replace })}</Text>
      <GroupMoves joinedGroups={details.joinedGroups} leftGroups={details.leftGroups} />
    </View>
  );
}
