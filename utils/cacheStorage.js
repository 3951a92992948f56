import AsyncStorage from '@react-native-async-storage/async-storage';
import { readToken } from './token';

/** For settings that say nothing about a person. */
export const deviceStorage = AsyncStorage;

/** Where a sign-in keeps personal data, or null once it has ended. */
export const storageOf = (token) => (token ? AsyncStorage : null);

/** The places where nobody is signed in. While the keystore fails that is not known, and drafts stay. */
export const vacatedStorages = () => (readToken() === null ? [AsyncStorage] : []);

/** Nothing else writes to a phone app's storage. */
export function watchOtherTabs() {}
