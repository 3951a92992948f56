import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { openApp } from './testing';
import { forgetToken, readToken, saveToken } from '../utils/token';

const failure = new Error('Could not decrypt the value');
afterEach(() => jest.restoreAllMocks());

test('a keystore that cannot be read leads to sign-in, and erases nothing', async () => {
  await AsyncStorage.setItem('persist:heldPosts', '{}');
  jest.spyOn(SecureStore, 'getItem').mockImplementation(() => {
    throw failure;
  });
  await openApp('C');
  await screen.findByRole('button', { name: '確認コードを送る' });
  expect(await AsyncStorage.getItem('persist:heldPosts')).toBe('{}');
});

test('signing in and out hold for this launch when the keystore cannot be written', async () => {
  for (const write of ['setItemAsync', 'deleteItemAsync'])
    jest.spyOn(SecureStore, write).mockRejectedValue(failure);
  await saveToken('unsaved');
  expect(readToken()).toBe('unsaved');
  await forgetToken();
  expect(readToken()).toBeNull();
});
