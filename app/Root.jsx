import './global.css';
import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { CrashBoundary } from '../components/shell/CrashBoundary';
import { DeviceRoot } from '../components/shell/DeviceRoot';
import { LoadingPage } from '../components/shell/LoadingPage';
import { ReleaseKeeper } from '../components/shell/ReleaseKeeper';
import { Toasts } from '../components/ui/Toasts';
import { createAppStore } from '../store';
import { selectToken } from '../store/session';
import { Appearance } from './Appearance';
import { SignIn } from './screens/auth/SignIn';

const SignedIn = lazy(() => import('./SignedIn'));

// Sign-in shows in place of whatever address was opened, so a link survives it.
function SessionGate() {
  const token = useSelector(selectToken);
  return <Suspense fallback={<LoadingPage />}>{token ? <SignedIn key={token} /> : <SignIn />}</Suspense>;
}

export function Root() {
  const [{ store, persistor }] = useState(createAppStore);
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <DeviceRoot>
          <SafeAreaProvider>
            <Appearance>
              <ReleaseKeeper />
              <CrashBoundary>
                <SessionGate />
              </CrashBoundary>
              <Toasts />
              <StatusBar style="auto" />
            </Appearance>
          </SafeAreaProvider>
        </DeviceRoot>
      </PersistGate>
    </Provider>
  );
}
