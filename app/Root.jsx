import './global.css';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { useResumedSession } from '../components/auth/useResumedSession';
import { CrashBoundary } from '../components/shell/CrashBoundary';
import { DeviceRoot } from '../components/shell/DeviceRoot';
import { LoadingPage } from '../components/shell/LoadingPage';
import { ReleaseKeeper } from '../components/shell/ReleaseKeeper';
import { Toasts } from '../components/ui/Toasts';
import { createAppStore } from '../store';
import { selectToken } from '../store/session';
import { Appearance } from './Appearance';
import { lazyModule } from './navigation/lazyModule';
import { SignIn } from './screens/auth/SignIn';

const signedInApp = lazyModule(() => import('./SignedIn'));
const SignedIn = signedInApp.component('SignedIn', LoadingPage);

// Sign-in shows in place of whatever address was opened, so a link survives it.
function SessionGate() {
  const token = useSelector(selectToken);
  const isResuming = useResumedSession();
  if (token) return <SignedIn key={token} />;
  return isResuming ? <LoadingPage /> : <SignIn onCodeSent={signedInApp.load} />;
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
