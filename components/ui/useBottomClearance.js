import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from './useIsWide';

/** How much of the screen's foot is covered by the home bar and the floating tab bar. */
export function useBottomClearance() {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return useIsWide() ? bottom : (tabBarHeight ?? bottom);
}
