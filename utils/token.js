import * as SecureStore from 'expo-secure-store';

const KEY = 'ccn.token';

export const readToken = () => SecureStore.getItem(KEY);
export const saveToken = (token) => SecureStore.setItemAsync(KEY, token);
export const forgetToken = () => SecureStore.deleteItemAsync(KEY);
