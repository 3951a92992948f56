import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';

/** Shows while the `list` is scrolled too far up to follow new messages, and says when some have come. */
export function WayDown({ list, newestPosition }) {
  const { t } = useTranslation();
  const [isAway, setIsAway] = useState(false);
  const [seenPosition, setSeenPosition] = useState(newestPosition);
  if (!isAway && seenPosition !== newestPosition) setSeenPosition(newestPosition);

  useEffect(
    () =>
      list.current
        .getState()
        .listen('isWithinMaintainScrollAtEndThreshold', (isAtEnd) => setIsAway(!isAtEnd)),
    [list],
  );

  if (!isAway) return null;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 bottom-3 items-center">
      <Button
        small
        icon="arrow-down"
        label={t(newestPosition > seenPosition ? 'chat.toNew' : 'chat.toNewest')}
        onPress={() => void list.current.scrollToEnd({ animated: false })}
      />
    </View>
  );
}
