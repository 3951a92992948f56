import { View } from 'react-native';
import { Badge } from '../ui/Badge';

/** A wrapping row of badges: `children` first, then one for each group. */
export function GroupBadges({ names = [], children }) {
  return (
    <View className="max-w-full flex-row flex-wrap gap-1.5">
      {children}
      {names.map((name) => (
        <Badge key={name} icon="people" label={name} />
      ))}
    </View>
  );
}
