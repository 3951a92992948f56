import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { asDialled } from '../../domain/text';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { GroupBadges } from './GroupBadges';

/** Someone who is, or is about to be, invited. `badge` holds the props of their status badge; `aside` follows their groups. */
export function PersonCard({ name, destination, groupNames, badge, aside, children }) {
  const { t } = useTranslation();
  const [title = t('invites.nameless'), subtitle] = [name, asDialled(destination)].filter(Boolean);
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
      {(groupNames.length > 0 || aside) && (
        <View className="flex-row flex-wrap items-center justify-between gap-1.5">
          <GroupBadges names={groupNames} />
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}
