import { View } from 'react-native';
import { useIsOffline } from '../../store/connection';
import { Text } from './Text';

const isLatin = (text) => !/[\u2e80-\uffff]/.test(text);

/** Set `typedTitle` when the title is something a user wrote, which is never capitalised or slanted. */
export function Heading({ label, title, typedTitle }) {
  const tone = useIsOffline() ? 'attention' : 'accent';
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-2">
        <View className={`h-2 w-2 rounded-full bg-${tone}`} />
        <Text
          variant="tag"
          colour={`${tone}-ink`}
          numberOfLines={1}
          className={`shrink ${isLatin(label) ? 'tracking-widest' : ''}`}
        >
          {label}
        </Text>
      </View>
      <Text
        role="heading"
        aria-level={1}
        tabIndex={-1}
        variant="title"
        numberOfLines={typedTitle ? 2 : undefined}
        className={isLatin(title) && !typedTitle ? 'uppercase italic tracking-tight' : ''}
      >
        {title}
      </Text>
      <View className={`h-[2px] w-12 bg-${tone}`} />
    </View>
  );
}
