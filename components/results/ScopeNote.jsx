import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useGroups } from '../../store/groups';
import { Badge } from '../ui/Badge';

/** Says which groups a leader's figures and lists are cut to. */
export function ScopeNote({ scope }) {
  const { t } = useTranslation();
  const { groups } = useGroups(useCommunity().communityId);
  const names = groups.filter(({ id }) => scope.includes(id)).map(({ name }) => name);
  return (
    <View className="flex-row">
      <Badge
        tone="purple"
        icon="people"
        label={t('results.scope', { groups: names.join(t('common.separator')) })}
      />
    </View>
  );
}
