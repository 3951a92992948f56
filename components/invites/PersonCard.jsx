import { View } from 'react-native';
import { asDialled } from '../../domain/text';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { GroupBadges } from './GroupBadges';

/** Someone who is, or is about to be, invited. `badge` holds the props of their status badge. */
export function PersonCard({ name, destination, groupNames, badge, children }) {
  const [title, subtitle] = [name, asDialled(destination)].filter(Boolean);
  return (
    <View role="group" aria-label={title} className="gap-2 rounded-2xl border border-line bg-card px-4 py-3">
      <View>
        <View className="flex-row items-start gap-2">
          <Text variant="strong" className="min-w-0 flex-1">
            {title}
          </Text>
          <Badge {...badge} />
        </View>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {groupNames.length > 0 && <GroupBadges names={groupNames} />}
      {children}
    </View>
  );
}
