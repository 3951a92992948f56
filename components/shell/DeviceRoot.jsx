import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

preventAutoHideAsync();

export const DeviceRoot = ({ children }) => (
  <GestureHandlerRootView style={{ flex: 1 }} onLayout={() => hide()}>
    {children}
  </GestureHandlerRootView>
);
