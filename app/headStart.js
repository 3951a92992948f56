import { Platform } from 'react-native';
import { hasSessionCookies, readToken } from '../utils/token';

// This runs first, so that the signed-in app downloads while the rest starts up. Root deals with a failure.
if (Platform.OS === 'web' && (readToken() || hasSessionCookies())) import('./SignedIn').catch(() => {});
