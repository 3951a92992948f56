import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { CameraReturn } from '../components/accounts/CameraReturn';
import { AccountSync } from '../components/auth/AccountSync';
import { NotificationRouter } from '../components/delivery/NotificationRouter';
import { useColours } from '../components/ui/useColours';
import { DialogProvider } from '../context/DialogContext';
import { UploadProgressProvider } from '../context/UploadProgressContext';
import { SOCKET_EVENTS } from '../store/events';
import { openSocket } from '../store/socket';
import { addWords } from '../utils/i18n';
import { forgetLink } from '../utils/launchLink';
import feedWords from '../utils/words/feedWords';
import { CommunityGate } from './navigation/CommunityGate';
import { ScreenPrefetch } from './navigation/laterScreen';
import { linking } from './navigation/linking';
import { personalScreens } from './navigation/screens';
import { NotFound } from './screens/NotFound';

addWords(feedWords);

const Stack = createNativeStackNavigator();

export function SignedIn() {
  const { t } = useTranslation();
  const store = useStore();
  const { page } = useColours();
  useEffect(() => openSocket(store, SOCKET_EVENTS), [store]);

  return (
    <DialogProvider>
      <UploadProgressProvider>
        <NavigationContainer
          linking={linking}
          onReady={forgetLink}
          theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
          documentTitle={{
            formatter: (options) => [options?.title, t('app.name')].filter(Boolean).join(' | '),
          }}
        >
          <Stack.Navigator initialRouteName="Communities" screenOptions={{ headerShown: false }}>
            {personalScreens.map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
            <Stack.Screen
              name="Community"
              component={CommunityGate}
              getId={({ params }) => params.communityId}
            />
            <Stack.Screen name="NotFound" component={NotFound} />
          </Stack.Navigator>
          <AccountSync />
          <ScreenPrefetch />
          <NotificationRouter />
          <CameraReturn />
        </NavigationContainer>
      </UploadProgressProvider>
    </DialogProvider>
  );
}
