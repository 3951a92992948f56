import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wordLogEntry } from '../../domain/actionLog';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { GroupMoves } from './GroupMoves';

export function LogEntry({ entry }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const { actor, deed } = wordLogEntry(t, entry);
  return (
    <View className="gap-1 rounded-2xl border border-line bg-card px-4 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {actor}
        </Text>
        <Text variant="caption">{dateTime(entry.createdAt)}</Text>
      </View>
      <Text>{deed}</Text>
      <GroupMoves joinedGroups={entry.details.joinedGroups} leftGroups={entry.details.leftGroups} />
    </View>
  );
}
